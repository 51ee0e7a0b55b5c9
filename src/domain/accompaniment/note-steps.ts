import type { Quantize } from '../settings';
import { nudgeNote } from '../song/edits/melody-edits';
import { adjacentLine } from '../song/recording/quantize';
import type { MelodyNote, Song } from '../song/song';
import { swingAt } from './swing';

export type NoteStep = 'up' | 'down' | 'earlier' | 'later';

/** Moves a note by a semitone, or to the next line of the grid, which swings when the drums do. */
export function stepNote(song: Song, note: MelodyNote, step: NoteStep, grid: Quantize): Song {
	const direction = step === 'up' || step === 'later' ? 1 : -1;
	if (step === 'up' || step === 'down') return nudgeNote(song, note.id, { semitones: direction });
	const line = adjacentLine(note.startBeat, direction, grid, swingAt(song, note.startBeat));
	return nudgeNote(song, note.id, { beats: line - note.startBeat });
}
