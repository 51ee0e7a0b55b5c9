import { useEffect, useLayoutEffect, useState, type RefObject } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { useBarsToShow } from '@/hooks/use-bars-to-show';
import { useServices } from '@/hooks/use-services';
import type { Row } from './song-layout';
import { createViewport, type Viewport } from './viewport';

/** About what the Editor's header and dock leave out of the window. */
const CONTROLS_HEIGHT = 230;

/** The timeline's viewport. It tells the application what is in view, and shows what that asks for. */
export function useViewport(
	scroller: RefObject<ScrollView | null>,
	rows: readonly Row[],
): Viewport {
	const { inHand } = useServices();
	const reducedMotion = useReducedMotion();
	const height = useWindowDimensions().height - CONTROLS_HEIGHT;
	const scrollTo = useLatestCallback((y: number, glide: boolean) =>
		scroller.current?.scrollTo({ y, animated: glide && !reducedMotion }),
	);
	const wanted = useBarsToShow();
	const [viewport] = useState(() =>
		createViewport({
			rows,
			height,
			firstBars: wanted,
			scrollTo,
			onBarsInView: inHand.setBarsInView,
		}),
	);

	useLayoutEffect(() => viewport.setRows(rows), [viewport, rows]);
	useEffect(() => {
		if (wanted) viewport.reveal(wanted);
	}, [viewport, wanted]);
	return viewport;
}
