import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import type { Device } from '@application/ports/device';
import { createBackButton } from './back-button';
import { newId, onClosing, vibrate, warnBeforeClosing } from './platform';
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
		writeClipboard: (text) => setStringAsync(text).catch(() => false),
		...createBackButton(),
		warnBeforeClosing,
		startTicking,
		onInactive: (listener) => {
			AppState.addEventListener('change', (state) => state !== 'active' && listener());
			onClosing(listener);
		},
		onBackground: (listener) => {
			AppState.addEventListener('change', (state) => state === 'background' && listener());
		},
	};
}
