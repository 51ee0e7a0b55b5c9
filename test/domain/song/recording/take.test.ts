import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seededRandom } from '@/dev/seeded-random';
import { tuneOf } from '@/test/support/song-text';
import { looping, songAt120, withTune } from '@/test/support/songs';
import { QUANTIZE_GRIDS, type Quantize } from '@domain/settings';
import { deleteLastTake } from '@domain/song/edits/melody-edits';
import { quantizeBeat, type Swing } from '@domain/song/recording/quantize';
import { addTake, placeTap } from '@domain/song/recording/take';
import { endOf } from '@domain/song/song';

const song = songAt120('C G Am F C G');
const { newId } = seededRandom(7);
const rules = (grid: Quantize, fromBeat = 0, swing: Swing = 'straight') => ({
	fromBeat,
	grid,
	swingAt: () => swing,
});
const tap = (downBeat: number, upBeat: number) => ({ pitch: 60, downBeat, upBeat });
const record = (start: typeof song, startBeat: number, lengthBeats = 1) =>
	addTake(start, [{ pitch: 60, startBeat, lengthBeats }], newId, 0);

describe('quantizing', () => {
	it.each([
		[0.97, '1/16', 'straight', 1],
		[-0.05, '1/16', 'straight', 0],
		[2.3, '1/16', 'straight', 2.25],
		[2.3, '1/8', 'straight', 2.5],
		[2.3, 'off', 'straight', 2.3],
		[0.3, '1/8', 'eighths', 0],
		[0.8, '1/8', 'eighths', 2 / 3],
		[0.3, '1/16', 'eighths', 1 / 3],
		[0.75, '1/16', 'sixteenths', 5 / 6],
	] as const)('moves %f at %s, %s, to %f', (beat, grid, swing, line) => {
		expect(quantizeBeat(beat, grid, swing)).toBe(line);
	});
});

describe('a tap', () => {
	it('lasts at least one step of the grid', () => {
		expect(placeTap(song, tap(0.9, 0.95), rules('1/8'))).toMatchObject({
			startBeat: 1,
			lengthBeats: 0.5,
		});
	});

	it('just before the first beat lands on it, even unquantized', () => {
		expect(placeTap(song, tap(7.8, 9), rules('off', 8))).toMatchObject({
			startBeat: 8,
			lengthBeats: 1,
		});
	});

	it("just before a loop's end lands on its start, and keeps its length", () => {
		expect(placeTap(looping(song, 1, 2), tap(7.95, 10), rules('1/16', 4))).toMatchObject({
			startBeat: 4,
			lengthBeats: 2,
		});
	});

	it('always lies inside the loop that it was played in', () => {
		const beats = fc.double({ min: 0, max: 40, noNaN: true });
		const feels = fc.constantFrom('straight', 'eighths', 'sixteenths');
		const property = fc.property(
			beats,
			beats,
			fc.constantFrom(...QUANTIZE_GRIDS),
			feels,
			(at, held, grid, swing) => {
				const note = placeTap(
					looping(song, 1, 3),
					tap(4 + at, 4 + at + held),
					rules(grid, 4, swing),
				)!;
				expect(note.startBeat).toBeGreaterThanOrEqual(4);
				expect(note.lengthBeats).toBeGreaterThan(0);
				expect(endOf(note)).toBeLessThanOrEqual(12);
			},
		);
		fc.assert(property, { seed: 1, numRuns: 500 });
	});
});

describe('a take', () => {
	it('does not grow the song for a note that only rings past its end', () => {
		const recorded = record(song, 23, 3);
		expect([recorded.bars, tuneOf(recorded)]).toEqual([6, [[23, 1, 60]]]);
	});

	it('grows the song to the end of the phrase that holds its last note', () => {
		expect([24, 31.75, 32].map((beat) => record(song, beat).bars)).toEqual([8, 8, 12]);
	});

	it.each([
		['a sixteenth late', 0.25, '0,0.25,60 0.25,1,60'],
		['exactly', 0, '0,1,60'],
	])('that doubles an earlier one %s leaves it as recorded once deleted', (_, late, heard) => {
		const first = withTune(song, [[0, 4, 60]]);
		const second = record(first, late);
		expect(tuneOf(second).join(' ')).toBe(heard);
		expect(deleteLastTake(second, newId)).toEqual(first);
	});
});
