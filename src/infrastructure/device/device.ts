import { getStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import type { Device } from '@application/ports/device';
import { newId, takeBackPress, vibrate } from './platform';
import { startTicking } from './ticker';

function keepAwake(awake: boolean): void {
	// The system may refuse, in battery saver or on a plain http page; the music plays on anyway.
	(awake ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch(() => undefined);
}

export function createDevice(): Device {
	return {
		newId,
		now: Date.now,
		vibrate,
		keepAwake,
		readClipboard: () => getStringAsync().catch(() => ''),
		takeBackPress,
		startTicking,
		onInactive: (listener) => {
			AppState.addEventListener('change', (state) => state !== 'active' && listener());
		},
		onBackground: (listener) => {
			AppState.addEventListener('change', (state) => state === 'background' && listener());
		},
	};
}
