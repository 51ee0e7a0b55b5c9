import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Haptic } from '@application/ports/device';

export { randomUUID as newId } from 'expo-crypto';

const IMPACTS = { key: ImpactFeedbackStyle.Light, confirm: ImpactFeedbackStyle.Medium };

export function vibrate(haptic: Haptic): void {
	void impactAsync(IMPACTS[haptic]);
}

/** A phone gives no word before it closes an app. */
export function onClosing(_listener: () => void): void {}

export function warnBeforeClosing(_isAtStake: () => boolean): () => void {
	return () => {};
}
