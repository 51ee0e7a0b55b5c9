import { range } from '@domain/numbers';
import type { BarRange } from '@domain/song/song';

/** Bars a row, from the widest view to the closest. */
export const ZOOMS = [4, 2, 1] as const;
export type BarsPerRow = (typeof ZOOMS)[number];

export const RULER_HEIGHT = 44;
export const BAR_NUMBER_HEIGHT = 22;
export const CHORD_LANE_HEIGHT = 60;
export const MELODY_TOP = RULER_HEIGHT + CHORD_LANE_HEIGHT;

/** A closer view spreads the pitches too. */
export const MELODY_LANE_HEIGHTS: Readonly<Record<BarsPerRow, number>> = { 4: 48, 2: 76, 1: 112 };

export function rowHeight(barsPerRow: BarsPerRow): number {
	return MELODY_TOP + MELODY_LANE_HEIGHTS[barsPerRow];
}

export function rowsOf(songBars: number, barsPerRow: BarsPerRow): BarRange[] {
	return range(0, Math.ceil(songBars / barsPerRow)).map((row) => ({
		fromBar: row * barsPerRow,
		toBar: Math.min(songBars, (row + 1) * barsPerRow),
	}));
}
