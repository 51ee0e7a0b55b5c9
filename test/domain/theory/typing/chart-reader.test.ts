import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { keyFields } from '@/dev/plain-song';
import { ALL_KEYS, C_MAJOR, key, symbols } from '@/test/support/theory';
import { readSheetAt } from '@domain/song/sheet/paste-sheet';
import { chartOfSheet } from '@domain/song/sheet/read-sheet';
import { catalogue } from '@domain/theory/catalogue/catalogue';
import { METERS, TIME_SIGS } from '@domain/theory/meter';
import { isQuality } from '@domain/theory/quality';
import { readChart } from '@domain/theory/typing/chart-reader';
import { readChord } from '@domain/theory/typing/chord-reader';

/** As the Picker's field reads it. */
function read(text, timeSig = '4/4', startBeat = 0, inKey = C_MAJOR) {
	const { sheet } = readSheetAt({ ...keyFields(inKey), timeSig }, startBeat, text);
	return sheet.ok ? { ...sheet.value, ok: true, value: chartOfSheet(sheet.value) } : sheet;
}
const written = (chart) =>
	chart.map(({ chord, beats }) => `${chord ? symbols([chord]) : 'rest'}:${beats}`).join(' ');

describe('reading a chart', () => {
	it.each([
		'C G Am F',
		'c g am f',
		'C - G - Am - F',
		'C-G-Am-F',
		'C–G–Am–F',
		'C-G-\nAm-F',
		'C, G, Am, F.',
		'C;G;Am;F',
		'"C","G","Am","F"',
		'C / G / Am / F',
		'C -> G → Am > F',
		'\ufeffC\tG\u00a0Am\u3000F\r\n\r\n',
		'| C | G | Am | F ||',
		'C | G\r\nAm | F',
		'[Verse 1]\nC G\nChorus: Am F',
		'C major, G major, A minor, F major',
		'1 5 6 4',
		'1-5-6m-4',
		'I-V-vi-IV',
	])('%j is a bar each of C, G, Am and F', (text) => {
		expect(written(read(text).value)).toBe('C:4 G:4 Am:4 F:4');
	});

	it.each([
		['Dm7 G7 | Cmaj7', '4/4', 'Dm7:2 G7:2 Cmaj7:4'],
		['C F G |', '4/4', 'C:2 F:1 G:1'],
		['C G |', '3/4', 'C:2 G:1'],
		['C G | F', '6/8', 'C:1.5 G:1.5 F:3'],
		['C Dm Em F G |', '4/4', 'C:1 Dm:1 Em:1 F:0.5 G:0.5'],
		['C G | % | N.C. | F nc', '4/4', 'C:2 G:2 C:2 G:2 rest:4 F:2 rest:2'],
		['C % N.C.', '3/4', 'C:3 C:3 rest:3'],
		['C / / G | F / / /', '4/4', 'C:3 G:1 F:4'],
		['|: C | G :| F', '4/4', 'C:4 G:4 C:4 G:4 F:4'],
		['|: C :| ||: F\n:||', '3/4', 'C:3 C:3 F:3 F:3'],
		['C F G, C', '4/4', 'C:4 F:4 G:4 C:4'],
		['1 b7 4', '4/4', 'C:4 Bb:4 F:4'],
		['e7 b7', '4/4', 'E7:4 B7:4'],
		['2-7 57 1', '4/4', 'Dm7:4 G7:4 C:4'],
		['D-7-G7-9-CΔ', '4/4', 'Dm7:4 G7b9:4 Cmaj7:4'],
		['A- D- E7', '4/4', 'Am:4 Dm:4 E7:4'],
		['Bm7-b5 E7 (b9, #11)', '4/4', 'Bm7b5:4 E7b9#11:4'],
		['B flat major 7, E-flat, G sus 4', '4/4', 'Bbmaj7:4 Eb:4 Gsus4:4'],
	])('%j in %s is %s', (text, timeSig, expected) => {
		expect(written(read(text, timeSig).value)).toBe(expected);
	});

	it('fits its first bar into what is left of a bar', () => {
		expect(written(read('Dm G | C', '4/4', 2).value)).toBe('Dm:1 G:1 C:4');
	});

	it.each([' ', '-', ', ', ' | '])('reads the whole catalogue joined by %j', (separator) => {
		const inKey = key('Eb minor');
		const chords = catalogue(inKey).map(({ chord }) => chord);
		const text = symbols(chords, inKey).replaceAll(' ', separator);
		const chart = readChart(text, inKey, '4/4', chords.length).value;
		expect(chart.map(({ chord }) => chord)).toEqual(chords);
	});
});

describe('refusing a chart', () => {
	it.each([
		['C G Xm F', '“Xm” is not a chord'],
		['C13b9#11 G la', '“la” is not a chord'],
		['C 7 F', '“7” is a number among chord names'],
		['1. C G Am F', '“1” is a number among chord names'],
		['DM7 G7 CMAJ7', '“DM7” could be major or minor'],
		['% C', '“%” needs a bar of its own'],
		['D / F# G', '“D / F#” could be one chord or two'],
		['C C C C C C C C C |', 'There is room for 8 chords'],
		['Dm7 G7, Cmaj7', '“Dm7 G7” could be one bar or two'],
		['Dm7 G7\tCmaj7', '“Dm7 G7” could be one bar or two'],
		['my song, C', '“my” is not a chord'],
		['C |  | G', 'A bar is empty'],
		[' | ', 'Type some chords'],
	])('%j: %s', (text, cause) => {
		expect(read(text).message).toContain(cause);
	});

	it('names the chords for which it has only the nearest', () => {
		const reading = read('Dm7 G13b9#11');
		expect(reading.nearMiss).toContain('“G13b9#11”');
		expect(written(reading.value)).toBe('Dm7:4 G13b9:4');
	});

	it('counts the bars before it reads a chord', () => {
		expect(read('C '.repeat(256)).value).toHaveLength(256);
		expect(read('Xm '.repeat(257)).message).toBe(
			'That is 257 bars. There is room for 256 bars.',
		);
	});

	it.each(['C ', '(', '-', '|:'])('turns a megabyte of %j away by its length alone', (piece) => {
		const paste = piece.repeat(2 ** 20 / piece.length);
		expect(read(paste).message).toBe(
			'That text is too long: 1,048,576 characters. There is room for 32,000.',
		);
		expect(readChord(paste, C_MAJOR).message.length).toBeLessThan(100);
	});
});

it('answers any text with whole bars of bundled chords, or refuses it', () => {
	const pieces = [
		...'ABCGabdgmMiIvV#b/|-+(),.:%°øΔ♭ \n1245679',
		'maj',
		'sus',
		'add',
		'11',
		'13',
		'N.C.',
		'__proto__',
	];
	const text = fc.oneof(
		fc.string({ unit: 'binary' }),
		fc.string({ unit: fc.constantFrom(...pieces), maxLength: 6 }),
		fc.string({ unit: fc.constantFrom(...pieces), maxLength: 80, size: 'max' }),
	);
	const answersOrRefuses = (typed, inKey, timeSig) => {
		const reading = read(typed, timeSig, 0, inKey);
		if (!reading.ok) return reading.message.length > 0;
		const total = reading.value.reduce((sum, { beats }) => sum + beats, 0);
		return (
			total % METERS[timeSig].barBeats === 0 &&
			reading.value.every(
				({ chord, beats }) =>
					beats >= 0.5 &&
					(!chord || (isQuality(chord.quality) && chord.root >= 0 && chord.root < 12)),
			)
		);
	};
	fc.assert(
		fc.property(
			text,
			fc.constantFrom(...ALL_KEYS),
			fc.constantFrom(...TIME_SIGS),
			answersOrRefuses,
		),
		{ seed: 3, numRuns: 5000 },
	);
});
