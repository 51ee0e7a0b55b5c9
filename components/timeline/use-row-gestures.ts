import { useMemo, useRef } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { TAP_SLOP } from '@/components/ui/instant-touchable';
import type { Beats } from '@domain/units';
import { MELODY_TOP, RULER_HEIGHT } from './row-layout';

interface RowHandlers {
	readonly onPressBlock: (beat: Beats) => void;
	readonly onHoldChordLane: (x: number) => void;
	readonly onPressMelodyLane: (x: number, y: number) => void;
}

interface RowGestures {
	readonly gesture: ComposedGesture;
	readonly pressBlock: (beat: Beats) => void;
}

interface Point {
	readonly x: number;
	readonly y: number;
}

const HOLD_MS = 450;

/** Built once a row, so that recycling it while scrolling attaches nothing again. */
export function useRowGestures({
	onPressBlock,
	onHoldChordLane,
	onPressMelodyLane,
}: RowHandlers): RowGestures {
	// In a browser, the finger that lifts after a long press also presses the block under it.
	const held = useRef(false);
	const begin = useLatestCallback(() => {
		held.current = false;
	});
	const hold = useLatestCallback(({ x, y }: Point) => {
		held.current = y >= RULER_HEIGHT && y < MELODY_TOP;
		if (held.current) onHoldChordLane(x);
	});
	const tap = useLatestCallback(({ x, y }: Point) => {
		if (y >= MELODY_TOP) onPressMelodyLane(x, y - MELODY_TOP);
	});
	const pressBlock = useLatestCallback((beat: Beats) => {
		if (!held.current) onPressBlock(beat);
		held.current = false;
	});
	const gesture = useMemo(
		() =>
			Gesture.Race(
				Gesture.LongPress().runOnJS(true).minDuration(HOLD_MS).onBegin(begin).onStart(hold),
				Gesture.Tap().runOnJS(true).maxDistance(TAP_SLOP).onStart(tap),
			),
		[begin, hold, tap],
	);
	return { gesture, pressBlock };
}
