import { memoise } from '../../memoise';
import { chordOn, isDiatonic, sameChord, type Chord } from '../chord';
import { diatonicSevenths, diatonicTriads } from '../diatonic';
import { isMinorKey, keyId, tonicName, type Key, type ScaleType } from '../key';
import { chordSymbol } from '../naming/spelling';
import { hasTones, TONE } from '../quality';

export type BorrowedKind = 'dominant' | 'parallel' | 'secondary' | 'tritone' | 'passing';

interface BorrowedChord {
	readonly chord: Chord;
	readonly kind: BorrowedKind;
	/** Where it is from or where it leads: "from C minor", "leads to Am". */
	readonly origin: string;
}

/** The chords from outside a key that songs in it use most. Each appears once, kind by kind. */
export const borrowedChords = memoise((key: Key): readonly BorrowedChord[] => {
	// Nothing leads to a diminished or augmented chord, which is no place to rest.
	const targets = diatonicTriads(key).filter(({ quality }) => hasTones(quality, TONE.fifth));
	const leading = (kind: BorrowedKind, above: number, quality: string): BorrowedChord[] =>
		targets.map((target) => ({
			chord: chordOn(target.root + above, quality),
			kind,
			origin: `leads to ${chordSymbol(target, key)}`,
		}));

	return [
		...minorDominants(key),
		...parallelChords(key),
		...leading('secondary', TONE.fifth, '7'),
		...leading('secondary', TONE.fifth, 'maj'),
		...leading('tritone', 1, '7'),
		...leading('passing', -1, 'dim7'),
	].filter(
		({ chord }, index, all) =>
			!isDiatonic(chord, key) &&
			all.findIndex((other) => sameChord(other.chord, chord)) === index,
	);
}, keyId);

function from(key: Key, scale: ScaleType): string {
	return `from ${tonicName(key)} ${scale}`;
}

function minorDominants(key: Key): BorrowedChord[] {
	const [tonic] = diatonicTriads(key);
	return (isMinorKey(key) ? ['maj', '7'] : []).map((quality) => ({
		chord: chordOn(key.root + TONE.fifth, quality),
		kind: 'dominant',
		origin: tonic.quality === 'm' ? `leads to ${chordSymbol(tonic, key)}` : from(key, 'major'),
	}));
}

function parallelChords(key: Key): BorrowedChord[] {
	const lend = (scale: ScaleType, chords: readonly Chord[]): BorrowedChord[] =>
		chords.map((chord) => ({ chord, kind: 'parallel', origin: from(key, scale) }));
	const dorianFour = ['maj', '7'].map((quality) => chordOn(key.root + TONE.fourth, quality));

	return [
		...lend('dorian', isMinorKey(key) ? dorianFour : []),
		...[diatonicTriads, diatonicSevenths].flatMap((chordsOf) =>
			(['major', 'minor'] as const).flatMap((scale) =>
				lend(scale, chordsOf({ ...key, scale })),
			),
		),
		...lend('phrygian', [chordOn(key.root + 1, 'maj')]),
	];
}
