import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { GainNode, OfflineAudioContext } from 'node-web-audio-api';
import { frames, SAMPLE_RATE } from '@domain/audio/waveform';
import { memoise } from '@domain/memoise';

/** Decodes a file of the bank, once for all the tests of a file. */
export const decodeSample = memoise((file) => {
	const bytes = readFileSync(new URL(`../../assets/samples/${basename(file)}`, import.meta.url));
	return new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(new Uint8Array(bytes).buffer);
});

/**
 * A real Web Audio graph that is rendered offline. The test moves `clock.now` while the engine plays,
 * and `render` then gives the left and right channels that would have been heard.
 */
export function createOfflineGraph(seconds) {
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

	async function render() {
		for (const [stop, time] of stops) stop(time);
		const rendered = await context.startRendering();
		return [0, 1].map((channel) => rendered.getChannelData(channel).slice());
	}

	return { graph: { context, GainNode }, clock, render };
}

/** An output that nothing else wants, on that graph. */
export function createOfflineHost(graph) {
	let held = false;
	return {
		decode: decodeSample,
		renderOffline(frameCount, build) {
			const piece = createOfflineGraph(frameCount / SAMPLE_RATE);
			build(piece.graph);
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
