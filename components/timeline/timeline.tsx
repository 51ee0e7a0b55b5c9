import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useContentWidth } from '@/components/ui/app-size';
import { MAX_TEXT_SCALE } from '@/components/ui/text';
import { useTimelineActions, type TimelineOpeners } from '@/hooks/use-timeline-actions';
import { KEEPS_OWN_PLACE } from '@/lib/theme/motion';
import { GUTTER } from '@/lib/theme/shapes';
import { TYPE_SCALE } from '@/lib/theme/typography';
import type { Song } from '@domain/song/song';
import { Playhead } from './playhead';
import { heightOf, layOutSong, type Page } from './song-layout';
import { TimelineFooter } from './timeline-footer';
import { TimelineRows } from './timeline-rows';
import { usePinnedFooter } from './use-pinned-footer';
import { useTimelineGestures } from './use-timeline-gestures';
import { useViewport } from './use-viewport';

export interface TimelineHandle {
	/** Keeps the footer under the finger through the edit that it has just made. */
	pinFooter(): void;
}

interface TimelineProps extends TimelineOpeners {
	readonly ref: Ref<TimelineHandle>;
	readonly song: Song;
	readonly barsPerRow: number;
	/** The footer, which follows the last bar. */
	readonly children: ReactNode;
}

function usePage(barsPerRow: number): Page {
	const scale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
	const { fontSize, lineHeight } = TYPE_SCALE.bodyMedium;
	return {
		width: useContentWidth(),
		barsPerRow,
		wordsFont: { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
	};
}

/** The song, wrapped into rows like a lead sheet. Only the rows near the view are drawn. */
export function Timeline({
	ref,
	song,
	barsPerRow,
	children,
	...openers
}: TimelineProps): ReactNode {
	const scroller = useRef<ScrollView>(null);
	const rows = layOutSong(song, usePage(barsPerRow));
	const viewport = useViewport(scroller, rows);
	const { pin, ...footer } = usePinnedFooter(viewport, heightOf(rows));
	const actions = useTimelineActions(openers);
	const { gesture, pressBlock } = useTimelineGestures(song, rows, actions);
	useImperativeHandle(ref, () => ({ pinFooter: pin }));

	return (
		<ScrollView
			ref={scroller}
			testID="timeline"
			scrollEventThrottle={16}
			style={KEEPS_OWN_PLACE}
			onScroll={({ nativeEvent }) => viewport.scrolled(nativeEvent.contentOffset.y)}
			onLayout={({ nativeEvent }) => viewport.resized(nativeEvent.layout.height)}
			onContentSizeChange={viewport.contentResized}
			onTouchMove={viewport.hold}
		>
			<GestureDetector gesture={gesture} touchAction="pan-y">
				<View collapsable={false} style={[styles.rows, { height: heightOf(rows) }]}>
					<TimelineRows
						song={song}
						rows={rows}
						inView={viewport.inView}
						actions={{ ...actions, onPressBlock: pressBlock }}
					/>
					<Playhead rows={rows} viewport={viewport} />
				</View>
			</GestureDetector>
			<TimelineFooter rowCount={rows.length} inView={viewport.inView} {...footer}>
				{children}
			</TimelineFooter>
		</ScrollView>
	);
}

const styles = StyleSheet.create({ rows: { marginHorizontal: GUTTER } });
