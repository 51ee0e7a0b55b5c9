import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { FADE_IN } from '@/lib/theme/motion';

/** A view that fades in as it mounts. */
export function FadeIn({ style, ...props }: ViewProps): ReactNode {
	return <Animated.View style={[style, !useReducedMotion() && FADE_IN]} {...props} />;
}
