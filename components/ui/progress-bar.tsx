import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { percentage } from '@domain/wording';
import { Text } from './text';

interface ProgressBarProps {
	/** What is going on, such as "Adding". */
	readonly label: string;
	/** From 0 to 1. */
	readonly progress: number;
}

/** As tall as the button whose place it takes. */
export function ProgressBar({ label, progress }: ProgressBarProps): ReactNode {
	const styles = useStyles();
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={Math.floor(progress * 100)}
			style={styles.place}
		>
			<Text color="onSurfaceVariant">{`${label}… ${percentage(progress)}`}</Text>
			<View style={styles.track}>
				<View style={[styles.fill, { transform: [{ scaleX: progress }] }]} />
			</View>
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	place: { minHeight: 48, flexGrow: 1, justifyContent: 'center', gap: 8 },
	track: {
		height: 6,
		borderRadius: RADIUS.full,
		overflow: 'hidden',
		backgroundColor: colors.surfaceContainerHighest,
	},
	fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.primary },
}));
