import type { BarRange, Energy, NewId, Section, Song } from '../song';
import { usualEnergy } from './section-kind';

/** A section of a song that is yet to be made. */
export interface SectionDraft {
	readonly name: string;
	readonly bars: number;
	readonly energy?: Energy;
	readonly words?: string;
	/** The place in the list of an earlier section that this one plays again. */
	readonly repeats?: number;
}

/** Null in a song with no sections. */
export function sectionAt({ sections }: Pick<Song, 'sections'>, bar: number): Section | null {
	return sections.find(({ fromBar, toBar }) => bar >= fromBar && bar < toBar) ?? null;
}

/** Every time that a section is played, itself included. */
export function alikeSections({ sections }: Pick<Song, 'sections'>, section: Section): Section[] {
	return sections.filter(({ alikeId }) => alikeId === section.alikeId);
}

/** Of those that are alike, only the first. */
export function distinctSections(sections: readonly Section[]): Section[] {
	return sections.filter((section) => alikeSections({ sections }, section)[0] === section);
}

/** "Chorus 2" where several sections share the name. */
export function sectionLabel({ sections }: Pick<Song, 'sections'>, section: Section): string {
	const namesakes = sections.filter(({ name }) => name === section.name);
	const place = namesakes.findIndex(({ fromBar }) => fromBar === section.fromBar);
	return namesakes.length > 1 ? `${section.name} ${place + 1}` : section.name;
}

export function changeSection(
	song: Song,
	{ id }: Section,
	change: Partial<Pick<Section, 'name' | 'energy' | 'words'>>,
): Song {
	const fields = Object.keys(change) as (keyof typeof change)[];
	const isChanged = (section: Section): boolean =>
		section.id === id && fields.some((field) => section[field] !== change[field]);
	if (!song.sections.some(isChanged)) return song;
	const sections = song.sections.map((old) => (isChanged(old) ? { ...old, ...change } : old));
	return { ...song, sections };
}

/** Alike with no other, and played as its name suggests. */
export function newSection(song: Song, name: string, bars: BarRange, newId: NewId): Section {
	const id = newId();
	const energy = usualEnergy(name);
	return { id, songId: song.id, name, ...bars, energy, alikeId: id, words: '' };
}

/** Lays sections over the song from its first bar. Their lengths add up to the song's. */
export function withSections(song: Song, drafts: readonly SectionDraft[], newId: NewId): Song {
	const sections: Section[] = [];
	for (const { name, bars, energy = usualEnergy(name), words = '', repeats } of drafts) {
		const fromBar = sections.at(-1)?.toBar ?? 0;
		const section = newSection(song, name, { fromBar, toBar: fromBar + bars }, newId);
		const { alikeId } = repeats === undefined ? section : sections[repeats];
		sections.push({ ...section, energy, alikeId, words });
	}
	return { ...song, sections };
}

/** A plain loop becomes one section. A song that has sections stays as it is. */
export function sectioned(song: Song, newId: NewId, name = 'Verse'): Song {
	return song.sections.length > 0 ? song : withSections(song, [{ name, bars: song.bars }], newId);
}

/** Where a song has sections, bars that were added at its end form one of their own. */
export function withAddedSection(before: Song, grown: Song, newId: NewId): Song {
	if (before.sections.length === 0) return grown;
	const bars = { fromBar: before.bars, toBar: grown.bars };
	return {
		...grown,
		sections: [...before.sections, newSection(grown, 'New section', bars, newId)],
	};
}

/** The sections once some bars have given way to others, which join the section before them. */
export function sectionsAfterSplice(
	{ sections }: Pick<Song, 'sections'>,
	removed: BarRange,
	addedBars: number,
): Section[] {
	const moved = (barLine: number): number =>
		barLine < removed.fromBar || barLine === 0
			? barLine
			: removed.fromBar + addedBars + Math.max(0, barLine - removed.toBar);
	return sections
		.map((section) => ({
			...section,
			fromBar: moved(section.fromBar),
			toBar: moved(section.toBar),
		}))
		.filter(({ fromBar, toBar }) => fromBar < toBar);
}
