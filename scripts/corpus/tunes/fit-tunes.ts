// Fits the tune network and its moves together, to make the real chords of whole passages likeliest.
import { seededRandom } from '@/dev/seeded-random';
import { triadsOf } from '@domain/harmony/tune/harmonize';
import { moveOddsOf, movesAt, sweep } from '@domain/harmony/tune/triad-chances';
import { NOTE_CLUES, tuneClues } from '@domain/harmony/tune/tune-clues';
import {
	hiddenUnits,
	INTERVALS_AT,
	intervalWeight,
	OUTPUTS_AT,
	slotOdds,
	WEIGHT_COUNT,
} from '@domain/harmony/tune/tune-network';
import type { Chord } from '@domain/theory/chord';
import { isBuiltOn } from '@domain/theory/chord-shape';
import { ascend } from '../ascend';
import type { TuneLesson } from './read-tunes';

/** The share of hidden units, in percent, that each slot does without, so that none learns one song. */
const DROPPED = 40;

/** A suspended chord may be either triad on its root, and a diminished one rules none out. */
function allows(answer: Chord, triad: Chord): boolean {
	const rival = triad.quality === 'maj' ? 'm' : 'maj';
	return isBuiltOn(answer, 'dim') || (triad.root === answer.root && !isBuiltOn(answer, rival));
}

/** Adds how often each move is expected under these odds, and returns each triad's chances. */
function expectMoves(
	odds: Float64Array[],
	moveOdds: Float64Array,
	slotsInBar: number,
	sign: number,
	slopes: Float64Array,
): Float64Array[] {
	const { ahead, behind, chances } = sweep(odds, moveOdds, slotsInBar);
	const triads = odds[0].length;
	const pairs = new Float64Array(triads * triads);
	for (let slot = 1; slot < odds.length; slot++) {
		const moves = (slot % slotsInBar) * pairs.length;
		let total = 0;
		for (let at = 0; at < pairs.length; at++) {
			pairs[at] =
				ahead[slot - 1][Math.floor(at / triads)] *
				moveOdds[moves + at] *
				behind[slot][at % triads];
			total += pairs[at];
		}
		for (let at = 0; at < pairs.length; at++) slopes[moves + at] += (sign * pairs[at]) / total;
	}
	return chances;
}

/** Carries the surprise at each triad back through the network. */
function addSlotSlopes(
	clues: number[],
	units: Float64Array,
	surprises: Float64Array,
	weights: Float64Array,
	slopes: Float64Array,
): void {
	const [triads, hidden] = [surprises.length, units.length];
	const blames = units.map((value, unit) => {
		let blame = 0;
		for (
			let triad = 0, at = OUTPUTS_AT + unit * triads;
			value > 0 && triad < triads;
			triad++, at++
		) {
			slopes[at] += surprises[triad] * value;
			blame += surprises[triad] * weights[at];
		}
		return (100 * blame) / (100 - DROPPED);
	});
	clues.forEach((clue, index) => {
		if (clue === 0) return;
		for (let unit = 0; unit < hidden; unit++)
			slopes[index * hidden + unit] += clue * blames[unit];
		if (index >= NOTE_CLUES) return;
		for (let triad = 0; triad < triads; triad++)
			slopes[intervalWeight(index, triad)] += clue * surprises[triad];
	});
}

export function fitTunes(lessons: readonly TuneLesson[]): Float64Array {
	const { below } = seededRandom(2);
	const thinned = (value: number): number =>
		below(100) < DROPPED ? 0 : (100 * value) / (100 - DROPPED);
	return ascend({
		start: new Float64Array(WEIGHT_COUNT).map((_, at) =>
			at < INTERVALS_AT ? (below(201) - 100) / 700 : 0,
		),
		// Folk tunes are fewer, so each is met twice as often.
		examples: [...lessons, ...lessons.filter(({ isFolk }) => isFolk)].map((lesson) => ({
			lesson,
			clues: tuneClues(lesson),
			real: lesson.answers.map((answer) =>
				triadsOf(lesson.key).map((triad) => Number(allows(answer, triad))),
			),
		})),
		addSlopes: ({ lesson, clues, real }, weights, slopes) => {
			const units = clues.map((row) => hiddenUnits(row, weights).map(thinned));
			const odds = clues.map((row, slot) => slotOdds(row, units[slot], weights));
			const realOdds = odds.map((row, slot) =>
				row.map((own, triad) => own * real[slot][triad]),
			);
			const moveOdds = moveOddsOf(lesson, weights);
			const [wanted, expected] = [realOdds, odds].map((each, index) =>
				expectMoves(
					each,
					moveOdds,
					clues.length / lesson.bars,
					index ? -1 : 1,
					slopes.subarray(movesAt(lesson)),
				),
			);
			clues.forEach((row, slot) => {
				const surprises = wanted[slot].map(
					(chance, triad) => chance - expected[slot][triad],
				);
				addSlotSlopes(row, units[slot], surprises, weights, slopes);
			});
		},
		ridge: (at) => (at < INTERVALS_AT ? 20 : 3),
		steps: 2500,
		batch: 16,
		stride: 0.008,
	});
}
