import type { ViewStyle } from 'react-native';
import type { CSSAnimationProperties } from 'react-native-reanimated';

export const DURATION = { medium: 200, long: 300 } as const;

/** Material 3's easing, as cubic Bézier curves. */
export const CURVE = { enter: [0.05, 0.7, 0.1, 1], exit: [0.3, 0, 0.8, 0.15] } as const;

export const FADE_IN: CSSAnimationProperties = {
	animationName: { from: { opacity: 0 } },
	animationDuration: DURATION.medium,
	animationTimingFunction: 'ease-out',
};

/** A browser then moves the view without redrawing the page. Phones do that anyway. */
export const OFTEN_MOVED = { willChange: 'transform, opacity' } as ViewStyle;

/** A browser then skips the view's content but keeps its layout. Phones ignore it. */
export const SET_ASIDE = { contentVisibility: 'hidden' } as ViewStyle;

/** A browser then leaves a scroll position alone as the content changes, as phones do. */
export const KEEPS_OWN_PLACE = { overflowAnchor: 'none' } as ViewStyle;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.38;
export const SCRIM_OPACITY = 0.5;
