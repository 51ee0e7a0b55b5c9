import { withNotes } from '../notes';
import { barBeats, endOf, type MelodyNote, type Song, type Span } from '../song';
import { spanBetween } from '../spans';
import { ticksOf } from '../ticks';

/** From the beat of each phrase's first note to the end of its last. A bar's rest parts phrases. */
function phrasesOf(song: Song, notes: readonly MelodyNote[]): Span[] {
	const phrases: Span[] = [];
	for (const note of notes) {
		const last = phrases.at(-1);
		if (!last || note.startBeat - endOf(last) >= barBeats(song))
			phrases.push(spanBetween(Math.floor(note.startBeat), endOf(note)));
		else if (endOf(note) > endOf(last))
			phrases.splice(-1, 1, spanBetween(last.startBeat, endOf(note)));
	}
	return phrases;
}

/** Leaves the last take alone wherever it plays. An earlier note that is held into it ends there. */
export function replaceEarlierNotes(song: Song): Song {
	const isNew = (note: MelodyNote): boolean => note.takeId === song.takes.at(-1)?.id;
	const phrases = phrasesOf(song, song.notes.filter(isNew));
	const notes = song.notes.flatMap((note) => {
		const over = phrases.find(
			(phrase) =>
				ticksOf(note.startBeat) < ticksOf(endOf(phrase)) &&
				ticksOf(endOf(note)) > ticksOf(phrase.startBeat),
		);
		if (!over || isNew(note)) return note;
		return note.startBeat < over.startBeat
			? { ...note, ...spanBetween(note.startBeat, over.startBeat) }
			: [];
	});
	const unchanged = song.notes.every((note, index) => note === notes[index]);
	return unchanged ? song : withNotes(song, notes);
}

export function landsOnEarlierNotes(song: Song): boolean {
	return replaceEarlierNotes(song) !== song;
}
