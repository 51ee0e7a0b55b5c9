import type { AccessibilityProps } from 'react-native';

/** A chosen button is "selected" to a phone's screen reader and "pressed" to a browser's. */
export function selectedState(
	selected: boolean | undefined,
): AccessibilityProps & { 'aria-pressed'?: boolean } {
	return selected === undefined
		? {}
		: { accessibilityState: { selected }, 'aria-pressed': selected };
}
