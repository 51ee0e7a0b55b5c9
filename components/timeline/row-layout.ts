import type { Lane, PitchRange } from '@/components/chord/lane-geometry';
import { spanOfBars, type BarRange } from '@domain/song/song';
import type { TimeSig } from '@domain/theory/meter';

/** Bars a row, from the widest view to the closest. */
export const ZOOMS = [4, 2, 1] as const;
export type BarsPerRow = (typeof ZOOMS)[number];

export const RULER_HEIGHT = 44;
export const BAR_NUMBER_HEIGHT = 22;
export const CHORD_LANE_HEIGHT = 60;
export const MELODY_TOP = RULER_HEIGHT + CHORD_LANE_HEIGHT;

/** A closer view spreads the pitches too. */
const MELODY_LANE_HEIGHTS: Readonly<Record<BarsPerRow, number>> = { 4: 48, 2: 76, 1: 112 };

export function rowHeight(barsPerRow: BarsPerRow): number {
	return MELODY_TOP + MELODY_LANE_HEIGHTS[barsPerRow];
}

export function barsOfRow(row: number, barsPerRow: BarsPerRow, songBars: number): BarRange {
	return { fromBar: row * barsPerRow, toBar: Math.min(songBars, (row + 1) * barsPerRow) };
}

export function laneOf(
	bars: BarRange,
	timeSig: TimeSig,
	barsPerRow: BarsPerRow,
	barWidth: number,
	pitches: PitchRange,
): Lane {
	return {
		...pitches,
		span: spanOfBars({ timeSig }, bars),
		width: (bars.toBar - bars.fromBar) * barWidth,
		height: MELODY_LANE_HEIGHTS[barsPerRow],
	};
}
