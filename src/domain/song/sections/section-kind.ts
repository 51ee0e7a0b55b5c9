import { searchWords } from '../../search-text';
import type { Energy } from '../song';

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

/** Tried in order, since a pre-chorus has "chorus" in its name too. */
const NAMES: readonly (readonly [SectionKind, RegExp])[] = [
	['Pre-chorus', /\bpre ?(chorus|refrain)/],
	['Ending', /\b(ending|end|outro|coda)\d*\b/],
	['Intro', /\bintro(duction)?\d*\b/],
	['Verse', /\bverse\d*\b/],
	['Chorus', /\b(chorus|refrain|hook)\d*\b/],
	['Bridge', /\b(bridge\d*|middle (8|eight))\b/],
	['Solo', /\b(solo|instrumental)\d*\b/],
];

const USUAL_ENERGY: Readonly<Record<SectionKind, Energy>> = {
	Intro: 'soft',
	Verse: 'steady',
	'Pre-chorus': 'steady',
	Chorus: 'big',
	Bridge: 'soft',
	Solo: 'big',
	Ending: 'soft',
};

/** "Verse 2" is a verse and "Outro" an ending. Null for a name of the user's own. */
export function sectionKind(name: string): SectionKind | null {
	const words = searchWords(name).join(' ');
	return NAMES.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

export function usualEnergy(name: string): Energy {
	const kind = sectionKind(name);
	return kind ? USUAL_ENERGY[kind] : 'steady';
}
