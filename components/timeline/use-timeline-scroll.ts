import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import type { BarRange } from '@domain/song/song';

/** How long the view stays where the user left it. */
const USER_HOLDS_MS = 4000;
/** Scroll events this soon after our own scroll are its echo, not the user. */
const OWN_SCROLL_MS = 1000;

interface TimelineScroll {
	readonly listProps: Pick<FlashListProps<BarRange>, 'onScroll' | 'onTouchMove'>;
	/** Brings a row into view. */
	readonly reveal: (row: number) => void;
	/** Keeps the playing row in view, unless the user is scrolling. Cheap enough for every frame. */
	readonly follow: (row: number) => void;
}

export function useTimelineScroll(
	list: RefObject<FlashListRef<BarRange> | null>,
	rowHeight: number,
): TimelineScroll {
	const reducedMotion = useReducedMotion();
	const userScrolledAt = useRef(0);
	const ownScrollAt = useRef(0);
	const followedRow = useRef<number | null>(null);

	const reveal = useLatestCallback((row: number) => {
		const top = list.current?.getLayout(row)?.y;
		if (!list.current || top === undefined) return;
		const distance = top - list.current.getAbsoluteLastScrollOffset();
		const { height } = list.current.getWindowSize();
		if (distance >= 0 && distance + rowHeight <= height) return;
		ownScrollAt.current = Date.now();
		// Gliding a long way would draw every row in between.
		if (Math.abs(distance) < 2 * height)
			list.current.scrollToOffset({ offset: top, animated: !reducedMotion });
		else void list.current.scrollToIndex({ index: row, animated: false });
	});

	const follow = useLatestCallback((row: number) => {
		if (row === followedRow.current || Date.now() - userScrolledAt.current < USER_HOLDS_MS)
			return;
		followedRow.current = row;
		reveal(row);
	});

	const onTouchMove = useLatestCallback(() => {
		userScrolledAt.current = Date.now();
		followedRow.current = null;
	});

	const onScroll = useLatestCallback(() => {
		if (Date.now() - ownScrollAt.current > OWN_SCROLL_MS) onTouchMove();
	});

	return { reveal, follow, listProps: { onScroll, onTouchMove } };
}
