import * as Note from '@tonaljs/note';
import { modulo } from '../../numbers';
import { failure, success, type Failure } from '../../result';
import type { PitchClass } from '../../units';
import { chordOn, withBass, type Chord } from '../chord';
import { triadOn } from '../diatonic';
import type { Key } from '../key';
import { degreeOffset, ROMAN_NUMERALS } from '../naming/numeral';
import { chordSymbol } from '../naming/spelling';
import { hasSameNotes, nearestQuality } from '../nearest-quality';
import { fault, type Reading } from './reading';
import { readSuffix } from './suffix-reader';
import { plainSymbols, quoted } from './typed-text';

export const MAX_SYMBOL_LENGTH = 48;

/** A letter or a tension is natural already. A degree may not be, so there the sign stays unread. */
const NATURAL = /([a-g])(?:♮|-?nat(?:ural)?)|([\d(,])♮(?=9|1[13])/gi;
/** ConE, C(onE), C over E, C\E, C/E bass and C(E bass). */
const OTHER_BASS = /(?:\(?(?:on|over|[/\\])([a-g][b#]?)(?:bass)?|\(([a-g][b#]?)bass)\)?$/i;
/** Chinese sheets write bB and #Fm. */
const ACCIDENTAL_FIRST = /(^|\/)([b#])([A-G])/g;

const LETTER_SYMBOL = /^([a-g](?:bb?|##?)?)(.*?)(?:\/([a-g](?:bb?|##?)?))?$/i;
const DEGREE = '[b#]?(?:vii|vi|v|iv|iii|ii|i|[1-7])';
const DEGREE_SYMBOL = new RegExp(`^(${DEGREE})(.*?)(?:/(?:(${DEGREE})|([a-g][b#]?)))?$`, 'i');
/** A suffix that already says what the third is, so a lower-case numeral adds nothing to it. */
const NAMES_ITS_THIRD = /^(m(?!a(?!dd))|-|dim|[°oø]|5$)|sus/;

interface SymbolParts {
	readonly root: PitchClass;
	readonly suffix: string;
	readonly bass: PitchClass | null;
}

/**
 * Reads one chord as people write it: a symbol (F#m7b5, d/f#), a numeral (ii7, V7/vi) or a number
 * (6). "b7" is B7, unless it stands `amongNumbers`, where it is bVII.
 */
export function readChord(text: string, key: Key, amongNumbers = false): Reading<Chord> {
	const parts = text.length > MAX_SYMBOL_LENGTH ? null : splitSymbol(text, key, amongNumbers);
	const intervals = parts && readSuffix(parts.suffix);
	if (!parts || !intervals) return notAChord(text);

	// A lone M is major, but where the key's own chord is minor it is as likely to be Caps Lock.
	if (parts.suffix === 'M' && triadOn(parts.root, key)?.quality === 'm') {
		const [major, minor] = ['maj', 'm'].map((name) =>
			chordSymbol(withBass(chordOn(parts.root, name), parts.bass), key),
		);
		return fault(text, `could be major or minor. Write ${major} or ${minor}.`, minor, major);
	}

	const quality = nearestQuality(intervals);
	const chord = withBass(chordOn(parts.root, quality.name), parts.bass);
	if (hasSameNotes(intervals, quality)) return success(chord);
	const message = `${quoted(text)} is not in the catalogue. The nearest is ${chordSymbol(chord, key)}.`;
	return { ...failure(message), nearest: chord };
}

export function notAChord(text: string): Failure {
	return failure(`${quoted(text)} is not a chord. Try one like Am, G7 or D/F#.`);
}

/** A symbol without spaces, with its accidentals and its bass note each written the one usual way. */
export function compactSymbol(text: string): string {
	return plainSymbols(text)
		.replace(/\s/g, '')
		.replace(/-?flat/gi, 'b')
		.replace(/-?sharp/gi, '#')
		.replace(NATURAL, '$1$2')
		.replace(OTHER_BASS, '/$1$2')
		.replace(ACCIDENTAL_FIRST, '$1$3$2');
}

function splitSymbol(text: string, key: Key, amongNumbers: boolean): SymbolParts | null {
	const symbol = compactSymbol(text);
	const isNoteB = !amongNumbers && /^b\d/i.test(symbol);
	return (isNoteB ? null : splitDegreeSymbol(symbol, key)) ?? splitLetterSymbol(symbol);
}

function splitLetterSymbol(symbol: string): SymbolParts | null {
	const [, root, suffix, bass] = LETTER_SYMBOL.exec(symbol) ?? [];
	return root ? { root: pitchOfNote(root), suffix, bass: bass ? pitchOfNote(bass) : null } : null;
}

function splitDegreeSymbol(symbol: string, key: Key): SymbolParts | null {
	const [, degree, written, overDegree, overNote] = DEGREE_SYMBOL.exec(symbol) ?? [];
	// "57" is a seventh on 5, but "16" or "145" is a row of numbers with its spaces left out.
	if (!degree || /^[b#]?\d(?!1[13])[1-6]/i.test(symbol)) return null;

	const root = pitchOfDegree(degree, key);
	const suffix = degreeSuffix(degree, written, triadOn(root, key));
	if (!overDegree) return { root, suffix, bass: overNote ? pitchOfNote(overNote) : null };

	// V7/vi is the dominant of vi, while IV/V and 5/7 name a bass note.
	const over = pitchOfDegree(overDegree, key);
	const isSecondary =
		/^(V|vii)$/.test(degree) && !/\d/.test(overDegree) && triadOn(over, key)?.quality !== 'dim';
	return isSecondary
		? { root: pitchOfDegree(degree, { root: over, scale: 'major' }), suffix, bass: null }
		: { root, suffix, bass: over };
}

/** A bare number is the key's own chord, and a lower-case numeral is minor. */
function degreeSuffix(degree: string, written: string, ownTriad: Chord | undefined): string {
	if (/^\d$/.test(degree) && written === '' && ownTriad) return ownTriad.quality;
	return /[iv]$/.test(degree) && !NAMES_ITS_THIRD.test(written) ? `m${written}` : written;
}

function pitchOfNote(name: string): PitchClass {
	return Note.chroma(name.toLowerCase());
}

function pitchOfDegree(degree: string, key: Key): PitchClass {
	const numeral = degree.replace(/\d/, (digit) => ROMAN_NUMERALS[Number(digit) - 1]);
	return modulo(key.root + degreeOffset(numeral.toLowerCase(), key.scale), 12);
}
