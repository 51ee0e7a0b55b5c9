import { memoise, memoiseWeakly } from '../../memoise';
import { modulo, range } from '../../numbers';
import { keyOf, type ChordEvent, type Song, type Span } from '../../song/song';
import { chordsIn, notesIn, overlapOf } from '../../song/spans';
import { chordPitchClasses, type Chord } from '../../theory/chord';
import { notesOutside } from '../../theory/chord-shape';
import { TONE } from '../../theory/quality';
import type { Beats, PitchClass } from '../../units';
import { exposedNotes, rubbingNotes } from '../melody-fit';

/** Against a note from outside the key, even an unaccented melody note of this length is heard. */
const HEARD: Beats = 0.5;

const ALL_NOTES = range(0, 12);

interface Over {
	/** The long and accented notes, but for those that rub already. None over a rest. */
	readonly exposed: readonly PitchClass[];
	readonly heard: readonly PitchClass[];
	readonly oldNotes: readonly PitchClass[];
}

const melodyOver = memoiseWeakly((song: Song) => {
	const rubsOf = memoise((chord: ChordEvent) =>
		rubbingNotes(chord, exposedNotes(song, chord), keyOf(song)),
	);
	return memoise(
		(span: Span): Over => {
			const old = chordsIn(song, span);
			return {
				exposed: exposedNotes(song, span).filter((note) =>
					old.some((chord) => !rubsOf(chord).includes(note)),
				),
				heard: notesIn(song, span)
					.filter((note) => overlapOf(note, span).lengthBeats >= HEARD)
					.map(({ pitch }) => pitch % 12),
				oldNotes: old.flatMap(chordPitchClasses),
			};
		},
		({ startBeat, lengthBeats }) => `${startBeat} ${lengthBeats}`,
	);
});

export function addsRub(song: Song, span: Span, chord: Chord): boolean {
	return rubbingNotes(chord, melodyOver(song)(span).exposed, keyOf(song)).length > 0;
}

/** Where a chord adds no rub, and does not flatten or sharpen a note that the melody sings as it was. */
export function suitsMelody(song: Song, chord: Chord): (span: Span) => boolean {
	const rubs = rubbingNotes(chord, ALL_NOTES, keyOf(song));
	const altered = notesOutside(chord, keyOf(song)).map((note) => {
		const isRaised = modulo(note - chord.root, 12) === TONE.majorThird;
		return { note, was: modulo(note + (isRaised ? -1 : 1), 12) };
	});
	return (span) => {
		const { exposed, heard, oldNotes } = melodyOver(song)(span);
		return (
			!exposed.some((note) => rubs.includes(note)) &&
			!altered.some(
				({ note, was }) =>
					!oldNotes.includes(note) && heard.includes(was) && !heard.includes(note),
			)
		);
	};
}
