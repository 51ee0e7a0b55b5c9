import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { createStore, type StoreApi } from 'zustand';
import type { BarRange } from '@domain/song/song';
import type { RowsInView } from './drawn-rows';
import { rowHeight, type BarsPerRow } from './row-layout';

/** How long the view stays where the user left it. */
const USER_HOLDS_MS = 4000;
/** Scroll events this soon after our own scroll are its echo, not the user. */
const OWN_SCROLL_MS = 1000;
/** What the first paint holds, before the view has been measured. */
const FIRST_ROWS: RowsInView = { first: 0, end: 3 };

interface TimelineScroll {
	readonly scrollProps: Pick<
		ScrollViewProps,
		'onScroll' | 'onLayout' | 'onContentSizeChange' | 'onTouchMove'
	>;
	readonly inView: StoreApi<RowsInView>;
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
	scroller: RefObject<ScrollView | null>,
	barsPerRow: BarsPerRow,
	selected: BarRange | null,
): TimelineScroll {
	const reducedMotion = useReducedMotion();
	const [inView] = useState(() => createStore(() => FIRST_ROWS));
	const viewport = useRef({ top: 0, height: 0, barsPerRow });
	const userScrolledAt = useRef(0);
	const ownScrollAt = useRef(0);
	const followedTop = useRef<number | null>(null);
	const silent = useRef(true);
	const height = rowHeight(barsPerRow);
	const topOf = (bar: number): number => Math.floor(bar / barsPerRow) * height;

	function noteViewport(change: Partial<typeof viewport.current>): void {
		const view = { ...viewport.current, ...change };
		viewport.current = view;
		inView.setState({
			first: Math.floor(view.top / height),
			end: Math.ceil((view.top + view.height) / height),
		});
	}

	function scrollTo(y: number, animated: boolean): void {
		ownScrollAt.current = Date.now();
		scroller.current?.scrollTo({ y, animated });
	}

	const reveal = useLatestCallback((firstBar: number, lastBar?: number) => {
		const view = viewport.current;
		const top = topOf(firstBar);
		if (topOf(lastBar ?? firstBar) >= view.top && top + height <= view.top + view.height)
			return;
		// Gliding a long way would draw every row in between.
		scrollTo(top, !reducedMotion && Math.abs(top - view.top) < 2 * view.height);
	});

	const follow = useLatestCallback((bar: number | null) => {
		if (silent.current) {
			userScrolledAt.current = 0;
			followedTop.current = null;
		}
		silent.current = bar === null;
		if (bar === null || topOf(bar) === followedTop.current) return;
		if (Date.now() - userScrolledAt.current < USER_HOLDS_MS) return;
		followedTop.current = topOf(bar);
		reveal(bar);
	});

	const hold = useLatestCallback(() => {
		userScrolledAt.current = Date.now();
		followedTop.current = null;
	});

	const scrolled = useLatestCallback((top: number) => {
		if (Date.now() - ownScrollAt.current > OWN_SCROLL_MS) hold();
		if (viewport.current.barsPerRow === barsPerRow) noteViewport({ top });
	});

	const showEnd = useLatestCallback(() => {
		hold();
		requestAnimationFrame(() => scroller.current?.scrollToEnd({ animated: false }));
	});

	const keepPlace = useLatestCallback((_width: number, contentHeight: number) => {
		const view = viewport.current;
		if (view.barsPerRow === barsPerRow) return;
		const barAtY = (y: number): number =>
			Math.round(y / rowHeight(view.barsPerRow)) * view.barsPerRow;
		const topBar = barAtY(view.top);
		const onSelection =
			selected &&
			selected.fromBar >= topBar &&
			selected.fromBar < barAtY(view.top + view.height);
		const top = Math.min(
			topOf(onSelection ? selected.fromBar : topBar),
			contentHeight - view.height,
		);
		followedTop.current = null;
		noteViewport({ top, barsPerRow });
		scrollTo(top, false);
	});

	useEffect(() => {
		if (selected) reveal(selected.fromBar, selected.toBar - 1);
	}, [reveal, selected]);

	return {
		inView,
		reveal,
		follow,
		showEnd,
		scrollProps: {
			onScroll: ({ nativeEvent }) => scrolled(nativeEvent.contentOffset.y),
			onLayout: ({ nativeEvent }) => noteViewport({ height: nativeEvent.layout.height }),
			onContentSizeChange: keepPlace,
			onTouchMove: hold,
		},
	};
}
