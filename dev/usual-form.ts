import { range } from '@domain/numbers';
import type { SectionKind } from '@domain/song/sections/section-kind';
import type { SectionDraft } from '@domain/song/sections/sections';

const SECTION_BARS = 8;
const MIDDLE: readonly SectionKind[] = ['Verse', 'Chorus', 'Verse', 'Chorus', 'Bridge', 'Chorus'];

/** Eight-bar sections for a song of any length: an intro, verses, choruses, bridges and an ending. */
export function usualForm(bars: number): SectionDraft[] {
	const count = Math.ceil(bars / SECTION_BARS);
	return range(0, count).map((place) => {
		const inner = place === count - 1 ? 'Ending' : MIDDLE[(place - 1) % MIDDLE.length];
		return {
			name: place === 0 ? 'Intro' : inner,
			bars: Math.min(SECTION_BARS, bars - place * SECTION_BARS),
		};
	});
}
