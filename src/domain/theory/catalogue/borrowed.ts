import { memoise } from '../../memoise';
import { chordOn, isDiatonic, sameChord, type Chord } from '../chord';
import { diatonicSevenths, diatonicTriads } from '../diatonic';
import { isMinorKey, keyId, type Key } from '../key';
import { chordSymbol } from '../naming/spelling';
import { hasTones, TONE } from '../quality';
import { borrowedMood } from './borrowed-moods';

export type BorrowedKind = 'dominant' | 'parallel' | 'secondary' | 'tritone' | 'passing';

interface BorrowedChord {
	readonly chord: Chord;
	readonly kind: BorrowedKind;
	/** What it does to the ear: "Bittersweet", "Pushes on to Am". */
	readonly mood: string;
}

/** The chords from outside a key that songs in it use most. Each appears once, kind by kind. */
export const borrowedChords = memoise((key: Key): readonly BorrowedChord[] => {
	// Nothing leads to a diminished or augmented chord, which is no place to rest.
	const targets = diatonicTriads(key).filter(({ quality }) => hasTones(quality, TONE.fifth));
	const leading = (
		kind: BorrowedKind,
		above: number,
		quality: string,
		verb: string,
	): BorrowedChord[] =>
		targets.map((target) => ({
			chord: chordOn(target.root + above, quality),
			kind,
			mood: `${verb} to ${chordSymbol(target, key)}`,
		}));

	return [
		...minorDominants(key),
		...parallelChords(key),
		...leading('secondary', TONE.fifth, '7', 'Pushes on'),
		...leading('secondary', TONE.fifth, 'maj', 'Lifts'),
		...leading('tritone', 1, '7', 'Slinks'),
		...leading('passing', -1, 'dim7', 'Creeps'),
	].filter(
		({ chord }, index, all) =>
			!isDiatonic(chord, key) &&
			all.findIndex((other) => sameChord(other.chord, chord)) === index,
	);
}, keyId);

function minorDominants(key: Key): BorrowedChord[] {
	const dominants = ['maj', '7'].map((quality) => chordOn(key.root + TONE.fifth, quality));
	return withMoods(isMinorKey(key) ? dominants : [], 'dominant', key);
}

function parallelChords(key: Key): BorrowedChord[] {
	const dorianFour = ['maj', '7'].map((quality) => chordOn(key.root + TONE.fourth, quality));
	const chords = [
		...(isMinorKey(key) ? dorianFour : []),
		...[diatonicTriads, diatonicSevenths].flatMap((chordsOf) =>
			(['major', 'minor'] as const).flatMap((scale) => chordsOf({ ...key, scale })),
		),
		chordOn(key.root + 1, 'maj'),
	];
	return withMoods(chords, 'parallel', key);
}

function withMoods(chords: readonly Chord[], kind: BorrowedKind, key: Key): BorrowedChord[] {
	return chords.map((chord) => ({ chord, kind, mood: borrowedMood(chord, key) }));
}
