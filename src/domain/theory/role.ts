import { isDiatonic, rootInterval, type Chord } from './chord';
import { FIFTH_DEGREE } from './degree';
import { scaleDegree, type Key, type ScaleType } from './key';
import { isDominantSeventh, TONE } from './quality';

export const ROLES = ['home', 'away', 'pull', 'outside'] as const;
export type Role = (typeof ROLES)[number];

const MAJOR: readonly Role[] = ['home', 'away', 'home', 'away', 'pull', 'home', 'pull'];
const MINOR: readonly Role[] = ['home', 'away', 'home', 'away', 'pull', 'away', 'pull'];
const RAISED_MINOR: readonly Role[] = ['home', 'away', 'pull', 'away', 'pull', 'away', 'pull'];
const FLAT_SECOND: readonly Role[] = ['home', 'pull', 'home', 'away', 'pull', 'away', 'pull'];

const DEGREE_ROLES: Readonly<Record<ScaleType, readonly Role[]>> = {
	major: MAJOR,
	minor: MINOR,
	ionian: MAJOR,
	dorian: MINOR,
	phrygian: FLAT_SECOND,
	lydian: MAJOR,
	mixolydian: ['home', 'away', 'pull', 'away', 'pull', 'home', 'pull'],
	aeolian: MINOR,
	locrian: FLAT_SECOND,
	'harmonic minor': RAISED_MINOR,
	'melodic minor': RAISED_MINOR,
};

const BLUES_QUALITIES = ['7', '9', '13'];

/** Locrian has two such roots: its own fifth degree, and the perfect fifth that it borrows. */
function isOnFifth(chord: Chord, key: Key): boolean {
	return rootInterval(key, chord) === TONE.fifth || scaleDegree(chord.root, key) === FIFTH_DEGREE;
}

/** Any chord with a major third and a minor seventh, and the major triad on the fifth degree. */
export function isDominant(chord: Chord, key: Key): boolean {
	return isDominantSeventh(chord.quality) || (isOnFifth(chord, key) && chord.quality === 'maj');
}

export function chordRole(chord: Chord, key: Key): Role {
	const offset = rootInterval(key, chord);
	if (isOnFifth(chord, key) && isDominant(chord, key)) return 'pull';

	const isBlues =
		(offset === TONE.root || offset === TONE.fourth) && BLUES_QUALITIES.includes(chord.quality);
	if (!isDiatonic(isBlues ? { ...chord, quality: 'maj' } : chord, key)) return 'outside';
	return DEGREE_ROLES[key.scale][scaleDegree(chord.root, key)];
}
