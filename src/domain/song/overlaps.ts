import type { Beats, Pitch } from '../units';
import type { Span } from './song';

interface Note extends Span {
	readonly pitch: Pitch;
}

/** Where a note's pitch is struck again, if that is while the note still sounds. */
function restrikeOf(notes: readonly Note[], index: number): Beats | null {
	const { pitch, startBeat, lengthBeats } = notes[index];
	const end = startBeat + lengthBeats;
	for (let later = index + 1; later < notes.length && notes[later].startBeat < end; later++) {
		if (notes[later].pitch === pitch) return notes[later].startBeat;
	}
	return null;
}

/**
 * Ends each of one track's time-ordered notes where its pitch is struck again. Of two that start
 * together, the later in the list stays.
 */
export function withoutOverlaps<T extends Note>(notes: readonly T[]): T[] {
	const kept: T[] = [];
	notes.forEach((note, index) => {
		const cut = restrikeOf(notes, index);
		if (cut === null) kept.push(note);
		else if (cut > note.startBeat) kept.push({ ...note, lengthBeats: cut - note.startBeat });
	});
	return kept;
}
