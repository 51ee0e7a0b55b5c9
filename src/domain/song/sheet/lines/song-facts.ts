import { ROMAN_NUMERALS } from '../../../theory/naming/numeral';
import { readKey } from '../../../theory/typing/key-reader';
import {
	fromSolfege,
	GERMAN_NOTE,
	inEnglish,
	SOLFEGE_NOTE,
} from '../../../theory/typing/note-names';
import { plainSymbols } from '../../../theory/typing/typed-text';
import { areAllChords } from './chord-looks';
import { tidyWords, type LineContent, type SongFacts } from './sheet-line';

const IS = ' ?[:=-]? ?';
const SCALE = '(?:harmonic |melodic )?(?:m[aie][jyign]\\p{L}*|moll|dur|m|[a-z]{3,8}ian)';
const KEY_NAME = `((?:${SOLFEGE_NOTE}|${GERMAN_NOTE}|[a-g])(?:[b#]|[ -]flat|[ -]sharp)?(?:[ -]?${SCALE})?)(?![\\p{L}#'])`;
const KEY_WORD =
	'key|tonic|tom|tono|tonalidade?|tonalit[àé]|tonart|toonsoort|tonacja|тональность|キー|키|[調调]';
const CAPO_WORD = '[ck]apo(?:traste|tasto|dastre|daster)?|cejilla|каподастр|капо|カポ|카포';
const FRETS = [...ROMAN_NUMERALS, 'VIII', 'IX', 'X'];
const FRET_WORDS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh'];

const anywhere = (pattern: string): RegExp => new RegExp(`(?:^|[^\\p{L}\\d/])(?:${pattern})`, 'iu');

const FACTS: readonly (readonly [RegExp, (value: string, found: string) => SongFacts])[] = [
	[
		anywhere(
			`(?:original |orig\\. )?(?:(?:${KEY_WORD}) ?[:=-] ?|(?:in the )?key (?:of |is )?)${KEY_NAME}`,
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
			`(?:time(?: sig(?:nature)?)?|meter|metre|takt|comp[aá]s(?:so)?|拍子|박자)${IS}(\\d\\d?/\\d\\d?)|(\\d\\d?/[248])(?: time|(?= *(?:$|[|,;·•)]|[A-H]|-\\s)))`,
		),
		(timeSig) => ({ timeSig }),
	],
];

function keyFact(written: string, found: string): SongFacts {
	// A German B is B flat.
	const name = /tonart|dur|moll/i.test(found) ? written.replace(/^b(?![be])/i, 'Bb') : written;
	const key = readKey(
		inEnglish(fromSolfege(name.replace(/.flat/i, 'b').replace(/.sharp/i, '#'))),
	);
	return key.ok ? { key: key.value } : {};
}

/** "Capo 2", "Key: G | 90 BPM | 3/4", or "Kettle Song (capo 2)". Null for a line that says none. */
export function readFacts(line: string): LineContent | null {
	const text = tidyWords(plainSymbols(line)).replace(/[*_]/g, '');
	let rest = text;
	let facts: SongFacts = {};
	let start = text.length;
	for (const [pattern, read] of FACTS) {
		const [found, ...values] = pattern.exec(rest) ?? [];
		// In a number chart, 5/4 is a chord over a bass note.
		if (
			found === undefined ||
			(/^\W?\d+\/\d$/.test(found) &&
				/^[^A-Za-z]*\d/.test(text.replace(found, '')) &&
				rest === text)
		)
			continue;
		facts = { ...facts, ...read(values.find(Boolean) ?? '', found) };
		start = Math.min(start, text.indexOf(found.trim()));
		rest = rest.replace(found, found.startsWith('|') ? '|' : ' ');
	}
	if (rest === text) return null;

	const before = text.slice(0, Math.max(0, start));
	const others = rest
		.replace(/\([^()]*\)/g, '')
		.replace(/^[\s,;·•:.)\]-]+|[\s,;·•()[\]-]+$/g, '');
	if (/\p{L}/u.test(before)) {
		const isAside = /^[([]/.test(text.slice(start)) || /\s-\s*$/.test(before);
		return isAside && !areAllChords(before) ? { facts, unsorted: others } : null;
	}
	if (/[\s|]/.test(others) && areAllChords(others)) return { facts, unsorted: others };
	// "Key of a kingdom" is sung.
	return /^[^:=\d]*$/.test(text) && /^[a-z]/.test(others) && facts.capo === undefined
		? null
		: { facts };
}
