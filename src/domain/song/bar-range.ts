import { clamp } from '../numbers';
import type { BarRange } from './song';

export type RangeEdge = keyof BarRange;

/** Moves one end to the nearest bar line. It stops a bar short of the other end, which stays put. */
export function moveEdge(bars: BarRange, edge: RangeEdge, bar: number, songBars: number): BarRange {
	const [min, max] = edge === 'fromBar' ? [0, bars.toBar - 1] : [bars.fromBar + 1, songBars];
	return { ...bars, [edge]: clamp(Math.round(bar), min, max) };
}

/** Puts one end on an exact bar line, and pushes the other end along if it is in the way. */
export function placeEdge(bars: BarRange, edge: RangeEdge, bar: number): BarRange {
	return edge === 'fromBar'
		? { fromBar: bar, toBar: Math.max(bars.toBar, bar + 1) }
		: { fromBar: Math.min(bars.fromBar, bar - 1), toBar: bar };
}

/** As the screen counts them: "3" or "3–4". */
export function barNumbers({ fromBar, toBar }: BarRange): string {
	return toBar - fromBar === 1 ? `${toBar}` : `${fromBar + 1}–${toBar}`;
}

/** "bar 3" or "bars 3–4". */
export function describeBars(bars: BarRange): string {
	return `${bars.toBar - bars.fromBar === 1 ? 'bar' : 'bars'} ${barNumbers(bars)}`;
}
