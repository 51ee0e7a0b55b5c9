import { isDiatonic, type Chord } from '../theory/chord';
import { isBuiltOn, plainTriad } from '../theory/chord-shape';
import { isMinorKey, type Key, type ScaleType } from '../theory/key';

/** The two scales that the counted songs are in. */
const COMMON_SCALES: readonly ScaleType[] = ['major', 'minor'];

/** In log odds, like every score. */
const SIGNATURE_LEAN = 2;
const OUTSIDE_LEAN = -1.5;

export function isModal(key: Key): boolean {
	return !COMMON_SCALES.includes(key.scale);
}

/** The major and natural minor on the same tonic. */
export function parallelKeys({ root }: Key): Key[] {
	return COMMON_SCALES.map((scale) => ({ root, scale }));
}

/**
 * A mode is ranked by the counts of major or minor, which would pull a song out of it. This leans
 * back, toward the chords that set it apart, such as dorian's IV.
 */
export function modeLean(chord: Chord, key: Key): number {
	if (!isModal(key)) return 0;
	if (!isDiatonic(chord, key)) return OUTSIDE_LEAN;
	const triad = plainTriad(chord);
	const nearest: Key = { root: key.root, scale: isMinorKey(key) ? 'minor' : 'major' };
	return isBuiltOn(triad, 'maj', 'm') && !isDiatonic(triad, nearest) ? SIGNATURE_LEAN : 0;
}
