import type { AudioBuffer, OfflineAudioContext } from 'react-native-audio-api';

/** A browser's voices share their samples, and Firefox cannot suspend an offline context. */
export function runContext(context: OfflineAudioContext): Promise<AudioBuffer> {
	return context.startRendering();
}
