import { range } from '@domain/numbers';

/** The rows that show, with `end` left out. */
export interface RowsInView {
	readonly first: number;
	readonly end: number;
}

export interface DrawnRow {
	readonly index: number;
	/** A row is first drawn with its chords alone. */
	readonly whole: boolean;
}

const SPARE_ROWS = 2;

/**
 * One step toward drawing the rows in view and a few either side. The chords in view come first,
 * then the rest of their rows. Gives the same list when nothing is missing.
 */
export function drawOneMore(
	drawn: readonly DrawnRow[],
	{ first, end }: RowsInView,
	rowCount: number,
	chordsOnly = false,
): readonly DrawnRow[] {
	const spare = range(0, SPARE_ROWS).flatMap((step) => [end + step, first - 1 - step]);
	const stages = chordsOnly ? [false] : [false, true];
	const wanted = [range(first, end), spare]
		.flatMap((rows) => stages.flatMap((whole) => rows.map((index) => ({ index, whole }))))
		.filter(({ index }) => index >= 0 && index < rowCount);
	const next = wanted.find(
		({ index, whole }) => !drawn.some((row) => row.index === index && (row.whole || !whole)),
	);
	if (!next) return drawn;
	const kept = drawn.filter(
		({ index }) => index !== next.index && wanted.some((row) => row.index === index),
	);
	return [...kept, next].sort((a, b) => a.index - b.index);
}
