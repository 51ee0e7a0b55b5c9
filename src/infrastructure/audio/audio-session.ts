import type { AudioContext, AudioManager } from 'react-native-audio-api';
import { watchHeadphones } from './headphones';
import { QUICK_FADE } from './sampler';

export interface AudioSession {
	/** Takes the audio from other apps and starts the clock. */
	take(): Promise<void>;
	giveBack(): void;
	isHeld(): boolean;
}

/** `onLost` is called when a call or another app takes the audio, or the headphones come out. */
export function createAudioSession(
	manager: typeof AudioManager,
	context: AudioContext,
	onLost: () => void,
): AudioSession {
	let wanted = false;
	let stopWatching: (() => void) | null = null;
	let closing: Promise<unknown> = Promise.resolve();

	// The playback category is the one that sounds through the silent switch.
	manager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
	manager.addSystemEventListener('interruption', ({ type }) => {
		if (type === 'began' && wanted) onLost();
	});

	async function close(): Promise<void> {
		manager.observeAudioInterruptions(false);
		// A fade that the clock stopped part of the way through would be heard on the next Play.
		await new Promise((resolve) => setTimeout(resolve, 2 * QUICK_FADE * 1000));
		await context.suspend();
		await manager.setAudioSessionActivity(false);
	}

	function giveBack(): void {
		wanted = false;
		if (!stopWatching) return;
		stopWatching();
		stopWatching = null;
		// iOS may refuse to close a session that a call has already taken, which is just as good.
		closing = close().catch(() => undefined);
	}

	return {
		async take() {
			wanted = true;
			await closing;
			// On Android this is what takes the audio focus, so it waits for the first sound.
			manager.observeAudioInterruptions(true);
			await manager.setAudioSessionActivity(true);
			await context.resume();
			stopWatching ??= watchHeadphones(manager, onLost);
			if (!wanted) giveBack();
		},
		giveBack,
		isHeld: () => stopWatching !== null,
	};
}
