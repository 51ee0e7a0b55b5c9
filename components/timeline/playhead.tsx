import { memo, type ReactNode } from 'react';
import Animated, {
	useAnimatedStyle,
	useDerivedValue,
	type SharedValue,
} from 'react-native-reanimated';
import { themedStyles } from '@/lib/theme/theme';
import type { Span } from '@domain/song/song';
import type { Beats } from '@domain/units';
import { BAR_NUMBER_HEIGHT, RULER_HEIGHT } from './row-layout';

interface PlayheadProps extends Span {
	readonly beat: SharedValue<Beats>;
	readonly width: number;
}

const ELSEWHERE = -1;

/** The line that crosses a row while the beat is in it, moved without rendering. */
export const Playhead = memo(function Playhead({
	beat,
	startBeat,
	lengthBeats,
	width,
}: PlayheadProps): ReactNode {
	// The other rows settle on one value, so their styles are not worked out on every frame.
	const x = useDerivedValue(() => {
		const share = (beat.get() - startBeat) / lengthBeats;
		return share >= 0 && share < 1 ? share * width : ELSEWHERE;
	});
	const position = useAnimatedStyle(() => ({
		opacity: x.get() === ELSEWHERE ? 0 : 1,
		transform: [{ translateX: x.get() }],
	}));
	return <Animated.View testID="playhead" style={[useStyles().line, position]} />;
});

const useStyles = themedStyles(({ colors }) => ({
	line: {
		position: 'absolute',
		top: RULER_HEIGHT - BAR_NUMBER_HEIGHT,
		bottom: 0,
		left: -1,
		width: 2,
		borderRadius: 1,
		backgroundColor: colors.onSurface,
		pointerEvents: 'none',
	},
}));
