import type { NewId } from '@domain/song/song';
import type { Timestamp } from '@domain/units';

export type Haptic = 'key' | 'confirm';

/** The small things that the app asks of the phone. */
export interface Device {
	readonly newId: NewId;
	now(): Timestamp;
	vibrate(haptic: Haptic): void;
	keepAwake(awake: boolean): void;
	/** Empty where it holds no text, or the user would not have it read. */
	readClipboard(): Promise<string>;
	/** Whether the text was copied. */
	writeClipboard(text: string): Promise<boolean>;
	/** Something covers the app, if only iOS's Control Centre. It may be ended without further notice. */
	onInactive(listener: () => void): void;
	/** The app has left the screen. */
	onBackground(listener: () => void): void;
	/** The newest taker gets Back (Android's or a browser's) and Escape, until it calls the returned function. */
	takeBackPress(listener: () => void): () => void;
	/** The same for a browser's Back alone. A phone's stack leaves its screens by itself. */
	takeBrowserBack(listener: () => void): () => void;
	/** Has a browser ask before it closes the page on work that would be lost. The result ends this. */
	warnBeforeClosing(isAtStake: () => boolean): () => void;
	/** Calls back every 25 ms and on every frame, until the returned function is called. */
	startTicking(tick: () => void): () => void;
}
