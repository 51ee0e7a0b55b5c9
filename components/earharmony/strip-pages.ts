import { chordFace, type ChordFace } from '@/components/chord/chord-face';
import { emWidth } from '@/components/chord/symbol-width';
import { phrasesIn } from '@domain/harmony/versions/repeats';
import { isChanged, type Variant } from '@domain/harmony/versions/variant';
import { sum } from '@domain/numbers';
import { barCount } from '@domain/song/bar-range';
import { blocksIn } from '@domain/song/blocks';
import { keyOf, spanOfBars, type BarRange, type Song, type Span } from '@domain/song/song';
import { overlapOf } from '@domain/song/spans';

export const TILE_GAP = 3;
export const TILE_PADDING = 4;
const SMALLEST_SYMBOL = 10;

export interface StripTile extends Span {
	/** Null for a rest. */
	readonly face: ChordFace | null;
	readonly isNew: boolean;
	readonly width: number;
}

export interface StripPage extends BarRange {
	readonly tiles: readonly StripTile[];
}

/** Each tile has room for its name, and the rest of the width goes by length. */
function pagesOf(
	song: Song,
	variant: Pick<Variant, 'chords'>,
	bars: BarRange,
	width: number,
): StripPage[] {
	const span = spanOfBars(song, bars);
	const tiles = blocksIn({ chords: variant.chords, timeSig: song.timeSig }, span).map((block) => {
		const face = block.chord && chordFace(block.chord, keyOf(song));
		return {
			...overlapOf(block, span),
			face,
			isNew: block.chord !== null && isChanged(song, block.chord),
			width: emWidth(face?.symbol ?? '') * SMALLEST_SYMBOL + TILE_PADDING + TILE_GAP,
		};
	});
	const spare = width - sum(tiles.map((tile) => tile.width));
	if (spare < 0 && barCount(bars) > 1) {
		return phrasesIn(song, bars, Math.ceil(barCount(bars) / 2)).flatMap((half) =>
			pagesOf(song, variant, half, width),
		);
	}
	const wanted = (tile: StripTile): number =>
		Math.max(1, (width * tile.lengthBeats) / span.lengthBeats - tile.width);
	const total = sum(tiles.map(wanted));
	return [
		{
			...bars,
			tiles: tiles.map((tile) => ({
				...tile,
				width: tile.width + (spare * wanted(tile)) / total,
			})),
		},
	];
}

/** A page for each phrase, or for less of it where its chords' names would not fit. */
export function stripPages(
	song: Song,
	variant: Pick<Variant, 'chords'>,
	bars: BarRange,
	width: number,
): StripPage[] {
	return phrasesIn(song, bars).flatMap((phrase) => pagesOf(song, variant, phrase, width));
}
