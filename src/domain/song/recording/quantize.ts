import equal from 'fast-deep-equal';
import type { Quantize } from '../../settings';
import type { Beats } from '../../units';
import { snapToTick, TICKS_A_BEAT } from '../ticks';

export type Swing = 'straight' | 'eighths' | 'sixteenths';

/** Where a grid's lines fall inside one beat, by the notes that swing. */
const GRID_LINES: Readonly<Record<Exclude<Quantize, 'off'>, Record<Swing, readonly Beats[]>>> = {
	'1/8': { straight: [0, 1 / 2], eighths: [0, 2 / 3], sixteenths: [0, 1 / 2] },
	'1/16': {
		straight: [0, 1 / 4, 1 / 2, 3 / 4],
		// The shuffle's triplets, and a line between them so that even sixteenths stay four notes.
		eighths: [0, 1 / 3, 1 / 2, 2 / 3],
		sixteenths: [0, 1 / 3, 1 / 2, 5 / 6],
	},
};

const SHORTEST_FREE_NOTE: Beats = 1 / 8;

function linesAround(beat: Beats, lines: readonly Beats[]): Beats[] {
	return [...lines, 1].map((line) => Math.floor(beat) + line);
}

export function gridSwings(grid: Quantize, swing: Swing): boolean {
	return grid !== 'off' && !equal(GRID_LINES[grid][swing], GRID_LINES[grid].straight);
}

/** The nearest grid line: at 1/16, 0.97 gives 1. */
export function quantizeBeat(beat: Beats, grid: Quantize, swing: Swing): Beats {
	if (grid === 'off') return snapToTick(beat);
	return linesAround(beat, GRID_LINES[grid][swing]).reduce((nearest, line) =>
		Math.abs(line - beat) < Math.abs(nearest - beat) ? line : nearest,
	);
}

/** Where the shortest note that starts on this grid line ends. */
export function earliestEnd(startBeat: Beats, grid: Quantize, swing: Swing): Beats {
	if (grid === 'off') return startBeat + SHORTEST_FREE_NOTE;
	return Math.min(
		...linesAround(startBeat, GRID_LINES[grid][swing]).filter((line) => line > startBeat),
	);
}

/** The grid line just after a beat, or just before it. With no grid, a sixteenth away. */
export function adjacentLine(beat: Beats, direction: 1 | -1, grid: Quantize, swing: Swing): Beats {
	if (grid === 'off') return beat + direction / 4;
	const past = beat + direction / TICKS_A_BEAT / 2;
	const ahead = linesAround(past, GRID_LINES[grid][swing]).filter(
		(line) => (line - past) * direction > 0,
	);
	return direction > 0 ? Math.min(...ahead) : Math.max(...ahead);
}
