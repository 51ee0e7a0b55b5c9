import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useSelectedBlock, useSelectedNote } from '@/hooks/use-editor';
import { usePlayheadFrames, useRestingBeat } from '@/hooks/use-playback';
import { useSteady } from '@/hooks/use-steady';
import { useTimelineActions, type BlockOpeners } from '@/hooks/use-timeline-actions';
import { GUTTER } from '@/lib/theme/shapes';
import { barsOfSpan } from '@domain/song/bar-range';
import { barAt, barBeats, type Song } from '@domain/song/song';
import { Playhead } from './playhead';
import { rowHeight, type BarsPerRow } from './row-layout';
import { TimelineRows } from './timeline-rows';
import { useRowView } from './use-row-view';
import { useTimelineGestures } from './use-timeline-gestures';
import { useTimelineScroll } from './use-timeline-scroll';

export interface TimelineHandle {
	/** Keeps the footer under the finger when it has just added a row. */
	showEnd(): void;
}

interface TimelineProps extends BlockOpeners {
	readonly ref: Ref<TimelineHandle>;
	readonly song: Song;
	readonly barsPerRow: BarsPerRow;
	/** The footer, which follows the last row. */
	readonly children: ReactNode;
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
	const view = useRowView(song, barsPerRow);
	const actions = useTimelineActions(openers);
	const { gesture, pressBlock } = useTimelineGestures(view, actions);
	const block = useSelectedBlock();
	const note = useSelectedNote();
	const selection = note ?? block;
	const selectedBars = useSteady(selection && barsOfSpan(song, selection));
	const { inView, reveal, follow, showEnd, scrollProps } = useTimelineScroll(
		scroller,
		barsPerRow,
		selectedBars,
	);
	const rowCount = Math.ceil(song.bars / barsPerRow);

	const playhead = useSharedValue(0);
	usePlayheadFrames((beat, playing) => {
		const bar = barAt(song, beat);
		const { first, end } = inView.getState();
		const unseen = playing && (bar < first * barsPerRow || bar >= end * barsPerRow);
		// Out of sight it moves once a bar, which leaves the frames to scrolling.
		playhead.set(unseen ? bar : beat / barBeats(song));
		follow(playing ? bar : null);
	});

	const restingBar = barAt(song, useRestingBeat());
	useEffect(() => reveal(restingBar), [reveal, restingBar]);
	useImperativeHandle(ref, () => ({ showEnd }), [showEnd]);

	return (
		<ScrollView
			ref={scroller}
			testID="timeline"
			scrollEventThrottle={16}
			contentContainerStyle={styles.content}
			{...scrollProps}
		>
			<GestureDetector gesture={gesture} touchAction="pan-y">
				<View
					collapsable={false}
					style={[styles.rows, { height: rowCount * rowHeight(barsPerRow) }]}
				>
					<TimelineRows
						rowCount={rowCount}
						inView={inView}
						view={view}
						selectedStart={block?.startBeat}
						selectedNote={note}
						onSeek={actions.onSeek}
						onPressBlock={pressBlock}
						onPressNote={actions.onPressNote}
					/>
					<Playhead bar={playhead} barsPerRow={barsPerRow} barWidth={view.barWidth} />
				</View>
			</GestureDetector>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	// The footer reaches the bottom even of a short song, so it stays put as rows are added.
	content: { flexGrow: 1 },
	rows: { marginHorizontal: GUTTER },
});
