import { clamp, range } from '@domain/numbers';
import type { Semitones } from '@domain/units';
import { isBlackKey, WHITE_STEPS } from './piano-keys';

/** Two rows of an octave each, the higher on top, keep a key as wide as a thumb on any phone. */
export const OCTAVES = 2;
export const BLACK_KEY_LENGTH = 0.56;

const WHITE_WIDTH = 1 / WHITE_STEPS.length;
const BLACK_WIDTH = 0.66 * WHITE_WIDTH;
/** A black key takes touches from a little beyond its edges. */
const BLACK_REACH = 0.44 * WHITE_WIDTH;

/** Measured in shares of the row's width. */
export interface KeyShape {
	readonly step: Semitones;
	readonly black: boolean;
	readonly left: number;
	readonly width: number;
}

export interface Size {
	readonly width: number;
	readonly height: number;
}

export const OCTAVE_KEYS: readonly KeyShape[] = range(0, 12).map((step) => {
	const black = isBlackKey(step);
	const edge = WHITE_STEPS.filter((white) => white < step).length * WHITE_WIDTH;
	return black
		? { step, black, left: edge - BLACK_WIDTH / 2, width: BLACK_WIDTH }
		: { step, black, left: edge, width: WHITE_WIDTH };
});

/** The key under a point, in semitones above the lowest; null off the keyboard. */
export function keyAt({ width, height }: Size, x: number, y: number): Semitones | null {
	if (x < 0 || x >= width || y < 0 || y >= height) return null;
	const across = x / width;
	const down = (y / height) * OCTAVES;
	const black =
		down % 1 < BLACK_KEY_LENGTH
			? OCTAVE_KEYS.find(
					(key) => key.black && Math.abs(key.left + key.width / 2 - across) < BLACK_REACH,
				)
			: undefined;
	const white = WHITE_STEPS[clamp(Math.floor(across / WHITE_WIDTH), 0, WHITE_STEPS.length - 1)];
	return 12 * (OCTAVES - 1 - Math.floor(down)) + (black?.step ?? white);
}
