import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
	readonly label: string;
	readonly icon?: LucideIcon;
	readonly trailingIcon?: LucideIcon;
	/** Dashed in the colour of whatever lies outside the key. */
	readonly outside?: boolean;
	/** For a narrow cell of a grid: it has no padding, and its label grows little with large text. */
	readonly snug?: boolean;
}

export function Chip({
	label,
	icon,
	trailingIcon,
	outside,
	snug,
	style,
	...props
}: ChipProps): ReactNode {
	const styles = useStyles();
	const chosen = props.selected && (outside ? styles.outsideSelected : styles.selected);
	const ink = props.selected && !outside ? 'onPrimaryContainer' : 'onSurface';
	const isBrief = label.length <= 2 && !icon && !trailingIcon;
	return (
		<Touchable repeats aria-label={label} style={[styles.target, style]} {...props}>
			<View
				style={[
					styles.chip,
					(snug ?? isBrief) && styles.snug,
					icon && styles.leadingIcon,
					trailingIcon && styles.trailingIcon,
					outside && styles.outside,
					chosen,
				]}
			>
				{icon && <Icon icon={icon} size={16} color={ink} />}
				<Text
					variant="titleSmall"
					color={ink}
					numberOfLines={1}
					{...(snug && { maxFontSizeMultiplier: 1.15 })}
				>
					{label}
				</Text>
				{trailingIcon && <Icon icon={trailingIcon} size={16} color={ink} />}
			</View>
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors, roles }) => ({
	target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
	chip: {
		minHeight: 36,
		paddingHorizontal: 12,
		borderRadius: RADIUS.small,
		borderWidth: 1,
		borderColor: colors.outlineVariant,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 6,
	},
	leadingIcon: { paddingLeft: 9 },
	trailingIcon: { paddingRight: 7 },
	snug: { paddingHorizontal: 0 },
	selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
	outside: { borderStyle: 'dashed', borderColor: roles.outside.solid },
	outsideSelected: { borderStyle: 'solid', backgroundColor: roles.outside.wash },
}));
