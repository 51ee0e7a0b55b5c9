import { useWindowDimensions } from 'react-native';
import { useContentWidth } from '@/components/ui/app-size';
import { MAX_TEXT_SCALE } from '@/components/ui/text';
import type { Page } from './song-layout';

/** The page that this window and the system's text size give. */
export function usePage(
	barsPerRow: number,
	wordsUnder: Page['wordsUnder'],
	{ fontSize, lineHeight }: Page['wordsFont'],
): Page {
	const scale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
	return {
		width: useContentWidth(),
		barsPerRow,
		wordsUnder,
		wordsFont: { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
	};
}
