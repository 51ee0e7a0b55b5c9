import { Platform } from 'react-native';
import type { AudioManager } from 'react-native-audio-api';
import type { AudioClock } from './audio-clock';
import type { AudioHost } from './audio-host';
import { watchHeadphones } from './headphones';

export type AudioSession = Pick<AudioHost, 'warmUp' | 'take' | 'giveBack' | 'isHeld'>;

/** Shares the phone's audio with other apps. It uses no timer: Android stops them in the background. */
export function createAudioSession(
	manager: typeof AudioManager,
	clock: AudioClock,
	onLost: () => void,
): AudioSession {
	let wanted: 'nothing' | 'clock' | 'focus' = 'nothing';
	let stopWatching: (() => void) | null = null;
	let closing: Promise<unknown> = Promise.resolve();

	// The playback category is the one that sounds through the silent switch.
	manager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
	manager.addSystemEventListener('interruption', ({ type }) => {
		if (type === 'began' && wanted === 'focus') onLost();
	});

	function holdFocus(): void {
		if (stopWatching) return;
		// On Android this is what takes the audio focus, so it waits for the first sound.
		manager.observeAudioInterruptions(true);
		stopWatching = watchHeadphones(manager, onLost);
	}

	function giveBack(): void {
		wanted = 'nothing';
		if (stopWatching) manager.observeAudioInterruptions(false);
		stopWatching?.();
		stopWatching = null;
		closing = clock
			.stop()
			.then(() => manager.setAudioSessionActivity(false))
			// iOS may refuse to close a session that a call has already taken, which is just as good.
			.catch(() => undefined);
	}

	async function startClock(): Promise<void> {
		await closing;
		if (Platform.OS === 'ios') await manager.setAudioSessionActivity(true);
		await clock.start();
		if (wanted === 'nothing') giveBack();
	}

	return {
		async warmUp() {
			// On iOS the clock runs only in an active session, which silences other apps.
			if (Platform.OS === 'ios' || wanted !== 'nothing') return;
			wanted = 'clock';
			await startClock();
		},
		async take() {
			wanted = 'focus';
			if (!clock.isRunning()) await startClock();
			if (wanted === 'focus') holdFocus();
		},
		giveBack: () => {
			if (wanted !== 'nothing') giveBack();
		},
		isHeld: () => stopWatching !== null,
	};
}
