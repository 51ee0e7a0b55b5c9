import { useServices } from './use-services';

interface Press {
	readonly begin: () => void;
	readonly finish: () => void;
}

/**
 * What a press redraws can outlast the band's look-ahead, so the band is topped up first. Most of
 * that is done as the finger lands, where it delays nothing.
 */
export function usePress(onPress: () => void, sounds = false): Press {
	const { topUp, wake } = useServices().transport;
	return {
		begin: () => {
			if (sounds) wake();
			topUp();
		},
		finish: () => {
			onPress();
			topUp();
		},
	};
}
