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

/** "Chorus 2" where several sections share the name. */
export function sectionLabel({ sections }: Pick<Song, 'sections'>, section: Section): string {
	const namesakes = sections.filter(({ name }) => name === section.name);
	const place = namesakes.findIndex(({ fromBar }) => fromBar === section.fromBar);
	return namesakes.length > 1 ? `${section.name} ${place + 1}` : section.name;
}

/** Lays sections over the song from its first bar. Their lengths add up to the song's. */
export function withSections(song: Song, drafts: readonly SectionDraft[], newId: NewId): Song {
	const sections: Section[] = [];
	for (const { name, bars, energy = usualEnergy(name), words = '', repeats } of drafts) {
		const id = newId();
		const fromBar = sections.at(-1)?.toBar ?? 0;
		const alikeId = repeats === undefined ? id : sections[repeats].alikeId;
		sections.push({
			id,
			songId: song.id,
			name,
			fromBar,
			toBar: fromBar + bars,
			energy,
			alikeId,
			words,
		});
	}
	return { ...song, sections };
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
