import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Ear from 'lucide-react-native/icons/ear';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useIsSongPlaying } from '@/hooks/use-playback';
import { useServices } from '@/hooks/use-services';

interface PickerActionsProps {
	readonly hasChord: boolean;
	readonly onReharmonize: () => void;
	readonly onClose: () => void;
}

export function PickerActions({ hasChord, onReharmonize, onClose }: PickerActionsProps): ReactNode {
	const { chordPicker, playback } = useServices();
	const playing = useIsSongPlaying();

	function confirm(then: 'close' | 'advance'): void {
		if (!chordPicker.confirm()) return;
		if (then === 'close' || !chordPicker.advance()) onClose();
	}

	return (
		<View style={styles.actions}>
			<IconButton
				kind="neutral"
				icon={playing ? Square : Play}
				label={playing ? 'Stop the band' : 'Hear it with the band'}
				onPress={playing ? playback.stop : chordPicker.playIntoBlock}
				style={styles.round}
			/>
			<IconButton
				kind="neutral"
				icon={Ear}
				label="Reharmonize"
				disabled={!hasChord}
				onPress={onReharmonize}
				style={styles.round}
			/>
			<Button grow label="Confirm" disabled={!hasChord} onPress={() => confirm('close')} />
			<IconButton
				kind="neutral"
				icon={ArrowRightToLine}
				label="Confirm and next"
				disabled={!hasChord}
				onPress={() => confirm('advance')}
				style={styles.round}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	actions: { flexDirection: 'row', gap: 8, paddingTop: 4, paddingBottom: 10 },
	round: { width: 48, height: 48 },
});
