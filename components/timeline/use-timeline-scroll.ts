import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import type { BarRange } from '@domain/song/song';
import { rowHeight, type BarsPerRow } from './row-layout';

/** How long the view stays where the user left it. */
const USER_HOLDS_MS = 4000;
/** Scroll events this soon after our own scroll are its echo, not the user. */
const OWN_SCROLL_MS = 1000;

interface TimelineScroll {
	readonly listProps: Pick<FlashListProps<BarRange>, 'onScroll' | 'onTouchMove'>;
	/** Brings a bar into view. */
	readonly reveal: (bar: number) => void;
	/**
	 * Keeps the playing bar (null in silence) in view, unless the user has scrolled since pressing
	 * Play. Cheap enough for every frame.
	 */
	readonly follow: (bar: number | null) => void;
	/** Goes to the footer, and stays there as if the user had scrolled. */
	readonly showEnd: () => void;
}

/** Also shows the selected bars when they change, and keeps the user's place through a zoom. */
export function useTimelineScroll(
	list: RefObject<FlashListRef<BarRange> | null>,
	barsPerRow: BarsPerRow,
	selected: BarRange | null,
): TimelineScroll {
	const reducedMotion = useReducedMotion();
	const userScrolledAt = useRef(0);
	const ownScrollAt = useRef(0);
	const followedRow = useRef<number | null>(null);
	const silent = useRef(true);
	const place = useRef({ topBar: 0, barsPerRow });
	const rowOf = (bar: number): number => Math.floor(bar / barsPerRow);
	const viewHeight = (): number => list.current?.getWindowSize().height ?? 0;

	/** From the top of the view. A row that is not laid out counts as being there. */
	function distanceTo(row: number): number {
		const top = list.current?.getLayout(row)?.y;
		return top === undefined ? 0 : top - list.current!.getAbsoluteLastScrollOffset();
	}

	function jumpTo(row: number): void {
		ownScrollAt.current = Date.now();
		void list.current?.scrollToIndex({ index: row, animated: false });
	}

	const reveal = useLatestCallback((firstBar: number, lastBar: number = firstBar) => {
		const distance = distanceTo(rowOf(firstBar));
		if (!list.current || distance === 0) return;
		if (distanceTo(rowOf(lastBar)) >= 0 && distance + rowHeight(barsPerRow) <= viewHeight())
			return;
		// Gliding a long way would draw every row in between.
		if (Math.abs(distance) >= 2 * viewHeight()) return jumpTo(rowOf(firstBar));
		ownScrollAt.current = Date.now();
		list.current.scrollToOffset({
			offset: list.current.getAbsoluteLastScrollOffset() + distance,
			animated: !reducedMotion,
		});
	});

	const follow = useLatestCallback((bar: number | null) => {
		if (silent.current) {
			userScrolledAt.current = 0;
			followedRow.current = null;
		}
		silent.current = bar === null;
		if (bar === null || rowOf(bar) === followedRow.current) return;
		if (Date.now() - userScrolledAt.current < USER_HOLDS_MS) return;
		followedRow.current = rowOf(bar);
		reveal(bar);
	});

	const hold = useLatestCallback(() => {
		userScrolledAt.current = Date.now();
		followedRow.current = null;
	});

	const onScroll = useLatestCallback(() => {
		if (Date.now() - ownScrollAt.current > OWN_SCROLL_MS) hold();
		const row = Math.max(0, list.current?.getFirstVisibleIndex() ?? 0);
		const topRow = row - Math.round(distanceTo(row) / rowHeight(barsPerRow));
		if (place.current.barsPerRow === barsPerRow) place.current.topBar = topRow * barsPerRow;
	});

	const showEnd = useLatestCallback(() => {
		hold();
		requestAnimationFrame(() => list.current?.scrollToEnd({ animated: false }));
	});

	const keepPlace = useLatestCallback(() => {
		const { topBar, barsPerRow: before } = place.current;
		if (before === barsPerRow) return;
		const bottomBar = topBar + Math.ceil(viewHeight() / rowHeight(before)) * before;
		const onSelection = selected && selected.fromBar >= topBar && selected.fromBar < bottomBar;
		place.current = { topBar: onSelection ? selected.fromBar : topBar, barsPerRow };
		followedRow.current = null;
		jumpTo(rowOf(place.current.topBar));
	});
	useEffect(() => keepPlace(), [keepPlace, barsPerRow]);

	useEffect(() => {
		if (selected) reveal(selected.fromBar, selected.toBar - 1);
	}, [reveal, selected]);

	return { reveal, follow, showEnd, listProps: { onScroll, onTouchMove: hold } };
}
