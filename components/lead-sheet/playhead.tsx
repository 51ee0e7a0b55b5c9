import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { usePlayheadFrames } from '@/hooks/use-playback';
import type { Performance } from '@/hooks/use-recorder';
import { OFTEN_MOVED } from '@/lib/theme/browser-styles';
import { themedStyles } from '@/lib/theme/theme';
import { rowAtBeat, stretchesOf, type Row } from './song-layout';
import { xOfBeat } from './stretches';
import type { Viewport } from './viewport';

interface PlayheadProps {
	readonly rows: readonly Row[];
	readonly viewport: Viewport;
	/** What it follows, if not the Editor's playback. */
	readonly performance?: Performance;
}

/** Keeps the line clear of the row above. */
const INSET = 6;

/** The line that crosses the rows and takes the view with it, moved without rendering. */
export function Playhead({ rows, viewport, performance }: PlayheadProps): ReactNode {
	const styles = useStyles();
	const x = useSharedValue(0);
	const y = useSharedValue(0);
	const height = useSharedValue(0);

	usePlayheadFrames((beat, playing) => {
		const row = rowAtBeat(rows, beat);
		const seen = row.bottom > viewport.top() && row.top < viewport.top() + viewport.height();
		// Out of sight it moves once a row, which leaves the frames to scrolling.
		x.set(seen || !playing ? Math.min(row.width, xOfBeat(stretchesOf(row), beat)) : 0);
		y.set(row.rulerTop + INSET);
		height.set(playing || beat > 0 ? row.lanesBottom - row.rulerTop - INSET : 0);
		viewport.follow(playing ? beat : null);
	}, performance);

	const place = useAnimatedStyle(() => ({
		transform: [{ translateX: x.get() }, { translateY: y.get() }],
	}));
	const size = useAnimatedStyle(() => ({ height: height.get() }));
	return <Animated.View testID="playhead" style={[styles.line, size, place]} />;
}

const useStyles = themedStyles(({ colors, isDark }) => ({
	line: {
		...OFTEN_MOVED,
		position: 'absolute',
		top: 0,
		left: -1,
		width: 2,
		borderRadius: 1,
		backgroundColor: colors.primary,
		// In the dark theme the line is as light as the tiles that it crosses.
		boxShadow: isDark ? `0 0 0 1px ${colors.background}` : undefined,
		pointerEvents: 'none',
	},
}));
