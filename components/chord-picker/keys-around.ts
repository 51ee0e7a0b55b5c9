import { isBlackKey } from '@/components/chord/piano-keys';
import { range } from '@domain/numbers';
import type { Pitch } from '@domain/units';

export interface DrawnKey {
	readonly pitch: Pitch;
	readonly isBlack: boolean;
	/** The middle of the key, in white keys from the left edge. */
	readonly centre: number;
}

/** Enough for a 13th chord on any root, so that only a slash bass ever widens the keyboard. */
const LEAST_SPAN = 28;

/** Keys that hold these pitches, starting on a C or an F so that the picture seldom moves. */
export function keysAround(lowest: Pitch, highest: Pitch): DrawnKey[] {
	let from = lowest;
	while (isBlackKey(from) || isBlackKey(from - 1)) from -= 1;
	const last = Math.max(isBlackKey(highest) ? highest + 1 : highest, from + LEAST_SPAN);

	let whites = 0;
	return range(from, last + 1).map((pitch) => ({
		pitch,
		isBlack: isBlackKey(pitch),
		centre: isBlackKey(pitch) ? whites : whites++ + 0.5,
	}));
}
