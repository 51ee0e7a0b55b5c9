import { useWindowDimensions } from 'react-native';
import { GUTTER, MAX_APP_WIDTH } from '@/lib/theme/shapes';

const SHORT_SCREEN = 700;
const TALL_SCREEN = 1000;
const NARROW_SCREEN = 330;

/** The width between the gutters, known before the first layout. */
export function useContentWidth(): number {
	return Math.min(useWindowDimensions().width, MAX_APP_WIDTH) - 2 * GUTTER;
}

/** What a wide window leaves on each side of the app's column. */
export function useSideMargin(): number {
	return Math.max(0, useWindowDimensions().width - MAX_APP_WIDTH) / 2;
}

/** On a small phone, spacing gives way to content. */
export function useIsShortScreen(): boolean {
	return useWindowDimensions().height < SHORT_SCREEN;
}

/** One of three sizes: for a small phone, a usual phone and a tablet. */
export function useSizeForScreen(short: number, usual: number, tall: number): number {
	const { height } = useWindowDimensions();
	if (height < SHORT_SCREEN) return short;
	return height < TALL_SCREEN ? usual : tall;
}

/** With large text on a phone, a row of controls gives up its spare words and icons. */
export function useIsCrowded(): boolean {
	const { width, fontScale } = useWindowDimensions();
	return width / fontScale < NARROW_SCREEN;
}
