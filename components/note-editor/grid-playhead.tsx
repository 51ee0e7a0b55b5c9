import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { usePlayheadFrames } from '@/hooks/use-playback';
import { OFTEN_MOVED } from '@/lib/theme/browser-styles';
import { themedStyles } from '@/lib/theme/theme';
import { BEAT_WIDTH } from './grid-size';

export function GridPlayhead(): ReactNode {
	const x = useSharedValue(0);
	usePlayheadFrames((beat) => x.set(beat * BEAT_WIDTH));
	const place = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
	return <Animated.View style={[useStyles().line, place]} />;
}

const useStyles = themedStyles(({ colors }) => ({
	line: {
		...OFTEN_MOVED,
		position: 'absolute',
		top: 4,
		bottom: 0,
		left: 0,
		width: 2,
		backgroundColor: colors.primary,
		pointerEvents: 'none',
	},
}));
