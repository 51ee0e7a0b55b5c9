import { useMemo, useRef } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { clamp } from '@domain/numbers';
import type { RangeEdge } from '@domain/song/bar-range';
import { loopBars, moveLoopEdge } from '@domain/song/loop';
import type { Song } from '@domain/song/song';

/** Leaves room for the whole of a handle's target at either end of the strip. */
export const STRIP_MARGIN = GUTTER + 6;

interface Touch {
	readonly x: number;
}

/** A drag moves the nearer end of the loop, as one undo step; a tap moves the playhead. */
export function useLoopDrag(
	song: Song,
	barWidth: number,
	onHold: (edge: RangeEdge | null) => void,
): ComposedGesture {
	const { editor, inHand } = useServices();
	const edge = useRef<RangeEdge>('toBar');
	const barUnder = ({ x }: Touch): number => (x - STRIP_MARGIN) / barWidth;

	const grab = useLatestCallback((touch: Touch) => {
		const { fromBar, toBar } = loopBars(song);
		edge.current = barUnder(touch) < (fromBar + toBar) / 2 ? 'fromBar' : 'toBar';
		onHold(edge.current);
	});
	const move = useLatestCallback((touch: Touch) => {
		editor.apply((current) => moveLoopEdge(current, edge.current, barUnder(touch)));
	});
	const seek = useLatestCallback((touch: Touch) => {
		inHand.moveTo(clamp(Math.floor(barUnder(touch)), 0, song.bars - 1));
	});

	return useMemo(
		() =>
			Gesture.Race(
				Gesture.Pan()
					.runOnJS(true)
					.minDistance(6)
					.onBegin(grab)
					.onStart(editor.beginGesture)
					.onUpdate(move)
					.onEnd(editor.endGesture)
					.onFinalize(() => onHold(null)),
				Gesture.Tap().runOnJS(true).onStart(seek),
			),
		[editor, grab, move, seek, onHold],
	);
}
