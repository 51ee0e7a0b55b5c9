import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { GainNode, OfflineAudioContext } from 'node-web-audio-api';
import { frames, SAMPLE_RATE, type Stereo } from '@domain/audio/waveform';
import { memoise } from '@domain/memoise';
import type { AudioGraph, AudioHost } from '@infrastructure/audio/audio-host';
import type { Sample } from '@infrastructure/audio/sample';

/** Decodes a file of the bank, once for all the tests of a file. */
export const decodeSample = memoise((file: Sample['file']) => {
	const bytes = readFileSync(join(__dirname, '../../assets/samples', basename(`${file}`)));
	return new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(new Uint8Array(bytes).buffer);
});

/**
 * A real Web Audio graph that is rendered offline. The test moves `clock.now` while the engine plays,
 * and `render` then gives the left and right channels that would have been heard.
 */
export function createOfflineGraph(seconds: number) {
	const context = new OfflineAudioContext(2, frames(seconds), SAMPLE_RATE);
	const clock = { now: 0 };
	const stops = new Map();

	Object.defineProperty(context, 'currentTime', { get: () => clock.now });
	const createSource = context.createBufferSource.bind(context);
	context.createBufferSource = () => {
		const source = createSource();
		const stop = source.stop.bind(source);
		// The last `stop` counts, but node-web-audio-api takes only one.
		source.stop = (time = 0) => stops.set(stop, Math.max(time, clock.now));
		return source;
	};

	async function render(): Promise<Stereo> {
		for (const [stop, time] of stops) stop(time);
		const rendered = await context.startRendering();
		return [rendered.getChannelData(0).slice(), rendered.getChannelData(1).slice()];
	}

	return { graph: { context, GainNode }, clock, render };
}

/** An output that nothing else wants, on that graph. */
export function createOfflineHost(graph: AudioGraph | null = null): AudioHost {
	let held = false;
	return {
		// The app's audio library has types of its own for the same API.
		decode: decodeSample as unknown as AudioHost['decode'],
		renderOffline(frameCount, build) {
			const piece = createOfflineGraph(frameCount / SAMPLE_RATE);
			build(piece.graph as unknown as AudioGraph);
			return piece.render();
		},
		warmUp: async () => {},
		take: async () => void (held = true),
		giveBack: () => void (held = false),
		isHeld: () => held,
		runningGraph: () => (held ? graph : null),
		onLost() {},
	};
}
