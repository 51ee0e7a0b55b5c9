import type { Beats, Pitch } from '../units';
import { songBeats, type MelodyNote, type Song, type Take } from './song';
import { byStart } from './spans';
import { snapToTick } from './ticks';

function snapped(note: MelodyNote): MelodyNote {
	const startBeat = snapToTick(note.startBeat);
	const lengthBeats = snapToTick(note.lengthBeats);
	const unchanged = startBeat === note.startBeat && lengthBeats === note.lengthBeats;
	return unchanged ? note : { ...note, startBeat, lengthBeats };
}

/** One pass over thousands of notes. The band's `withoutOverlaps` is quicker only over a few. */
function trimOverlaps(sorted: readonly MelodyNote[], endBeat: Beats): MelodyNote[] {
	const nextStarts = new Map<Pitch, Beats>();
	const kept: MelodyNote[] = [];
	for (let index = sorted.length - 1; index >= 0; index--) {
		const note = sorted[index];
		const limit = nextStarts.get(note.pitch) ?? endBeat;
		const room = snapToTick(limit - note.startBeat);
		if (Math.min(room, note.lengthBeats) <= 0) continue;
		kept.push(note.lengthBeats > room ? { ...note, lengthBeats: room } : note);
		nextStarts.set(note.pitch, note.startBeat);
	}
	return kept.reverse();
}

function recount(takes: readonly Take[], notes: readonly MelodyNote[]): Take[] {
	const counts = new Map<string, number>();
	for (const { takeId } of notes) counts.set(takeId, (counts.get(takeId) ?? 0) + 1);
	return takes
		.map((take) => ({ ...take, noteCount: counts.get(take.id) ?? 0 }))
		.filter((take) => take.noteCount > 0);
}

/**
 * The one way to change the melody. It orders the notes, ends each by the song's end and by the
 * next of its pitch (of two that start together the later in the list stays), and recounts takes.
 */
export function withNotes(song: Song, notes: readonly MelodyNote[]): Song {
	const sorted = notes.map(snapped).sort(byStart);
	const kept = trimOverlaps(sorted, songBeats(song));
	return { ...song, notes: kept, takes: recount(song.takes, kept) };
}
