import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { useEmphasis, type Emphasis } from './emphasis';
import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
	readonly icon: LucideIcon;
	/** What a screen reader says. */
	readonly label: string;
	readonly kind?: Emphasis;
	readonly iconSize?: number;
}

export function IconButton({
	icon,
	label,
	kind = 'plain',
	iconSize,
	style,
	...props
}: IconButtonProps): ReactNode {
	const { ground, ink } = useEmphasis(kind);
	return (
		<Touchable aria-label={label} style={[styles.button, ground, style]} {...props}>
			<Icon icon={icon} color={ink} size={iconSize} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		width: TOUCH_TARGET,
		height: TOUCH_TARGET,
		borderRadius: RADIUS.full,
		alignItems: 'center',
		justifyContent: 'center',
	},
});
