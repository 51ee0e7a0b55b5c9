import bundled from '../../../../assets/data/chord-counts.json';

/** What was heard in one context: the sum of the counts, and the number of songs for each outcome. */
interface Tally {
	readonly n: number;
	readonly of: Readonly<Record<string, number | undefined>>;
}

export type Counts = Readonly<Record<string, Tally | undefined>>;

/** Named measures of how well a chord suits a place. */
export type Clues = Readonly<Record<string, number>>;

/** All that is learnt from real songs. `npm run build:counts` writes it. */
export interface Model {
	readonly counts: Counts;
	/** What each clue is worth, when choosing a substitute and when choosing the next chord. */
	readonly weights: { readonly substitute: Clues; readonly next: Clues };
}

export const BUNDLED_MODEL: Model = bundled;

/** The chord's log odds of being what a songwriter chose. */
export function weigh(clues: Clues, weights: Clues): number {
	let score = 0;
	for (const name in clues) score += clues[name] * weights[name];
	return score;
}
