import bundled from '../../../../assets/data/chord-counts.json';
import type { Chord } from '../../theory/chord';
import { readCounts, type Counts } from './counts';

/** Named measures of how well a chord suits a place. */
export type Clues = Readonly<Record<string, number>>;

export type ClueFinder = (candidate: Chord) => Clues;

/** What each clue is worth in pop, and in jazz. */
export type Weights = Readonly<Record<string, readonly number[]>>;

/** All that is learnt from the chords of real songs. `npm run build:counts` writes it. */
export interface Model {
	readonly counts: Counts;
	/** For choosing a substitute, the next triad, and the form in which that triad is played. */
	readonly weights: Readonly<Record<'substitute' | 'next' | 'form', Weights>>;
}

export const BUNDLED_MODEL: Model = { counts: readCounts(bundled.table), weights: bundled.weights };

/** The chord's log odds of being what a songwriter chose. */
export function weigh(clues: Clues, weights: Weights, jazz: number): number {
	let score = 0;
	for (const name in clues) {
		score += clues[name] * ((1 - jazz) * weights[name][0] + jazz * weights[name][1]);
	}
	return score;
}

export function combineClues(first: ClueFinder, ...others: ClueFinder[]): ClueFinder {
	return (candidate) =>
		Object.assign(first(candidate), ...others.map((measure) => measure(candidate)));
}
