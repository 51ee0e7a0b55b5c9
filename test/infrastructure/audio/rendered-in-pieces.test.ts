import { expect, it } from 'vitest';
import { frames } from '@/scripts/samples/signal';
import { createOfflineGraph, decodeSample } from '@/test/stand-ins/offline-audio';
import { difference, peakDb } from '@/test/support/audio-measures';
import { secondsAt } from '@/test/support/render-audio';
import { songOf, withTune } from '@/test/support/songs';
import { arrange, instrumentsOf } from '@domain/accompaniment/arrange';
import { genreBand } from '@domain/accompaniment/patterns/pattern-library';
import { endOf, songBeats } from '@domain/song/song';
import { createMixer } from '@infrastructure/audio/mixer';
import { SAMPLE_RATE } from '@infrastructure/audio/sample';
import { createSampleCache } from '@infrastructure/audio/sample-cache';
import { createSampler } from '@infrastructure/audio/sampler';
import { startVoice } from '@infrastructure/audio/voice';

const BLOCK_FRAMES = 128;
const RING_OUT = 2.5;

/** One sampler plays the whole song, and its voices are dealt out to as many contexts as it takes. */
async function renderInPieces(song, voicesAPiece) {
	const cache = createSampleCache(decodeSample);
	await cache.load(instrumentsOf(song));
	const timeOf = (beat) => (frames(secondsAt(song, beat)) + 0.001) / SAMPLE_RATE;
	const end = secondsAt(song, songBeats(song)) + RING_OUT;
	const pieces = [];
	let voices = 0;

	const sampler = createSampler(
		() => 0,
		(note, strike) => {
			if (voices++ % voicesAPiece === 0) {
				const firstFrame = frames(note.time) - (frames(note.time) % BLOCK_FRAMES);
				const origin = firstFrame / SAMPLE_RATE;
				const { graph, render } = createOfflineGraph(end - origin);
				const mixer = createMixer(graph, graph.context.destination, song.levels);
				pieces.push({ context: graph.context, firstFrame, origin, mixer, render });
			}
			const { context, origin, mixer } = pieces.at(-1);
			return startVoice({ context, origin, output: mixer.inputFor(note) }, strike);
		},
	);
	for (const note of arrange(song, 0, songBeats(song))) {
		const { track: channel, instrument: sound, pitch, velocity, startBeat } = note;
		sampler.play(
			{ channel, sound, pitch, velocity, time: timeOf(startBeat) },
			cache.samplesOf(sound),
		);
		sampler.release(channel, pitch, timeOf(endOf(note)), song.tempo);
	}

	const sum = [0, 1].map(() => new Float32Array(frames(end)));
	for (const { firstFrame, render } of pieces) {
		(await render()).forEach((audio, side) =>
			audio.forEach((value, frame) => (sum[side][firstFrame + frame] += value)),
		);
	}
	return { sum, pieces: pieces.length };
}

it('a song rendered in pieces adds up to one render, with its hi-hats cut across the seams', async () => {
	const chords = songOf('C | G | Am | F', { tempo: 124, band: genreBand('dance', '4/4') });
	const song = withTune(chords, [[1, 12, 76]]);
	const [whole, dealt] = await Promise.all(
		[Infinity, 15].map((most) => renderInPieces(song, most)),
	);
	expect([whole.pieces, dealt.pieces > 5]).toEqual([1, true]);
	expect(peakDb(...whole.sum)).toBeGreaterThan(-12);
	expect(peakDb(...difference(whole.sum, dealt.sum))).toBeLessThan(-60);
});
