import { range } from '../../numbers';
import type { PitchClass } from '../../units';
import { chordId, chordOn, type Chord } from '../chord';
import { diatonicChords, diatonicTriads } from '../diatonic';
import type { Key } from '../key';
import { qualitySuffix } from '../naming/spelling';
import { QUALITIES } from '../quality';
import { borrowedChords } from './borrowed';
import { tensionChords } from './tensions';

export type ChordGroup = 'diatonic' | 'tension' | 'borrowed' | 'other';

interface CatalogueEntry {
	readonly chord: Chord;
	readonly group: ChordGroup;
}

export const CATALOGUE_SIZE = 12 * QUALITIES.length;
const MAX_COMPLETIONS = 11;

/** The twelve notes, from a key's tonic or a chord's root up. */
export function chromaticNotes({ root }: Key | Chord): PitchClass[] {
	return range(0, 12).map((step) => (root + step) % 12);
}

/** One row of the free grid. */
export function chordsOnRoot(root: PitchClass): Chord[] {
	return QUALITIES.map(({ name }) => chordOn(root, name));
}

/** Every chord once, under the first group that holds it, with the key's own chords first. */
export function catalogue(key: Key): CatalogueEntry[] {
	const entries = new Map<string, CatalogueEntry>();
	const add = (group: ChordGroup, chords: readonly Chord[]): void => {
		for (const chord of chords) {
			const id = chordId(chord);
			if (!entries.has(id)) entries.set(id, { chord, group });
		}
	};

	const families = diatonicTriads(key).flatMap((_, degree) => tensionChords(key, degree));
	add('diatonic', diatonicChords(key));
	for (const { chords } of families) add('tension', chords);
	for (const { chord } of borrowedChords(key)) add('borrowed', [chord]);
	add('other', chromaticNotes(key).flatMap(chordsOnRoot));
	return [...entries.values()];
}

/** What a half-typed symbol may become, likeliest first: Dm gives Dm7, Dm9, Dm11… */
export function completions(chord: Chord, key: Key): Chord[] {
	const typed = qualitySuffix(chord.quality);
	const carriesOn = (quality: string): boolean =>
		quality !== chord.quality &&
		quality.startsWith(typed) &&
		!(typed === 'm' && quality.startsWith('maj'));
	return catalogue(key)
		.filter((entry) => entry.chord.root === chord.root && carriesOn(entry.chord.quality))
		.slice(0, MAX_COMPLETIONS)
		.map((entry) => ({ ...entry.chord, bass: chord.bass }));
}
