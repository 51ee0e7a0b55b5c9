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
import { useSelectedBlock, useSelectedNote } from '@/hooks/use-editor';
import { usePlayheadFrames, useRestingBeat } from '@/hooks/use-playback';
import { useSteady } from '@/hooks/use-steady';
import { useTimelineActions, type BlockOpeners } from '@/hooks/use-timeline-actions';
import { barsOfSpan } from '@domain/song/bar-range';
import { barAt, type BarRange, type Song } from '@domain/song/song';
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
/** The footer reaches the bottom even of a short song, so its end stays put as rows are added. */
const FILL = { flexGrow: 1 };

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
	const block = useSelectedBlock();
	const selection = useSelectedNote() ?? block;
	const selectedBars = useSteady(selection && barsOfSpan(song, selection));
	const { reveal, follow, showEnd, listProps } = useTimelineScroll(
		list,
		barsPerRow,
		selectedBars,
	);

	usePlayheadFrames((beat, playing) => {
		playhead.set(beat);
		follow(playing ? barAt(song, beat) : null);
	});

	const restingBar = barAt(song, restingBeat);
	useEffect(() => reveal(restingBar), [reveal, restingBar]);
	useImperativeHandle(ref, () => ({ showEnd }), [showEnd]);

	return (
		<FlashList
			ref={list}
			testID="timeline"
			data={rows}
			extraData={view}
			renderItem={renderRow}
			drawDistance={rowHeight(barsPerRow)}
			contentContainerStyle={FILL}
			maintainVisibleContentPosition={FREE_SCROLL_POSITION}
			ListFooterComponent={footer}
			ListFooterComponentStyle={FILL}
			{...listProps}
		/>
	);
});
