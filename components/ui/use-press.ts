import { useRef, useState } from 'react';
import { useServices } from '@/hooks/use-services';
import { useDoubleTapGuard, type TouchPoint } from './double-tap-guard';

/** A finger that travels further than this was scrolling. */
export const TAP_SLOP = 12;

export interface PressOptions {
	readonly onPress: () => void;
	/** As the finger lands: the time to get ready for a press that may follow. */
	readonly onLand?: () => void;
	/** Every one of several quick taps counts, as on a stepper. Otherwise a double tap acts once. */
	readonly repeats?: boolean;
	readonly disabled?: boolean;
}

export interface Press {
	readonly isDown: boolean;
	readonly land: (spot: TouchPoint) => void;
	readonly lift: (spot: TouchPoint) => void;
	readonly cancel: () => void;
	/** Presses without a finger. */
	readonly fire: () => void;
}

/**
 * Follows one finger on one control. What a press redraws can outlast the band's look-ahead, so the
 * band is topped up first. Most of that is done as the finger lands, where it delays nothing.
 */
export function usePress({ onPress, onLand, repeats, disabled }: PressOptions): Press {
	const { topUp, warmUp } = useServices().transport;
	const guard = useDoubleTapGuard();
	const [isDown, setIsDown] = useState(false);
	const origin = useRef<TouchPoint | null>(null);

	function fire(): void {
		onPress();
		topUp();
	}

	function land({ pageX, pageY }: TouchPoint): void {
		// A busy phone takes the second tap before the guard has drawn its cover.
		if (disabled || guard.isCovered({ pageX, pageY })) return;
		origin.current = { pageX, pageY };
		warmUp();
		topUp();
		onLand?.();
		setIsDown(true);
	}

	function cancel(): void {
		origin.current = null;
		setIsDown(false);
	}

	function lift({ pageX, pageY }: TouchPoint): void {
		const from = origin.current;
		cancel();
		if (!from || disabled) return;
		if (Math.hypot(pageX - from.pageX, pageY - from.pageY) > TAP_SLOP) return;
		fire();
		if (!repeats) guard.cover(from);
	}

	return { isDown, land, lift, cancel, fire };
}
