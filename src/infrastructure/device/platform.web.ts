import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Browsers offer `randomUUID` only on https and localhost, and `dist/` may be served elsewhere. */
export function newId(): string {
	return v4({ random: getRandomBytes(16) });
}

/** A browser's buzz is too coarse for a piano key. */
export function vibrate(): void {}

export function takeBackPress(listener: () => void): () => void {
	const claim = (event: KeyboardEvent & { taker?: () => void }): void => {
		event.taker = listener;
	};
	const act = (event: KeyboardEvent & { taker?: () => void }): void => {
		if (event.key === 'Escape' && event.taker === listener) listener();
	};
	// Every taker claims the key on its way down, so the newest holds it on its way back up.
	document.addEventListener('keyup', claim, true);
	document.addEventListener('keyup', act);
	return () => {
		document.removeEventListener('keyup', claim, true);
		document.removeEventListener('keyup', act);
	};
}
