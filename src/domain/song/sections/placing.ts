// Where a new section belongs, and which one a song is likeliest to want.
import type { Section, Song } from '../song';
import { sectionKind, type SectionKind } from './section-kind';

function kindsOf({ sections }: Song): (SectionKind | null)[] {
	return sections.map(({ name }) => sectionKind(name));
}

export function sectionsOfKind({ sections }: Song, kind: SectionKind): Section[] {
	return sections.filter(({ name }) => sectionKind(name) === kind);
}

/** Nothing has been made in it yet, so a first section takes the place of its bars. */
export function isBlank({ chords, notes, sections }: Song): boolean {
	return chords.length + notes.length + sections.length === 0;
}

/**
 * The bar at which a new section goes: the end, but before the ending. A first intro opens the song,
 * and a pre-chorus goes between a verse and its chorus.
 */
export function barForSection(song: Song, name: string): number {
	const kind = sectionKind(name);
	const kinds = kindsOf(song);
	if (isBlank(song) || (kind === 'Intro' && kinds[0] !== 'Intro')) return 0;
	if (kind === 'Ending') return song.bars;
	const end = kinds.at(-1) === 'Ending' ? kinds.length - 1 : kinds.length;
	const gap = kinds.findIndex(
		(other, place) => other === 'Chorus' && kinds[place - 1] === 'Verse',
	);
	const place = kind === 'Pre-chorus' && kinds[end - 1] !== 'Verse' && gap >= 0 ? gap : end;
	return song.sections[place]?.fromBar ?? song.bars;
}

/** The next step toward verse, chorus, verse, chorus, bridge, chorus, ending and intro. */
export function likelyNextKind(song: Song): SectionKind {
	if (song.sections.length === 0) return isBlank(song) ? 'Verse' : 'Chorus';
	const kinds = kindsOf(song);
	const lacks = (kind: SectionKind): boolean => !kinds.includes(kind);
	switch (kinds.at(-1)) {
		case 'Intro':
			return 'Verse';
		case 'Verse':
			return lacks('Pre-chorus') ? 'Chorus' : 'Pre-chorus';
		case 'Chorus':
			if (!lacks('Bridge')) return 'Ending';
			return sectionsOfKind(song, 'Verse').length < 2 ? 'Verse' : 'Bridge';
		case 'Ending':
			return (['Intro', 'Bridge', 'Pre-chorus'] as const).find(lacks) ?? 'Solo';
		default:
			return 'Chorus';
	}
}
