import { memoise, memoiseWeakly } from '../memoise';
import type { Beats, Pitch } from '../units';
import { songBeats, type MelodyNote, type Song } from './song';
import { snapToTick } from './ticks';

/** As much of a song as decides how its melody sounds. */
export type Melody = Pick<Song, 'notes' | 'bars' | 'timeSig'>;

/** One pass over thousands of notes. The band's `withoutOverlaps` is quicker only over a few. */
function trimOverlaps(notes: readonly MelodyNote[], endBeat: Beats): MelodyNote[] {
	const nextStarts = new Map<Pitch, Beats>();
	const kept: MelodyNote[] = [];
	for (let index = notes.length - 1; index >= 0; index--) {
		const note = notes[index];
		const room = snapToTick((nextStarts.get(note.pitch) ?? endBeat) - note.startBeat);
		if (room <= 0) continue;
		kept.push(note.lengthBeats > room ? { ...note, lengthBeats: room } : note);
		nextStarts.set(note.pitch, note.startBeat);
	}
	return kept.reverse();
}

const trimmerOf = memoiseWeakly((notes: readonly MelodyNote[]) =>
	memoise((endBeat: Beats) => trimOverlaps(notes, endBeat)),
);

/**
 * The melody as it is drawn, heard and exported. A note ends by the next of its pitch and by the
 * song's end, and of two that start together only the newer sounds.
 */
export function heardNotes(song: Melody): readonly MelodyNote[] {
	return trimmerOf(song.notes)(songBeats(song));
}
