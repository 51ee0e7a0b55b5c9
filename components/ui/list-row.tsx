import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '@/lib/theme/colors';
import { GUTTER } from '@/lib/theme/shapes';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps
	extends AccessibilityProps, Pick<TouchableProps, 'disabled' | 'selected' | 'style' | 'onLand'> {
	readonly title: string;
	readonly titleColor?: ColorName;
	readonly subtitle?: string;
	readonly caption?: string;
	/** Cuts each text to this many lines; without it they wrap. */
	readonly lines?: number;
	/** For a menu, where more rows in view matter more than room. */
	readonly dense?: boolean;
	readonly leading?: ReactNode;
	/** A control of its own before the row, such as a cover that plays. */
	readonly leadingAction?: ReactNode;
	/** Drawn at the end, as part of the row's own target. */
	readonly trailing?: ReactNode;
	/** A control of its own beside the row, such as a menu button. */
	readonly action?: ReactNode;
	readonly onPress?: () => void;
}

export function ListRow({
	title,
	titleColor,
	subtitle,
	caption,
	lines,
	dense,
	leading,
	leadingAction,
	trailing,
	action,
	onPress,
	style,
	...props
}: ListRowProps): ReactNode {
	const content = (
		<>
			{leading}
			<View style={styles.texts}>
				<Text variant="titleMedium" color={titleColor} numberOfLines={lines}>
					{title}
				</Text>
				{subtitle ? (
					<Text color="onSurfaceVariant" numberOfLines={lines}>
						{subtitle}
					</Text>
				) : null}
				{caption ? (
					<Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={lines}>
						{caption}
					</Text>
				) : null}
			</View>
			{trailing}
		</>
	);
	const body = [styles.body, dense && styles.dense, Boolean(action) && styles.besideAction];

	return (
		<View style={[styles.row, Boolean(action) && styles.withAction, style]}>
			{leadingAction && <View style={styles.leadingAction}>{leadingAction}</View>}
			{onPress ? (
				<Touchable
					aria-label={[title, subtitle, caption].filter(Boolean).join(', ')}
					onPress={onPress}
					style={body}
					{...props}
				>
					{content}
				</Touchable>
			) : (
				<View style={body}>{content}</View>
			)}
			{action}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
	withAction: { paddingRight: 12 },
	leadingAction: { paddingLeft: GUTTER, paddingVertical: 9 },
	body: {
		flex: 1,
		minHeight: 56,
		paddingHorizontal: GUTTER,
		paddingVertical: 10,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 14,
	},
	dense: { minHeight: 48, paddingVertical: 7 },
	besideAction: { paddingRight: 4 },
	texts: { flex: 1 },
});
