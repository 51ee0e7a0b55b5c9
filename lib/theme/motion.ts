import type { CSSAnimationProperties } from 'react-native-reanimated';

export const DURATION = { medium: 200, long: 300 } as const;

/** Material 3's easing, as cubic Bézier curves. */
export const CURVE = { enter: [0.05, 0.7, 0.1, 1], exit: [0.3, 0, 0.8, 0.15] } as const;

export const FADE_IN: CSSAnimationProperties = {
	animationName: { from: { opacity: 0 } },
	animationDuration: DURATION.medium,
	animationTimingFunction: 'ease-out',
};

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.38;
export const SCRIM_OPACITY = 0.5;
