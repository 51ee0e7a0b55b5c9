import { failure, success, type Result } from '../result';
import { plainSymbols, quoted } from './typed-text';

/** Holds the chord before it for one more share of the bar: "C / / G". */
export const HOLD = '/';
const REPEAT = '%';

const LINE_BREAK = /[\n\r\u0085\u2028\u2029]/;
const SECTION = '(?:intro|verse|pre-?chorus|chorus|bridge|solo|interlude|outro) ?\\d*';
const HEADING = new RegExp(`^\\s*(?:\\[${SECTION}\\]|${SECTION}:)`, 'i');
const REPEATED_PASSAGE = /\|:([^:]*):(?=\|)/g;
const QUOTES_AND_ARROWS = /["'“”‘’→⇒•·]|[-=]?>/g;
/** Commas and spaces part words, except inside a symbol's brackets: C7(b9, #11). */
const WORD = /(?:\([^()]{0,24}\)|[^\s,;])+/g;
/** A dash parts two chords (C-G) unless what follows belongs to the first (C-7, C7-9, E-flat). */
const DASH_BEFORE_CHORD = /-{1,3}(?!add|alt|aug|dim|flat)(?=[a-g]|#?[iv]|n\.?c|%)/i;
const DASH_BEFORE_NUMBER = /-{1,3}(?=[#\w%])/;
const NASHVILLE_MINOR_SEVENTH = /^[b#]?[1-7]-7(b5)?$/;
/** After a capital root, a small b is a flat and not the next chord: Cm7-b5. */
const HYPHENATED_FLAT = /([A-G][b#]?m?[79])-(?=b(5|9|13))/g;
/** Words that carry on the chord before them: "A minor", "B flat", "F# m7", "C7 (b9)". */
const QUALITY_WORD =
	/^(m|maj(or)?|min(or)?|dim(inished)?|dom(inant)?|aug(mented)?|sus|add|alt|flat|sharp|half|seven(th)?)(?![a-z])/i;
const BRACKETED_TONES = /^\(([b#+-]?\d|add|sus|maj|no|omit)/;

export function isNumberWord(word: string): boolean {
	return /^(#?[1-7]|b3)/.test(word);
}

export function isRestWord(word: string): boolean {
	return /^\(?n[./]?c\.?\)?$/i.test(word);
}

/** Cuts a typed chart into bars of words. On a line without bar lines, each word is a bar. */
export function splitChart(text: string): Result<string[][]> {
	const written = plainSymbols(text)
		.replace(REPEATED_PASSAGE, '|$1|$1')
		.replace(QUOTES_AND_ARROWS, ' ')
		.split(LINE_BREAK)
		.flatMap((line) => splitLine(line.replace(HEADING, '')));

	const bars: string[][] = [];
	for (const words of written) {
		const bar = words.length === 1 && words[0] === REPEAT ? bars[bars.length - 1] : words;
		if (bar === undefined || bar.includes(REPEAT)) {
			return failure(`${quoted(REPEAT)} needs a bar of its own, after the bar to repeat.`);
		}
		if (bar[0] === HOLD) {
			return failure(
				`${quoted(HOLD)} holds a chord within a bar, as in C / / G | F. Write a bass note without spaces: D/F#.`,
			);
		}
		bars.push(bar);
	}
	return success(bars);
}

function splitLine(line: string): string[][] {
	if (line.includes('|')) {
		return line
			.split('|')
			.map(splitWords)
			.filter((words) => words.length > 0);
	}
	// Slashes part the chords of "C / G / Am", but "D / F#" may be one chord.
	const words = splitWords(line);
	const isSlashed =
		words.length > 3 &&
		words.length % 2 === 1 &&
		words.every((word, index) => (word === HOLD) === (index % 2 === 1));
	return words.filter((word) => !isSlashed || word !== HOLD).map((word) => [word]);
}

function splitWords(text: string): string[] {
	const words: string[] = [];
	for (const word of (text.match(WORD) ?? []).flatMap(splitAtDashes)) {
		const last = words.length - 1;
		if (last >= 0 && continues(words[last], word)) words[last] += ` ${word}`;
		else words.push(word);
	}
	return words;
}

function splitAtDashes(written: string): string[] {
	const word = written
		.replace(/^-+/, '')
		.replace(/([^.])\.{1,3}$/, '$1')
		.replace(HYPHENATED_FLAT, '$1');
	if (NASHVILLE_MINOR_SEVENTH.test(word)) return [word];
	const parts = word.split(/^[b#]?\d/.test(word) ? DASH_BEFORE_NUMBER : DASH_BEFORE_CHORD);
	// A last dash means minor in "A-", but is only a loose end in "C-G-".
	return parts.map((part) => (parts.length > 1 ? part.replace(/-$/, '') : part)).filter(Boolean);
}

function continues(chord: string, word: string): boolean {
	// A number carries on a chord only after a word of it: "C major 7", but not "6m 4".
	if (/^\d/.test(word)) return /^[a-g].* [a-z]+$/i.test(chord);
	return QUALITY_WORD.test(word) || BRACKETED_TONES.test(word);
}
