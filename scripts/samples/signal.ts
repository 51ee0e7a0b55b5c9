import { frames, peak, SAMPLE_RATE } from '@domain/audio/waveform';
import type { Pitch, Seconds } from '@domain/units';

export function between(audio: Float32Array, from: Seconds, to: Seconds): Float32Array {
	return audio.subarray(frames(from), frames(to));
}

/** The first frame that reaches this share of the peak. */
export function onsetFrame(audio: Float32Array, share: number): number {
	const threshold = peak(audio) * share;
	return audio.findIndex((value) => Math.abs(value) >= threshold);
}

export function dot(a: Float32Array, b: Float32Array): number {
	let sum = 0;
	for (let index = 0; index < a.length; index++) sum += a[index] * b[index];
	return sum;
}

export function correlation(a: Float32Array, b: Float32Array): number {
	return dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b));
}

/** Gives the power at any pitch, whole or not: Goertzel's algorithm under a Hann window. */
export function spectrum(audio: Float32Array): (pitch: Pitch) => number {
	const windowed = audio.map(
		(value, index) => value * Math.sin((Math.PI * index) / audio.length) ** 2,
	);
	return (pitch) => {
		const hertz = 440 * 2 ** ((pitch - 69) / 12);
		const turn = 2 * Math.cos((2 * Math.PI * hertz) / SAMPLE_RATE);
		let last = 0;
		let before = 0;
		for (let index = 0; index < windowed.length; index++) {
			const next = windowed[index] + turn * last - before;
			before = last;
			last = next;
		}
		return (last ** 2 + before ** 2 - turn * last * before) / audio.length ** 2;
	};
}
