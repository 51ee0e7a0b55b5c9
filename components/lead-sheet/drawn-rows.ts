import { range } from '@domain/numbers';

/** The rows that show, with `end` left out. */
export interface RowsInView {
	readonly first: number;
	readonly end: number;
}

const SPARE_ROWS = 2;

/**
 * One step toward drawing the rows in view and a few either side: adds the most needed row and
 * drops those out of reach. Gives the same list when nothing is missing.
 */
export function drawOneMore(
	drawn: readonly number[],
	{ first, end }: RowsInView,
	rowCount: number,
): readonly number[] {
	const spare = range(0, SPARE_ROWS).flatMap((step) => [end + step, first - 1 - step]);
	const wanted = [...range(first, end), ...spare].filter((row) => row >= 0 && row < rowCount);
	const missing = wanted.find((row) => !drawn.includes(row));
	if (missing === undefined) return drawn;
	return [...drawn.filter((row) => wanted.includes(row)), missing].sort((a, b) => a - b);
}
