import { failure, success, type Result } from '../../result';
import { splitWords } from './chart-words';
import { quoted } from './typed-text';

interface SplitChart {
	readonly bars: readonly (readonly string[])[];
	/** Two words given a bar each, where a comma or tab may have meant one: "Dm7 G7, C". */
	readonly loosePair: string | undefined;
}

/** Holds the chord before it for one more share of the bar: "C / / G". */
export const HOLD = '/';
const REPEAT = '%';

/** Between bar lines, a lone dash or dot marks a beat as a slash does, and slashes may run together. */
const HOLD_MARKS = /\s[-.](?=\s|$)|\/{2,}/g;

/** Cuts a typed chart into bars of words. On a line without bar lines, each word is a bar. */
export function splitChart(lines: readonly string[]): Result<SplitChart> {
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
	return success({ bars, loosePair: lines.map(loosePairIn).find(Boolean) });
}

function splitAtBarLines(line: string): Result<string[][]> {
	const cells = line.split(/\|+/).map(wordsOfBar);
	const bars = cells.filter((words) => words.length > 0);
	const spanned = cells.indexOf(bars[bars.length - 1]) - cells.indexOf(bars[0]);
	return spanned >= Math.max(1, bars.length)
		? failure('A bar is empty. Write % to repeat the bar before it, or N.C. for a rest.')
		: success(bars);
}

/** Groups of three or more between commas can only be phrases. */
function loosePairIn(line: string): string | undefined {
	if (line.includes('|')) return undefined;
	const groups = line
		.split(/[,;\t](?![^(]{0,24}\))/)
		.map(splitWords)
		.filter((words) => words.length > 0);
	const mayBeBars = groups.length > 1 && groups.every((words) => words.length <= 2);
	return mayBeBars ? groups.find((words) => words.length === 2)?.join(' ') : undefined;
}

function wordsOfBar(bar: string): string[] {
	const spaced = bar.replace(HOLD_MARKS, (marks) => ` ${HOLD} `.repeat(marks.trim().length));
	const words = splitWords(spaced);
	return !bar.includes(` ${HOLD} `) && marksAreSeparators(words) ? withoutHolds(words) : words;
}

/** One mark between every two chords, and none after the last, as in "C - G - Am". */
function marksAreSeparators(words: readonly string[]): boolean {
	return (
		words.length % 2 === 1 &&
		words.every((word, index) => (word === HOLD) === (index % 2 === 1))
	);
}

function withoutHolds(words: readonly string[]): string[] {
	return words.filter((word) => word !== HOLD);
}

function splitIntoWholeBars(line: string): Result<string[][]> {
	// Slashes part the chords of "C / G / Am", but "D / F#" may be one chord.
	const words = splitWords(line);
	const isSlashed = words.length > 3 && marksAreSeparators(words);
	return success((isSlashed ? withoutHolds(words) : words).map((word) => [word]));
}
