// Loudness as ITU-R BS.1770 defines it. A "power" is a mean square after its K-weighting, for one speaker.
import { mean, range, sum } from '../numbers';
import { frames } from './waveform';

/** Loudness is judged in overlapping windows, each this many hops long. */
export const HOPS_A_WINDOW = 4;
export const HOP_FRAMES = frames(0.1);
const SILENCE_LUFS = -70;

// The two stages of the K-weighting at 48 kHz. The second's b0, b1 and b2 are 1, -2 and 1.
const HIGH_SHELF = {
	b0: 1.53512485958697,
	b1: -2.69169618940638,
	b2: 1.19839281085285,
	a1: -1.69065929318241,
	a2: 0.73248077421585,
};
const HIGH_PASS = { a1: -1.99004745483398, a2: 0.99007225036621 };
/** Keeps the filters out of the tiny numbers that a processor is slow at, through a long silence. */
const HUM = 1e-20;

/** Gives the K-weighted sum of squares of each stretch of one channel in turn. */
export function createEnergyMeter(): (audio: Float32Array) => number {
	let memory = [0, 0, 0, 0];
	return (audio) => {
		const { b0, b1, b2, a1, a2 } = HIGH_SHELF;
		const { a1: c1, a2: c2 } = HIGH_PASS;
		const { length } = audio;
		let [shelf1, shelf2, pass1, pass2] = memory;
		let energy = 0;
		for (let index = 0; index < length; index++) {
			const input = audio[index];
			const shelved = b0 * input + shelf1;
			shelf1 = b1 * input - a1 * shelved + shelf2;
			shelf2 = b2 * input - a2 * shelved;
			const output = shelved + pass1;
			pass1 = pass2 - 2 * shelved - c1 * output;
			pass2 = shelved - c2 * output;
			energy += output * output;
		}
		memory = [shelf1 + HUM, shelf2, pass1, pass2];
		return energy;
	};
}

export function toLufs(power: number): number {
	return -0.691 + 10 * Math.log10(2 * power);
}

/** A sound shorter than one window is followed by silence. */
export function windowPowers(hops: readonly number[]): number[] {
	return range(0, Math.max(1, hops.length - HOPS_A_WINDOW + 1)).map(
		(first) => sum(hops.slice(first, first + HOPS_A_WINDOW)) / HOPS_A_WINDOW,
	);
}

/** In LUFS, from the power of each hop. Pauses do not count, and silence is minus infinity. */
export function gatedLoudness(hops: readonly number[]): number {
	const audible = windowPowers(hops).filter((power) => toLufs(power) > SILENCE_LUFS);
	const gate = mean(audible) / 10;
	return toLufs(mean(audible.filter((power) => power > gate)));
}
