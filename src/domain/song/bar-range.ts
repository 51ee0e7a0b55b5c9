import { barAt, barBeats, endOf, type BarRange, type Song, type Span } from './song';

export type RangeEdge = keyof BarRange;

/** The bars that a span touches. */
export function barsOfSpan(song: Pick<Song, 'timeSig'>, span: Span): BarRange {
	return { fromBar: barAt(song, span.startBeat), toBar: Math.ceil(endOf(span) / barBeats(song)) };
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

/** Tells apart the chords of one bar: "bar 3, first half", "bar 3, beat 2½". */
export function describePlace(song: Pick<Song, 'timeSig'>, span: Span): string {
	const offset = span.startBeat % barBeats(song);
	if (offset === 0 && span.lengthBeats >= barBeats(song))
		return describeBars(barsOfSpan(song, span));
	const bar = `bar ${barAt(song, span.startBeat) + 1}`;
	const half = barBeats(song) / 2;
	if (span.lengthBeats === half && offset % half === 0)
		return `${bar}, ${offset === 0 ? 'first' : 'second'} half`;
	if (song.timeSig === '6/8') return `${bar}, eighth ${offset * 2 + 1}`;
	return `${bar}, beat ${Math.floor(offset) + 1}${offset % 1 === 0 ? '' : '½'}`;
}

export function barCount({ fromBar, toBar }: BarRange): number {
	return toBar - fromBar;
}

export function sameBars(a: BarRange, b: BarRange): boolean {
	return a.fromBar === b.fromBar && a.toBar === b.toBar;
}
