import { describe, expect, it } from 'vitest';
import { readGenre } from '@/scripts/patterns/read-genre';
import { unpackPattern, unpackSteps } from '@domain/accompaniment/patterns/packed-pattern';

const read = (settings, ...rows) =>
	unpackPattern(
		readGenre(['[ska] Ska, 150 BPM', '', '[ska-one] One', settings, ...rows].join('\n'))
			.patterns[0],
	);
const drums = (...rows) => read('drums, standard_kit, 4/4', ...rows);
const bass = (...rows) => read('bass, upright_bass, 4/4', ...rows);
const offsets = (pattern) => pattern.steps.map((step) => step.beatOffset);

describe('a genre file', () => {
	it('gives its genre and its patterns, whatever its comments and line endings', () => {
		const text = [
			'[ska] Two-tone ska, 150 BPM',
			'',
			'# A remark on its own',
			'',
			'# and one on a pattern',
			'[ska-drums] Rude boy',
			'drums, standard_kit, 6/8',
			'kick |X.. ...|',
			'',
		].join('\r\n');
		const { genre, patterns } = readGenre(text);
		expect(genre).toEqual({ id: 'ska', name: 'Two-tone ska', tempo: 150 });
		expect(patterns.map(unpackPattern)).toEqual([
			{
				id: 'ska-drums',
				name: 'Rude boy',
				genre: 'ska',
				part: 'drums',
				instrument: 'standard_kit',
				timeSig: '6/8',
				swing: null,
				lengthBeats: 3,
				steps: [
					{ beatOffset: 0, kind: 'drum', note: 36, lengthBeats: 0.25, velocity: 110 },
				],
			},
		]);
	});

	it('gives a fill for each bar of a set of fills', () => {
		const fillsIn = (...rows) =>
			readGenre(['[ska] Ska, 150 BPM', '', 'fills, 3/4, swung eighths', ...rows].join('\n'))
				.fills;
		const fills = fillsIn('snare |.. .. xx|.. x. ..|', 'kick |. . .|. . x|');
		expect(fills.map((fill) => offsets({ steps: unpackSteps(fill) }))).toEqual([
			[2, 8 / 3],
			[1, 2],
		]);
		expect(() => fillsIn('snare |. . x|. x x|', 'kick |. . x|')).toThrow('a bar for each fill');
	});

	it('needs its heading', () => {
		expect(() => readGenre('')).toThrow('should read like "[pop] Pop, 104 BPM"');
	});
});

describe('a grid', () => {
	it('divides each bar evenly among its cells', () => {
		expect(offsets(drums('kick |. x . .|'))).toEqual([1]);
		expect(offsets(drums('kick |.. .x .. ..|'))).toEqual([1.5]);
		expect(offsets(drums('kick |... .x. ... ...|'))).toEqual([4 / 3]);
		expect(offsets(drums('kick |.... ...x .... ....|'))).toEqual([1.75]);
	});

	it('repeats a one-bar row under a two-bar one, in time order', () => {
		const pattern = drums('kick |x . . .|', 'snare |. x . .|. . x .|');
		expect(pattern.lengthBeats).toBe(8);
		expect(offsets(pattern)).toEqual([0, 1, 4, 6]);
	});

	it('scales its four touches by its level, up to the hardest that MIDI has', () => {
		const velocities = (level) =>
			read(`drums, standard_kit, 4/4, level ${level}%`, 'snare |X x o g|').steps.map(
				(step) => step.velocity,
			);
		expect(velocities(50)).toEqual([55, 47, 38, 25]);
		expect(velocities(120)).toEqual([127, 113, 91, 60]);
	});

	it('writes swing into the offsets and lengths, and leaves triplets where they are', () => {
		const eighths = read('bass, upright_bass, 4/4, swung eighths', 'play |11 .. .. ..|');
		expect(eighths.steps).toMatchObject([
			{ beatOffset: 0, lengthBeats: 2 / 3 },
			{ beatOffset: 2 / 3, lengthBeats: 1 / 3 },
		]);
		const swung = (swing, row) => offsets(read(`drums, brush_kit, 3/4, swung ${swing}`, row));
		expect(swung('sixteenths', 'hat |xxxx .... ....|')).toEqual([0, 1 / 3, 1 / 2, 5 / 6]);
		expect(swung('eighths', 'hat |xxx ... ...|')).toEqual([0, 1 / 3, 2 / 3]);
	});

	it('holds, accents and pushes notes, and ties the last one round the repeat', () => {
		const { steps } = bass('play  |-. 3- v/ .8|', 'touch |.. X. .. ..|', 'push  |.. .. .. .>|');
		expect(steps).toEqual([
			{ beatOffset: 1, kind: 'chordTone', n: 1, lengthBeats: 1, velocity: 110 },
			{ beatOffset: 2, kind: 'fifth', octave: -1, lengthBeats: 0.5, velocity: 94 },
			{ beatOffset: 2.5, kind: 'approach', lengthBeats: 0.5, velocity: 94 },
			{ beatOffset: 3.5, kind: 'root', octave: 1, push: true, lengthBeats: 1, velocity: 94 },
		]);
	});

	it('strums, picks and shifts a row by its register', () => {
		const { steps } = read('harmony, piano, 4/4', 'play |D U c .|', 'low  |. . . 1|');
		expect(steps).toMatchObject([
			{ kind: 'chord', strum: 'down' },
			{ kind: 'chord', strum: 'up' },
			{ kind: 'chordTone', n: 2 },
			{ kind: 'root', octave: -1 },
		]);
	});

	it.each([
		['an unknown drum', () => drums('gong |x . . .|'), '"gong" is not one of: kick'],
		['an unknown instrument', () => read('bass, tuba, 4/4', 'play |1...|'), '"tuba" is not'],
		['a chord in the bass', () => bass('play |C . . .|'), '"C" is not one of'],
		['a missing cell', () => drums('kick |x. .. .. .|'), '7 cells'],
		['bars of two lengths', () => drums('kick |x...|x. .. .. ..|'), 'equally long'],
		['a stray accent', () => bass('play |1-..|', 'touch |.X..|'), 'cell 2 of "touch"'],
		['a garbled settings line', () => read('drums 4/4', 'kick |x...|'), 'should read like'],
		['silence', () => drums('kick |....|'), 'plays nothing'],
	])('names the pattern and the cause for %s', (_, mistake, cause) => {
		expect(mistake).toThrow('[ska-one] One: ');
		expect(mistake).toThrow(cause);
	});
});
