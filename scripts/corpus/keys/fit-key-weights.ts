// Logistic regression over the 24 keys. The twelve tonics share their weights, so no key is favoured.
import { modulo, sum } from '@domain/numbers';
import {
	GUESSED_SCALES,
	rankKeys,
	type GuessedKey,
	type KeyWeights,
} from '@domain/theory/key-guess/guess-key';
import { keySigns } from '@domain/theory/key-guess/key-signs';
import { ascend } from '../ascend';
import type { KeyedMusic } from './keyed-songs';

const SCHEDULE = { steps: 2000, batch: 64, stride: 0.03 };
const RIDGE = 0.7;

export function fitKeyWeights(songs: readonly KeyedMusic[]): KeyWeights {
	const examples = songs.map((song) => ({ real: song.key, signs: keySigns(song) }));
	const names = [...new Set(examples.flatMap(({ signs }) => Object.keys(signs)))].sort();
	const rowStart = (scale: GuessedKey['scale'], name: string): number =>
		12 * (GUESSED_SCALES.indexOf(scale) * names.length + names.indexOf(name));

	function tableOf(weights: Float64Array): KeyWeights {
		const all = Array.from(weights);
		const row = (start: number): number[] => all.slice(start, start + 12);
		const [major, minor] = GUESSED_SCALES.map((scale) =>
			Object.fromEntries(names.map((name) => [name, row(rowStart(scale, name))])),
		);
		return { major, minor };
	}

	const fitted = ascend({
		...SCHEDULE,
		start: new Float64Array(12 * GUESSED_SCALES.length * names.length),
		examples,
		ridge: () => RIDGE,
		addSlopes({ real, signs }, weights, slopes) {
			const fits = rankKeys(signs, tableOf(weights));
			const total = sum(fits.map(({ fit }) => Math.exp(fit)));
			for (const { key, fit } of fits) {
				const isReal = key.root === real.root && key.scale === real.scale;
				const surprise = Number(isReal) - Math.exp(fit) / total;
				for (const name in signs) {
					const start = rowStart(key.scale, name);
					signs[name].forEach((strength, note) => {
						slopes[start + modulo(note - key.root, 12)] += surprise * strength;
					});
				}
			}
		},
	});
	return tableOf(fitted);
}
