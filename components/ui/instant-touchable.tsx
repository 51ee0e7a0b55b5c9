import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { usePress } from '@/hooks/use-press';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/lib/theme/motion';
import { assistedPress } from './assisted-press';
import { selectedState } from './selected-state';
import type { TouchableProps } from './touchable';

/** A finger that travels further than this was scrolling. */
export const TAP_SLOP = 12;

interface InstantTouchableProps extends TouchableProps {
	/** Wakes the audio as the finger lands, so that even the first sound comes as it lifts. */
	readonly sounds?: boolean;
}

/**
 * A plain view that fires the moment the finger lifts, for whatever must answer at once. A
 * `Touchable` waits for the browser's click, and costs too much to mount by the dozen.
 */
export function InstantTouchable({
	onPress,
	selected,
	disabled,
	sounds,
	style,
	...props
}: InstantTouchableProps): ReactNode {
	const press = usePress(onPress, sounds);
	const [pressed, setPressed] = useState(false);
	const origin = useRef({ pageX: 0, pageY: 0 });

	function grant({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
		origin.current = { pageX, pageY };
		press.begin();
		setPressed(true);
	}

	function release({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
		if (Math.hypot(pageX - origin.current.pageX, pageY - origin.current.pageY) <= TAP_SLOP)
			press.finish();
		setPressed(false);
	}

	return (
		<View
			accessible
			role="button"
			aria-disabled={disabled}
			onStartShouldSetResponder={() => !disabled}
			onResponderGrant={grant}
			onResponderRelease={release}
			onResponderTerminate={() => setPressed(false)}
			style={[styles.base, style, pressed && styles.pressed, disabled && styles.disabled]}
			{...(!disabled && assistedPress(press.finish))}
			{...selectedState(selected)}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	base: { cursor: 'pointer', userSelect: 'none' },
	pressed: { opacity: PRESSED_OPACITY },
	disabled: { opacity: DISABLED_OPACITY },
});
