import { isEnding } from '../accompaniment/form/last-chord';
import { neighbours } from '../song/blocks';
import { alikeSections, sectionAt } from '../song/sections/sections';
import { barAt, barBeats, endOf, spanOfBars, type Song, type Span } from '../song/song';
import type { Beats } from '../units';

/** Where a chord stands: first, inside or last in its section, or last of all that is heard. */
export type Position = 'opening' | 'middle' | 'closing' | 'ending';

export function positionOf(song: Song, span: Span): Position {
	return neighbours(song, span).next ? positionInSection(song, span) : 'ending';
}

/** A song that is being filled in may yet grow, so only an Ending says that it ends here. */
export function positionOfRest(song: Song, span: Span): Position {
	const position = positionInSection(song, span);
	return position === 'closing' && isInEnding(song, span.startBeat) ? 'ending' : position;
}

export function isInEnding(song: Song, beat: Beats): boolean {
	const section = sectionAt(song, barAt(song, beat));
	return !!section && isEnding(section);
}

function positionInSection(song: Song, span: Span): Position {
	const section = sectionAt(song, barAt(song, span.startBeat));
	if (!section) return span.startBeat === 0 ? 'opening' : 'middle';
	const whole = spanOfBars(song, section);
	if (endOf(span) >= endOf(whole)) return 'closing';
	return span.startBeat === whole.startBeat ? 'opening' : 'middle';
}

/** The span, and the same place in each section that is alike with its own. */
export function alikeSpans(song: Song, { startBeat, lengthBeats }: Span): Span[] {
	const section = sectionAt(song, barAt(song, startBeat));
	const shifts = section
		? alikeSections(song, section).map(({ fromBar }) => fromBar - section.fromBar)
		: [0];
	return shifts.map((bars) => ({ startBeat: startBeat + bars * barBeats(song), lengthBeats }));
}
