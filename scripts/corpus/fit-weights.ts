// Multinomial logistic regression: the weights that make the songwriters' real choices likeliest.
import type { Clues } from '@domain/harmony/ranking/model';

export interface Choice {
	readonly options: readonly Clues[];
	/** The index of the option that the songwriter took. */
	readonly chosen: number;
}

const ROUNDS = 150;
const STEP = 0.5;

/** Pulls every weight toward zero, so that a rare clue cannot grow large on a few songs. */
const RIDGE = 2;

function addGradient(
	gradient: number[],
	weights: number[],
	rows: number[][],
	chosen: number,
): void {
	const odds = rows.map((row) =>
		Math.exp(row.reduce((sum, clue, i) => sum + clue * weights[i], 0)),
	);
	const total = odds.reduce((sum, each) => sum + each);
	rows.forEach((row, option) => {
		const surprise = Number(option === chosen) - odds[option] / total;
		for (let i = 0; i < row.length; i++) gradient[i] += surprise * row[i];
	});
}

/** By gradient ascent with AdaGrad's steps, which need no tuning for each clue's scale. */
export function fitWeights(choices: readonly Choice[]): Clues {
	const names = Object.keys(choices[0].options[0]);
	const tables = choices.map(({ options }) =>
		options.map((clues) => names.map((name) => clues[name])),
	);
	const weights = names.map(() => 0);
	const travelled = names.map(() => Number.EPSILON);

	for (let round = 0; round < ROUNDS; round++) {
		const gradient = weights.map((weight) => -RIDGE * weight);
		tables.forEach((rows, index) =>
			addGradient(gradient, weights, rows, choices[index].chosen),
		);
		gradient.forEach((slope, i) => {
			travelled[i] += slope ** 2;
			weights[i] += (STEP * slope) / Math.sqrt(travelled[i]);
		});
	}
	return Object.fromEntries(names.map((name, i) => [name, Number(weights[i].toFixed(2))]));
}
