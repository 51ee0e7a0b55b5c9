import { SLICE_FRAMES } from './contour';
import type { Gains } from './sharing-level';
import { SAMPLE_RATE, type Stereo } from './waveform';

const CHANNELS = 2;
const BITS = 16;
const FRAME_BYTES = (CHANNELS * BITS) / 8;
const FULL_SCALE = 2 ** (BITS - 1);
const HEADER_BYTES = 44;
const FORMAT_BYTES = 16;
const PCM = 1;

export function wavSize(frameCount: number): number {
	return HEADER_BYTES + frameCount * FRAME_BYTES;
}

const letters = (text: string): number[] => Array.from(text, (letter) => letter.charCodeAt(0));
const uint16 = (value: number): number[] => [value & 0xff, (value >> 8) & 0xff];
const uint32 = (value: number): number[] => [...uint16(value), ...uint16(value >>> 16)];

export function wavHeader(frameCount: number): Uint8Array<ArrayBuffer> {
	return Uint8Array.from(
		[
			[letters('RIFF'), uint32(wavSize(frameCount) - 8), letters('WAVE')],
			[letters('fmt '), uint32(FORMAT_BYTES), uint16(PCM), uint16(CHANNELS)],
			[uint32(SAMPLE_RATE), uint32(SAMPLE_RATE * FRAME_BYTES)],
			[uint16(FRAME_BYTES), uint16(BITS)],
			[letters('data'), uint32(frameCount * FRAME_BYTES)],
		].flat(2),
	);
}

/** Whole slices as a WAV file holds them. The gains start with the first slice's own. */
export function wavFrames([left, right]: Stereo, gains: Gains): Uint8Array<ArrayBuffer> {
	const samples = new Int16Array(left.length * CHANNELS);
	// Storing drops the fraction and wraps around, so this rounds without a call for each sample.
	const rounding = 2 * FULL_SCALE + 0.5;
	for (let slice = 0, frame = 0, index = 0; frame < left.length; slice++) {
		let gain = gains[slice] * FULL_SCALE;
		const step = (gains[slice + 1] * FULL_SCALE - gain) / SLICE_FRAMES;
		for (const end = frame + SLICE_FRAMES; frame < end; frame++, gain += step) {
			samples[index++] = left[frame] * gain + rounding;
			samples[index++] = right[frame] * gain + rounding;
		}
	}
	return new Uint8Array(samples.buffer);
}
