import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { OFTEN_MOVED } from '@/lib/theme/motion';
import { themedStyles } from '@/lib/theme/theme';
import { BAR_NUMBER_HEIGHT, rowHeight, RULER_HEIGHT } from './row-layout';
import type { RowView } from './use-row-view';

interface PlayheadProps extends Pick<RowView, 'barsPerRow' | 'barWidth'> {
	/** Bars from the song's start, with their fraction. */
	readonly bar: SharedValue<number>;
}

const TOP = RULER_HEIGHT - BAR_NUMBER_HEIGHT;

/** The line that crosses the rows, moved without rendering. */
export function Playhead({ bar, barsPerRow, barWidth }: PlayheadProps): ReactNode {
	const styles = useStyles();
	const height = rowHeight(barsPerRow);
	const position = useAnimatedStyle(() => ({
		transform: [
			{ translateX: (bar.get() % barsPerRow) * barWidth },
			{ translateY: Math.floor(bar.get() / barsPerRow) * height },
		],
	}));
	return (
		<Animated.View
			testID="playhead"
			style={[styles.line, { height: height - TOP }, position]}
		/>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	line: {
		...OFTEN_MOVED,
		position: 'absolute',
		top: TOP,
		left: -1,
		width: 2,
		borderRadius: 1,
		backgroundColor: colors.onSurface,
		pointerEvents: 'none',
	},
}));
