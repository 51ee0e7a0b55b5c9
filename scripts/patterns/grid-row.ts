import { GRID_TICKS_A_BEAT } from '@domain/accompaniment/patterns/packed-pattern';
import type { Pattern } from '@domain/accompaniment/patterns/pattern';
import { METERS } from '@domain/theory/meter';

export const REST = '.';
const HOLD = '-';

const SWUNG_PAIR_TICKS = { eighths: GRID_TICKS_A_BEAT, sixteenths: GRID_TICKS_A_BEAT / 2 };

export type Timing = Pick<Pattern, 'timeSig' | 'swing'>;

export interface Row {
	readonly label: string;
	/** One character a cell. */
	readonly bars: readonly string[];
}

/** A cell that starts a note. */
export interface Mark {
	readonly symbol: string;
	readonly cell: number;
	readonly startTick: number;
	readonly lengthTicks: number;
}

/** `snare |.... X... .... X...|`: the spaces inside a bar are only for the eye. */
export function readRow(line: string): Row {
	const [label, ...bars] = line.replace(/\s/g, '').replace(/\|$/, '').split('|');
	if (bars.length === 0 || bars.some((bar) => bar.length !== bars[0].length)) {
		throw new Error(`the bars of "${label}" must stand between | lines and be equally long`);
	}
	return { label, bars };
}

/** A row shorter than its pattern comes round again. */
export function repeatRow(row: Row, barCount: number): Row {
	const bars = Array.from({ length: barCount }, (_, bar) => row.bars[bar % row.bars.length]);
	return { ...row, bars };
}

/** Stretches the first half of each pair to two thirds and squeezes the second into the rest. */
function swingTick(tick: number, pairTicks: number): number {
	const within = tick % pairTicks;
	return tick + Math.min(within, pairTicks - within) / 3;
}

export function marksOf({ label, bars }: Row, { timeSig, swing }: Timing): Mark[] {
	const cellsPerBeat = bars[0].length / METERS[timeSig].barBeats;
	const cellTicks = GRID_TICKS_A_BEAT / cellsPerBeat;
	if (![1, 2, 3, 4, 6, 8].includes(cellsPerBeat)) {
		throw new Error(
			`"${label}" has ${bars[0].length} cells, which do not fit a ${timeSig} bar`,
		);
	}
	// A row of triplets already lies where the swing falls.
	const swings = swing !== null && cellsPerBeat % 3 !== 0;
	const tickAt = (cell: number): number =>
		swings ? swingTick(cell * cellTicks, SWUNG_PAIR_TICKS[swing]) : cell * cellTicks;

	const cells = [...bars.join('')];
	return cells.flatMap((symbol, cell) => {
		if (symbol === REST || symbol === HOLD) return [];
		let end = cell + 1;
		// Holds at the row's start belong to its last note, tied round the repeat.
		while (cells[end % cells.length] === HOLD) end += 1;
		return [{ symbol, cell, startTick: tickAt(cell), lengthTicks: tickAt(end) - tickAt(cell) }];
	});
}
