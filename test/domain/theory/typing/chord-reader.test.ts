import { describe, expect, it } from 'vitest';
import { ALL_KEYS, C_MAJOR, chord, key, symbols } from '@/test/support/theory';
import { catalogue, chordsOnRoot, chromaticNotes } from '@domain/theory/catalogue/catalogue';
import { sameChord, withBass } from '@domain/theory/chord';
import { keyName, SCALE_TYPES } from '@domain/theory/key';
import { numeralText } from '@domain/theory/naming/numeral';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { readChord } from '@domain/theory/typing/chord-reader';

const SPELLINGS = {
	C: ['c', 'CM', 'Cmaj', 'C major', 'C-major', ' C\u200b', 'C/C', 'I', '1'],
	Cmaj7: ['CM7', 'Cma7', 'CΔ7', 'C△7', 'CΔ', 'C^7', 'CMAJ7', 'C7M', 'C major seventh'],
	Cm7: ['C-7', 'C−7', 'Cmi7', 'cm7', 'CMIN7', 'Ｃｍ７', 'Cm⁷', 'C minor 7th'],
	Bb7: ['B♭7', 'bb7', 'BB7', 'B flat 7', 'bVII7'],
	B7: ['b7'],
	'F#m7b5': ['F♯m7♭5', 'F#ø', 'F#Ø7', 'F#m7-5', 'F#-7(b5)', 'F#m7/5-', 'F# half-diminished'],
	Cdim7: ['C°7', 'Cº7', 'Co7', 'CDIM7'],
	'G6/9': ['G69', 'G6add9', 'G6(9)', 'G6-9'],
	'G6/9/B': ['G69/B'],
	C7b9: ['C7-9', 'C7(b9)', 'C7(-9)', 'C7-b9', 'C7/9-'],
	'C7#9': ['C7+9', 'C7(#9)'],
	'C7#5': ['C+7', 'C7+', 'C7+5', 'Caug7'],
	'C7#5#9': ['C7alt', 'C7(#9, #5)'],
	Caug: ['C+', 'C5+', 'C(#5)'],
	Csus4: ['Csus', 'C4', 'CSUS4'],
	C7sus2: ['C7(sus2)'],
	C9sus4: ['C9sus', 'C11sus4'],
	Cadd9: ['C2', 'Cadd2', 'C(9)', 'C(add9)'],
	Cmadd9: ['Cm(9)', 'Cm(add9)'],
	CmMaj7: ['Cm(maj7)', 'CmM7', 'Cm/maj7', 'C-Δ7', 'Cm#7'],
	C9: ['C7(9)', 'C7/9', 'Cdom9'],
	C11: ['Cdom11'],
	Cm13: ['Cmin13'],
	C7b13: ['C7(b13)'],
	Cm7add11: ['Cm7(11)'],
	'D/F#': ['d/f#', 'D / F♯', 'D/Gb'],
	Dm: ['ii', '2', '2m', '2-', 'IIm'],
	D: ['II', 'V/V', '2maj'],
	Bb: ['bVII', '♭VII'],
	Dm7: ['ii7', 'iim7', 'IIm7', '2m7'],
	Bdim: ['vii°', 'viio', '7'],
	E7: ['V7/vi'],
	'F#dim7': ['vii°7/V'],
	'F/G': ['IV/V', '4/5'],
	'G/B': ['5/7', 'V/B', 'V/VII'],
	G7: ['57', '5⁷'],
};

describe('reading a chord in C', () => {
	const cases = Object.entries(SPELLINGS).flatMap(([symbol, all]) =>
		all.map((typed) => [typed, symbol]),
	);
	it.each(cases)('%s is %s', (typed, symbol) => {
		expect(symbols([chord(typed)])).toBe(symbol);
	});

	it('takes 6/9 for one chord with no slash bass', () => {
		expect(chord('G6/9')).toEqual({ root: 7, quality: '6/9', bass: null });
	});

	it.each(['H7', 'face', 'add9', 'C/', 'C/H', 'C/E/G', 'Cm5', 'C77', 'I64', '145', '8'])(
		'refuses %s by name',
		(typed) => {
			const message = expect.stringContaining(`“${typed}” is not a chord`);
			expect(readChord(typed, C_MAJOR)).toEqual({ ok: false, message });
		},
	);

	it.each([
		['C13b9#11', 'C13b9'],
		['Cmaj7#9/E', 'Cmaj7/E'],
		['Cdim9', 'Cdim7'],
		['C7add13', 'C13'],
		['C7no3', 'C7'],
	])('names %s as outside the catalogue, and only offers %s', (typed, nearest) => {
		expect(readChord(typed, C_MAJOR)).toEqual({
			ok: false,
			message: `“${typed}” is not in the catalogue. The nearest is ${nearest}.`,
			nearest: chord(nearest),
		});
	});

	it("asks about a capital M where the key's chord is minor", () => {
		expect(readChord('AM', C_MAJOR).message).toBe(
			'“AM” could be major or minor. Write A or Am.',
		);
		expect(chord('AM', key('A major'))).toEqual(chord('A'));
	});
});

describe('what the app writes reads back as the same chord', () => {
	const misread = (chords, inKey, write) =>
		chords.filter((each) => !sameChord(chord(write(each, inKey), inKey), each));

	it('for every symbol in all 132 keys', () => {
		for (const each of ALL_KEYS) {
			const chords = catalogue(each).map((entry) => entry.chord);
			expect(misread(chords, each, chordSymbol), keyName(each)).toEqual([]);
		}
	});

	it.each(['C major', 'F# major', 'Eb minor'])('over every bass note in %s', (name) => {
		const notes = chromaticNotes(key(name));
		const chords = notes
			.flatMap(chordsOnRoot)
			.flatMap((each) => notes.map((bass) => withBass(each, bass)));
		expect(misread(chords, key(name), chordSymbol)).toEqual([]);
	});

	it.each(SCALE_TYPES)('for every numeral in %s', (scale) => {
		const inKey = { root: 2, scale };
		expect(misread(chromaticNotes(inKey).flatMap(chordsOnRoot), inKey, numeralText)).toEqual(
			[],
		);
	});
});
