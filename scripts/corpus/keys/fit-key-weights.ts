// Logistic regression over the 24 keys. The twelve tonics share their weights, so no key is favoured.
import { seededRandom } from '@/dev/seeded-random';
import { modulo } from '@domain/numbers';
import { GUESSED_SCALES, rankKeys, type KeyWeights } from '@domain/theory/key-guess/guess-key';
import { keySigns } from '@domain/theory/key-guess/key-signs';
import type { KeyedMusic } from './keyed-songs';

const ROUNDS = 12;
const FIRST_STEP = 0.05;

/** By stochastic gradient ascent. Its few rounds keep a rare sign from growing large. */
export function fitKeyWeights(examples: readonly KeyedMusic[]): KeyWeights {
	const cases = examples.map((example) => ({ key: example.key, signs: keySigns(example) }));
	const names = [...new Set(cases.flatMap(({ signs }) => Object.keys(signs)))].sort();
	const [major, minor] = GUESSED_SCALES.map(() =>
		Object.fromEntries(names.map((name) => [name, new Array<number>(12).fill(0)])),
	);
	const weights = { major, minor };

	const random = seededRandom(1);
	const turns = ROUNDS * cases.length;
	for (let turn = 0; turn < turns; turn++) {
		const { key: real, signs } = random.pick(cases);
		const fits = rankKeys(signs, weights);
		const total = fits.reduce((sum, { fit }) => sum + Math.exp(fit), 0);
		for (const { key, fit } of fits) {
			const isReal = key.root === real.root && key.scale === real.scale;
			const step = FIRST_STEP * (1 - turn / turns) * (Number(isReal) - Math.exp(fit) / total);
			for (const name in signs) {
				const row = weights[key.scale][name];
				signs[name].forEach((strength, note) => {
					row[modulo(note - key.root, 12)] += step * strength;
				});
			}
		}
	}
	return weights;
}
