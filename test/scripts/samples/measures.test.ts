import { describe, expect, it } from 'vitest';
import { loudness } from '@/scripts/samples/loudness';
import { centsSharp } from '@/scripts/samples/tuning';
import { frames } from '@domain/audio/waveform';

const sine = (hertz, decibels, seconds) =>
	new Float32Array(frames(seconds)).map(
		(_, index) => 10 ** (decibels / 20) * Math.sin((2 * Math.PI * hertz * index) / frames(1)),
	);

describe('the measures that level and tune the bank', () => {
	it('reads a 1 kHz tone at -23 dBFS as -23 LUFS, however long the silence after it', () => {
		const audio = new Float32Array(frames(30));
		audio.set(sine(1000, -23, 20));
		expect(loudness(audio)).toBeCloseTo(-23, 1);
	});

	it('finds 445 Hz to be 20 cents above A4', () => {
		expect(centsSharp(sine(445, -6, 1.2), 69)).toBe(20);
	});
});
