import { ROMAN_NUMERALS } from '../../../theory/naming/numeral';
import { readKey } from '../../../theory/typing/key-reader';
import {
	fromSolfege,
	GERMAN_NOTE,
	inEnglish,
	SOLFEGE_NOTE,
} from '../../../theory/typing/note-names';
import { NAME_LETTERS } from '../../sections/section-names';
import type { SongFacts } from './sheet-line';

const IS = ' ?[:=-]? ?';
const SCALE = `(?:harmonic |melodic )?(?:m[aie][jyign][${NAME_LETTERS}]*|moll|dur|m|[a-z]{3,8}ian)`;
const KEY_NAME = `((?:${SOLFEGE_NOTE}|${GERMAN_NOTE}|[a-g])(?:[b#]|[ -]flat|[ -]sharp)?(?:[ -]?${SCALE})?)(?![${NAME_LETTERS}#'])`;
const KEY_WORD =
	'key|tonic|tom|tono|tonalidade?|tonalit[àé]|tonart|toonsoort|tonacja|тональность|キー|키|[調调]';
/** A key needs no label before a tempo or time signature: "E minor, 90 bpm". */
const THEN_PACE = '\\W+\\d+(?: ?bpm|/[248])';
const CAPO_WORD = '[ck]apo(?:traste|tasto|dastre|daster)?|cejilla|каподастр|капо|カポ|카포';
const FRETS = [...ROMAN_NUMERALS, 'VIII', 'IX', 'X'];
const FRET_WORDS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh'];

const anywhere = (pattern: string): RegExp =>
	new RegExp(`(?:^|[^${NAME_LETTERS}\\d/])(?:${pattern})`, 'iu');

/** Each way to state a fact, and how to read the value that it finds. */
export const FACT_PATTERNS: readonly (readonly [
	RegExp,
	(value: string, found: string) => SongFacts,
])[] = [
	[
		anywhere(
			`(?:original |orig\\. )?(?:(?:${KEY_WORD}) ?[:=-] ?\\[?|(?:in the )?key (?:of |is )?|1 ?= ?|^(?=\\S+ m(?:aj|in)or${THEN_PACE})|\\[(?=[^\\s\\]]+,${THEN_PACE}))${KEY_NAME}`,
		),
		keyFact,
	],
	[
		anywhere(
			`(?:no|sem|sin|ohne|sans|senza) (?:${CAPO_WORD})|(?:${CAPO_WORD})${IS}(?:no capo|none|no)`,
		),
		() => ({ capo: 0 }),
	],
	[
		anywhere(
			`(?:${CAPO_WORD})${IS}(?:[a-z]{2,6} ){0,3}?(\\d\\d?|[ivx]{1,4}\\b|${FRET_WORDS.join('|')})(?:st|nd|rd|th|[.a°])?(?: (?:fret|casa|traste|bund|case|tasto))?`,
		),
		(fret) => ({
			capo:
				Number(fret) ||
				FRETS.indexOf(fret.toUpperCase()) + 1 ||
				FRET_WORDS.indexOf(fret.toLowerCase()) + 1,
		}),
	],
	[
		anywhere(
			`(?:tempo|bpm|テンポ|템포|♩\\.?)${IS}(?:♩\\.? ?= ?|~|ca?\\. ?)?(\\d+(?:[.,]\\d+)?)(?: ?bpm)?|(\\d+(?:[.,]\\d+)?) ?bpm`,
		),
		(bpm, found) => ({
			tempo: Math.round(Number(bpm.replace(',', '.')) * (found.includes('♩.') ? 1.5 : 1)),
		}),
	],
	[
		anywhere(
			`(?:time(?: sig(?:nature)?)?|meter|metre|takt|comp[aá]s(?:so)?|拍子|박자)${IS}(\\d\\d?/\\d\\d?)|(\\d\\d?/[248])(?: time|(?= *(?:$|[|,;·•)\\]]|[A-H]|-\\s)))`,
		),
		(timeSig) => ({ timeSig }),
	],
];

function keyFact(written: string, found: string): SongFacts {
	// A German B is B flat.
	const name = /tonart|dur|moll/i.test(found) ? written.replace(/^b(?![be])/i, 'Bb') : written;
	const spelled = name.replace(/.flat/i, 'b').replace(/.sharp/i, '#');
	// In "KEY: EM" the capital comes from Caps Lock.
	const key = readKey(
		inEnglish(fromSolfege(found.includes('KEY') ? spelled.toLowerCase() : spelled)),
	);
	return key.ok ? { key: key.value } : {};
}
