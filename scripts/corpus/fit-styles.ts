// Multinomial logistic regression in which each weight slides from its pop value to its jazz value.
import type { Clues, Weights } from '@domain/harmony/ranking/model';
import { ascend } from './ascend';

export interface StyledChoice {
	readonly names: readonly string[];
	/** The clues of each option, one option after another. */
	readonly clues: Float32Array;
	/** The index of the option that the songwriter took. */
	readonly chosen: number;
	readonly jazz: number;
}

/** The styles share a weight unless many songs show that they differ. */
const SHARED_RIDGE = 2;
const DIFFERENCE_RIDGE = 4;

export function styledChoice(options: Clues[], chosen: number, jazz: number): StyledChoice[] {
	if (chosen < 0) return [];
	const clues = Float32Array.from(options.flatMap((option) => Object.values(option)));
	return [{ names: Object.keys(options[0]), clues, chosen, jazz }];
}

function addSlopes(choice: StyledChoice, weights: Float64Array, slopes: Float64Array): void {
	const { clues, chosen } = choice;
	const [width, lean] = [choice.names.length, choice.jazz - 0.5];
	const odds: number[] = [];
	for (let at = 0; at < clues.length; at += width) {
		let score = 0;
		for (let i = 0; i < width; i++)
			score += clues[at + i] * (weights[i] + lean * weights[width + i]);
		odds.push(Math.exp(score));
	}
	const total = odds.reduce((sum, each) => sum + each);
	odds.forEach((each, option) => {
		const surprise = Number(option === chosen) - each / total;
		for (let i = 0; i < width; i++) {
			slopes[i] += surprise * clues[option * width + i];
			slopes[width + i] += surprise * lean * clues[option * width + i];
		}
	});
}

export function fitStyles(examples: readonly StyledChoice[]): Weights {
	const { names } = examples[0];
	const weights = ascend({
		start: new Float64Array(2 * names.length),
		examples,
		addSlopes,
		ridge: (index) => (index < names.length ? SHARED_RIDGE : DIFFERENCE_RIDGE),
		steps: 1500,
		batch: 64,
		stride: 0.04,
	});
	const inStyles = (i: number): number[] =>
		[-0.5, 0.5].map((lean) =>
			Number((weights[i] + lean * weights[names.length + i]).toFixed(2)),
		);
	return Object.fromEntries(names.map((name, i) => [name, inStyles(i)]));
}
