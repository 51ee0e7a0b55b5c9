import { useWindowDimensions } from 'react-native';
import { useContentWidth } from '@/components/ui/app-size';
import { MAX_TEXT_SCALE } from '@/components/ui/text';
import type { Song } from '@domain/song/song';
import { layOutSong, type Page, type Row } from './song-layout';

/** The song laid out for this window and the system's text size. */
export function useSongRows(
	song: Song,
	barsPerRow: number,
	wordsUnder: Page['wordsUnder'],
	{ fontSize, lineHeight }: Page['wordsFont'],
): readonly Row[] {
	const width = useContentWidth();
	const scale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
	const wordsFont = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
	return layOutSong(song, { width, barsPerRow, wordsUnder, wordsFont });
}
