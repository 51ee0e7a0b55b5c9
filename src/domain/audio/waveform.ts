import type { Seconds } from '../units';

/** A phone does not resample a buffer as it plays, so samples, contexts and exports share one rate. */
export const SAMPLE_RATE = 48_000;

export type Stereo = readonly [left: Float32Array, right: Float32Array];

export function frames(seconds: Seconds): number {
	return Math.round(seconds * SAMPLE_RATE);
}

/** A view of some frames, not a copy. */
export function framesOf([left, right]: Stereo, from: number, to?: number): Stereo {
	return [left.subarray(from, to), right.subarray(from, to)];
}

export function peak(audio: Float32Array): number {
	let most = 0;
	// A call to Math for each sample would take a phone three times as long.
	for (let index = audio.length - 1; index >= 0; index--) {
		const value = audio[index];
		if (value > most) most = value;
		else if (-value > most) most = -value;
	}
	return most;
}

export function gainOf(decibels: number): number {
	return 10 ** (decibels / 20);
}
