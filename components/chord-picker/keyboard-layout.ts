import { modulo, range } from '@domain/numbers';
import type { Pitch } from '@domain/units';

export interface DrawnKey {
	readonly pitch: Pitch;
	readonly isBlack: boolean;
	/** The middle of the key, in white keys from the left edge. */
	readonly centre: number;
}

const BLACK_NOTES = [1, 3, 6, 8, 10];
/** Enough for a 13th chord on any root, so that only a slash bass ever widens the keyboard. */
const LEAST_SPAN = 28;

const isBlack = (pitch: Pitch): boolean => BLACK_NOTES.includes(modulo(pitch, 12));

/** Keys that hold these pitches, starting on a C or an F so that the picture seldom moves. */
export function keysAround(lowest: Pitch, highest: Pitch): DrawnKey[] {
	let from = lowest;
	while (isBlack(from) || isBlack(from - 1)) from -= 1;
	const last = Math.max(isBlack(highest) ? highest + 1 : highest, from + LEAST_SPAN);

	let whites = 0;
	return range(from, last + 1).map((pitch) => ({
		pitch,
		isBlack: isBlack(pitch),
		centre: isBlack(pitch) ? whites : whites++ + 0.5,
	}));
}
