import { useEffect, useEffectEvent } from 'react';
import { useServices } from './use-services';

/** While active, Back (Android's or a browser's) and Escape do this instead of leaving the screen. */
export function useBackPress(active: boolean, onBack: () => void): void {
	const { device } = useServices();
	const handleBack = useEffectEvent(onBack);
	useEffect(
		() => (active ? device.takeBackPress(() => handleBack()) : undefined),
		[active, device],
	);
}
