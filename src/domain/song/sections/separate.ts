// An edit that must not reach the other choruses ends with one of these.
import type { NewId, Section, Song } from '../song';
import { backingText, divideGroups, isBackingChanged, melodyText } from './likeness';
import { alikeSections } from './sections';

export function editSeparately(song: Song, { id }: Section, newId: NewId): Song {
	const sections = song.sections.map((section) =>
		section.id === id ? { ...section, alikeId: newId() } : section,
	);
	return { ...song, sections };
}

/** Sections that an edit has made to differ are no longer alike. */
export function separateUnlike(edited: Song, newId: NewId): Song {
	return divideGroups(edited, (section) => backingText(edited, section), newId);
}

/** After chords were fitted to a melody: they may reach only sections with that melody, or none. */
export function separateOtherMelodies(before: Song, edited: Song, newId: NewId): Song {
	const fitted = edited.sections.filter((section) => isBackingChanged(before, edited, section));
	const sourceOf = (section: Section): Section => {
		if (fitted.includes(section)) return section;
		const melody = melodyText(edited, section);
		const suits = (other: Section): boolean => !melody || melody === melodyText(edited, other);
		return alikeSections({ sections: fitted }, section).find(suits) ?? section;
	};
	return divideGroups(edited, (section) => backingText(edited, sourceOf(section)), newId);
}
