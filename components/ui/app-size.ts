import { useWindowDimensions } from 'react-native';
import { GUTTER, MAX_APP_WIDTH } from '@/lib/theme/shapes';

const SHORT_SCREEN = 700;

/** The width between the gutters, known before the first layout. */
export function useContentWidth(): number {
	return Math.min(useWindowDimensions().width, MAX_APP_WIDTH) - 2 * GUTTER;
}

/** On a small phone, spacing gives way to content. */
export function useIsShortScreen(): boolean {
	return useWindowDimensions().height < SHORT_SCREEN;
}
