import { chordOn, rootInterval } from '../../../theory/chord';
import { hasSeventh, isBuiltOn } from '../../../theory/chord-shape';
import type { Semitones } from '../../../units';
import { everywhere, justOnce, type Rewrite } from '../passes';
import type { Recipe } from './recipe';
import { BRIGHT, HALF_BRIGHT } from './shade';
import { canShade, changedTo, DEGREES, newHome, onDegrees, pulls } from './shade-moves';

const { I, bII, II, bIII, IV, V, bVI, bVII } = DEGREES;

/** Where major's own chord on a degree is no brighter, a major chord that shares its job stands in. */
const majorFor =
	(degree: Semitones, standIn: Semitones): Rewrite =>
	(spot) => {
		const { chord, key } = spot;
		const isThere =
			rootInterval(key, chord) === degree && isBuiltOn(chord, 'maj') && !pulls(spot);
		return isThere
			? changedTo(spot, chordOn(key.root + standIn, hasSeventh(chord) ? '7' : 'maj'))
			: [];
	};

const brightEnding: Rewrite = (spot) => (spot.closes ? onDegrees(BRIGHT, I)[0](spot) : []);
const brightWayHome: Rewrite = (spot) =>
	spot.next?.root === spot.key.root ? majorFor(bVII, V)(spot) : [];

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
