import { describe, expect, it } from 'vitest';
import { loudness } from '@/scripts/samples/loudness';
import { between } from '@/scripts/samples/signal';
import { difference, heardTriad, levelledTo, mono, peakDb } from '@/test/support/audio-measures';
import { aboutToExport } from '@/test/support/exporting';
import { readWav } from '@/test/support/read-wav';
import { renderSong } from '@/test/support/render-audio';
import { DEFAULT_BANDS, looping, songAt120, songOf, withTune } from '@/test/support/songs';
import { range } from '@domain/numbers';
import { setLevel } from '@domain/song/levels';
import { MELODY_INSTRUMENTS, PARTS, TRACKS } from '@domain/song/song';

const LOOP = songAt120('C | G | Am | F');
const BAR = 2;

const only = (track) => ({
	ticks: Object.fromEntries(TRACKS.map((each) => [each, each === track])),
});

async function wavOf(song, choices) {
	return readWav((await aboutToExport(song, 'audio', choices).exported()).bytes);
}

function expectFitForSharing({ channels }) {
	expect(Math.abs(loudness(...channels) + 16)).toBeLessThan(2);
	expect(peakDb(...channels)).toBeLessThan(-1);
}

const expectAlike = (one, other) => expect(peakDb(...difference(one, other))).toBeLessThan(-60);

describe('the audio file', () => {
	it('is 16-bit stereo at 48 kHz, and holds what the transport plays with no seam', async () => {
		// Quiet tracks stay clear of playback's clipper.
		const song = TRACKS.reduce(
			(quieter, track) => setLevel(quieter, track, 'quiet'),
			withTune(
				songAt120('C | G | Am | F | '.repeat(3)),
				range(0, 24).map((note) => [2 * note, 2, 72 + (note % 5)]),
			),
		);
		const { bytes, mimeType } = await aboutToExport(song, 'audio').exported();
		const { channels, duration } = await readWav(bytes);
		expect([mimeType, channels.length]).toEqual(['audio/wav', 2]);
		expect(bytes.length).toBe(44 + 4 * channels[0].length);
		expectAlike(channels, levelledTo(channels, await renderSong(song, { seconds: duration })));
	});

	it.each([1, 2, 4])(
		"has each bar's chord %i times over, wherever the loop is",
		async (times) => {
			const { channels, duration } = await wavOf(looping(LOOP, 1, 2), { times });
			const audio = mono(channels);
			const bars = range(0, times * LOOP.bars);
			expect(duration).toBeLessThan((bars.length + 2) * BAR);
			expect(
				bars.map((bar) => heardTriad(between(audio, bar * BAR, (bar + 0.8) * BAR))),
			).toEqual(
				range(0, times).flatMap(() =>
					LOOP.chords.map(({ root, quality }) => ({ root, quality })),
				),
			);
		},
	);

	it("lets an Ending's last chord ring out to silence", async () => {
		const { channels, duration } = await wavOf(songAt120('[Verse]\nG\n[Ending]\nC'));
		const audio = mono(channels);
		expect(heardTriad(between(audio, 2 * BAR, 2 * BAR + 1))).toEqual({
			root: 0,
			quality: 'maj',
		});
		expect(peakDb(between(audio, 2 * BAR + 0.5, duration))).toBeGreaterThan(-40);
		expect(peakDb(between(audio, duration - 0.02, duration))).toBeLessThan(-90);
	});

	it('leaves out a track that is Off, unless it is ticked', async () => {
		const off = setLevel(LOOP, 'bass', 'off');
		const [whole, unticked, leftOut, ticked] = await Promise.all([
			wavOf(LOOP),
			wavOf(LOOP, { ticks: { bass: false } }),
			wavOf(off),
			wavOf(off, { ticks: { bass: true } }),
		]);
		expectAlike(leftOut.channels, unticked.channels);
		expectAlike(ticked.channels, whole.channels);
		expect(peakDb(...difference(unticked.channels, whole.channels))).toBeGreaterThan(-20);
	});

	it('is the same whatever the volume and the metronome', async () => {
		const muted = aboutToExport(LOOP, 'audio');
		muted.settings.change({ volume: 0, metronome: true });
		const { channels } = await readWav((await muted.exported()).bytes);
		expectAlike(channels, (await wavOf(LOOP)).channels);
	});
});

describe('the level is within 2 of -16 LUFS, with no peak over -1 dBFS', () => {
	it.each(DEFAULT_BANDS)('$title, and each of its parts alone', async (fields) => {
		const song = songOf('C | G', fields);
		const files = await Promise.all(
			[{}, ...PARTS.map(only)].map((choices) => wavOf(song, choices)),
		);
		files.forEach(expectFitForSharing);
	});

	it.each(MELODY_INSTRUMENTS)('one short, quiet note on the %s', async (melodyInstrument) => {
		const song = setLevel(withTune(songAt120('C'), [[1, 0.125, 96]]), 'melody', 'quiet');
		expectFitForSharing(await wavOf({ ...song, melodyInstrument }, only('melody')));
	});

	it('forty loud keys at once', async () => {
		const song = withTune(
			LOOP,
			range(40, 80).map((pitch) => [0, 1, pitch]),
		);
		expectFitForSharing(
			await wavOf({ ...setLevel(song, 'melody', 'loud'), melodyInstrument: 'piano' }),
		);
	});

	it('a lone shaker at the slowest tempo', async () => {
		const band = { drums: 'folk-drums-shaker', bass: null, harmony: null };
		expectFitForSharing(await wavOf(songOf('C', { tempo: 40, band })));
	});
});
