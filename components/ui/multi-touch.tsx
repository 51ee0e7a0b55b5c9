import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { TouchPoint } from './double-tap-guard';
import { TAP_SLOP, type Press } from './use-press';

/** A button answers however long it was held, and a tap gesture needs a limit. */
const LONGEST_PRESS_MS = 60_000;

const IsMultiTouch = createContext(false);

/**
 * Keeps the controls inside it working while another finger holds a piano key. Android hands every
 * later finger to the first one's view, and only a gesture sees past that. A gesture costs too much
 * to give to every control, and a browser needs none.
 */
export function MultiTouch({ children }: PropsWithChildren): ReactNode {
	return <IsMultiTouch value={Platform.OS !== 'web'}>{children}</IsMultiTouch>;
}

export function useIsMultiTouch(): boolean {
	return use(IsMultiTouch);
}

function pointOf(event: { absoluteX: number; absoluteY: number }): TouchPoint {
	return { pageX: event.absoluteX, pageY: event.absoluteY };
}

export function AnyFingerTap({ press, children }: PropsWithChildren<{ press: Press }>): ReactNode {
	const { land, lift, cancel } = press;
	const tap = Gesture.Tap()
		.runOnJS(true)
		.maxDistance(TAP_SLOP)
		.maxDuration(LONGEST_PRESS_MS)
		.onBegin((event) => land(pointOf(event)))
		.onFinalize((event, tapped) => (tapped ? lift(pointOf(event)) : cancel()));
	return <GestureDetector gesture={tap}>{children}</GestureDetector>;
}
