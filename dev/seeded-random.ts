import { range } from '@domain/numbers';
import type { NewId } from '@domain/song/song';

export interface SeededRandom {
	/** From 0 up to, but not including, the limit. */
	below(limit: number): number;
	pick<T>(choices: readonly T[]): T;
	/** As long as the app's own ids, so that stored sizes are true. */
	readonly newId: NewId;
}

/** A linear congruential generator: the same seed gives the same run on every machine. */
export function seededRandom(seed: number): SeededRandom {
	// Neighbouring seeds would otherwise start with nearly the same numbers.
	let state = Math.imul(seed + 1, 0x9e3779b1);

	function below(limit: number): number {
		state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
		return Math.floor((state / 2 ** 32) * limit);
	}

	const hex = (digits: number): string =>
		range(0, digits)
			.map(() => below(16).toString(16))
			.join('');

	return {
		below,
		pick: (choices) => choices[below(choices.length)],
		newId: () => [8, 4, 4, 4, 12].map(hex).join('-'),
	};
}
