import { chordFace } from '@/components/chord/chord-face';
import { emWidth } from '@/components/chord/fit-text';
import { range, sum } from '@domain/numbers';
import { barsOfSpan } from '@domain/song/bar-range';
import { blocksIn, type Block } from '@domain/song/blocks';
import { endOf, keyOf, spanOfBar, type Song, type Span } from '@domain/song/song';
import { spanBetween } from '@domain/song/spans';
import type { Beats } from '@domain/units';

export const BLOCK_GAP = 4;
export const BLOCK_PADDING = 4;
export const SMALLEST_SYMBOL_SIZE = 13;
const NARROWEST_BLOCK = 36;

/** The part of a block that lies in one row. */
export interface BlockPart extends Span {
	readonly block: Block;
	/** The least width that shows its whole symbol and takes a finger. */
	readonly least: number;
}

/** A stretch of a row across which time runs evenly. */
export interface Stretch extends Span {
	readonly left: number;
	readonly width: number;
}

type Claim = Pick<BlockPart, 'lengthBeats' | 'least'>;

function overlap(a: Span, b: Span): Span {
	return spanBetween(Math.max(a.startBeat, b.startBeat), Math.min(endOf(a), endOf(b)));
}

export function blockParts(song: Song, span: Span): BlockPart[] {
	const key = keyOf(song);
	return blocksIn(song, span).map((block) => {
		const ems = block.chord ? emWidth(chordFace(block.chord, key).symbol) : 0;
		const needed = Math.ceil(ems * SMALLEST_SYMBOL_SIZE) + 2 * BLOCK_PADDING + BLOCK_GAP;
		return { ...overlap(block, span), block, least: Math.max(NARROWEST_BLOCK, needed) };
	});
}

export function leastWidth(claims: readonly Claim[]): number {
	return sum(claims.map(({ least }) => least));
}

/** Shares a width by length, except that none gets less than its least. */
function shareOut(width: number, claims: readonly Claim[]): number[] {
	let roomy = claims;
	for (;;) {
		const spare = width - leastWidth(claims) + leastWidth(roomy);
		const beatWidth = spare / sum(roomy.map(({ lengthBeats }) => lengthBeats));
		const still = roomy.filter(({ lengthBeats, least }) => lengthBeats * beatWidth >= least);
		if (still.length === roomy.length || still.length === 0)
			return claims.map(({ lengthBeats, least }) => Math.max(least, lengthBeats * beatWidth));
		roomy = still;
	}
}

/** Shares a row among its bars and then each bar among its blocks, so bar lines move only if they must. */
export function spaceRow(
	song: Pick<Song, 'timeSig'>,
	span: Span,
	parts: readonly BlockPart[],
	width: number,
): Stretch[] {
	const { fromBar, toBar } = barsOfSpan(song, span);
	const bars = range(fromBar, toBar).map((bar) => {
		const inBar = overlap(spanOfBar(song, bar), span);
		const pieces = parts.flatMap((part) => {
			const piece = overlap(part, inBar);
			const share = piece.lengthBeats / part.lengthBeats;
			return share > 0 ? { ...piece, least: part.least * share } : [];
		});
		return { ...inBar, pieces, least: leastWidth(pieces) };
	});
	const widths = shareOut(width, bars).flatMap((barWidth, index) =>
		shareOut(barWidth, bars[index].pieces),
	);
	return bars
		.flatMap(({ pieces }) => pieces)
		.map((piece, index) => ({
			...piece,
			left: sum(widths.slice(0, index)),
			width: widths[index],
		}));
}

export function xOfBeat(stretches: readonly Stretch[], beat: Beats): number {
	const { left, width, startBeat, lengthBeats } =
		stretches.findLast((stretch) => stretch.startBeat <= beat) ?? stretches[0];
	return left + ((beat - startBeat) / lengthBeats) * width;
}

export function beatOfX(stretches: readonly Stretch[], x: number): Beats {
	const { left, width, startBeat, lengthBeats } =
		stretches.findLast((stretch) => stretch.left <= x) ?? stretches[0];
	return startBeat + ((x - left) / width) * lengthBeats;
}
