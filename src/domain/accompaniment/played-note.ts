import type { Span, Track } from '../song/song';
import type { Beats, Pitch } from '../units';
import type { InstrumentId } from './instrument';

export interface PlayedNote extends Span {
	readonly track: Track;
	readonly instrument: InstrumentId;
	readonly pitch: Pitch;
	readonly velocity: number;
}

/** One part's notes that start in a half-open range, in time order. */
export type Player = (fromBeat: Beats, toBeat: Beats, afterWrap: boolean) => PlayedNote[];

/** Where a note's pitch is struck again, if that is while the note still sounds. */
function restrikeOf(notes: readonly PlayedNote[], index: number): Beats | null {
	const { pitch, startBeat, lengthBeats } = notes[index];
	const end = startBeat + lengthBeats;
	for (let later = index + 1; later < notes.length && notes[later].startBeat < end; later++) {
		if (notes[later].pitch === pitch) return notes[later].startBeat;
	}
	return null;
}

/**
 * Ends each of one part's time-ordered notes where its pitch is struck again. Of two that start
 * together, the later in the list stays.
 */
export function withoutOverlaps(notes: readonly PlayedNote[]): PlayedNote[] {
	const kept: PlayedNote[] = [];
	notes.forEach((note, index) => {
		const cut = restrikeOf(notes, index);
		if (cut === null) kept.push(note);
		else if (cut > note.startBeat) kept.push({ ...note, lengthBeats: cut - note.startBeat });
	});
	return kept;
}
