import { mean, range } from '@domain/numbers';
import type { Seconds } from '@domain/units';
import { dot, frames } from './signal';

type Biquad = readonly [b0: number, b1: number, b2: number, a1: number, a2: number];

// The K-weighting of ITU-R BS.1770, at 48 kHz.
const HIGH_SHELF: Biquad = [
	1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585,
];
const HIGH_PASS: Biquad = [1, -2, 1, -1.99004745483398, 0.99007225036621];
const SILENCE_LUFS = -70;

function filter(audio: Float32Array, [b0, b1, b2, a1, a2]: Biquad): Float32Array {
	let first = 0;
	let second = 0;
	const filtered = new Float32Array(audio.length);
	for (let index = 0; index < audio.length; index++) {
		const input = audio[index];
		const output = b0 * input + first;
		first = b1 * input - a1 * output + second;
		second = b2 * input - a2 * output;
		filtered[index] = output;
	}
	return filtered;
}

function blockPowers(audio: Float32Array, seconds: Seconds): number[] {
	const weighted = filter(filter(audio, HIGH_SHELF), HIGH_PASS);
	const size = frames(seconds);
	const hop = size / 4;
	return range(0, Math.max(1, Math.floor((audio.length - size) / hop) + 1)).map((index) => {
		const block = weighted.subarray(index * hop, index * hop + size);
		return dot(block, block) / size;
	});
}

/** Takes the power of one of the two speakers. */
function toLufs(power: number): number {
	return -0.691 + 10 * Math.log10(2 * power);
}

/** Gated loudness in LUFS, of mono or of left and right; minus infinity for silence. */
export function loudness(...channels: Float32Array[]): number {
	const powers = channels.map((audio) => blockPowers(audio, 0.4));
	const blocks = powers[0].map((_, block) => mean(powers.map((channel) => channel[block])));
	const audible = blocks.filter((power) => toLufs(power) > SILENCE_LUFS);
	const gate = mean(audible) / 10;
	return toLufs(mean(audible.filter((power) => power > gate)));
}

/** The loudest quarter second in LUFS, which is how loud a note that dies away seems. */
export function strikeLoudness(audio: Float32Array): number {
	return toLufs(Math.max(...blockPowers(audio, 0.25)));
}
