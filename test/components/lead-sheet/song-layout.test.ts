import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { chordFace } from '@/components/chord/chord-face';
import { fittingSize } from '@/components/chord/symbol-width';
import {
	BLOCK_GAP,
	BLOCK_PADDING,
	SMALLEST_SYMBOL_SIZE,
} from '@/components/lead-sheet/row-spacing';
import { layOutSong, rowAtBeat, stretchesOf } from '@/components/lead-sheet/song-layout';
import { beatOfX, xOfBeat } from '@/components/lead-sheet/stretches';
import { plainSong } from '@/dev/plain-song';
import { songOf, withTune } from '@/test/support/songs';
import { PHONE_PAGE } from '@/test/support/timeline';
import { barNumbers } from '@domain/song/bar-range';
import { endOf, keyOf, songBeats } from '@domain/song/song';

const rowsOf = (song, page = {}) => layOutSong(song, { ...PHONE_PAGE, ...page });
const barsOf = (rows) => rows.map(barNumbers).join(' ');
const barLines = (row) => [4, 8, 12].map((beat) => Math.round(xOfBeat(stretchesOf(row), beat)));

describe('the layout of a song', () => {
	it.each([
		[8, 'a b c d', ['a b', 'c d']],
		[6, 'a b c', ['a b', 'c']],
		[12, 'a', ['a', '', '']],
		[4, 'a b c d e f g h i j', ['a b c d e f g h i j']],
	])('shares the lines of %i bars, "%s", among their rows', (bars, lines, shared) => {
		const sections = [{ name: 'Verse', bars, words: lines.replaceAll(' ', '\n\n') }];
		const rows = rowsOf(songOf('C '.repeat(bars), { sections }), { wordsUnder: 'rows' });
		expect(rows.map(({ words }) => words.text.replaceAll('\n', ' '))).toEqual(shared);
	});

	it('starts each section on a new row, under its heading', () => {
		const sections = [
			{ name: 'Intro', bars: 2 },
			{ name: 'Verse', bars: 6 },
		];
		const rows = rowsOf(songOf('C G Am F C G Am F', { sections }));
		expect(barsOf(rows)).toBe('1–2 3–6 7–8');
		expect(rows.map(({ heading }) => heading?.section.name)).toEqual([
			'Intro',
			'Verse',
			undefined,
		]);
		expect(rows.map(({ width }) => width)).toEqual([180, 360, 180]);
	});

	it('gives a melody lane only to the rows in which a note sounds', () => {
		const song = withTune(songOf('C G Am F '.repeat(4)), [[31, 2, 64]]);
		expect(rowsOf(song).map(({ hasMelody }) => hasMelody)).toEqual([false, true, true, false]);
	});

	it.each([
		['', 0],
		['one line\n\n  and another \n', 2],
		['la '.repeat(30), 2],
		['밤'.repeat(30), 2],
		['la\n'.repeat(600), 8],
	])('keeps room for the words %#', (words, lines) => {
		const [row] = rowsOf(songOf('C', { sections: [{ name: 'Verse', bars: 1, words }] }));
		expect(row.rulerTop - row.top).toBe(44 + 20 * lines);
	});

	it('moves bar lines only for a crowded bar, and then holds fewer bars', () => {
		expect(barLines(rowsOf(songOf('C | F G | Am | F'))[0])).toEqual([90, 180, 270]);
		const [first, second] = barLines(rowsOf(songOf('C | Dm7 G7 Em7 A7 | Am | F'))[0]);
		expect(second - first).toBeGreaterThan(2 * first);
		expect(barsOf(rowsOf(songOf('Dm7 G7 Em7 A7 | '.repeat(4) + 'C | F | G | C')))).toBe(
			'1–2 3–4 5–8',
		);
	});

	it('holds as many bars in a row as the zoom asks for', () => {
		expect(barsOf(rowsOf(songOf('C G Am'), { barsPerRow: 2 }))).toBe('1–2 3');
	});

	it('shows every beat once and every symbol whole, however crowded the song', () => {
		const chord = fc.record({
			root: fc.nat(11),
			quality: fc.constantFrom('maj', 'm7', 'm7b5', 'maj9', '7sus4'),
			bass: fc.option(fc.nat(11), { freq: 2 }),
		});
		const entry = fc.record({
			chord: fc.option(chord),
			beats: fc.constantFrom(0.5, 0.5, 0.5, 1, 1.5, 4, 9),
		});
		const charts = fc.array(entry, { minLength: 1, maxLength: 60, size: 'max' });
		const property = (chart, timeSig, width) => {
			const song = plainSong(chart, { timeSig });
			const rows = rowsOf(song, { width });
			expect([...rows.map(({ startBeat }) => startBeat), songBeats(song)]).toEqual([
				0,
				...rows.map(endOf),
			]);
			for (const row of rows) {
				const xOf = (beat) => xOfBeat(stretchesOf(row), beat);
				expect(xOf(endOf(row))).toBeLessThan(width + 0.01);
				for (const part of row.parts.filter(({ block }) => block.chord)) {
					const { symbol } = chordFace(part.block.chord, keyOf(song));
					const room =
						Math.round(xOf(endOf(part)) - xOf(part.startBeat)) -
						BLOCK_GAP -
						2 * BLOCK_PADDING;
					expect(fittingSize(symbol, room, 19)).toBeGreaterThanOrEqual(
						SMALLEST_SYMBOL_SIZE,
					);
					expect(beatOfX(stretchesOf(row), xOf(part.startBeat))).toBeCloseTo(
						part.startBeat,
					);
					expect(rowAtBeat(rows, part.startBeat)).toBe(row);
				}
			}
		};
		fc.assert(
			fc.property(
				charts,
				fc.constantFrom('4/4', '3/4', '6/8'),
				fc.constantFrom(288, 358, 608),
				property,
			),
			{ seed: 13, numRuns: 150 },
		);
	});
});
