import { chordFace } from '@/components/chord/chord-face';
import { emWidth } from '@/components/chord/symbol-width';
import { range } from '@domain/numbers';
import { barsOfSpan } from '@domain/song/bar-range';
import { blocksIn, type Block } from '@domain/song/blocks';
import { keyOf, spanOfBar, type Song, type Span } from '@domain/song/song';
import { overlapOf } from '@domain/song/spans';
import { leastWidth, shareOut, type Claim, type Stretch } from './stretches';

export const BLOCK_GAP = 4;
export const BLOCK_PADDING = 4;
export const SMALLEST_SYMBOL_SIZE = 13;
const NARROWEST_BLOCK = 36;

/** The part of a block that lies in one row. Its least width shows its whole symbol. */
export interface BlockPart extends Claim {
	readonly block: Block;
}

export function blockParts(song: Song, span: Span): BlockPart[] {
	const key = keyOf(song);
	return blocksIn(song, span).map((block) => {
		const ems = block.chord ? emWidth(chordFace(block.chord, key).symbol) : 0;
		const needed = Math.ceil(ems * SMALLEST_SYMBOL_SIZE) + 2 * BLOCK_PADDING + BLOCK_GAP;
		return { ...overlapOf(block, span), block, least: Math.max(NARROWEST_BLOCK, needed) };
	});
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
		const inBar = overlapOf(spanOfBar(song, bar), span);
		const pieces = parts.flatMap((part) => {
			const piece = overlapOf(part, inBar);
			const share = piece.lengthBeats / part.lengthBeats;
			return share > 0 ? { ...piece, least: part.least * share } : [];
		});
		return { ...inBar, pieces, least: leastWidth(pieces) };
	});
	return shareOut(bars, width).flatMap((bar) => shareOut(bar.pieces, bar.width, bar.left));
}
