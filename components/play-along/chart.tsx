import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Playhead } from '@/components/lead-sheet/playhead';
import { heightOf, type Row } from '@/components/lead-sheet/song-layout';
import { useDrawnRows } from '@/components/lead-sheet/use-drawn-rows';
import { useSongRows } from '@/components/lead-sheet/use-song-rows';
import { scrollerProps, useViewport } from '@/components/lead-sheet/use-viewport';
import type { Viewport } from '@/components/lead-sheet/viewport';
import type { Performance } from '@/hooks/use-recorder';
import { GUTTER } from '@/lib/theme/shapes';
import { barAt, oneBar, type Song } from '@domain/song/song';
import { ChartRow, WORDS_FONT } from './chart-row';

interface ChartRowsProps {
	readonly song: Song;
	readonly rows: readonly Row[];
	readonly viewport: Viewport;
}

const BARS_PER_ROW = 4;
/** Of the window's height, for the first paint. */
const USUAL_SHARE = 0.3;

function ChartRows({ song, rows, viewport }: ChartRowsProps): ReactNode {
	return useDrawnRows(viewport.inView, rows.length).map(({ index }) => (
		<ChartRow key={index} song={song} row={rows[index]} />
	));
}

/** The song's chords and words, which scroll with the band and come back when it stops. */
export function Chart({ performance }: { readonly performance: Performance }): ReactNode {
	const { song, activity, startBeat } = performance;
	const scroller = useRef<ScrollView>(null);
	const rows = useSongRows(song, BARS_PER_ROW, 'rows', WORDS_FONT);
	const fromBar = barAt(song, startBeat);
	const height = USUAL_SHARE * useWindowDimensions().height;
	const resting = activity === 'idle' ? oneBar(fromBar) : null;
	const viewport = useViewport(scroller, resting, { rows, height, readsAhead: true });

	return (
		<ScrollView ref={scroller} testID="chart" {...scrollerProps(viewport)}>
			<View style={[styles.rows, { height: heightOf(rows) }]}>
				<ChartRows song={song} rows={rows} viewport={viewport} />
				<Playhead rows={rows} viewport={viewport} performance={performance} />
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({ rows: { marginHorizontal: GUTTER, marginBottom: GUTTER } });
