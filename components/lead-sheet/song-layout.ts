import { TOUCH_TARGET } from '@/lib/theme/shapes';
import { memoiseWeakly } from '@domain/memoise';
import { barsOfSpan } from '@domain/song/bar-range';
import {
	allBars,
	endOf,
	spanOfBars,
	type BarRange,
	type Section,
	type Song,
	type Span,
} from '@domain/song/song';
import { hasNotesIn, indexFrom, spanBetween } from '@domain/song/spans';
import type { Beats } from '@domain/units';
import { blockParts, spaceRow, type BlockPart } from './row-spacing';
import { firstWords, NO_WORDS, sungLines, wordsDuring, type ShownWords } from './shown-words';
import { leastWidth, type Stretch } from './stretches';

const TOP_MARGIN = 6;
export const HEADING_HEIGHT = TOUCH_TARGET;
/** Of a heading that is only a name, with nothing to tap. */
const NAME_HEIGHT = 30;
export const RULER_HEIGHT = 24;
export const CHORD_LANE_HEIGHT = 50;
export const MELODY_TOP = RULER_HEIGHT + CHORD_LANE_HEIGHT + 4;
export const MELODY_LANE_HEIGHT = TOUCH_TARGET;
export const WORDS_GAP = 6;

export interface Page {
	readonly width: number;
	/** The most that a row holds: a power of two. */
	readonly barsPerRow: number;
	/** A section's first lines of words go under its heading, or all of them under its rows. */
	readonly wordsUnder: 'headings' | 'rows';
	readonly wordsFont: { readonly fontSize: number; readonly lineHeight: number };
}

export interface Heading {
	/** Null over a song with no sections. */
	readonly section: Section | null;
	readonly words: ShownWords;
}

interface Line extends Span {
	readonly parts: readonly BlockPart[];
	readonly width: number;
}

/** Bar numbers over a chord lane, with a heading above if a section starts, and any melody and words below. */
export interface Row extends Line, BarRange, Pick<Song, 'timeSig'> {
	readonly heading: Heading | null;
	readonly hasMelody: boolean;
	readonly words: ShownWords;
	readonly top: number;
	readonly rulerTop: number;
	readonly lanesBottom: number;
	readonly bottom: number;
}

/** A bar too crowded for a row of its own runs on in the next. */
function wrapBar(parts: readonly BlockPart[], width: number): Line[] {
	if (parts.length === 1 || leastWidth(parts) <= width)
		return [
			{ ...spanBetween(parts[0].startBeat, endOf(parts[parts.length - 1])), parts, width },
		];
	const half = Math.ceil(parts.length / 2);
	return [parts.slice(0, half), parts.slice(half)].flatMap((some) => wrapBar(some, width));
}

/** Bars whose symbols do not fit one row take two, so that phrases still start at the left. */
function wrap(song: Song, bars: BarRange, barsPerRow: number, width: number): Line[] {
	const lines: Line[] = [];
	for (let fromBar = bars.fromBar; fromBar < bars.toBar; fromBar += barsPerRow) {
		const toBar = Math.min(bars.toBar, fromBar + barsPerRow);
		const span = spanOfBars(song, { fromBar, toBar });
		const parts = blockParts(song, span);
		const least = leastWidth(parts);
		const usual = (width * (toBar - fromBar)) / barsPerRow;
		if (least <= width) lines.push({ ...span, parts, width: Math.max(usual, least) });
		else if (barsPerRow === 1) lines.push(...wrapBar(parts, width));
		else lines.push(...wrap(song, { fromBar, toBar }, barsPerRow / 2, width));
	}
	return lines;
}

/** The song wrapped into rows like a lead sheet. Each section starts a row. */
export function layOutSong(song: Song, { width, barsPerRow, wordsUnder, wordsFont }: Page): Row[] {
	const lineEms = width / wordsFont.fontSize;
	const wordsHeight = ({ lines }: ShownWords): number => Math.ceil(lines * wordsFont.lineHeight);
	const rows: Row[] = [];
	for (const section of song.sections.length > 0 ? song.sections : [null]) {
		const bars = section ?? allBars(song);
		const sung = sungLines(section?.words ?? '');
		const opening = wordsUnder === 'headings' ? firstWords(sung, lineEms) : NO_WORDS;
		const headingHeight =
			wordsUnder === 'headings' ? HEADING_HEIGHT + wordsHeight(opening) : NAME_HEIGHT;
		wrap(song, bars, barsPerRow, width).forEach((line, index) => {
			const top = rows.at(-1)?.bottom ?? TOP_MARGIN;
			const rulerTop = top + (index === 0 ? headingHeight : 0);
			const hasMelody = hasNotesIn(song, line);
			const words =
				wordsUnder === 'rows'
					? wordsDuring(line, spanOfBars(song, bars), sung, lineEms)
					: NO_WORDS;
			const lanes = hasMelody
				? MELODY_TOP + MELODY_LANE_HEIGHT
				: RULER_HEIGHT + CHORD_LANE_HEIGHT;
			rows.push({
				...line,
				...barsOfSpan(song, line),
				timeSig: song.timeSig,
				heading: index === 0 ? { section, words: opening } : null,
				hasMelody,
				words,
				top,
				rulerTop,
				lanesBottom: rulerTop + lanes,
				bottom: rulerTop + lanes + (words.lines > 0 ? WORDS_GAP + wordsHeight(words) : 0),
			});
		});
	}
	return rows;
}

/** Worked out only for the rows that are drawn. */
export const stretchesOf = memoiseWeakly((row: Row): Stretch[] =>
	spaceRow(row, row, row.parts, row.width),
);

export function heightOf(rows: readonly Row[]): number {
	return rows[rows.length - 1].bottom;
}

/** The last row, for a beat past the song's end. */
export function rowAtBeat(rows: readonly Row[], beat: Beats): Row {
	const index = indexFrom(rows, beat);
	return rows[rows[index]?.startBeat === beat ? index : Math.max(0, index - 1)];
}

/** The index of the row at a height, or of the nearest one. */
export function rowIndexAt(rows: readonly Row[], y: number): number {
	return Math.max(
		0,
		rows.findLastIndex(({ top }) => top <= y),
	);
}
