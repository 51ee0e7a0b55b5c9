import { range } from '@domain/numbers';
import type { Pitch } from '@domain/units';
import { between, spectrum } from './signal';

const HARMONICS = [1, 2, 3].map((multiple) => 12 * Math.log2(multiple));
const SEARCH_CENTS = 90;

/** How sharp a note is. It takes the middle of the peak, since vibrato and ensembles spread it. */
export function centsSharp(audio: Float32Array, pitch: Pitch): number {
	const powerAt = spectrum(between(audio, 0, 1.2));
	const scan = range(-SEARCH_CENTS, SEARCH_CENTS + 1).map((cents) => ({
		cents,
		power: HARMONICS.reduce((sum, above) => sum + powerAt(pitch + above + cents / 100), 0),
	}));
	const floor = Math.max(...scan.map(({ power }) => power)) / 10;
	const top = scan.filter(({ power }) => power > floor);
	const total = top.reduce((sum, { power }) => sum + power, 0);
	return Math.round(top.reduce((sum, { cents, power }) => sum + cents * power, 0) / total);
}
