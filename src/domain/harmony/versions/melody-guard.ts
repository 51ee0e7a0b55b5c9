import { memoise, memoiseWeakly } from '../../memoise';
import { modulo } from '../../numbers';
import { endOf, keyOf, type Song, type Span } from '../../song/song';
import { chordsIn, notesIn } from '../../song/spans';
import { chordPitchClasses, type Chord } from '../../theory/chord';
import { notesOutside } from '../../theory/chord-shape';
import { TONE } from '../../theory/quality';
import type { Beats, PitchClass } from '../../units';
import { exposedNotes, rubbingNotes } from '../melody-fit';

/** Against a note from outside the key, even an unaccented melody note of this length is heard. */
const HEARD: Beats = 0.5;

interface Over {
	/** The long and accented notes, but for those that rub already. None over a rest. */
	readonly exposed: readonly PitchClass[];
	readonly heard: readonly PitchClass[];
	readonly oldNotes: readonly PitchClass[];
}

const melodyOver = memoiseWeakly((song: Song) =>
	memoise(
		(span: Span): Over => {
			const old = chordsIn(song, span);
			const rubbed = old.map((chord) =>
				rubbingNotes(chord, exposedNotes(song, chord), keyOf(song)),
			);
			const rubsAlready = (note: PitchClass): boolean =>
				rubbed.every((notes) => notes.includes(note));
			const overlap = (note: Span): Beats =>
				Math.min(endOf(note), endOf(span)) - Math.max(note.startBeat, span.startBeat);
			return {
				exposed: exposedNotes(song, span).filter((note) => !rubsAlready(note)),
				heard: notesIn(song, span)
					.filter((note) => overlap(note) >= HEARD)
					.map(({ pitch }) => pitch % 12),
				oldNotes: old.flatMap(chordPitchClasses),
			};
		},
		({ startBeat, lengthBeats }) => `${startBeat} ${lengthBeats}`,
	),
);

export function addsRub(song: Song, span: Span, chord: Chord): boolean {
	return rubbingNotes(chord, melodyOver(song)(span).exposed, keyOf(song)).length > 0;
}

/** It adds no rub, and does not flatten or sharpen a note that the melody sings as it was. */
export function suitsMelody(song: Song, span: Span, chord: Chord): boolean {
	const { heard, oldNotes } = melodyOver(song)(span);
	const contradicts = (note: PitchClass): boolean => {
		const isRaised = modulo(note - chord.root, 12) === TONE.majorThird;
		const unaltered = modulo(note + (isRaised ? -1 : 1), 12);
		return !oldNotes.includes(note) && heard.includes(unaltered) && !heard.includes(note);
	};
	return !addsRub(song, span, chord) && !notesOutside(chord, keyOf(song)).some(contradicts);
}
