import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { ToggleMark } from '@/components/ui/toggle-mark';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import type { Pattern } from '@domain/accompaniment/patterns/pattern';
import { PreviewCursor } from './preview-cursor';
import { RhythmPicture } from './rhythm-picture';

interface PatternRowProps {
	readonly title: string;
	readonly detail: string;
	/** Makes it one of a list of choices. Any other row is a button, with `leading` at its start. */
	readonly checked?: boolean;
	readonly leading?: ReactNode;
	/** Its rhythm is drawn at the row's end. */
	readonly pattern?: Pattern;
	readonly onPress: () => void;
}

export function PatternRow({
	title,
	detail,
	checked,
	leading,
	pattern,
	onPress,
}: PatternRowProps): ReactNode {
	const styles = useStyles();
	return (
		<Touchable
			role={checked === undefined ? 'button' : 'radio'}
			aria-checked={checked}
			aria-label={`${title}, ${detail}`}
			onPress={onPress}
			style={[styles.row, checked && styles.checked]}
		>
			{checked === undefined ? leading : <ToggleMark role="radio" checked={checked} />}
			<View style={styles.texts}>
				<Text variant="titleMedium">{title}</Text>
				<Text variant="bodySmall" color="onSurfaceVariant">
					{detail}
				</Text>
			</View>
			{pattern && (
				<View>
					<RhythmPicture pattern={pattern} />
					{checked !== false && <PreviewCursor timeSig={pattern.timeSig} />}
				</View>
			)}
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
