import { modulo } from '../numbers';
import type { Semitones } from '../units';
import type { Chord } from './chord';
import { scaleDegree, type Key } from './key';
import { hasTones, isDiminished, TONE } from './quality';

/** For each number of semitones, the letters that its usual interval spans: 3 is a third. */
const USUAL_DEGREES = [0, 1, 1, 2, 2, 3, 3, 4, 5, 5, 6, 6];
export const FIFTH_DEGREE = 4;

/** The degree, counted from 0, that an interval is usually written on. The tritone is a #4. */
export function usualDegree(interval: Semitones): number {
	return USUAL_DEGREES[modulo(interval, 12)];
}

/** The degree, counted from 0, that a root is written on. Its letter and numeral both follow it. */
export function rootDegree({ root, quality }: Chord, key: Key): number {
	const own = scaleDegree(root, key);
	if (own >= 0) return own;

	// A diminished chord leads upward, so it is the note below raised: C#dim7, not Dbdim7.
	const below = scaleDegree(root - 1, key);
	if (isDiminished(quality) && below >= 0) return below;

	const offset = modulo(root - key.root, 12);
	const isFlatFive = offset === TONE.flatFifth && hasTones(quality, TONE.majorThird);
	return isFlatFive ? FIFTH_DEGREE : usualDegree(offset);
}
