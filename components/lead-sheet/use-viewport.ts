import { useEffect, useLayoutEffect, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { KEEPS_OWN_PLACE } from '@/lib/theme/browser-styles';
import type { BarRange } from '@domain/song/song';
import { createViewport, type Viewport, type ViewportNeeds } from './viewport';

/** The viewport of a scroll view. It goes to the wanted bars whenever they are a new value. */
export function useViewport(
	scroller: RefObject<ScrollView | null>,
	wanted: BarRange | null,
	needs: Omit<ViewportNeeds, 'firstBars' | 'scrollTo'>,
): Viewport {
	const reducedMotion = useReducedMotion();
	const scrollTo = useLatestCallback((y: number, glide: boolean) =>
		scroller.current?.scrollTo({ y, animated: glide && !reducedMotion }),
	);
	const [viewport] = useState(() => createViewport({ ...needs, firstBars: wanted, scrollTo }));

	useLayoutEffect(() => viewport.setRows(needs.rows), [viewport, needs.rows]);
	useEffect(() => {
		if (wanted) viewport.reveal(wanted);
	}, [viewport, wanted]);
	return viewport;
}

/** What that scroll view needs in order to keep the viewport informed. */
export function scrollerProps(viewport: Viewport): ScrollViewProps {
	return {
		scrollEventThrottle: 16,
		style: KEEPS_OWN_PLACE,
		onScroll: ({ nativeEvent }) => viewport.scrolled(nativeEvent.contentOffset.y),
		onLayout: ({ nativeEvent }) => viewport.resized(nativeEvent.layout.height),
		onContentSizeChange: viewport.contentResized,
		onTouchMove: viewport.dragged,
	};
}
