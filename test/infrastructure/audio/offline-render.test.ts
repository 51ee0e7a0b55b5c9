import { describe, expect, it } from 'vitest';
import { randomSong } from '@/dev/random-song';
import { createOfflineHost, decodeSample } from '@/test/stand-ins/offline-audio';
import { difference, levelledTo, peakDb } from '@/test/support/audio-measures';
import { renderSong, secondsAt, solo } from '@/test/support/render-audio';
import { looping, songAt120, songOf, withTune } from '@/test/support/songs';
import { songRenderJob } from '@application/export/song-render-job';
import { arrange, instrumentsOf } from '@domain/accompaniment/arrange';
import { genreBand, PATTERNS } from '@domain/accompaniment/patterns/pattern-library';
import { frames, framesOf, SAMPLE_RATE } from '@domain/audio/waveform';
import { range, sum } from '@domain/numbers';
import { MAX_BARS, MAX_NOTES, MAX_TEMPO, PARTS, songBeats } from '@domain/song/song';
import { piecesOf } from '@infrastructure/audio/offline/pieces';
import { rehearse } from '@infrastructure/audio/offline/rehearsal';
import { renderPiece, renderPieces } from '@infrastructure/audio/offline/render-pieces';
import { createSampleCache } from '@infrastructure/audio/sample-cache';

const host = createOfflineHost();
const ALL_QUIET = { melody: 'quiet', harmony: 'quiet', bass: 'quiet', drums: 'quiet' };

async function dealt(song, times = 1) {
	const cache = createSampleCache(decodeSample);
	await cache.load(instrumentsOf(song));
	const job = songRenderJob(song, times);
	return [...piecesOf(rehearse(job, cache), job.seconds)];
}

async function joined(pieces, levels) {
	const whole = [0, 1].map(() => new Float32Array(pieces.at(-1).to));
	let frame = 0;
	for await (const audio of renderPieces(host, pieces, levels)) {
		audio.forEach((channel, side) => whole[side].set(channel, frame));
		frame += audio[0].length;
	}
	return whole;
}

/** In dBFS, were the first to peak at full scale. */
const differenceDb = (one, other) => peakDb(...difference(one, other)) - peakDb(...one);

const withLevels = (song, levels) => ({ ...song, levels: { ...song.levels, ...levels } });

describe('a song rendered in pieces', () => {
	it.each(['dance', 'swing', 'cinematic'])('equals one render, with a %s band', async (genre) => {
		const band = genreBand(genre, '4/4');
		const song = randomSong({ seed: 1, bars: 10, notes: 70, tempo: 131, band });
		const pieces = await dealt(song);
		const { to } = pieces.at(-1);
		const single = { from: 0, to, silentFrom: to, cues: pieces.flatMap(({ cues }) => cues) };
		const once = await renderPiece(host, single, song.levels);
		expect(pieces.length).toBeGreaterThan(2);
		expect(differenceDb(once, await joined(pieces, song.levels))).toBeLessThan(-60);
	});

	// At 120 BPM every note falls on a frame, and quiet tracks stay clear of playback's clipper.
	it.each([
		['sections, a tune and an Ending', '[Verse]\nC | Am\n[Chorus]\nF | G\n[Ending]\nF | C', 3],
		['a note held through many pieces', 'C | G | Am | F | C | '.repeat(2), 38],
	])('is what the transport plays: %s', async (_, text, noteBeats) => {
		const song = withLevels(withTune(songAt120(text), [[1, noteBeats, 77]]), ALL_QUIET);
		const rendered = await joined(await dealt(song), song.levels);
		const heard = await renderSong(song, { seconds: rendered[0].length / SAMPLE_RATE });
		expect(peakDb(...difference(heard, levelledTo(heard, rendered)))).toBeLessThan(-60);
	});

	it('goes round as the loop does, and its last bar leads nowhere', async () => {
		const pushing = ({ part, steps }) => part === 'harmony' && steps.at(-1).push;
		const band = { drums: null, bass: null, harmony: PATTERNS.find(pushing).id };
		const song = songAt120('C | G', { band });
		const lap = frames(secondsAt(song, songBeats(song)));
		const [once, twice] = await Promise.all([1, 2].map((times) => dealt(song, times)));
		const lastPitches = (pieces) =>
			pieces.flatMap(({ cues }) => cues.map(({ note }) => note.pitch)).slice(-6);
		expect(twice.at(-1).to - once.at(-1).to).toBe(lap);
		expect(lastPitches(twice)).toEqual(lastPitches(once));

		const heard = await renderSong(looping(song, 0, 2), { seconds: (1.5 * lap) / SAMPLE_RATE });
		const rendered = framesOf(await joined(twice, song.levels), 0, 1.5 * lap);
		expect(peakDb(...difference(heard, levelledTo(heard, rendered)))).toBeLessThan(-60);
	});
});

describe('the pieces of a song', () => {
	const notesOf = (song) => arrange(song, 0, songBeats(song)).length;
	const busiest = (part) =>
		PATTERNS.filter((pattern) => pattern.part === part && pattern.timeSig === '4/4')
			.map(({ id }) => ({ drums: null, bass: null, harmony: null, [part]: id }))
			.map((band) => [band[part], notesOf(songOf('C13 | F13', { band }))])
			.sort((a, b) => b[1] - a[1])[0][0];

	it('hold no more than 150 voices and lose none, in the densest song', async () => {
		const band = Object.fromEntries(PARTS.map((part) => [part, busiest(part)]));
		const chords = songOf('C13 F13 | '.repeat(MAX_BARS), { tempo: MAX_TEMPO, band });
		const fistfuls = range(0, MAX_NOTES).map((note) => [Math.floor(note / 125), 1, note % 125]);
		const song = withTune(chords, fistfuls);
		const voices = (await dealt(song)).map(({ cues }) => cues.length);
		expect(Math.max(...voices)).toBeLessThanOrEqual(150);
		expect(sum(voices)).toBe(notesOf(song));
	});

	it('stay short under a ten-minute note, and through a ten-minute rest', async () => {
		const chords = withLevels(songOf('C | '.repeat(100), { tempo: 40 }), solo('melody'));
		for (const note of [
			[0, 400, 72],
			[399, 1, 72],
		]) {
			const pieces = await dealt(withTune(chords, [note]));
			const longest = Math.max(...pieces.map(({ from, silentFrom }) => silentFrom - from));
			expect(longest).toBeLessThan(frames(25));
			expect(pieces.at(-1).to / SAMPLE_RATE).toBeCloseTo(600.3, 1);
		}
	});
});
