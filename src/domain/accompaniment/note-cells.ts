import type { Quantize } from '../settings';
import type { Nudge } from '../song/edits/melody-edits';
import { adjacentLine, quantizeBeat } from '../song/recording/quantize';
import { endOf, type MelodyNote, type Song, type Span } from '../song/song';
import { notesIn, spanBetween } from '../song/spans';
import { snapToTick } from '../song/ticks';
import type { Beats, Pitch } from '../units';
import { swingAt } from './swing';

export type NoteDirection = 'up' | 'down' | 'earlier' | 'later';

/** A finger cannot aim at less than an eighth note. */
const CELLS: Quantize = '1/8';

/** The edge of a cell just after a beat, or just before it. Cells swing when the drums do. */
export function adjacentEdge(song: Song, beat: Beats, direction: 1 | -1): Beats {
	return snapToTick(adjacentLine(beat, direction, CELLS, swingAt(song, beat)));
}

export function nearestEdge(song: Song, beat: Beats): Beats {
	return snapToTick(quantizeBeat(beat, CELLS, swingAt(song, beat)));
}

export function cellAt(song: Song, beat: Beats): Span {
	const endBeat = adjacentEdge(song, beat, 1);
	return spanBetween(snapToTick(adjacentLine(endBeat, -1, CELLS, swingAt(song, beat))), endBeat);
}

/** The note under a touch. A short one also takes touches from the rest of its cell. */
export function noteUnder(song: Song, beat: Beats, pitch: Pitch): MelodyNote | undefined {
	const cell = cellAt(song, beat);
	const near = notesIn(song, cell).filter((note) => note.pitch === pitch);
	return (
		near.find((note) => note.startBeat <= beat && endOf(note) > beat) ??
		near.find((note) => note.startBeat >= cell.startBeat)
	);
}

/** The way to the next row (they run from the top down), or to the next line of the grid. */
export function nudgeToward(
	song: Song,
	{ startBeat, pitch }: MelodyNote,
	direction: NoteDirection,
	{ grid, rows }: { readonly grid: Quantize; readonly rows: readonly Pitch[] },
): Nudge {
	const sign = direction === 'up' || direction === 'later' ? 1 : -1;
	return direction === 'up' || direction === 'down'
		? { semitones: (rows[rows.indexOf(pitch) - sign] ?? pitch) - pitch }
		: { beats: adjacentLine(startBeat, sign, grid, swingAt(song, startBeat)) - startBeat };
}
