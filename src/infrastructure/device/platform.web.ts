import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Browsers offer `randomUUID` only on https and localhost, and `dist/` may be served elsewhere. */
export function newId(): string {
	return v4({ random: getRandomBytes(16) });
}

/** A browser's buzz is too coarse for a piano key. */
export function vibrate(): void {}

/** Comes before the warning, and a save that it starts has ended by then. */
export function onClosing(listener: () => void): void {
	window.addEventListener('beforeunload', () => listener(), true);
}

export function warnBeforeClosing(isAtStake: () => boolean): () => void {
	const warn = (event: Event): void => void (isAtStake() && event.preventDefault());
	window.addEventListener('beforeunload', warn);
	return () => window.removeEventListener('beforeunload', warn);
}
