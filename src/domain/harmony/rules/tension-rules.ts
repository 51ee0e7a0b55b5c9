// Rules that keep the chord and add a note to it.
import { isDiatonic, rootInterval, type Chord } from '../../theory/chord';
import { hasSeventh, withSeventh, withTones } from '../../theory/chord-shape';
import { inScale, isMinorKey } from '../../theory/key';
import { hasTones, isDominantSeventh, TONE } from '../../theory/quality';
import type { Semitones } from '../../units';
import type { Place } from '../place';
import type { Rule, Technique } from './rule';

interface Tension {
	readonly number: number;
	readonly words: string;
	readonly technique?: Technique;
	/** The ways to add it, the usual one first. */
	add(place: Place): Chord[];
}

/** A minor key's V7 flattens the tensions that its scale lacks. */
function keyTension({ chord, key }: Place, natural: Semitones): Semitones {
	const isMinorFive =
		isMinorKey(key) &&
		isDominantSeventh(chord.quality) &&
		rootInterval(key, chord) === TONE.fifth;
	return isMinorFive && !inScale(chord.root + natural, key) ? natural - 1 : natural;
}

/** On a seventh chord an 11 or a 13 usually brings the 9 with it. */
function overNinth(chord: Chord, tension: Semitones): Chord[] {
	return [...withTones(chord, [TONE.ninth, tension]), ...withTones(chord, [tension])];
}

function addEleventh({ chord }: Place): Chord[] {
	if (hasTones(chord.quality, TONE.eleventh)) return [];
	if (hasTones(chord.quality, TONE.majorThird, TONE.majorSeventh)) {
		return withTones(chord, [TONE.sharpEleventh]);
	}
	return hasSeventh(chord) ? overNinth(chord, TONE.eleventh) : withTones(chord, [TONE.eleventh]);
}

function addThirteenth(place: Place): Chord[] {
	const { chord } = place;
	if (hasTones(chord.quality, TONE.thirteenth)) return [];
	if (!hasSeventh(chord)) return withTones(chord, [TONE.sixth]);
	const tension = keyTension(place, TONE.thirteenth);
	return tension === TONE.thirteenth ? overNinth(chord, tension) : withTones(chord, [tension]);
}

const TENSIONS: readonly Tension[] = [
	{ number: 7, words: 'Fuller and warmer', add: ({ chord, key }) => withSeventh(chord, key) },
	{
		number: 9,
		words: 'Open and bright',
		technique: 'ninth',
		add: (place) => withTones(place.chord, [keyTension(place, TONE.ninth)]),
	},
	{ number: 11, words: 'Wide and hazy', add: addEleventh },
	{ number: 13, words: 'Sweet and mellow', add: addThirteenth },
];

export const TENSION_RULES: readonly Rule[] = TENSIONS.map(({ number, words, technique, add }) => ({
	label: `add ${number}`,
	mood: 'Richer',
	isClassic: true,
	technique,
	propose: (place) =>
		add(place)
			.filter((chord) => isDiatonic(chord, place.key))
			.slice(0, 1),
	describe: () => words,
}));

/** The same tensions, where the chord that they make leaves the scale. */
export const COLOUR_RULES: readonly Rule[] = TENSIONS.map(({ number, technique, add }) => ({
	label: 'colour',
	mood: 'Richer',
	isClassic: true,
	technique,
	propose: (place) =>
		add(place)
			.slice(0, 1)
			.filter((chord) => !isDiatonic(chord, place.key)),
	describe: () => `A spicy added ${number}`,
}));
