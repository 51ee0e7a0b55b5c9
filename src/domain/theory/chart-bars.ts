import { failure, success, type Result } from '../result';
import { splitWords } from './chart-words';
import { plainSymbols, quoted } from './typed-text';

/** Holds the chord before it for one more share of the bar: "C / / G". */
export const HOLD = '/';
const REPEAT = '%';

const LINE_BREAK = /[\n\r\u0085\u2028\u2029]/;
const SECTION = '(?:intro|verse|pre-?chorus|chorus|bridge|solo|interlude|outro) ?\\d*';
const HEADING = new RegExp(`^\\s*(?:\\[${SECTION}\\]|${SECTION}:)`, 'i');
const REPEATED_PASSAGE = /\|:([^:]*):(?:\|{1,2} +(?=\|)|(?=\|))/g;
const QUOTES_AND_ARROWS = /["'“”‘’→⇒•·]|[-=]?>/g;

/** Cuts a typed chart into bars of words. On a line without bar lines, each word is a bar. */
export function splitChart(text: string): Result<string[][]> {
	const lines = plainSymbols(text)
		.replace(REPEATED_PASSAGE, (_, passage: string) => `|${passage.trim()}`.repeat(2))
		.replace(QUOTES_AND_ARROWS, ' ')
		.split(LINE_BREAK)
		.map((line) => line.replace(HEADING, ''));

	const bars: string[][] = [];
	for (const line of lines) {
		const written = line.includes('|') ? splitAtBarLines(line) : splitIntoWholeBars(line);
		if (!written.ok) return written;
		for (const words of written.value) {
			const bar = words.length === 1 && words[0] === REPEAT ? bars[bars.length - 1] : words;
			if (bar === undefined || bar.includes(REPEAT)) {
				return failure(
					`${quoted(REPEAT)} needs a bar of its own, after the bar to repeat.`,
				);
			}
			if (bar[0] === HOLD) {
				return failure(
					`${quoted(HOLD)} holds a chord within a bar, as in C / / G | F. Write a bass note without spaces: D/F#.`,
				);
			}
			bars.push(bar);
		}
	}
	return success(bars);
}

function splitAtBarLines(line: string): Result<string[][]> {
	const cells = line.split(/\|+/).map(splitWords);
	const bars = cells.filter((words) => words.length > 0);
	const spanned = cells.indexOf(bars[bars.length - 1]) - cells.indexOf(bars[0]);
	return spanned >= Math.max(1, bars.length)
		? failure('A bar is empty. Write % to repeat the bar before it, or N.C. for a rest.')
		: success(bars);
}

function splitIntoWholeBars(line: string): Result<string[][]> {
	// In "Dm7 G7, C" the comma may be a bar line. Longer groups can only be phrases.
	const groups = line
		.split(/[,;\t](?![^(]{0,24}\))/)
		.map(splitWords)
		.filter((words) => words.length > 0);
	const pair = groups.find((words) => words.length === 2);
	if (pair && groups.length > 1 && groups.every((words) => words.length <= 2)) {
		return failure(
			`${quoted(pair.join(' '))} could be one bar or two. Put | between bars, or only spaces for a bar each.`,
		);
	}

	// Slashes part the chords of "C / G / Am", but "D / F#" may be one chord.
	const words = splitWords(line);
	const isSlashed =
		words.length > 3 &&
		words.length % 2 === 1 &&
		words.every((word, index) => (word === HOLD) === (index % 2 === 1));
	return success(words.filter((word) => !isSlashed || word !== HOLD).map((word) => [word]));
}
