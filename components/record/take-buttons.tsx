import Circle from 'lucide-react-native/icons/circle';
import Eraser from 'lucide-react-native/icons/eraser';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TileButton } from '@/components/ui/tile-button';
import type { Performance } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';

export function TakeButtons({
	performance: { activity, song },
}: {
	readonly performance: Performance;
}): ReactNode {
	const { recorder, playback } = useServices();
	const recording = activity === 'recording';
	const stop = { label: 'Stop', icon: Square, onPress: playback.silence };
	const play = { label: 'Play', icon: Play, onPress: recorder.playAlong };
	const record = { label: 'Record', icon: Circle, onPress: recorder.record };
	return (
		<View style={styles.row}>
			<TileButton
				style={styles.side}
				disabled={recording}
				{...(activity === 'playing' ? stop : play)}
			/>
			<TileButton style={styles.record} kind="danger" {...(recording ? stop : record)} />
			<TileButton
				style={styles.side}
				label="Delete last take"
				icon={Eraser}
				disabled={recording || song.takes.length === 0}
				onPress={recorder.visit.deleteLastTake}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', gap: 6 },
	// Fixed shares, so that nothing moves when a label turns to Stop.
	side: { flexBasis: 0 },
	record: { flexBasis: 0, flexGrow: 0.85 },
});
