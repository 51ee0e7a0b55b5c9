import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Playhead } from '@/components/lead-sheet/playhead';
import { heightOf } from '@/components/lead-sheet/song-layout';
import { useSongRows } from '@/components/lead-sheet/use-song-rows';
import { scrollerProps, useViewport } from '@/components/lead-sheet/use-viewport';
import { useBarsToShow } from '@/hooks/use-bars-to-show';
import { useServices } from '@/hooks/use-services';
import { useTimelineActions, type TimelineOpeners } from '@/hooks/use-timeline-actions';
import { GUTTER } from '@/lib/theme/shapes';
import { TYPE_SCALE } from '@/lib/theme/typography';
import type { Song } from '@domain/song/song';
import { TimelineFooter } from './timeline-footer';
import { TimelineRows } from './timeline-rows';
import { usePinnedFooter } from './use-pinned-footer';
import { useTimelineGestures } from './use-timeline-gestures';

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

/** About what the Editor's header and dock leave out of the window. */
const CONTROLS_HEIGHT = 230;

/** The song, wrapped into rows like a lead sheet. Only the rows near the view are drawn. */
export function Timeline({
	ref,
	song,
	barsPerRow,
	children,
	...openers
}: TimelineProps): ReactNode {
	const { inHand, transport } = useServices();
	const scroller = useRef<ScrollView>(null);
	const rows = useSongRows(song, barsPerRow, 'headings', TYPE_SCALE.bodyMedium);
	const viewport = useViewport(scroller, useBarsToShow(), {
		rows,
		height: useWindowDimensions().height - CONTROLS_HEIGHT,
		onBarsInView: inHand.setBarsInView,
	});
	const { pin, ...footer } = usePinnedFooter(viewport, heightOf(rows));
	const actions = useTimelineActions(openers);
	const { gesture, pressBlock } = useTimelineGestures(song, rows, actions, viewport.isFlung);
	// Drawing what a scroll uncovers can outlast the band's look-ahead.
	useEffect(() => viewport.inView.subscribe(transport.topUp), [viewport, transport]);
	useImperativeHandle(ref, () => ({ pinFooter: pin }));

	return (
		<ScrollView ref={scroller} testID="timeline" {...scrollerProps(viewport)}>
			<GestureDetector gesture={gesture} touchAction="pan-y">
				<View
					collapsable={false}
					onStartShouldSetResponderCapture={viewport.isFlung}
					style={[styles.rows, { height: heightOf(rows) }]}
				>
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
