import { withoutOverlaps } from './overlaps';
import { songBeats, type MelodyNote, type Song, type Take } from './song';
import { before, byStart } from './spans';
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

/**
 * The one way to change the melody. It orders the notes, ends each by the song's end and by the
 * next of its pitch (of two that start together the later in the list stays), and recounts takes.
 */
export function withNotes(song: Song, notes: readonly MelodyNote[]): Song {
	const sorted = notes
		.map(snapped)
		.filter((note) => note.lengthBeats > 0)
		.sort(byStart);
	const kept = before(withoutOverlaps(sorted), songBeats(song)).map(snapped);
	return { ...song, notes: kept, takes: recount(song.takes, kept) };
}
