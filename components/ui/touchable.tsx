import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { usePress } from '@/hooks/use-press';
import { DISABLED_OPACITY } from '@/lib/theme/motion';
import { selectedState } from './selected-state';

export interface TouchableProps
	extends AccessibilityProps, Pick<ViewProps, 'style' | 'children' | 'testID' | 'onLayout'> {
	readonly onPress: () => void;
	readonly disabled?: boolean;
	/** For a button that stays chosen. Other roles take `aria-checked` or `aria-selected`. */
	readonly selected?: boolean;
}

/** Whatever can be tapped: a button unless given another role, with a ripple. */
export function Touchable({
	onPress,
	selected,
	style,
	children,
	...props
}: TouchableProps): ReactNode {
	const press = usePress(onPress);
	return (
		<TouchableRipple
			borderless
			role="button"
			onPressIn={press.begin}
			onPress={press.finish}
			style={[props.disabled && styles.disabled, style]}
			{...selectedState(selected)}
			{...props}
		>
			<>{children}</>
		</TouchableRipple>
	);
}

const styles = StyleSheet.create({ disabled: { opacity: DISABLED_OPACITY } });
