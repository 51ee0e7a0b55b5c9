import { capitalised, listed } from '../../wording';
import { describeBars } from '../bar-range';
import type { Section, Song } from '../song';
import { SECTION_KINDS, sectionKind } from './section-kind';
import { alikeSections, sectionAt, sectionLabel } from './sections';

const MOST_NAMED = 3;

/** "Chorus 2 and Chorus 3", or "5 sections". */
export function listSections(song: Song, sections: readonly Section[]): string {
	if (sections.length > MOST_NAMED) return `${sections.length} sections`;
	return listed(sections.map((section) => sectionLabel(song, section)));
}

/** "Bars 13–20 · played twice, edited together" */
export function describeSection(song: Song, section: Section): string {
	const bars = capitalised(describeBars(section));
	const count = alikeSections(song, section).length;
	if (count === 1) return bars;
	return `${bars} · played ${count === 2 ? 'twice' : `${count} times`}, edited together`;
}

/** "the other choruses" where that is true, and otherwise their names. */
export function describeOthers(song: Song, section: Section): string {
	const kind = sectionKind(section.name);
	const isKindAlike = song.sections.every(
		({ name, alikeId }) => (sectionKind(name) === kind) === (alikeId === section.alikeId),
	);
	const others = alikeSections(song, section).filter(({ id }) => id !== section.id);
	if (!kind || !isKindAlike) return listSections(song, others);
	const plural = kind.endsWith('s') ? 'es' : 's';
	return `the other ${kind.toLowerCase()}${others.length > 1 ? plural : ''}`;
}

/** Where a section that starts at this bar stands: "at the end" or "after Verse 2". */
export function describeSectionPlace(song: Song, bar: number): string {
	if (bar === song.bars) return 'at the end';
	const earlier = sectionAt(song, bar - 1);
	return earlier ? `after ${sectionLabel(song, earlier)}` : 'at the start';
}

/** "Add chorus", but a name of the user's own keeps its capitals. */
export function nameInSentence(name: string): string {
	return SECTION_KINDS.some((kind) => kind === name) ? name.toLowerCase() : name;
}
