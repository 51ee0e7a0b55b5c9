import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useContentWidth } from '@/components/ui/app-size';
import { usePlayPosition } from '@/hooks/use-transport';
import { firstChangedPhrase, type Variant } from '@domain/harmony/versions/variant';
import { barAt, type BarRange, type Song } from '@domain/song/song';
import type { Beats } from '@domain/units';
import { StripPageView } from './strip-page-view';
import { stripPages, TILE_GAP, type StripPage } from './strip-pages';

interface VersionStripProps {
	readonly song: Song;
	readonly bars: BarRange;
	readonly variant: Pick<Variant, 'chords'>;
	/** It keeps the chord that sounds in view. */
	readonly follows: boolean;
	readonly onPlayFrom: (beat: Beats) => void;
}

interface PagerProps extends Pick<VersionStripProps, 'song' | 'follows' | 'onPlayFrom'> {
	readonly pages: readonly StripPage[];
	readonly width: number;
	readonly opening: Beats;
}

export const STRIP_INSET = 12;
export const STRIP_HEIGHT = 50;

/** The edge of the next page shows that there is more to scroll to. */
function Pager({ song, pages, width, opening, follows, onPlayFrom }: PagerProps): ReactNode {
	const list = useRef<FlatList<StripPage>>(null);
	const pageAt = (beat: Beats | null): number =>
		beat === null ? -1 : pages.findIndex(({ toBar }) => barAt(song, beat) < toBar);
	const sounding = usePlayPosition(follows ? 'earharmony' : null, pageAt);
	useEffect(() => {
		if (sounding >= 0)
			list.current?.scrollToOffset({ offset: sounding * width, animated: false });
	}, [sounding, width]);

	return (
		<FlatList
			ref={list}
			horizontal
			data={pages}
			initialScrollIndex={pageAt(opening)}
			initialNumToRender={2}
			maxToRenderPerBatch={1}
			windowSize={2}
			snapToInterval={width}
			decelerationRate="fast"
			showsHorizontalScrollIndicator={false}
			getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
			contentContainerStyle={styles.strip}
			renderItem={({ item }) => (
				<StripPageView page={item} follows={follows} onPlayFrom={onPlayFrom} />
			)}
		/>
	);
}

/** Every chord of a version. It opens on the first change. */
export function VersionStrip({ song, bars, variant, ...sound }: VersionStripProps): ReactNode {
	const width = useContentWidth() - 2 * STRIP_INSET + TILE_GAP;
	const pages = stripPages(song, variant, bars, width);
	return pages.length > 1 ? (
		<Pager
			song={song}
			pages={pages}
			width={width}
			opening={firstChangedPhrase(song, bars, variant)}
			{...sound}
		/>
	) : (
		<View style={styles.strip}>
			<StripPageView page={pages[0]} {...sound} />
		</View>
	);
}

const styles = StyleSheet.create({
	strip: { height: STRIP_HEIGHT, paddingLeft: STRIP_INSET, paddingRight: STRIP_INSET - TILE_GAP },
});
