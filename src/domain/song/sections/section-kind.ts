import type { Energy } from '../song';
import { NAME_LETTERS, SECTION_NAMES } from './section-names';

export const SECTION_KINDS = [
	'Intro',
	'Verse',
	'Pre-chorus',
	'Chorus',
	'Bridge',
	'Solo',
	'Ending',
] as const;
export type SectionKind = (typeof SECTION_KINDS)[number];

const KINDS = SECTION_NAMES.map(
	([kind, names]) =>
		[
			kind,
			new RegExp(`(?:^|[^${NAME_LETTERS}])(?:${names})(?![${NAME_LETTERS}])`, 'iu'),
		] as const,
);

const USUAL_ENERGY: Readonly<Record<SectionKind, Energy>> = {
	Intro: 'soft',
	Verse: 'steady',
	'Pre-chorus': 'steady',
	Chorus: 'big',
	Bridge: 'soft',
	Solo: 'big',
	Ending: 'soft',
};

/** "Verse 2" is a verse, "Outro" an ending and "Refrão" a chorus. Null for a name of the user's own. */
export function sectionKind(name: string): SectionKind | null {
	const words = name.normalize('NFKC').replace(/[\s_\u2010-\u2015-]+/g, ' ');
	return KINDS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

export function usualEnergy(name: string): Energy {
	const kind = sectionKind(name);
	return kind ? USUAL_ENERGY[kind] : 'steady';
}
