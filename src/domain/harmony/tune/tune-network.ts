// A small neural network that scores every triad in a slot. Its weights lie in one list.
import { CLUE_COUNT, NOTE_CLUES } from './tune-clues';

/** The major triad on each note of the key signature's octave, then the minor ones. */
export const TRIAD_COUNT = 24;
const HIDDEN_COUNT = 64;

/** The list holds: from each clue to each hidden unit; from each of those to each triad; ... */
export const OUTPUTS_AT = CLUE_COUNT * HIDDEN_COUNT;
/** ... from each note clue straight to a major and a minor triad, by its interval over the root; ... */
export const INTERVALS_AT = OUTPUTS_AT + HIDDEN_COUNT * TRIAD_COUNT;
/** ... and for pop and for folk, at a bar line and in mid-bar, from each triad to each. */
export const MOVES_AT = INTERVALS_AT + 2 * NOTE_CLUES;
export const MOVE_COUNT = 2 * TRIAD_COUNT * TRIAD_COUNT;
export const WEIGHT_COUNT = MOVES_AT + 2 * MOVE_COUNT;

export function intervalWeight(clue: number, triad: number): number {
	const note = clue % 12;
	return (
		INTERVALS_AT +
		(triad < 12 ? 0 : NOTE_CLUES) +
		clue -
		note +
		((note + TRIAD_COUNT - triad) % 12)
	);
}

export function hiddenUnits(clues: readonly number[], weights: Float64Array): Float64Array {
	const units = new Float64Array(HIDDEN_COUNT);
	clues.forEach((clue, index) => {
		if (clue === 0) return;
		for (let unit = 0, at = index * HIDDEN_COUNT; unit < HIDDEN_COUNT; unit++)
			units[unit] += clue * weights[at++];
	});
	return units.map((sum) => Math.max(0, sum));
}

/** The odds that the tune alone gives each triad in a slot. */
export function slotOdds(
	clues: readonly number[],
	units: Float64Array,
	weights: Float64Array,
): Float64Array {
	const scores = new Float64Array(TRIAD_COUNT);
	units.forEach((value, unit) => {
		if (value === 0) return;
		for (let triad = 0, at = OUTPUTS_AT + unit * TRIAD_COUNT; triad < TRIAD_COUNT; triad++)
			scores[triad] += value * weights[at++];
	});
	for (let index = 0; index < NOTE_CLUES; index++) {
		if (clues[index] === 0) continue;
		for (let triad = 0; triad < TRIAD_COUNT; triad++)
			scores[triad] += clues[index] * weights[intervalWeight(index, triad)];
	}
	return scores.map(Math.exp);
}
