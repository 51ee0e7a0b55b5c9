import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { OfflineAudioContext } from 'node-web-audio-api';
import { frames } from '@/scripts/samples/signal';
import { SAMPLE_RATE } from '@infrastructure/audio/sample';

const decoded = new Map();

/** Decodes a file of the bank, once for all the tests of a file. */
export function decodeSample(file) {
	if (!decoded.has(file)) {
		const bytes = readFileSync(
			new URL(`../../assets/samples/${basename(file)}`, import.meta.url),
		);
		const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
		decoded.set(file, decoder.decodeAudioData(new Uint8Array(bytes).buffer));
	}
	return decoded.get(file);
}

/**
 * Stands in for react-native-audio-api with a real Web Audio graph that is rendered offline. The
 * test moves `clock.now` while the engine plays, and `render` then gives what would have been heard.
 */
export function createOfflineAudioLibrary(seconds) {
	const offline = new OfflineAudioContext(1, frames(seconds), SAMPLE_RATE);
	const clock = { now: 0 };
	const sources = [];

	class AudioContext {
		state = 'suspended';
		destination = offline.destination;
		get currentTime() {
			return clock.now;
		}
		decodeAudioData = decodeSample;
		createGain = () => offline.createGain();
		createWaveShaper = () => offline.createWaveShaper();
		resume = async () => void (this.state = 'running');
		suspend = async () => void (this.state = 'suspended');
		createBufferSource() {
			const node = offline.createBufferSource();
			const source = { stopsAt: null, stop: node.stop.bind(node) };
			// The last `stop` counts, but node-web-audio-api takes only one.
			node.stop = (time = 0) => (source.stopsAt = Math.max(time, clock.now));
			sources.push(source);
			return node;
		}
	}

	const AudioManager = {
		setAudioSessionOptions() {},
		async setAudioSessionActivity() {},
		observeAudioInterruptions() {},
		addSystemEventListener() {},
	};

	async function render() {
		for (const { stopsAt, stop } of sources) if (stopsAt !== null) stop(stopsAt);
		return (await offline.startRendering()).getChannelData(0).slice();
	}

	return { library: { AudioContext, AudioManager }, clock, render };
}
