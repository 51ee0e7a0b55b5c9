import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useIsShortScreen } from '@/components/ui/app-size';
import { TileButton } from '@/components/ui/tile-button';
import { useBarsToShow } from '@/hooks/use-bars-to-show';
import { useNoteRows } from '@/hooks/use-note-editor';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { mean, range } from '@domain/numbers';
import { pitchesIn } from '@domain/song/note-rows';
import { MAX_BARS, PHRASE_BARS, songBeats, type Song } from '@domain/song/song';
import { counted } from '@domain/wording';
import { BarChords } from './bar-chords';
import { GridGround } from './grid-ground';
import { GridHeading } from './grid-heading';
import { GridNotes } from './grid-notes';
import { GridPlayhead } from './grid-playhead';
import { BAR_NUMBERS_HEIGHT, BEAT_WIDTH, CHORDS_HEIGHT, ROW_HEIGHT } from './grid-size';
import { MelodyMenu } from './melody-menu';
import { RowNames } from './row-names';
import { useBarScroll } from './use-bar-scroll';
import { useFollowing } from './use-following';
import { useGridTap } from './use-grid-tap';
import { useRowScroll } from './use-row-scroll';

/** The melody on a row for each note, under its chords. Only the bars near the view are drawn. */
export function NoteGrid({ song }: { readonly song: Song }): ReactNode {
	const styles = useStyles();
	const { noteEditor } = useServices();
	const isShort = useIsShortScreen();
	const rows = useNoteRows();
	const barScroller = useRef<ScrollView>(null);
	const rowScroller = useAnimatedRef<Animated.ScrollView>();
	const barScroll = useBarScroll(barScroller, song, useBarsToShow()?.fromBar ?? 0);
	const { drawn, inView } = barScroll;
	const rowScroll = useRowScroll(rowScroller, rows, mean(pitchesIn(song, inView)));
	const hold = useFollowing(song, barScroll, rowScroll);
	const tap = useGridTap(rows);
	const moreBars = Math.min(PHRASE_BARS, MAX_BARS - song.bars);

	return (
		<>
			{!isShort && <GridHeading song={song} bar={inView.fromBar} />}
			<View style={styles.grid} onTouchStart={hold} onTouchMove={hold}>
				<View>
					<View style={styles.chords}>{isShort && <MelodyMenu song={song} />}</View>
					<RowNames song={song} rows={rows} inView={inView} scroller={rowScroller} />
				</View>
				<ScrollView
					ref={barScroller}
					horizontal
					testID="note-grid"
					contentOffset={barScroll.firstOffset}
					scrollEventThrottle={16}
					onScroll={({ nativeEvent }) => {
						tap.scrolled();
						barScroll.scrolled(nativeEvent.contentOffset.x);
					}}
				>
					<View style={{ width: songBeats(song) * BEAT_WIDTH }}>
						<View style={styles.chords}>
							{range(drawn.fromBar, drawn.toBar).map((bar) => (
								<BarChords key={bar} {...song} bar={bar} />
							))}
						</View>
						<Animated.ScrollView
							ref={rowScroller}
							role="group"
							aria-label="Notes"
							tabIndex={0}
							style={styles.rows}
							scrollEventThrottle={16}
							showsVerticalScrollIndicator={false}
							onLayout={({ nativeEvent }) =>
								rowScroll.resized(nativeEvent.layout.height)
							}
							onScroll={({ nativeEvent }) => {
								tap.scrolled();
								rowScroll.scrolled(nativeEvent.contentOffset.y);
							}}
						>
							<GestureDetector gesture={tap.gesture} touchAction="manipulation">
								<View
									testID="note-cells"
									style={[styles.cells, { height: rows.length * ROW_HEIGHT }]}
								>
									<GridGround song={song} rows={rows} drawn={drawn} />
									<GridNotes song={song} rows={rows} drawn={drawn} />
								</View>
							</GestureDetector>
						</Animated.ScrollView>
						<GridPlayhead />
					</View>
					{moreBars > 0 && (
						<View style={styles.more}>
							<TileButton
								icon={Plus}
								label={`Add ${counted(moreBars, 'bar')}`}
								onPress={noteEditor.addPhrase}
							/>
						</View>
					)}
				</ScrollView>
			</View>
		</>
	);
}

const useStyles = themedStyles(({ colors, isDark }) => ({
	grid: { flex: 1, flexDirection: 'row' },
	chords: { height: CHORDS_HEIGHT, justifyContent: 'flex-end' },
	rows: { position: 'absolute', top: CHORDS_HEIGHT, bottom: 0, left: 0, right: 0 },
	cells: { backgroundColor: isDark ? colors.surfaceContainerHigh : colors.surfaceContainer },
	more: { width: 92, marginTop: BAR_NUMBERS_HEIGHT, marginLeft: 8, marginRight: GUTTER },
}));
