import { startTransition, useEffect, useRef, useState, type RefObject } from 'react';
import type { PointProp, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useContentWidth } from '@/components/ui/app-size';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { clamp } from '@domain/numbers';
import { barBeats, endOf, type BarRange, type Song, type Span } from '@domain/song/song';
import type { Beats } from '@domain/units';
import { BEAT_WIDTH, ROW_NAMES_WIDTH } from './grid-size';

export interface BarScroll {
	/** From the first bar that is at least half in view. */
	readonly inView: BarRange;
	readonly drawn: BarRange;
	/** A phone cannot scroll a view that is not yet laid out, so it starts here. */
	readonly firstOffset: PointProp;
	scrolled(x: number): void;
	/** How many beats of a span are in view. */
	beatsShown(span: Span): Beats;
	scrollTo(beat: Beats): void;
}

/** Drawn on each side of the view, so that a scroll meets no blank bar. */
const SPARE_BARS = 2;

/** The grid's place in time. It tells the application which bars are in view. */
export function useBarScroll(
	scroller: RefObject<ScrollView | null>,
	song: Song,
	firstBar: number,
): BarScroll {
	const { inHand } = useServices();
	const glides = !useReducedMotion();
	const viewBeats = (useContentWidth() + 2 * GUTTER - ROW_NAMES_WIDTH) / BEAT_WIDTH;
	const leftBeat = useRef(-Infinity);
	const [leftBar, setLeftBar] = useState(firstBar);
	const [firstOffset] = useState({ x: firstBar * barBeats(song) * BEAT_WIDTH, y: 0 });
	const fromBar = clamp(leftBar, 0, song.bars - 1);
	const toBar = Math.min(song.bars, fromBar + Math.round(viewBeats / barBeats(song)));

	useEffect(() => inHand.setBarsInView({ fromBar, toBar }), [inHand, fromBar, toBar]);

	return {
		firstOffset,
		inView: { fromBar, toBar },
		drawn: {
			fromBar: Math.max(0, fromBar - SPARE_BARS),
			toBar: Math.min(song.bars, toBar + SPARE_BARS),
		},
		scrolled: (x) => {
			leftBeat.current = x / BEAT_WIDTH;
			// The new bar is still out of view, so drawing it can wait for a gap between frames.
			startTransition(() => setLeftBar(Math.round(leftBeat.current / barBeats(song))));
		},
		beatsShown: (span) =>
			Math.min(endOf(span), leftBeat.current + viewBeats) -
			Math.max(span.startBeat, leftBeat.current),
		scrollTo: (beat) => {
			const isNear = Math.abs(beat - leftBeat.current) <= SPARE_BARS * barBeats(song);
			if (!isNear) leftBeat.current = beat;
			scroller.current?.scrollTo({ x: beat * BEAT_WIDTH, animated: glides && isNear });
		},
	};
}
