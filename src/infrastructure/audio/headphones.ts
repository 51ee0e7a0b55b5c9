import type { AudioEventSubscription, AudioManager } from 'react-native-audio-api';

/** Calls back when headphones come out, until the returned function is called. */
export function watchHeadphones(manager: typeof AudioManager, onOut: () => void): () => void {
	// A browser reports no routes, and gives no subscription.
	const subscription: AudioEventSubscription | undefined = manager.addSystemEventListener(
		'routeChange',
		({ reason }) => {
			if (reason === 'OldDeviceUnavailable') onOut();
		},
	);
	return () => subscription?.remove();
}
