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
export type PartPlayer = (fromBeat: Beats, toBeat: Beats, afterWrap: boolean) => PlayedNote[];

/** Written out, because a spread copy has another shape, and one shape is read much faster. */
export function endingAt(note: PlayedNote, endBeat: Beats): PlayedNote {
	const { track, instrument, pitch, velocity, startBeat } = note;
	return { track, instrument, pitch, velocity, startBeat, lengthBeats: endBeat - startBeat };
}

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
	for (let index = 0; index < notes.length; index++) {
		const note = notes[index];
		const cut = restrikeOf(notes, index);
		if (cut === null) kept.push(note);
		else if (cut > note.startBeat) kept.push(endingAt(note, cut));
	}
	return kept;
}
