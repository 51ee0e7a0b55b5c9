// Rules that put a related chord, of this key or its parallel, in the chord's place.
import { chordOn, isDiatonic, sameChord, type Chord } from '../../theory/chord';
import { hasSeventh, isBuiltOn, plainTriad, withSeventh } from '../../theory/chord-shape';
import { diatonicChords, diatonicSevenths, diatonicTriads } from '../../theory/diatonic';
import { scaleDegree, tonicName } from '../../theory/key';
import { isDominantSeventh, TONE } from '../../theory/quality';
import { chordRole, type Role } from '../../theory/role';
import { parallelKeys } from '../mode';
import type { Place } from '../place';
import type { Rule } from './rule';

const SAME_ROLE_WORDS: Readonly<Record<Role, string>> = {
	home: 'Still feels like home',
	away: 'Another way to wander',
	pull: 'Also pulls home',
	outside: 'Just as far from home',
};

export function describeBorrowed({ key }: Place, proposed: Chord): string {
	return isDiatonic(proposed, { ...key, scale: 'minor' })
		? `Darker, from ${tonicName(key)} minor`
		: `Brighter, from ${tonicName(key)} major`;
}

/** What the parallel keys have on the chord's own degree, as a triad or a seventh like it. */
function parallelChords({ chord, key }: Place): Chord[] {
	return parallelKeys(key).flatMap((parallel) => {
		const ownDegree = scaleDegree(chord.root, key);
		const degree = ownDegree < 0 ? scaleDegree(chord.root, parallel) : ownDegree;
		if (degree < 0) return [];
		const triad = diatonicTriads(parallel)[degree];
		const seventh = diatonicSevenths(parallel)[degree];
		const forms = hasSeventh(chord) || isBuiltOn(triad, 'dim') ? [seventh, triad] : [triad];
		return forms.filter(
			(form) => !isDiatonic(form, key) && !sameChord(form, plainTriad(chord)),
		);
	});
}

export const SWAP_RULES: readonly Rule[] = [
	{
		label: 'relative minor',
		isClassic: true,
		technique: 'relative',
		propose: ({ chord }) =>
			isBuiltOn(chord, 'maj')
				? ['m', 'm7'].map((quality) => chordOn(chord.root - TONE.minorThird, quality))
				: [],
		describe: () => 'Softer, wistful',
	},
	{
		label: 'relative major',
		isClassic: true,
		technique: 'relative',
		propose: ({ chord, key }) => {
			if (!isBuiltOn(chord, 'm')) return [];
			const relative = chordOn(chord.root + TONE.minorThird, 'maj');
			// G7 pulls elsewhere, so it cannot stand for Em as G does.
			return [relative, ...withSeventh(relative, key)].filter(
				({ quality }) => !isDominantSeventh(quality),
			);
		},
		describe: () => 'Lighter, hopeful',
	},
	{
		label: 'same function',
		isClassic: true,
		technique: 'function',
		propose: ({ chord, key }) => {
			const role = chordRole(chord, key);
			return diatonicChords(key).filter(
				(other) => other.root !== chord.root && chordRole(other, key) === role,
			);
		},
		describe: ({ chord, key }) => SAME_ROLE_WORDS[chordRole(chord, key)],
	},
	{
		label: 'borrowed',
		isClassic: true,
		technique: 'borrowed',
		propose: parallelChords,
		describe: describeBorrowed,
	},
];
