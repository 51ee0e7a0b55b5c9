import { modulo } from '../../numbers';
import type { Semitones } from '../../units';
import { rootInterval, type Chord } from '../chord';
import { rootDegree } from '../degree';
import { thirdOf } from '../diatonic';
import { scaleSteps, type Key, type ScaleType } from '../key';
import { TONE } from '../quality';
import { qualitySuffix } from './spelling';

export interface Numeral {
	/** Such as "ii" or "bVII": lower case for a minor third. */
	readonly degree: string;
	/** The quality, less what the case already says: "7" for Dm7 in C. */
	readonly suffix: string;
}

export const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];

const SIGNS = new Map([
	['dim', '°'],
	['dim7', '°7'],
	['dimMaj7', '°maj7'],
	['m7b5', 'ø7'],
	['aug', '+'],
]);

export function chordNumeral(chord: Chord, key: Key): Numeral {
	const degree = rootDegree(chord, key);
	const shift = rootInterval(key, chord) - scaleSteps(key.scale)[degree];
	const accidental = shift === 0 ? '' : shift > 0 ? '#' : 'b';
	const roman = ROMAN_NUMERALS[degree];
	const isMinor = thirdOf(chord, key) === TONE.minorThird;
	return {
		degree: accidental + (isMinor ? roman.toLowerCase() : roman),
		suffix:
			SIGNS.get(chord.quality) ??
			qualitySuffix(chord.quality)
				.replace(/^m(?!aj)/, '')
				.replace('Maj', 'maj'),
	};
}

/** The numeral as one piece of text: "ii7". */
export function numeralText(chord: Chord, key: Key): string {
	const { degree, suffix } = chordNumeral(chord, key);
	return degree + suffix;
}

/**
 * Semitones from the tonic to a degree such as "vi", "bVII" or "#iv". A plain degree is the
 * scale's and a sharp raises it. A flat lowers the major scale's, so bVII is 10 in every scale.
 */
export function degreeOffset(degree: string, scale: ScaleType): Semitones {
	const roman = degree.replace(/^[b#]/, '').toUpperCase();
	const index = ROMAN_NUMERALS.indexOf(roman);
	if (index < 0) throw new RangeError(`Unknown degree: ${degree}`);

	const own = scaleSteps(scale)[index];
	if (degree.startsWith('#')) return modulo(own + 1, 12);
	if (!degree.startsWith('b')) return own;
	// Lydian's fourth lies above major's, and its bIV is the perfect fourth.
	return modulo(Math.max(own, scaleSteps('major')[index]) - 1, 12);
}
