import { useEffect } from 'react';
import { useServices } from './use-services';

/** While a screen holds work that is in no song yet, a browser asks before it closes the page. */
export function useCloseWarning(isAtStake: boolean): void {
	const { device } = useServices();
	useEffect(() => device.warnBeforeClosing(() => isAtStake), [isAtStake, device]);
}
