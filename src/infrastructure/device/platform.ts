import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { BackHandler } from 'react-native';
import type { Haptic } from '@application/ports/device';

export { randomUUID as newId } from 'expo-crypto';

const IMPACTS = { key: ImpactFeedbackStyle.Light, confirm: ImpactFeedbackStyle.Medium };

export function vibrate(haptic: Haptic): void {
	void impactAsync(IMPACTS[haptic]);
}

export function takeBackPress(listener: () => void): () => void {
	const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
		listener();
		return true;
	});
	return () => subscription.remove();
}
