import { BackHandler } from 'react-native';
import type { Device } from '@application/ports/device';

export type BackButton = Pick<Device, 'takeBackPress' | 'takeBrowserBack'>;

export function createBackButton(): BackButton {
	return {
		takeBackPress(listener) {
			const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
				listener();
				return true;
			});
			return () => subscription.remove();
		},
		takeBrowserBack: () => () => {},
	};
}
