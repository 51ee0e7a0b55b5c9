import { useServices } from './use-services';

interface Press {
	readonly begin: () => void;
	readonly finish: () => void;
}

/**
 * What a press redraws can outlast the band's look-ahead, so the band is topped up first. Most of
 * that is done as the finger lands, where it delays nothing.
 */
export function usePress(onPress: () => void): Press {
	const { topUp } = useServices().transport;
	return {
		begin: topUp,
		finish: () => {
			onPress();
			topUp();
		},
	};
}
