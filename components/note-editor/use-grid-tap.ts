import { useRef } from 'react';
import { Gesture, PointerType, type TapGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { TAP_SLOP } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-services';
import type { Pitch } from '@domain/units';
import { BEAT_WIDTH, pitchAt } from './grid-size';

interface GridTap {
	readonly gesture: TapGesture;
	scrolled(): void;
}

interface Touch {
	readonly x: number;
	readonly y: number;
	readonly pointerType: PointerType;
}

/** A finger that lands this soon after the grid moved is stopping it, not writing. */
const STILL_MOVING_MS = 80;
const LONGEST_TAP_MS = 2000;

/** One gesture for all the cells and notes. */
export function useGridTap(rows: readonly Pitch[]): GridTap {
	const { noteEditor } = useServices();
	const scrolledAt = useRef(0);
	const wasMoving = useRef(false);

	const land = useLatestCallback(() => {
		wasMoving.current = Date.now() - scrolledAt.current < STILL_MOVING_MS;
	});
	const lift = useLatestCallback(({ x, y, pointerType }: Touch) => {
		// Enter and Space arrive as taps too, but the focused note answers those itself.
		if (wasMoving.current || pointerType === PointerType.KEY) return;
		noteEditor.tap(x / BEAT_WIDTH, pitchAt(rows, y));
	});

	return {
		gesture: Gesture.Tap()
			.runOnJS(true)
			.maxDistance(TAP_SLOP)
			.maxDuration(LONGEST_TAP_MS)
			.onBegin(land)
			.onStart(lift),
		scrolled: () => {
			scrolledAt.current = Date.now();
		},
	};
}
