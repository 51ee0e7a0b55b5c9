import { useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useReducedMotion, type AnimatedRef } from 'react-native-reanimated';
import { clamp } from '@domain/numbers';
import type { Pitch } from '@domain/units';
import { pitchAt, ROW_HEIGHT } from './grid-size';

export interface RowScroll {
	scrolled(y: number): void;
	resized(height: number): void;
	/** Scrolls just enough to show a row that is out of view. */
	reveal(pitch: Pitch): void;
	/** Centres these rows, unless they are all in view. */
	centre(pitches: readonly Pitch[]): void;
}

/** The top of a pitch's row, or of the next below it. */
function topOf(rows: readonly Pitch[], pitch: Pitch): number {
	return rows.filter((row) => row > pitch).length * ROW_HEIGHT;
}

/** The grid's place in pitch, which it keeps when rows are added or its height changes. */
export function useRowScroll(
	scroller: AnimatedRef<Animated.ScrollView>,
	rows: readonly Pitch[],
	firstPitch: Pitch,
): RowScroll {
	const animated = !useReducedMotion();
	const [height, setHeight] = useState(useWindowDimensions().height / 2);
	const top = useRef(0);
	const middle = useRef(firstPitch);

	useLayoutEffect(() => {
		const rowsAbove = Math.floor((height / ROW_HEIGHT - 1) / 2);
		top.current = topOf(rows, middle.current) - rowsAbove * ROW_HEIGHT;
		scroller.current?.scrollTo({ y: top.current, animated: false });
	}, [scroller, rows, height]);

	function isShown(pitch: Pitch): boolean {
		const y = topOf(rows, pitch) - top.current;
		return y > -ROW_HEIGHT && y < height;
	}

	return {
		scrolled: (y) => {
			if (y !== top.current) middle.current = pitchAt(rows, y + height / 2);
			top.current = y;
		},
		// A covered screen has no height on the web.
		resized: (measured) => measured > 0 && setHeight(measured),
		reveal: (pitch) => {
			if (isShown(pitch)) return;
			const y = topOf(rows, pitch);
			const nearest = clamp(top.current, y + 2 * ROW_HEIGHT - height, y - ROW_HEIGHT);
			scroller.current?.scrollTo({ y: nearest, animated });
		},
		centre: (pitches) => {
			if (pitches.every(isShown)) return;
			const tops = pitches.map((pitch) => topOf(rows, pitch));
			const y = (Math.min(...tops) + Math.max(...tops) + ROW_HEIGHT - height) / 2;
			scroller.current?.scrollTo({ y, animated });
		},
	};
}
