import { MAX_WORDS_LENGTH, type NewId, type Section, type Song } from '../song';
import { sectionKind } from './section-kind';
import { sectioned, withSections, type SectionDraft } from './sections';

/** The words of as many of them as one section can hold. */
function gatheredWords(sections: readonly Section[]): string {
	return sections.reduce((gathered, { words }) => {
		const joined = [gathered, words].filter(Boolean).join('\n\n');
		return [...joined].length > MAX_WORDS_LENGTH ? gathered : joined;
	}, '');
}

/**
 * Lays sections over bars that the song has, from one bar on. Old sections keep the bars on either
 * side, and one that is covered leaves its words to a new section that brings none.
 */
export function laySections(
	song: Song,
	fromBar: number,
	drafts: readonly SectionDraft[],
	newId: NewId,
): Song {
	if (drafts.length === 0) return song;
	const earlierName = sectionKind(drafts[0].name) === 'Verse' && fromBar > 0 ? 'Intro' : 'Verse';
	const old = sectioned(song, newId, earlierName).sections;
	const toBar = drafts.reduce((bar, { bars }) => bar + bars, fromBar);
	const covered = old.filter((section) => section.fromBar >= fromBar && section.toBar <= toBar);

	const heads = old
		.filter((section) => section.fromBar < fromBar)
		.map((section) => ({ ...section, toBar: Math.min(section.toBar, fromBar) }));
	const laid = withSections(song, drafts, newId).sections.map((draft): Section => {
		const bars = { fromBar: draft.fromBar + fromBar, toBar: draft.toBar + fromBar };
		const under = covered.filter(({ fromBar: bar }) => bar >= bars.fromBar && bar < bars.toBar);
		return { ...draft, ...bars, words: draft.words || gatheredWords(under) };
	});
	const tails = old
		.filter((section) => section.toBar > toBar)
		.map((section) => ({
			...section,
			...(section.fromBar < fromBar && { id: newId(), alikeId: newId(), words: '' }),
			fromBar: Math.max(section.fromBar, toBar),
		}));
	return { ...song, sections: [...heads, ...laid, ...tails] };
}
