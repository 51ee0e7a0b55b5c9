import { memoiseWeakly } from '../memoise';
import type { Beats } from '../units';
import { heardNotes, type Melody } from './heard-notes';
import { endOf, type ChordEvent, type MelodyNote, type NewId, type Song, type Span } from './song';
import { snapToTick } from './ticks';

/** The index of the first of these time-ordered spans that starts at the beat or later. */
export function indexFrom(spans: readonly Span[], beat: Beats): number {
	let low = 0;
	let high = spans.length;
	while (low < high) {
		const middle = (low + high) >>> 1;
		if (spans[middle].startBeat < beat) low = middle + 1;
		else high = middle;
	}
	return low;
}

export function byStart(a: Span, b: Span): number {
	return a.startBeat - b.startBeat;
}

export function spanBetween(startBeat: Beats, endBeat: Beats): Span {
	return { startBeat, lengthBeats: endBeat - startBeat };
}

/** The time that two spans share. Its length is negative if they lie apart. */
export function overlapOf(a: Span, b: Span): Span {
	return spanBetween(Math.max(a.startBeat, b.startBeat), Math.min(endOf(a), endOf(b)));
}

/** The chords that sound during any part of the span. */
export function chordsIn({ chords }: Pick<Song, 'chords'>, span: Span): ChordEvent[] {
	const first = indexFrom(chords, span.startBeat);
	const heldOver = first > 0 && endOf(chords[first - 1]) > span.startBeat;
	return chords.slice(heldOver ? first - 1 : first, indexFrom(chords, endOf(span)));
}

const longestOf = memoiseWeakly((notes: readonly MelodyNote[]): Beats =>
	notes.reduce((most, note) => Math.max(most, note.lengthBeats), 0),
);

/** The heard notes that sound during any part of the span. */
export function notesIn(song: Melody, span: Span): MelodyNote[] {
	const notes = heardNotes(song);
	return notes
		.slice(indexFrom(notes, span.startBeat - longestOf(notes)), indexFrom(notes, endOf(span)))
		.filter((note) => snapToTick(endOf(note)) > span.startBeat);
}

/** The same as asking whether `notesIn` finds any, but quick enough for every row of a song. */
export function hasNotesIn(song: Melody, span: Span): boolean {
	const notes = heardNotes(song);
	const startsOne = indexFrom(notes, span.startBeat) < indexFrom(notes, endOf(span));
	return startsOne || notesIn(song, span).length > 0;
}

export function startingIn<T extends Span>(spans: readonly T[], span: Span): T[] {
	return spans.slice(indexFrom(spans, span.startBeat), indexFrom(spans, endOf(span)));
}

/** What lies before the beat; a span that crosses it is cut short. */
export function before<T extends Span>(spans: readonly T[], beat: Beats): T[] {
	return spans
		.slice(0, indexFrom(spans, beat))
		.map((span) =>
			endOf(span) > beat ? { ...span, ...spanBetween(span.startBeat, beat) } : span,
		);
}

/** What lies from the beat on; a span that crosses it keeps its tail, as a new entity. */
export function after<T extends Span>(spans: readonly T[], beat: Beats, newId: NewId): T[] {
	return spans
		.filter((span) => endOf(span) > beat)
		.map((span) =>
			span.startBeat < beat
				? { ...span, id: newId(), ...spanBetween(beat, endOf(span)) }
				: span,
		);
}

/** What lies inside a span, cut at both its ends. */
export function within<T extends Span>(spans: readonly T[], span: Span, newId: NewId): T[] {
	return after(before(spans, endOf(span)), span.startBeat, newId);
}

export function shifted<T extends Span>(spans: readonly T[], beats: Beats): T[] {
	return spans.map((span) => ({ ...span, startBeat: span.startBeat + beats }));
}
