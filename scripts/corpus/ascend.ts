import { seededRandom } from '@/dev/seeded-random';

interface Fitting<Example> {
	readonly start: Float64Array;
	readonly examples: readonly Example[];
	/** Adds the slope of one example's log likelihood to `slopes`. */
	addSlopes(example: Example, weights: Float64Array, slopes: Float64Array): void;
	/** Pulls a weight toward zero, so that a rare clue cannot grow large on a few songs. */
	ridge(index: number): number;
	readonly steps: number;
	readonly batch: number;
	readonly stride: number;
}

/** The weights that make the examples likeliest, by Adam over seeded batches, so a run repeats. */
export function ascend<Example>(fitting: Fitting<Example>): Float64Array {
	const { examples, addSlopes, steps, batch, stride } = fitting;
	const { pick } = seededRandom(1);
	const weights = fitting.start.slice();
	const [slopes, drift, spread] = [0, 0, 0].map(() => new Float64Array(weights.length));
	const pulls = weights.map((_, index) => fitting.ridge(index) / examples.length);

	for (let step = 1; step <= steps; step++) {
		slopes.fill(0);
		for (let turn = 0; turn < batch; turn++) addSlopes(pick(examples), weights, slopes);
		const length =
			(stride * (1 - step / steps) * Math.sqrt(1 - 0.999 ** step)) / (1 - 0.9 ** step);
		for (let i = 0; i < weights.length; i++) {
			const slope = slopes[i] / batch - pulls[i] * weights[i];
			drift[i] = 0.9 * drift[i] + 0.1 * slope;
			spread[i] = 0.999 * spread[i] + 0.001 * slope * slope;
			weights[i] += (length * drift[i]) / (Math.sqrt(spread[i]) + 1e-6);
		}
	}
	return weights;
}
