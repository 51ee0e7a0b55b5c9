import { Asset } from 'expo-asset';
import type * as AudioLibrary from 'react-native-audio-api';
import { createAudioClock, type AudioClock } from './audio-clock';
import type { AudioHost } from './audio-host';
import { loadAudioLibrary } from './audio-library';
import { createAudioSession, type AudioSession } from './audio-session';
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
