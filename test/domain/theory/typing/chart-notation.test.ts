import { describe, expect, it } from 'vitest';
import { C_MAJOR, symbols } from '@/test/support/theory';
import { readChart } from '@domain/theory/typing/chart-reader';

const read = (text) => readChart(text, C_MAJOR, '4/4', 256);

/** The chords, each with its beats unless it fills a bar. */
const written = (text) =>
	read(text)
		.value?.map(({ chord, beats }) => symbols([chord]) + (beats === 4 ? '' : `:${beats}`))
		.join(' ');

describe.each([
	[
		'marks between bar lines',
		[
			['C - - G | F', 'C:3 G:1 F'],
			['C F - G |', 'C:1 F:2 G:1'],
			['C . . G |', 'C:3 G:1'],
			['C/// | G// Am', 'C G:3 Am:1'],
			['C - G | Am - F - G', 'C:2 G:2 Am:2 F:1 G:1'],
			['C ‖ G │ F', 'C G F'],
		],
	],
	[
		'repeats',
		[
			['|: C | G :| x3', 'C G C G C G'],
			['|: C :||: G :|: F :|', 'C C G G F F'],
			['𝄆 C 𝄇', 'C C'],
			['C G x2', 'C G C G'],
			['C G (2x)\nF', 'C G C G F'],
			['| C | G | ×2', 'C G C G'],
		],
	],
	[
		'headings',
		[
			['Verse 1\nC G\nChorus\nF', 'C G F'],
			['Intro | C | G', 'C G'],
			['(Bridge) C', 'C'],
		],
	],
	[
		'alterations after a space',
		[
			['Bm7 b5 E7 b9 Am', 'Bm7b5 E7b9 Am'],
			['bm7 b5', 'Bm7b5'],
			['E7 #5 #9', 'E7#5#9'],
			['V7 b9 I', 'G7b9 C'],
			['Eb5 b5', 'Eb5 B5'],
		],
	],
	[
		'bracketed extensions',
		[
			['Cmaj7(9) CM7(13) CΔ7(9,#11) CmM7(9)', 'Cmaj9 Cmaj13 Cmaj9#11 CmMaj9'],
			['Bm7b5(11)', 'Bm7b5add11'],
		],
	],
	[
		'degrees',
		[
			['1564', 'C G Am F'],
			['513 1', 'G13 C'],
			['I b7 IV', 'C Bb F'],
			['I B7', 'C B7'],
		],
	],
])('%s', (_, cases) => {
	it.each(cases)('%j is %s', (text, expected) => {
		expect(written(text)).toBe(expected);
	});
});

it.each([
	['C x2 G x2', '“x2” is not a chord'],
	['[Chorus] x2\nC', '“x2” is not a chord'],
	['Verse A\nC G', '“Verse” is not a chord'],
	['Verse 1 4 5', '“Verse” is not a chord'],
	['4/4 1 4 5', '“4/4” looks like a time signature'],
	['C F FM C', '“FM” could be major or minor'],
	['EBM', '“EBM” could be major or minor'],
])('refuses to guess at %j: %s', (text, cause) => {
	expect(read(text)).toEqual({ ok: false, message: expect.stringContaining(cause) });
});

it('turns away by its length a text that its repeats make too long', () => {
	expect(read(`|: ${'C | '.repeat(5000)} :| x9 x9`).message).toContain('too long');
});
