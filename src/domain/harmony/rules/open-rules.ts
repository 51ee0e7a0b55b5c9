// Rules that offer a whole family of the key's chords, and leave the choice to the ranking.
import { chordOn, isDiatonic, sameChord, withBass, type Chord } from '../../theory/chord';
import { isBuiltOn, withTones } from '../../theory/chord-shape';
import { diatonicChords, diatonicTriads } from '../../theory/diatonic';
import { TONE } from '../../theory/quality';
import { chordRole, type Role } from '../../theory/role';
import { parallelKeys } from '../mode';
import type { Place } from '../place';
import type { Rule } from './rule';
import { describeBorrowed } from './swap-rules';

/** For a major chord, then for any other. */
const NEW_ROLE_WORDS: Readonly<Record<Role, readonly [string, string]>> = {
	home: ['Settled and sure', 'Settled, a little sad'],
	away: ['A bright detour', 'A moody detour'],
	pull: ['A firm pull home', 'A soft pull home'],
	outside: ['A bright surprise', 'A dark surprise'],
};

function describeNewRole({ key }: Place, proposed: Chord): string {
	const role = isDiatonic(proposed, key) ? chordRole(proposed, key) : 'outside';
	return NEW_ROLE_WORDS[role][isBuiltOn(proposed, 'maj') ? 0 : 1];
}

/** Those that are a change from the chord before and a change to the chord after. */
function between({ previous, next }: Place, chords: readonly Chord[]): Chord[] {
	return chords.filter((chord) =>
		[previous, next].every((neighbour) => !neighbour || !sameChord(neighbour, chord)),
	);
}

function outsiders(place: Place, chords: readonly Chord[]): Chord[] {
	return between(place, chords).filter((chord) => !isDiatonic(chord, place.key));
}

function isSteady(chord: Chord): boolean {
	return isBuiltOn(chord, 'maj', 'm');
}

function powerChords(place: Place): Chord[] {
	if (!isBuiltOn(place.chord, '5')) return [];
	const triads = [place.key, ...parallelKeys(place.key)].flatMap((key) => diatonicTriads(key));
	return between(
		place,
		triads.filter(isSteady).map(({ root }) => chordOn(root, '5')),
	);
}

function brightenedChords(place: Place): Chord[] {
	const roots = diatonicTriads(place.key)
		.filter(isSteady)
		.map(({ root }) => root);
	return outsiders(
		place,
		roots.flatMap((root) => [chordOn(root, 'maj'), chordOn(root, '7')]),
	);
}

/** In jazz, home is a sixth chord as often as a major seventh. */
function homeSixth({ key }: Place): Chord[] {
	return withTones(diatonicTriads(key)[0], [TONE.sixth]).filter((home) => isDiatonic(home, key));
}

export const OPEN_RULES: readonly Rule[] = [
	{
		label: 'in the key',
		propose: (place) => between(place, [...diatonicChords(place.key), ...homeSixth(place)]),
		describe: describeNewRole,
	},
	{
		label: 'borrowed',
		propose: (place) =>
			outsiders(place, parallelKeys(place.key).flatMap(diatonicChords).filter(isSteady)),
		describe: describeBorrowed,
	},
	{
		label: 'outside the key',
		mood: 'Brighter',
		propose: brightenedChords,
		describe: describeNewRole,
	},
	{
		label: 'power chord',
		mood: 'Simpler',
		propose: powerChords,
		describe: () => 'A new turn in the riff',
	},
	{
		label: 'from this song',
		propose: (place) =>
			between(place, [...place.before, ...place.after]).map((chord) =>
				withBass(chord, chord.bass),
			),
		describe: () => 'Echoes another bar',
	},
];
