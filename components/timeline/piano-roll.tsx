import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pitchRangeOf, type Lane } from '@/components/lead-sheet/lane-geometry';
import { MelodyLane } from '@/components/lead-sheet/melody-lane';
import {
	MELODY_LANE_HEIGHT,
	MELODY_TOP,
	stretchesOf,
	type Row,
} from '@/components/lead-sheet/song-layout';
import { xOfBeat } from '@/components/lead-sheet/stretches';
import { assistedPress } from '@/components/ui/assisted-press';
import { memoiseWeakly } from '@domain/memoise';
import { describeBars } from '@domain/song/bar-range';
import type { Melody } from '@domain/song/heard-notes';
import { barBeats, type Song } from '@domain/song/song';
import { notesIn } from '@domain/song/spans';
import { counted } from '@domain/wording';

interface PianoRollProps {
	readonly song: Melody & Pick<Song, 'levels'>;
	readonly row: Row;
	readonly onOpen: (bar: number) => void;
}

const rangeOfMelody = memoiseWeakly(pitchRangeOf);

export function laneOf(song: Melody, row: Row): Lane {
	return {
		...rangeOfMelody(song.notes),
		span: row,
		width: row.width,
		height: MELODY_LANE_HEIGHT,
		xOf: (beat) => xOfBeat(stretchesOf(row), beat),
	};
}

/** A row's melody. A keyboard or a screen reader cannot aim, so it opens at the first bar. */
export function PianoRoll({ song, row, onOpen }: PianoRollProps): ReactNode {
	const notes = notesIn(song, row);
	return (
		<View
			accessible
			role="button"
			aria-label={`Melody in ${describeBars(row)}, ${counted(notes.length, 'note')}`}
			style={styles.roll}
			{...assistedPress(() => onOpen(row.fromBar))}
		>
			<MelodyLane
				lane={laneOf(song, row)}
				barBeats={barBeats(song)}
				notes={notes}
				silent={song.levels.melody === 'off'}
			/>
		</View>
	);
}

const styles = StyleSheet.create({ roll: { position: 'absolute', top: MELODY_TOP } });
