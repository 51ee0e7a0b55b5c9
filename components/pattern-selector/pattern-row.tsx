import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { ToggleMark } from '@/components/ui/toggle-mark';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';

interface PatternRowProps {
	readonly title: string;
	readonly detail: string;
	readonly checked: boolean;
	readonly onPress: () => void;
	/** The picture at the row's end. */
	readonly children?: ReactNode;
}

export function PatternRow({
	title,
	detail,
	checked,
	onPress,
	children,
}: PatternRowProps): ReactNode {
	const styles = useStyles();
	return (
		<Touchable
			role="radio"
			aria-checked={checked}
			aria-label={`${title}, ${detail}`}
			onPress={onPress}
			style={[styles.row, checked && styles.checked]}
		>
			<ToggleMark role="radio" checked={checked} />
			<View style={styles.texts}>
				<Text variant="titleMedium">{title}</Text>
				<Text variant="bodySmall" color="onSurfaceVariant">
					{detail}
				</Text>
			</View>
			<View>{children}</View>
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	row: {
		minHeight: 56,
		paddingHorizontal: 12,
		paddingVertical: 8,
		borderRadius: RADIUS.large,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 12,
	},
	checked: { backgroundColor: colors.primaryContainer },
	texts: { flex: 1 },
}));
