import { Asset } from 'expo-asset';
import type * as AudioLibrary from 'react-native-audio-api';
import { SAMPLE_RATE } from '@domain/audio/waveform';
import { createAudioClock, type AudioClock } from './audio-clock';
import type { AudioHost } from './audio-host';
import { loadAudioLibrary } from './audio-library';
import { createAudioSession, type AudioSession } from './audio-session';
import { runContext } from './offline/run-context';
import type { Sample } from './sample';

interface OpenAudio {
	readonly library: typeof AudioLibrary;
	readonly clock: AudioClock;
	readonly session: AudioSession;
}

/**
 * Given an asset's number, Android's release build decodes through base64 on the JavaScript thread.
 * A copy in the cache is decoded natively. A full disk takes no copy, and must still play.
 */
async function localFile(file: Sample['file']): Promise<Sample['file']> {
	const asset = Asset.fromModule(file);
	await asset.downloadAsync().catch(() => undefined);
	return asset.localUri ?? file;
}

/** The phone's or browser's audio output. It touches no audio until the first `decode` or `take`. */
export function createDeviceAudio(): AudioHost {
	let opening: Promise<OpenAudio> | null = null;
	let audio: OpenAudio | null = null;
	let onLost = (): void => {};
	/** A phone's render thread does not keep its own context from being collected. */
	const rendering = new Set<AudioLibrary.OfflineAudioContext>();

	async function open(): Promise<OpenAudio> {
		const library = await loadAudioLibrary();
		const clock = createAudioClock(library);
		const session = createAudioSession(library.AudioManager, clock, () => onLost());
		return { library, clock, session };
	}

	async function opened(): Promise<OpenAudio> {
		try {
			audio = await (opening ??= open());
			return audio;
		} catch (error) {
			opening = null;
			throw error;
		}
	}

	return {
		async decode(file) {
			const [{ clock }, local] = await Promise.all([opened(), localFile(file)]);
			return clock.context().decodeAudioData(local);
		},
		async renderOffline(frameCount, build) {
			const { OfflineAudioContext, GainNode } = (await opened()).library;
			const context = new OfflineAudioContext(2, frameCount, SAMPLE_RATE);
			const dropSamples = build({ context, GainNode });
			rendering.add(context);
			try {
				const rendered = await runContext(context, frameCount / SAMPLE_RATE, dropSamples);
				return [rendered.getChannelData(0), rendered.getChannelData(1)];
			} finally {
				rendering.delete(context);
			}
		},
		warmUp: async () => audio?.session.warmUp(),
		take: async () => (audio ?? (await opened())).session.take(),
		giveBack: () => audio?.session.giveBack(),
		isHeld: () => audio?.session.isHeld() ?? false,
		runningGraph: () =>
			audio?.clock.isRunning()
				? { context: audio.clock.context(), GainNode: audio.library.GainNode }
				: null,
		onLost(listener) {
			onLost = listener;
		},
	};
}
