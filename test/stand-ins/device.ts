import type { Haptic } from '@application/ports/device';

/** A phone whose ticker and trips to the background are worked by the test. */
export function createStandInDevice() {
	const tickers = new Set<() => void>();
	const backgroundListeners: (() => void)[] = [];
	const device = {
		awake: false,
		haptics: [] as Haptic[],
		newId: () => crypto.randomUUID(),
		now: () => Date.now(),
		vibrate: (haptic: Haptic) => void device.haptics.push(haptic),
		keepAwake: (awake: boolean) => void (device.awake = awake),
		onInactive: (listener: () => void) => void backgroundListeners.push(listener),
		onBackground: (listener: () => void) => void backgroundListeners.push(listener),
		clipboard: '',
		readClipboard: async () => device.clipboard,
		async writeClipboard(text: string) {
			device.clipboard = text;
			return true;
		},
		takeBackPress: () => () => {},
		warnBeforeClosing: () => () => {},
		startTicking(tick: () => void) {
			tickers.add(tick);
			return () => void tickers.delete(tick);
		},
		tick: () => [...tickers].forEach((tick) => tick()),
		goToBackground: () => backgroundListeners.forEach((listener) => listener()),
	};
	return device;
}
