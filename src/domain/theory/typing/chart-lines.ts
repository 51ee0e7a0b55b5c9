import { success } from '../../result';
import { splitAtBarLines, splitWithoutBarLines, type BarLayout } from './chart-bars';
import { findDoubtfulSpacing } from './chart-doubts';
import { plainMarks, splitTimes } from './chart-marks';
import { followSigns, type ChartItem, type Repeat, type RepeatSign } from './chart-repeats';
import type { Attempt } from './reading';

export interface ChartLine {
	/** Counted from 1. */
	readonly number: number;
	readonly chords: string;
	/** From an "x2" after its words, which counts unless the chords have their own. */
	readonly times?: number;
}

export interface WrittenChart extends Repeat {
	/** Some chords have no length written, so they follow `chordsPerBar`. */
	readonly isLoose: boolean;
}

interface LineItems {
	readonly items: readonly ChartItem[];
	readonly isLoose: boolean;
}

/** "1.", "[2.", "1)", "(1.)", "1,2.", "1 G" or "1.-3.", at the start of a bar. */
const ENDING =
	/(^|\|)\s*((?:[[(]?[1-4](?:\.?[,-] ?[2-4])*\.[\])]?|[1-4]\)|\[?[1-4]\]?(?= +[A-G]))(?=\s*[^\s|.]))/g;
/** Signs are set between braces, which `plainMarks` leaves none of, so that one split finds them. */
const SIGN = /\{(\|:|:\|(?: +x\d+)?|[[(]?[1-4][^{}]{0,12})\}/;
const REPEATED_GROUP = /(?:^|\s)[([]([^()[\]|]+)[)\]] +x(\d+)/;
const COUNTED_CHORDS = /([^()[\]|]+?) (x\d+),?/gy;

/** Cuts lines of chords into bars of words, and follows their repeats. */
export function splitChart(lines: readonly ChartLine[], layout: BarLayout): Attempt<WrittenChart> {
	const split: LineItems[] = [];
	for (const line of lines) {
		const items = splitLine(line, layout);
		if (!items.ok) return { ...items, line: line.number };
		split.push(items.value);
	}
	const chart = followSigns(split.flatMap(({ items }) => items));
	return chart.ok
		? success({ ...chart.value, isLoose: split.some(({ isLoose }) => isLoose) })
		: chart;
}

function splitLine(
	{ number: line, chords, times: sung = 1 }: ChartLine,
	layout: BarLayout,
): Attempt<LineItems> {
	const plain = withCountedGroups(plainMarks(chords));
	const doubt = findDoubtfulSpacing(plain);
	if (doubt) return doubt;
	const hasBarLines = plain.includes('|');
	// An "x2" belongs to the repeat or the brackets that it follows, and else to the whole line.
	const isClaimed = hasBarLines ? /:\|+ +x\d+$/.test(plain) : REPEATED_GROUP.test(plain);
	const { text, times: own } = isClaimed ? { text: plain, times: 1 } : splitTimes(plain);
	const times = isClaimed || own > 1 ? own : sung;
	const split = hasBarLines ? splitAtSigns(text, line) : splitAtGroups(text, line, layout);
	if (!split.ok || times === 1) return split;
	const once = followSigns(split.value.items);
	return once.ok ? success({ ...split.value, items: [{ ...once.value, times }] }) : once;
}

/** In "C G x2 F x4" each count belongs to the chords since the last one. */
function withCountedGroups(text: string): string {
	const groups = [...text.matchAll(COUNTED_CHORDS)];
	const isAllCounted = groups.map(([group]) => group).join('') === text.trimEnd();
	return groups.length > 1 && isAllCounted
		? groups.map(([, chords, count]) => `(${chords.trim()}) ${count}`).join(' ')
		: text;
}

function splitAtSigns(text: string, line: number): Attempt<LineItems> {
	const pieces = text
		.replace(/:\|+:/g, ':| |:')
		.replace(/\|\]/g, '|')
		.replace(ENDING, '$1{$2}')
		.replace(/\|+:/g, '{|:}')
		.replace(/:\|+( +x\d+)?/g, '{:|$1}')
		.split(SIGN);
	const items: ChartItem[] = [];
	for (const [index, piece] of pieces.entries()) {
		const split = index % 2 === 0 ? splitAtBarLines(piece) : null;
		if (!split) items.push(readSign(piece, line));
		else if (split.ok) items.push(barsOn(line, split.value.bars, 1));
		else return split;
	}
	return success({ items, isLoose: false });
}

function readSign(written: string, line: number): RepeatSign {
	const numbers = (written.match(/\d+/g) ?? []).map(Number);
	if (written === '|:') return { sign: 'open', written, line };
	if (written.startsWith(':|')) return { sign: 'close', written, line, count: numbers[0] };
	const count = written.includes('-') ? Math.abs(numbers[1] - numbers[0]) + 1 : numbers.length;
	return { sign: 'ending', written, line, count };
}

/** "(C G) x2 F" is a stretch of nothing, a group with its count, and a stretch of one chord. */
function splitAtGroups(text: string, line: number, layout: BarLayout): Attempt<LineItems> {
	const pieces = text.split(REPEATED_GROUP);
	const items: ChartItem[] = [];
	let isLoose = false;
	for (const [index, piece] of pieces.entries()) {
		if (index % 3 === 2) continue;
		const split = splitWithoutBarLines(piece, layout);
		if (!split.ok) return split;
		items.push(barsOn(line, split.value.bars, index % 3 === 1 ? Number(pieces[index + 1]) : 1));
		isLoose ||= split.value.isLoose ?? false;
	}
	return success({ items, isLoose });
}

function barsOn(line: number, bars: readonly (readonly string[])[], times: number): Repeat {
	return { parts: bars.map((words) => ({ words, line })), times };
}
