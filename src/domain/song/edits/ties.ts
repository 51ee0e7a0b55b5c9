import { sameChord } from '../../theory/chord';
import type { Beats, Pitch } from '../../units';
import { byTake } from '../notes';
import { endOf, type ChordEvent, type MelodyNote, type NewId, type Song, type Span } from '../song';
import { indexFrom, spanBetween } from '../spans';
import { ticksOf } from '../ticks';

type Held = ChordEvent | MelodyNote;

const ringsPast = (span: Span, beat: Beats): boolean => ticksOf(endOf(span)) > ticksOf(beat);

function heldUntil<T extends Held>(held: T, beat: Beats): T {
	return { ...held, ...spanBetween(held.startBeat, beat) };
}

function tailOf<T extends Held>(held: T, beat: Beats, newId: NewId): T {
	return { ...held, id: newId(), tied: true, ...spanBetween(beat, endOf(held)) };
}

export function untied<T extends Held>({ tied: _tied, ...held }: T): T {
	return held as T;
}

function meets(head: Held, tail: Held): boolean {
	return tail.tied === true && ticksOf(endOf(head)) === ticksOf(tail.startBeat);
}

function chordGoesOn(head?: ChordEvent, tail?: ChordEvent): boolean {
	if (!head || !tail) return false;
	return meets(head, tail) && sameChord(head, tail) && head.voicingOctave === tail.voicingOctave;
}

function noteGoesOn(head: MelodyNote, tail: MelodyNote): boolean {
	return head.pitch === tail.pitch && head.takeId === tail.takeId && meets(head, tail);
}

function lastOfEachPitch(notes: readonly MelodyNote[]): Map<Pitch, MelodyNote> {
	return new Map(notes.map((note) => [note.pitch, note]));
}

/** The spans that start before a beat, on it, and after it. */
function around<T extends Span>(spans: readonly T[], beat: Beats): [T[], T[], T[]] {
	const rest = spans.slice(indexFrom(spans, beat));
	const on = rest.filter((span) => span.startBeat === beat);
	return [spans.slice(0, spans.length - rest.length), on, rest.slice(on.length)];
}

function cutChords({ chords }: Song, beat: Beats, newId: NewId): ChordEvent[] {
	return chords.flatMap((chord, index) => {
		if (chord.startBeat < beat && ringsPast(chord, beat))
			return [heldUntil(chord, beat), tailOf(chord, beat, newId)];
		return chord.startBeat === beat && chordGoesOn(chords[index - 1], chord)
			? untied(chord)
			: chord;
	});
}

function cutNotes(song: Song, beat: Beats, newId: NewId): MelodyNote[] {
	const [earlier, starting, later] = around(song.notes, beat);
	const heardBefore = lastOfEachPitch(earlier);
	const struck = lastOfEachPitch(starting);
	const olderFirst = byTake(song);
	const tails: MelodyNote[] = [];
	const heads = earlier.map((note) => {
		if (!ringsPast(note, beat)) return note;
		// A hidden note gets a tail only where that would stay hidden. Otherwise it is left whole.
		const heardAfter = struck.get(note.pitch) ?? heardBefore.get(note.pitch) ?? note;
		const hasTail = ringsPast(heardAfter, beat) && olderFirst(note, heardAfter) <= 0;
		if (hasTail) tails.push(tailOf(note, beat, newId));
		return hasTail || heardBefore.get(note.pitch) === note ? heldUntil(note, beat) : note;
	});
	const apart = starting.map((note) =>
		heads.some((head) => noteGoesOn(head, note)) ? untied(note) : note,
	);
	return [...heads, ...tails, ...apart, ...later];
}

/**
 * Cuts whatever is held over a bar line, and marks each tail as tied. A tail of an earlier cut
 * that is by now struck anew there loses its mark, so `joinAt` brings back exactly the same sound.
 */
export function cutAt(song: Song, beat: Beats, newId: NewId): Song {
	return { ...song, chords: cutChords(song, beat, newId), notes: cutNotes(song, beat, newId) };
}

function joinChords({ chords }: Song, beat: Beats): readonly ChordEvent[] {
	const [earlier, [tail], later] = around(chords, beat);
	const head = earlier.pop();
	return head && chordGoesOn(head, tail)
		? [...earlier, heldUntil(head, endOf(tail)), ...later]
		: chords;
}

function joinNotes({ notes }: Song, beat: Beats): MelodyNote[] {
	const [joined, starting, later] = around(notes, beat);
	const heard = lastOfEachPitch(starting);
	for (const tail of starting) {
		const ofPitch = joined.filter((note) => note.pitch === tail.pitch);
		// A tail that is heard would be lost if it joined a hidden head.
		const heads = heard.get(tail.pitch) === tail ? ofPitch.slice(-1) : ofPitch;
		const head = heads.find((note) => noteGoesOn(note, tail));
		if (head) joined[joined.indexOf(head)] = heldUntil(head, endOf(tail));
		else joined.push(tail);
	}
	return [...joined, ...later];
}

/** Joins each tied tail on a bar line to the chord or note that leads into it. */
export function joinAt(song: Song, beat: Beats): Song {
	return { ...song, chords: joinChords(song, beat), notes: joinNotes(song, beat) };
}
