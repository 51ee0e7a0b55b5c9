import { range } from '../../numbers';
import { failure, success } from '../../result';
import type { TimeSig } from '../meter';
import { HOLD, isNumberWord, SAME_BAR, splitWords } from './chart-words';
import { bracketedBars, slashedBars } from './counted-bars';
import { fault, type Attempt } from './reading';

export type ChordsPerBar = 1 | 2;

export interface BarLayout {
	readonly timeSig: TimeSig;
	/** For chords whose length the text does not give. */
	readonly chordsPerBar: ChordsPerBar;
}

interface SplitBars {
	readonly bars: readonly (readonly string[])[];
	/** Nothing said how long these chords last. */
	readonly isLoose?: boolean;
}

/** Between bar lines, a lone dash or dot marks a beat as a slash does, and slashes may run together. */
const HOLD_MARKS = /(?:^|\s)[-.](?=\s|$)|\/{2,}|\/(?=\s|$)/g;
const SLASHES = /\/{2,}|\/(?=\s|$)/g;
const ROW_OF_MARKS = /\s([-.])\s+\1(\s|$)/;
/** Brackets round whole chords, as opposed to those in C7(b9), C (4) and C (E bass). */
const BRACKETED_CHORDS =
	/(^|\s)[([](?![b#+-]\d|\d+[,)]|add|sus|maj|no|om|on|[^)]*(?:ba[rs]|beat|measure))([^()[\]]*(?:\([^()]*\)[^()[\]]*)*)[)\]]/g;
const JOINER = '_';

/** The bars of text that has bar lines. */
export function splitAtBarLines(text: string): Attempt<SplitBars> {
	const cells = text
		.split(/\|+/)
		.map((cell) => wordsOfBar(cell.replace(BRACKETED_CHORDS, ' $2 ')));
	const bars = cells.filter((words) => words.length > 0);
	const spanned = cells.indexOf(bars[bars.length - 1]) - cells.indexOf(bars[0]);
	return spanned >= Math.max(1, bars.length)
		? failure('A bar is empty. Write % to repeat the bar before it, or N.C. for no chord.')
		: success({ bars });
}

/** The bars of text that has no bar lines. */
export function splitWithoutBarLines(written: string, layout: BarLayout): Attempt<SplitBars> {
	// A number chart brackets the chords that share a bar. Elsewhere brackets mark optional chords.
	const text = written.replace(BRACKETED_CHORDS, (group, _, inside: string) =>
		isNumberWord(inside) && group.trim() !== written.trim()
			? ` ${splitWords(inside).join(JOINER)} `
			: ` ${inside} `,
	);
	const words = withHolds(text, SLASHES);
	const chords = withoutHolds(words);

	// Slashes part the chords of "C / G / Am", but "D / F#" may be one chord.
	const areParted = words.length > 3 && marksAreSeparators(words);
	if (chords.length < words.length && !areParted) return readSlashes(words, layout.timeSig);
	const dashed =
		ROW_OF_MARKS.test(text) && slashedBars(withHolds(text, HOLD_MARKS), layout.timeSig);
	if (dashed) return success({ bars: dashed });
	const bracketed = bracketedBars(chords, layout.timeSig);
	if (bracketed) return bracketed.ok ? success({ bars: bracketed.value }) : bracketed;

	if (chords.some((word) => word === SAME_BAR || word.includes(JOINER))) {
		return success({ bars: chords.map((word) => word.split(JOINER).filter(Boolean)) });
	}
	const size = layout.chordsPerBar;
	const bars = range(0, Math.ceil(chords.length / size)).map((bar) =>
		chords.slice(bar * size, (bar + 1) * size),
	);
	return success({ bars, isLoose: chords.length > 1 });
}

function readSlashes(words: readonly string[], timeSig: TimeSig): Attempt<SplitBars> {
	const areBeats = words.some(
		(word, index) => word === HOLD && (words[index + 1] ?? HOLD) === HOLD,
	);
	const bars = areBeats && slashedBars(words, timeSig);
	if (bars) return success({ bars });
	if (areBeats || words[0] === HOLD) {
		return fault(
			words.join(' '),
			`does not fill whole bars of ${timeSig}. Put | between its bars.`,
		);
	}
	const [chord, , next] = words.slice(words.indexOf(HOLD) - 1);
	return fault(
		`${chord} / ${next}`,
		`could be one chord or two. Write a bass note without spaces: ${chord}/${next}.`,
		`${chord}/${next}`,
		`${chord} ${next}`,
	);
}

function withHolds(text: string, marks: RegExp): string[] {
	return splitWords(text.replace(marks, (found) => ` ${HOLD} `.repeat(found.trim().length)));
}

function wordsOfBar(bar: string): string[] {
	const words = withHolds(bar.replaceAll(JOINER, ' '), HOLD_MARKS);
	return !/\s\/\s/.test(bar) && marksAreSeparators(words) ? withoutHolds(words) : words;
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
