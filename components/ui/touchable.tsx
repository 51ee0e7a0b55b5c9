import type { ReactNode } from 'react';
import { View, type AccessibilityProps, type ViewProps } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/lib/theme/motion';
import { themedStyles } from '@/lib/theme/theme';
import { assistedPress } from './assisted-press';
import { AnyFingerTap, useIsMultiTouch } from './multi-touch';
import { selectedState } from './selected-state';
import { usePress, type Press, type PressOptions } from './use-press';

export { TAP_SLOP } from './use-press';

export interface TouchableProps
	extends
		PressOptions,
		AccessibilityProps,
		Pick<ViewProps, 'style' | 'children' | 'testID' | 'onLayout'> {
	/** For a button that stays chosen. Other roles take `aria-checked` or `aria-selected`. */
	readonly selected?: boolean;
}

function responder({ land, lift, cancel }: Press): ViewProps {
	return {
		onStartShouldSetResponder: () => true,
		onResponderGrant: ({ nativeEvent }) => land(nativeEvent),
		onResponderRelease: ({ nativeEvent }) => lift(nativeEvent),
		onResponderTerminate: cancel,
	};
}

/**
 * Whatever can be tapped: a button unless given another role. It is one plain view, so that
 * hundreds mount quickly, and it fires as the finger lifts, without waiting for a click.
 */
export function Touchable({
	onPress,
	onLand,
	repeats,
	selected,
	disabled,
	style,
	...props
}: TouchableProps): ReactNode {
	const styles = useStyles();
	const press = usePress({ onPress, onLand, repeats, disabled });
	const isMultiTouch = useIsMultiTouch();
	const view = (
		<View
			accessible
			role="button"
			aria-disabled={disabled}
			style={[
				styles.base,
				press.isDown && !disabled && styles.pressed,
				style,
				disabled && styles.disabled,
			]}
			{...(!isMultiTouch && responder(press))}
			{...(!disabled && assistedPress(press.fire))}
			{...selectedState(selected)}
			{...props}
		/>
	);
	return isMultiTouch ? <AnyFingerTap press={press}>{view}</AnyFingerTap> : view;
}

const useStyles = themedStyles(({ pressTint }) => ({
	base: { cursor: 'pointer', userSelect: 'none', touchAction: 'manipulation' },
	// The tint shows only on a control that has no ground of its own.
	pressed: { opacity: PRESSED_OPACITY, backgroundColor: pressTint },
	disabled: { opacity: DISABLED_OPACITY, cursor: 'auto' },
}));
