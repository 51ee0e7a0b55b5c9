import { modulo } from '../numbers';
import { isDiatonic, type Chord } from './chord';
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

/** Any chord with a major third and a minor seventh, and the major triad on the fifth degree. */
export function isDominant(chord: Chord, key: Key): boolean {
	const isOnFifth = modulo(chord.root - key.root, 12) === TONE.fifth;
	return isDominantSeventh(chord.quality) || (isOnFifth && chord.quality === 'maj');
}

export function chordRole(chord: Chord, key: Key): Role {
	const offset = modulo(chord.root - key.root, 12);
	if (offset === TONE.fifth && isDominant(chord, key)) return 'pull';

	const isBlues =
		(offset === TONE.root || offset === TONE.fourth) && BLUES_QUALITIES.includes(chord.quality);
	if (!isDiatonic(isBlues ? { ...chord, quality: 'maj' } : chord, key)) return 'outside';
	return DEGREE_ROLES[key.scale][scaleDegree(chord.root, key)];
}
