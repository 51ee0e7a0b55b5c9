import type { Timestamp } from '../units';
import { songBeats, type MelodyNote, type Song, type Take } from './song';
import { byStart } from './spans';
import { snapToTick } from './ticks';

function snapped(note: MelodyNote): MelodyNote {
	const startBeat = snapToTick(note.startBeat);
	const lengthBeats = snapToTick(note.lengthBeats);
	const unchanged = startBeat === note.startBeat && lengthBeats === note.lengthBeats;
	return unchanged ? note : { ...note, startBeat, lengthBeats };
}

function recount(takes: readonly Take[], notes: readonly MelodyNote[]): Take[] {
	const counts = new Map<string, number>();
	for (const { takeId } of notes) counts.set(takeId, (counts.get(takeId) ?? 0) + 1);
	return takes
		.map((take) => ({ ...take, noteCount: counts.get(take.id) ?? 0 }))
		.filter((take) => take.noteCount > 0);
}

/** Orders notes from the oldest take to the newest. */
export function byTake({ takes }: Pick<Song, 'takes'>): (a: MelodyNote, b: MelodyNote) => number {
	const places = Object.fromEntries(takes.map(({ id }, place) => [id, place]));
	return (a, b) => places[a.takeId] - places[b.takeId];
}

export function emptyTake(song: Song, id: string, createdAt: Timestamp): Take {
	return { id, songId: song.id, createdAt, noteCount: 0, transposedBy: 0, addedBars: null };
}

/** The one way to change the melody. It orders the notes and recounts the takes, but trims nothing. */
export function withNotes(song: Song, notes: readonly MelodyNote[]): Song {
	const endBeat = songBeats(song);
	const olderFirst = byTake(song);
	const kept = notes
		.map(snapped)
		.filter((note) => note.startBeat < endBeat && note.lengthBeats > 0)
		.sort((a, b) => byStart(a, b) || olderFirst(a, b));
	return { ...song, notes: kept, takes: recount(song.takes, kept) };
}
