import type { AudioBuffer, OfflineAudioContext } from 'react-native-audio-api';
import type { Seconds } from '@domain/units';

const LAST_MOMENT: Seconds = 0.02;

/**
 * On a phone each voice holds a copy of its sample until the context is collected, which may be long
 * after. Only a context that still has blocks to render can let the copies go sooner.
 */
export function runContext(
	context: OfflineAudioContext,
	length: Seconds,
	dropSamples: () => void,
): Promise<AudioBuffer> {
	return new Promise((resolve, reject) => {
		context
			.suspend(length - LAST_MOMENT)
			.then(dropSamples)
			.then(() => context.resume())
			.catch(reject);
		context.startRendering().then(resolve, reject);
	});
}
