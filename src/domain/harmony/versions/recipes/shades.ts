// Darker and Brighter: chords from the minor or the major on the same tonic.
import { range } from '../../../numbers';
import { chordAt } from '../../../song/blocks';
import { chordOn, chordPitchClasses, rootInterval, type Chord } from '../../../theory/chord';
import { hasSeventh, isBuiltOn, sameTriad, withQuality } from '../../../theory/chord-shape';
import { inScale, type Key } from '../../../theory/key';
import { isDominantSeventh, TONE } from '../../../theory/quality';
import type { Semitones } from '../../../units';
import { everywhere, justOnce, onlyIf, type Move, type Pass } from '../passes';
import type { Piece } from '../piece';
import { chosenPieces, endingAt, pieceAfter } from '../sketch';
import { playedAs, type Spot } from '../spot';
import type { Recipe } from './recipe';
import { BRIGHT, DARK, HALF_BRIGHT, shaded, type Shade } from './shade';

const [I, bII, II, bIII, III, IV, sharpIV, V, bVI, VI, bVII, VII] = range(0, 12);

/** A chord that became its neighbour would lose a change. */
function changedTo(spot: Spot, chord: Chord | null): ReturnType<Move> {
	if (!chord) return [];
	const { sketch } = spot;
	const merges = (other: Piece | null): boolean => {
		const old = other && chordAt(sketch.song, other.startBeat);
		return !!other && !!old && sameTriad(other.chord, chord) && !sameTriad(old, spot.chord);
	};
	return [endingAt(sketch, spot.startBeat), pieceAfter(sketch, spot)].some(merges)
		? []
		: [playedAs(spot, chord)];
}

/** A major chord that leads somewhere needs its third. */
function pulls({ chord, key, target, next }: Spot): boolean {
	const degree = rootInterval(key, chord);
	const isFive = degree === V && (isDominantSeventh(chord.quality) || next?.root === chord.root);
	return degree !== I && isBuiltOn(chord, 'maj', 'aug') && (target !== null || isFive);
}

/** A move for each of these degrees, so their order is the order of preference. */
function onDegrees(shade: Shade, ...degrees: Semitones[]): Move[] {
	return degrees.map((degree) => (spot) => {
		const { chord, key } = spot;
		const other =
			rootInterval(key, chord) === degree && !pulls(spot) && shaded(chord, key, shade);
		const isNoBrighter =
			other && shade !== DARK && (sameTriad(other, chord) || isBuiltOn(other, 'dim'));
		return other && !isNoBrighter ? changedTo(spot, other) : [];
	});
}

/** V keeps its pull, and takes the minor's sixth as its b9. */
const darkFive: Move = (spot) => {
	const { chord, key } = spot;
	const isPlainFive =
		rootInterval(key, chord) === V && ['maj', '7', '9', '13'].includes(chord.quality);
	return isPlainFive && pulls(spot) ? [playedAs(spot, withQuality(chord, '7b9'))] : [];
};

/** Where major's own chord on a degree is no brighter, a major chord that shares its job stands in. */
const majorFor =
	(degree: Semitones, standIn: Semitones): Move =>
	(spot) => {
		const { chord, key } = spot;
		const isThere =
			rootInterval(key, chord) === degree && isBuiltOn(chord, 'maj') && !pulls(spot);
		return isThere
			? changedTo(spot, chordOn(key.root + standIn, hasSeventh(chord) ? '7' : 'maj'))
			: [];
	};

const brightEnding: Move = (spot) => (spot.closes ? onDegrees(BRIGHT, I)[0](spot) : []);
const brightWayHome: Move = (spot) =>
	spot.next?.root === spot.key.root ? majorFor(bVII, V)(spot) : [];

/** Home changes its third, and other degrees with it, only if no chord is left with the old one. */
function newHome(shade: Shade, oldThird: Semitones, ...withIt: Semitones[]): Pass {
	const pass: Pass = function* (sketch) {
		yield* everywhere(...onDegrees(shade, ...withIt))(sketch);
		return yield* everywhere(...onDegrees(shade, I))(sketch);
	};
	return onlyIf(pass, (sketch) =>
		chosenPieces(sketch).every(
			({ chord }) =>
				!chordPitchClasses(chord).includes((sketch.song.keyRoot + oldThird) % 12),
		),
	);
}

function canShade(key: Key, { notes }: Shade): boolean {
	return notes.some((note) => note !== TONE.flatFifth && inScale(key.root + note, key));
}

export const DARKER: Recipe = {
	excuse: 'No chord here can be darker',
	suits: (key) => canShade(key, DARK),
	variants: [
		[
			[
				justOnce(
					...onDegrees(DARK, IV, II, VI, III, VII, V),
					darkFive,
					...onDegrees(DARK, I),
				),
				'A shade of minor',
			],
		],
		[[everywhere(...onDegrees(DARK, IV, II, VI, III, VII)), 'More chords from minor']],
		[
			[
				everywhere(...onDegrees(DARK, IV, II, VI, III, VII, V, sharpIV), darkFive),
				'Deep in minor',
			],
			[newHome(DARK, III), 'Home turns minor too'],
		],
	],
};

const BRIGHT_TOUCHES = [
	...onDegrees(HALF_BRIGHT, IV, V),
	brightEnding,
	majorFor(bVI, IV),
	brightWayHome,
	...onDegrees(HALF_BRIGHT, II),
];

export const BRIGHTER: Recipe = {
	excuse: 'No chord here can be brighter',
	suits: (key) => canShade(key, BRIGHT),
	variants: [
		[
			[
				justOnce(...BRIGHT_TOUCHES, ...onDegrees(BRIGHT, I), majorFor(bVII, V)),
				'A ray of major',
			],
		],
		[[everywhere(...BRIGHT_TOUCHES), 'More chords from major']],
		[
			[everywhere(...onDegrees(BRIGHT, IV, V, II), majorFor(bVII, V)), 'Well into major'],
			[newHome(BRIGHT, bIII, bVI, bIII, bII), 'Home turns major too'],
		],
	],
};
