import { clamp } from '@domain/numbers';
import type { Pitch } from '@domain/units';

/** An eighth note is half of this: the narrowest that a finger hits reliably. */
export const BEAT_WIDTH = 52;
export const ROW_HEIGHT = 34;
export const ROW_NAMES_WIDTH = 44;

export const BAR_NUMBERS_HEIGHT = 18;
/** The bar numbers and the chords, which stay above the rows. */
export const CHORDS_HEIGHT = BAR_NUMBERS_HEIGHT + 48;

/** The row at a distance from the top of the grid, or the nearest. */
export function pitchAt(rows: readonly Pitch[], y: number): Pitch {
	return rows[clamp(Math.floor(y / ROW_HEIGHT), 0, rows.length - 1)];
}
