import { isBlackKey } from '@/components/performance/piano-keys';
import { range } from '@domain/numbers';
import type { Pitch } from '@domain/units';

export interface DrawnKey {
	readonly pitch: Pitch;
	readonly isBlack: boolean;
	/** The middle of the key, in white keys from the left edge. */
	readonly centre: number;
}

/** Two octaves hold any seventh chord, so that only a tension or a slash bass ever adds keys. */
const LEAST_SPAN = 23;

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
