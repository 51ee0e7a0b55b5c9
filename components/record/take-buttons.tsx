import Circle from 'lucide-react-native/icons/circle';
import Eraser from 'lucide-react-native/icons/eraser';
import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TileButton } from '@/components/ui/tile-button';
import type { Performance } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';

interface TakeButtonsProps {
	readonly performance: Performance;
	readonly onTapNotes: () => void;
}

export function TakeButtons({
	performance: { activity, song },
	onTapNotes,
}: TakeButtonsProps): ReactNode {
	const { recorder, playback } = useServices();
	const recording = activity === 'recording';
	const stop = { label: 'Stop', icon: Square, onPress: playback.silence };
	const playAlong = { label: 'Play along', icon: Play, onPress: recorder.playAlong };
	const record = { label: 'Record', icon: Circle, onPress: recorder.record };
	return (
		<View style={styles.row}>
			<TileButton disabled={recording} {...(activity === 'playing' ? stop : playAlong)} />
			<TileButton flex={0.88} kind="danger" {...(recording ? stop : record)} />
			<TileButton
				flex={1.35}
				label="Delete last take"
				icon={Eraser}
				disabled={recording || song.takes.length === 0}
				onPress={recorder.visit.deleteLastTake}
			/>
			<TileButton flex={1.12} label="Tap notes in" icon={Pointer} onPress={onTapNotes} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', gap: 6 },
});
