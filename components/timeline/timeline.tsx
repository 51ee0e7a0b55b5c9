import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import {
	memo,
	useEffect,
	useImperativeHandle,
	useMemo,
	useRef,
	type ReactElement,
	type ReactNode,
	type Ref,
} from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useSelectedNote } from '@/hooks/use-editor';
import { usePlayheadFrames, useRestingBeat } from '@/hooks/use-playback';
import { useTimelineActions, type BlockOpeners } from '@/hooks/use-timeline-actions';
import { barAt, type BarRange, type Song } from '@domain/song/song';
import type { Beats } from '@domain/units';
import { rowHeight, rowsOf, type BarsPerRow } from './row-layout';
import { TimelineRow } from './timeline-row';
import { useRowView } from './use-row-view';
import { useTimelineScroll } from './use-timeline-scroll';

export interface TimelineHandle {
	/** Keeps the footer under the finger when it has just added a row. */
	showEnd(): void;
}

interface TimelineProps extends BlockOpeners {
	readonly ref: Ref<TimelineHandle>;
	readonly song: Song;
	readonly barsPerRow: BarsPerRow;
	readonly footer: ReactElement;
}

const FREE_SCROLL_POSITION = { disabled: true };

function renderRow({ item, extraData }: ListRenderItemInfo<BarRange>): ReactElement {
	return <TimelineRow row={item} view={extraData} />;
}

/** The song, wrapped into rows like a lead sheet. Only the rows in view are drawn. */
export const Timeline = memo(function Timeline({
	ref,
	song,
	barsPerRow,
	footer,
	...openers
}: TimelineProps): ReactNode {
	const list = useRef<FlashListRef<BarRange>>(null);
	const rows = useMemo(() => rowsOf(song.bars, barsPerRow), [song.bars, barsPerRow]);
	const restingBeat = useRestingBeat();
	const playhead = useSharedValue(restingBeat);
	const view = useRowView(song, barsPerRow, playhead, useTimelineActions(openers));
	const { reveal, follow, listProps } = useTimelineScroll(list, rowHeight(barsPerRow));
	const rowAt = (beat: Beats): number => Math.floor(barAt(song, beat) / barsPerRow);

	usePlayheadFrames((beat, playing) => {
		playhead.set(beat);
		if (playing) follow(rowAt(beat));
	});

	const restingRow = rowAt(restingBeat);
	useEffect(() => reveal(restingRow), [reveal, restingRow, restingBeat]);

	const selectedBeat = useSelectedNote()?.startBeat ?? view.selectedStart;
	const selectedRow = selectedBeat === null ? null : rowAt(selectedBeat);
	useEffect(() => {
		if (selectedRow !== null) reveal(selectedRow);
	}, [reveal, selectedRow]);

	useImperativeHandle(ref, () => ({
		showEnd: () =>
			void requestAnimationFrame(() => list.current?.scrollToEnd({ animated: false })),
	}));

	return (
		<FlashList
			ref={list}
			testID="timeline"
			data={rows}
			extraData={view}
			renderItem={renderRow}
			drawDistance={rowHeight(barsPerRow)}
			maintainVisibleContentPosition={FREE_SCROLL_POSITION}
			ListFooterComponent={footer}
			{...listProps}
		/>
	);
});
