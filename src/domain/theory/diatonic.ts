import { memoise } from '../memoise';
import { modulo, range } from '../numbers';
import type { PitchClass, Semitones } from '../units';
import { chordOn, type Chord } from './chord';
import { keyId, scaleDegree, scaleSteps, type Key } from './key';
import { hasTones, qualityWith, TONE } from './quality';

/** The key's seven chords, from the tonic up. */
export const diatonicTriads = memoise((key: Key): readonly Chord[] => stack(key, 3), keyId);

export const diatonicSevenths = memoise((key: Key): readonly Chord[] => stack(key, 4), keyId);

/** The key's triads, then its sevenths. */
export function diatonicChords(key: Key): Chord[] {
	return [...diatonicTriads(key), ...diatonicSevenths(key)];
}

/** The key's own triad on a note, if the note is in the scale. */
export function triadOn(root: PitchClass, key: Key): Chord | undefined {
	return diatonicTriads(key)[scaleDegree(root, key)];
}

/** A chord's third. A sus or power chord has none, and stands for the one that the key gives it. */
export function thirdOf(chord: Chord, key: Key): Semitones {
	if (hasTones(chord.quality, TONE.majorThird)) return TONE.majorThird;
	if (hasTones(chord.quality, TONE.minorThird)) return TONE.minorThird;
	const own = triadOn(chord.root, key);
	return own ? thirdOf(own, key) : TONE.majorThird;
}

/** On each degree, the chord made of every other note of the scale. */
function stack(key: Key, noteCount: number): Chord[] {
	const steps = scaleSteps(key.scale);
	return steps.map((step, degree) => {
		const intervals = range(0, noteCount).map((note) =>
			modulo(steps[(degree + 2 * note) % steps.length] - step, 12),
		);
		const quality = qualityWith(intervals);
		if (quality === undefined) throw new RangeError(`No quality has ${intervals.join(' ')}`);
		return chordOn(key.root + step, quality.name);
	});
}
