import type { ViewStyle } from 'react-native';

/** A browser then moves the view without redrawing the page. Phones do that anyway. */
export const OFTEN_MOVED = { willChange: 'transform, opacity' } as ViewStyle;

/** A browser then skips the view's content but keeps its layout. */
export const SET_ASIDE = { contentVisibility: 'hidden' } as ViewStyle;

/** A browser then leaves a scroll position alone as the content changes, as phones do. */
export const KEEPS_OWN_PLACE = { overflowAnchor: 'none' } as ViewStyle;
