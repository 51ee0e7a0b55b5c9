import { useRef } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { beatOfX, xOfBeat, type Stretch } from '@/components/lead-sheet/stretches';
import { useServices } from '@/hooks/use-services';
import { GUTTER, TOUCH_TARGET } from '@/lib/theme/shapes';
import { clamp } from '@domain/numbers';
import type { RangeEdge } from '@domain/song/bar-range';
import { loopBars } from '@domain/song/loop';
import { sectionAt } from '@domain/song/sections/sections';
import { barBeats } from '@domain/song/song';
import type { SongProps } from './destinations';

/** Leaves room for a handle's grip at either end of the strip. */
export const STRIP_MARGIN = GUTTER + 8;

/** A handle this near to the start of a section goes there, since a bar can be a point wide. */
const SECTION_PULL = 5;

interface Touch {
	readonly x: number;
}

interface LoopDrag extends SongProps {
	readonly parts: readonly Stretch[];
	readonly onHold: (edge: RangeEdge | null) => void;
	readonly onMove: (edge: RangeEdge, barLine: number) => void;
}

/** A drag moves the nearer end of the loop. A tap goes to the section there, or else to the bar. */
export function useLoopDrag({ song, parts, onHold, onMove }: LoopDrag): ComposedGesture {
	const { inHand } = useServices();
	const grip = useRef({ edge: 'toBar' as RangeEdge, offset: 0 });
	const xOf = (barLine: number): number =>
		STRIP_MARGIN + xOfBeat(parts, barLine * barBeats(song));
	const barAtX = (x: number): number => beatOfX(parts, x - STRIP_MARGIN) / barBeats(song);

	const grab = useLatestCallback(({ x }: Touch) => {
		const loop = loopBars(song);
		const edge = x < (xOf(loop.fromBar) + xOf(loop.toBar)) / 2 ? 'fromBar' : 'toBar';
		const offset = x - xOf(loop[edge]);
		// A handle under the finger moves with it. One further off comes to it.
		grip.current = { edge, offset: Math.abs(offset) < TOUCH_TARGET ? offset : 0 };
	});
	const start = useLatestCallback(() => onHold(grip.current.edge));
	const move = useLatestCallback((touch: Touch) => {
		const x = touch.x - grip.current.offset;
		const near = song.sections.find(({ fromBar }) => Math.abs(xOf(fromBar) - x) < SECTION_PULL);
		onMove(grip.current.edge, near?.fromBar ?? barAtX(x));
	});
	const jump = useLatestCallback((touch: Touch) => {
		const bar = clamp(Math.floor(barAtX(touch.x)), 0, song.bars - 1);
		inHand.moveTo(sectionAt(song, bar)?.fromBar ?? bar);
	});

	return Gesture.Race(
		Gesture.Pan()
			.runOnJS(true)
			.minDistance(6)
			.onBegin(grab)
			.onStart(start)
			.onUpdate(move)
			.onFinalize(() => onHold(null)),
		Gesture.Tap().runOnJS(true).onStart(jump),
	);
}
