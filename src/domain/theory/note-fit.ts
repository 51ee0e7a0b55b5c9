import { memoise } from '../memoise';
import { modulo, range } from '../numbers';
import type { PitchClass } from '../units';
import { bassOf, chordId, type Chord } from './chord';
import { rootDegree } from './degree';
import { inScale, keyId, scaleDegree, type Key } from './key';
import { bassName, noteName, rootName, toneName } from './naming/spelling';
import { qualityOf } from './quality';

/** How safe a melody note is: one of the chord's, one of the scale's, or likely to clash. */
export type NoteFit = 'chord' | 'scale' | 'outside';

export interface FittedNote {
	readonly name: string;
	readonly fit: NoteFit;
}

export const FIT_WORDS: Readonly<Record<NoteFit, string>> = {
	chord: 'in the chord',
	scale: 'in the scale',
	outside: 'may clash',
};

const LETTERS = 'CDEFGAB';

function namedTones(chord: Chord, key: Key): Map<PitchClass, string> {
	const tones = qualityOf(chord.quality).intervals.map(
		(interval) => [modulo(chord.root + interval, 12), toneName(chord, interval, key)] as const,
	);
	return new Map([[bassOf(chord), bassName(chord, key)], ...tones]);
}

/** The degrees of the scale that the chord sharpens or flattens: in C, E7 turns G into G#. */
function alteredDegrees(chord: Chord, key: Key): number[] {
	const letterOf = (name: string): number => LETTERS.indexOf(name[0]);
	const tonicLetter = letterOf(rootName(chord, key)) - rootDegree(chord, key);
	return [...namedTones(chord, key)]
		.filter(([pitchClass]) => !inScale(pitchClass, key))
		.map(([, name]) => modulo(letterOf(name) - tonicLetter, LETTERS.length));
}

function fitNotes(chord: Chord | null, key: Key): FittedNote[] {
	const own = chord && namedTones(chord, key);
	const altered = chord ? alteredDegrees(chord, key) : [];
	return range(0, 12).map((pitchClass) => {
		const name = own?.get(pitchClass);
		if (name) return { name, fit: 'chord' };
		const safe = inScale(pitchClass, key) && !altered.includes(scaleDegree(pitchClass, key));
		return { name: noteName(pitchClass, key), fit: safe ? 'scale' : 'outside' };
	});
}

const fitsOf = memoise(
	([chord, key]: readonly [Chord | null, Key]) => fitNotes(chord, key),
	([chord, key]) => `${chord && chordId(chord)} in ${keyId(key)}`,
);

/** The twelve notes from C, as they sound over a chord or, given null, over a rest. */
export function noteFits(chord: Chord | null, key: Key): readonly FittedNote[] {
	return fitsOf([chord, key]);
}
