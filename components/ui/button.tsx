import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/lib/theme/shapes';
import { useEmphasis, type Emphasis } from './emphasis';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
	readonly label: string;
	readonly icon?: LucideIcon;
	readonly kind?: Emphasis;
	/** Takes the spare width of its row. */
	readonly grow?: boolean;
}

/** Paper's takes four times as long to mount, and would be a second pressable beside `Touchable`. */
export function Button({
	label,
	icon,
	kind = 'filled',
	grow,
	style,
	...props
}: ButtonProps): ReactNode {
	const { ground, ink } = useEmphasis(kind);
	return (
		<Touchable
			aria-label={label}
			style={[styles.button, ground, grow && styles.grow, style]}
			{...props}
		>
			{icon && <Icon icon={icon} size={18} color={ink} />}
			<Text variant="labelLarge" color={ink} style={styles.label}>
				{label}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		minHeight: 48,
		paddingHorizontal: 18,
		paddingVertical: 6,
		borderRadius: RADIUS.full,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 8,
	},
	grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
	label: { flexShrink: 1, textAlign: 'center' },
});
