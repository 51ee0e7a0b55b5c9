import { useRef, useState, type ReactNode } from 'react';
import {
	StyleSheet,
	View,
	type AccessibilityProps,
	type GestureResponderEvent,
	type ViewProps,
} from 'react-native';
import { usePress } from '@/hooks/use-press';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/lib/theme/motion';
import { assistedPress } from './assisted-press';
import { selectedState } from './selected-state';

/** A finger that travels further than this was scrolling. */
export const TAP_SLOP = 12;

export interface TouchableProps
	extends AccessibilityProps, Pick<ViewProps, 'style' | 'children' | 'testID' | 'onLayout'> {
	readonly onPress: () => void;
	readonly disabled?: boolean;
	/** For a button that stays chosen. Other roles take `aria-checked` or `aria-selected`. */
	readonly selected?: boolean;
}

/** Whatever can be tapped: a button unless given another role. It fires as the finger lifts. */
export function Touchable({
	onPress,
	selected,
	disabled,
	style,
	...props
}: TouchableProps): ReactNode {
	const press = usePress(onPress);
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
			// A browser would go on to click whatever the press puts under the finger.
			onTouchEnd={(event) => event.cancelable && event.preventDefault()}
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
