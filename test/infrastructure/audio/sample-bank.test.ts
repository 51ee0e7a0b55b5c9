import { readdirSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { describe, expect, it } from 'vitest';
import { SAMPLE_BANK } from '@/assets/samples/sample-bank';
import { between, dot, onsetFrame } from '@/scripts/samples/signal';
import { decodeSample } from '@/test/stand-ins/offline-audio';
import { DRUM_NOTES, INSTRUMENTS } from '@domain/accompaniment/instrument';
import { frames, peak } from '@domain/audio/waveform';
import { range } from '@domain/numbers';
import { MELODY_INSTRUMENTS } from '@domain/song/song';
import { chooseSample } from '@infrastructure/audio/sample';

const FOLDER = 'assets/samples';
const KITS = Object.keys(INSTRUMENTS).filter((id) => id.endsWith('_kit'));
const PITCHED = Object.keys(INSTRUMENTS).filter((id) => !KITS.includes(id));

const files = readdirSync(FOLDER).filter((name) => name.endsWith('.flac'));
const samples = await Promise.all(
	Object.entries(SAMPLE_BANK).flatMap(([sound, list]) =>
		list.map(async (sample) => ({
			...sample,
			sound,
			name: basename(sample.file),
			audio: (await decodeSample(sample.file)).getChannelData(0),
		})),
	),
);
const loops = samples.filter((sample) => sample.loopStart);

const namesOf = (list) => list.map((sample) => sample.name);
const level = (audio) => 10 * Math.log10(dot(audio, audio) / audio.length);

describe('the sample bank', () => {
	it('lists exactly the files on disk, under names that Android keeps', () => {
		expect(namesOf(samples).sort()).toEqual(files.sort());
		expect(files.filter((name) => !/^[a-z0-9_]+\.flac$/.test(name))).toEqual([]);
	});

	it('takes under 20 MB', () => {
		const stored = files.reduce((sum, name) => sum + statSync(`${FOLDER}/${name}`).size, 0);
		expect(stored).toBeLessThan(20e6);
	});

	it.each(KITS)('has every drum in the %s', (kit) => {
		const pitches = SAMPLE_BANK[kit].map((sample) => sample.pitch);
		expect(new Set(pitches)).toEqual(new Set(Object.values(DRUM_NOTES)));
	});

	it.each(PITCHED)('plays every MIDI pitch on the %s, at a rate that a phone allows', (id) => {
		for (const pitch of range(0, 128)) {
			const { sample, rate } = chooseSample(SAMPLE_BANK[id], pitch);
			const sounded = Math.round(sample.pitch + 12 * Math.log2(rate));
			expect(rate).toBeLessThan(4);
			expect(sounded % 12).toBe(pitch % 12);
			if (pitch >= 28 && pitch <= (id.endsWith('_bass') ? 72 : 96))
				expect(sounded).toBe(pitch);
		}
	});

	it('starts every struck sound at once and ends it in silence', () => {
		const faulty = samples.filter(
			({ loopStart, audio }) =>
				!loopStart &&
				(onsetFrame(audio, 0.1) > frames(0.0015) || peak(audio.subarray(-8)) > 0.001),
		);
		expect(namesOf(faulty)).toEqual([]);
	});

	it('joins every loop without a click or a jump in level', () => {
		const faulty = loops.filter(({ audio, loopStart }) => {
			const start = frames(loopStart);
			const step = Math.abs(audio.at(-1) - audio[start - 1]);
			const before = level(audio.subarray(-frames(0.1)));
			const after = level(between(audio, loopStart, loopStart + 0.1));
			return step > 0.001 || Math.abs(before - after) > 5;
		});
		expect(loops).not.toEqual([]);
		expect(namesOf(faulty)).toEqual([]);
	});

	it('has melody instruments that are within 6 dB of their full level by 30 ms', () => {
		const slow = samples.filter(
			({ sound, audio }) =>
				MELODY_INSTRUMENTS.includes(sound) &&
				level(between(audio, 0.01, 0.03)) < level(audio) - 6,
		);
		expect(namesOf(slow)).toEqual([]);
	});
});
