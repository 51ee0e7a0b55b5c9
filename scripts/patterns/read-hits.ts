import { DRUM_NOTES } from '@domain/accompaniment/instrument';
import { GRID_TICKS_A_BEAT, type StepSound } from '@domain/accompaniment/patterns/packed-pattern';
import type { Part } from '@domain/song/song';
import { marksOf, REST, type Mark, type Row, type Timing } from './grid-row';
import {
	BASS_SYMBOLS,
	HARMONY_SYMBOLS,
	meaningOf,
	NORMAL_TOUCH,
	oneOf,
	PUSH,
	REGISTERS,
	TOUCHES,
	type PitchedSound,
} from './notation';

export interface Hit extends Pick<Mark, 'startTick' | 'lengthTicks'> {
	readonly velocity: number;
	readonly sound: StepSound;
}

/** A drum rings out by itself; this only sets how long its note looks in a MIDI editor. */
const DRUM_TICKS = GRID_TICKS_A_BEAT / 4;

/** The rows that say how the notes above them are played, and the symbols that each takes. */
const DIRECTIONS: Readonly<Record<string, readonly string[]>> = {
	touch: Object.keys(TOUCHES),
	push: [PUSH],
};

function drumHits(rows: readonly Row[], timing: Timing): Hit[] {
	return rows.flatMap((row) =>
		marksOf(row, timing).map(({ symbol, startTick, lengthTicks }) => ({
			startTick,
			lengthTicks: Math.min(lengthTicks, DRUM_TICKS),
			velocity: meaningOf(symbol, TOUCHES),
			sound: { kind: 'drum' as const, note: meaningOf<number>(row.label, DRUM_NOTES) },
		})),
	);
}

/** The symbols of the `touch` or `push` row, by the tick of the notes that they stand under. */
function directions(label: string, rows: readonly Row[], timing: Timing): Map<number, string> {
	const marksIn = (wanted: (row: Row) => boolean): Mark[] =>
		rows.filter(wanted).flatMap((row) => marksOf(row, timing));
	const noteTicks = marksIn((row) => row.label in REGISTERS).map((mark) => mark.startTick);
	return new Map(
		marksIn((row) => row.label === label).map(({ symbol, cell, startTick }) => {
			if (!noteTicks.includes(startTick)) {
				throw new Error(
					`cell ${cell + 1} of "${label}" is under no note; write ${REST} there`,
				);
			}
			return [startTick, oneOf(symbol, DIRECTIONS[label])];
		}),
	);
}

function pitchedHits(
	rows: readonly Row[],
	timing: Timing,
	symbols: Readonly<Record<string, PitchedSound>>,
): Hit[] {
	const touches = directions('touch', rows, timing);
	const pushes = directions('push', rows, timing);
	const noteRows = rows.filter((row) => !(row.label in DIRECTIONS));
	return noteRows.flatMap((row) =>
		marksOf(row, timing).map(({ symbol, startTick, lengthTicks }) => {
			const sound = meaningOf(symbol, symbols);
			const octave = meaningOf(row.label, REGISTERS) + (sound.octave ?? 0);
			return {
				startTick,
				lengthTicks,
				velocity: TOUCHES[touches.get(startTick) ?? NORMAL_TOUCH],
				// What is undefined stays out of the bundle.
				sound: {
					...sound,
					octave: octave || undefined,
					push: pushes.has(startTick) || undefined,
				},
			};
		}),
	);
}

/** Every note of a pattern's rows, in time order. */
export function readHits(part: Part, rows: readonly Row[], timing: Timing): Hit[] {
	const hits =
		part === 'drums'
			? drumHits(rows, timing)
			: pitchedHits(rows, timing, part === 'bass' ? BASS_SYMBOLS : HARMONY_SYMBOLS);
	return hits.sort((a, b) => a.startTick - b.startTick);
}
