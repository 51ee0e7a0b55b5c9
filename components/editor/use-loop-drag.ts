import { useRef } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '@/hooks/use-services';
import { GUTTER, TOUCH_TARGET } from '@/lib/theme/shapes';
import { clamp } from '@domain/numbers';
import type { RangeEdge } from '@domain/song/bar-range';
import { loopBars } from '@domain/song/loop';
import { sectionAt } from '@domain/song/sections/sections';
import type { SongProps } from './destinations';

/** Leaves room for a handle's grip at either end of the strip. */
export const STRIP_MARGIN = GUTTER + 8;

/** A handle this near to the start of a section goes there, since a bar can be a point wide. */
const SECTION_PULL = 5;

interface Touch {
	readonly x: number;
}

interface LoopDrag extends SongProps {
	readonly barWidth: number;
	readonly onHold: (edge: RangeEdge | null) => void;
	readonly onMove: (edge: RangeEdge, barLine: number) => void;
}

/** A drag moves the nearer end of the loop. A tap goes to the section there, or else to the bar. */
export function useLoopDrag({ song, barWidth, onHold, onMove }: LoopDrag): ComposedGesture {
	const { inHand } = useServices();
	const grip = useRef({ edge: 'toBar' as RangeEdge, barsAway: 0 });
	const barUnder = ({ x }: Touch): number => (x - STRIP_MARGIN) / barWidth;

	const grab = useLatestCallback((touch: Touch) => {
		const loop = loopBars(song);
		const edge = barUnder(touch) < (loop.fromBar + loop.toBar) / 2 ? 'fromBar' : 'toBar';
		const barsAway = barUnder(touch) - loop[edge];
		// A handle under the finger moves with it. One further off comes to it.
		grip.current = {
			edge,
			barsAway: Math.abs(barsAway * barWidth) < TOUCH_TARGET ? barsAway : 0,
		};
	});
	const start = useLatestCallback(() => onHold(grip.current.edge));
	const move = useLatestCallback((touch: Touch) => {
		const barLine = barUnder(touch) - grip.current.barsAway;
		const pull = (line: number): number => Math.abs(line - barLine) * barWidth;
		const [nearest] = song.sections
			.map(({ fromBar }) => fromBar)
			.filter((line) => pull(line) < SECTION_PULL)
			.sort((a, b) => pull(a) - pull(b));
		onMove(grip.current.edge, nearest ?? barLine);
	});
	const jump = useLatestCallback((touch: Touch) => {
		const bar = clamp(Math.floor(barUnder(touch)), 0, song.bars - 1);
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
