import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Lane } from '@/components/chord/lane-geometry';
import { MelodyLane } from '@/components/chord/melody-lane';
import { assistedPress } from '@/components/ui/assisted-press';
import { Text } from '@/components/ui/text';
import { describeBars } from '@domain/song/bar-range';
import type { BarRange, MelodyNote } from '@domain/song/song';
import type { Beats } from '@domain/units';
import { counted } from '@domain/wording';

interface PianoRollProps {
	readonly row: BarRange;
	readonly lane: Lane;
	readonly barBeats: Beats;
	readonly notes: readonly MelodyNote[];
	readonly selected: MelodyNote | undefined;
	/** Says what the lane is for, in a song with no melody yet. */
	readonly inviting: boolean;
	readonly onPressNote: (note: MelodyNote) => void;
}

/** A row's melody. A keyboard or a screen reader cannot aim, so each press takes the next note. */
export const PianoRoll = memo(function PianoRoll({
	row,
	selected,
	inviting,
	onPressNote,
	...drawing
}: PianoRollProps): ReactNode {
	const { notes } = drawing;
	const pressNext = (): void =>
		onPressNote(notes[selected ? (notes.indexOf(selected) + 1) % notes.length : 0]);
	return (
		<View>
			<MelodyLane {...drawing} marked={selected && [selected]} />
			{notes.length > 0 && (
				<View
					accessible
					role="button"
					aria-label={`Melody in ${describeBars(row)}, ${counted(notes.length, 'note')}`}
					style={StyleSheet.absoluteFill}
					{...assistedPress(pressNext)}
				/>
			)}
			{inviting && (
				<View style={[StyleSheet.absoluteFill, styles.centre]}>
					<Text
						variant="bodySmall"
						color="onSurfaceVariant"
						numberOfLines={2}
						style={styles.invitation}
					>
						Tap Record to play along or add a melody
					</Text>
				</View>
			)}
		</View>
	);
});

const styles = StyleSheet.create({
	centre: { justifyContent: 'center' },
	invitation: { textAlign: 'center' },
});
