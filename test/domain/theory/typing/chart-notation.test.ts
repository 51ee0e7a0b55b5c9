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
			['| C | - | G | - |', 'C:8 G:8'],
			['|C|-|G|-|', 'C:8 G:8'],
			['| C | / / G / |', 'C:6 G:2'],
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
			['(C G) x2 F', 'C G C G F'],
			['C G (three times)', 'C G C G C G'],
			['C G (repeat)', 'C G C G'],
		],
	],
	[
		'endings',
		[
			['|: 1 | 4 |1. 5 :|2. 1 |', 'C F G C F C'],
			['|: C | F |\n|1. G :|\n|2. C | Am |', 'C F G C F C Am'],
			['|: C | [1. G :| [2. F |]', 'C G C F'],
			['|: C |1.G :||2.F ||', 'C G C F'],
			['|: C |[1 G :|[2 F |', 'C G C F'],
			['||: C | 1) G :|| 2) F ||', 'C G C F'],
			['|: C |1,2. G :|3. F |', 'C G C G C F'],
			['|: C |1.-3. G :|4. F |', 'C G C G C G C F'],
			['|: C |1. G :|2. F :|3. Am |', 'C G C F C Am'],
			['C | G :| F', 'C G C G F'],
		],
	],
	[
		'lengths without bar lines',
		[
			['C / / / G / / /', 'C G'],
			['C/// G/ Am/', 'C G:2 Am:2'],
			['C //// G // Am //', 'C G:2 Am:2'],
			['C / G / Am / F /', 'C:2 G:2 Am:2 F:2'],
			['C / / G F / / /', 'C:3 G:1 F'],
			['C / / / G / / / Am', 'C G Am'],
			['C / / / / / / / G / / /', 'C:8 G'],
			['C . . . G . Am .', 'C G:2 Am:2'],
			['C - - - G - Am -', 'C G:2 Am:2'],
			['C (4) G (4) Am (2) F (2)', 'C G Am:2 F:2'],
			['C (2 bars) G (2 beats) F (2 beats) C', 'C:8 G:2 F:2 C'],
			['1 (4 5) 1_5 6m', 'C F:2 G:2 C:2 G:2 Am'],
		],
	],
	[
		'small letters',
		[
			['F d g C', 'F Dm Gm C'],
			['C a d7 G7', 'C Am Dm7 G7'],
			['C g am f', 'C G Am F'],
			['C g a f', 'C G A F'],
			['Cmaj7 a F gsus4', 'Cmaj7 Am F Gsus4'],
		],
	],
	[
		'other countries',
		[
			['Do Re Mi', 'C D E'],
			['Do Do7 Fa Fam Sol7/Si', 'C C7 F Fm G7/B'],
			['DO-SOL-LAm-FA', 'C G Am F'],
			['Ré7 Sib Fa#m La menor Mi-', 'D7 Bb F#m Am Em'],
			['Fadd9 Faug Do7 C', 'Fadd9 Faug Ddim7 C'],
			['Em H7 B F', 'Em B7 Bb F'],
			['Em H7 Bm', 'Em B7 Bm'],
			['Bes B Es As Asus4', 'Bb B Eb Ab Asus4'],
			['D h fis A/Cis', 'D Bm F#m A/C#'],
			['C-Dur a-Moll', 'C Am'],
			['C7+ F7+', 'Cmaj7 Fmaj7'],
			['Cmaj7 G7+', 'Cmaj7 G7#5'],
			['C7M G9', 'Cmaj7 Gadd9'],
			['bB #Fm D/#F', 'Bb F#m D/F#'],
			['Аm Е7 С', 'Am E7 C'],
		],
	],
	[
		'bass notes, naturals and decoration',
		[
			['ConE Dm7(onG) C on G F over A', 'C/E Dm7/G C/G F/A'],
			['C (E bass) G\\B D/F# bass', 'C/E G/B D/F#'],
			['B♮7 G/B♮ B natural', 'B7 G/B B'],
			['C* (G) Am! F~ (let ring)', 'C G Am F'],
			['C(9) C (9) G(2) C', 'Cadd9 Cadd9 Gadd9 C'],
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
	['C G x2 F', '“x2” is not a chord'],
	['C G Am F (2)', '“F (2)” could mean a repeat or an added note. Write F x2 or Fadd2.'],
	['C(4) G(4) Am(2) F(2)', '“C(4)” could mean a length or an added note'],
	['C (2) G (2)', '“C (2)” could mean a length or an added note'],
	['Do7', '“Do7” could be C7, as in Do Re Mi, or Ddim7'],
	['C /B Am', '“C /B” could be one chord or two'],
	['| D/ F# | G |', '“D/ F#” could be one chord or two'],
	['C / / G / /', 'does not fill whole bars of 4/4'],
	['|: C | G', '“|:” opens a repeat that never closes'],
	['| C |2. G |', '“2.” marks a later ending'],
	['| C | 2/4 G |', '“2/4” looks like a time signature'],
	['i ♮VI', '“♮VI” is not a chord'],
	['4/4 1 4 5', '“4/4” looks like a time signature'],
	['C F FM C', '“FM” could be major or minor'],
	['EBM', '“EBM” could be major or minor'],
])('refuses to guess at %j: %s', (text, cause) => {
	expect(read(text).message).toContain(cause);
});

it('counts the bars of repeats without writing them out', () => {
	expect(read(`|: ${'C | '.repeat(5000)} :| x99 x99`).message).toContain('That is 49005000 bars');
});
