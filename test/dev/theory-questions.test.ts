import { expect, it } from 'vitest';
import { answer as catalogue } from '@/dev/questions/catalogue';
import { answer as parse } from '@/dev/questions/parse';
import { answer as shapes } from '@/dev/questions/shapes';
import { answer as sheet } from '@/dev/questions/sheet';

it('parse gives each chord and rest with its beats', () => {
	expect(parse({ key: 'C major', text: 'G7/B N.C. | C' }).value.chords).toEqual([
		{ symbol: 'G7/B', root: 7, intervals: [0, 4, 7, 10], bass: 11, beats: 2 },
		{ symbol: 'N.C.', beats: 2 },
		{ symbol: 'C', root: 0, intervals: [0, 4, 7], bass: null, beats: 4 },
	]);
});

it.each([
	[{ key: 'C major', text: 'C Cdim9' }, '“Cdim9” is not in the catalogue'],
	[{ key: 'H major', text: 'C' }, '“H major” is not a key'],
	[{ key: 'C major' }, 'The question needs chords'],
])('parse refuses %j', (question, message) => {
	expect(() => parse(question)).toThrow(message);
});

it("catalogue gives the Picker's whole list with each chord's group", () => {
	const { chords } = catalogue({ key: 'A dorian' }).value;
	expect(chords.length).toBeGreaterThanOrEqual(768);
	expect(chords[0]).toEqual({
		symbol: 'Am',
		root: 9,
		intervals: [0, 3, 7],
		bass: null,
		group: 'diatonic',
	});
});

it('sheet gives the song that pasting would create', () => {
	expect(
		sheet({ text: 'Kettle\n[Verse]\nG D\nOn the sill\n[Chorus] x2\nC D G' }).value,
	).toMatchObject({
		title: 'Kettle',
		key: 'G major',
		chords: [...'GDCDGCDG'].map((symbol) => ({ symbol, beats: 4 })),
		sections: [
			{ name: 'Verse', bars: 2 },
			{ name: 'Chorus', bars: 3 },
			{ name: 'Chorus', bars: 3 },
		],
		words: ['On the sill', '', ''],
	});
});

it('shapes gives each chord its frets, and names a simpler chord that stands in', () => {
	const asked = (instrument) => shapes({ key: 'C major', text: 'C N.C. G/B', instrument });
	expect(asked('guitar').value.chords).toMatchObject([
		{ symbol: 'C', frets: [null, 3, 2, 0, 1, 0], simpler: null },
		{ symbol: 'N.C.' },
		{ symbol: 'G/B', frets: [null, 2, 0, 0, 0, 3], simpler: null },
	]);
	expect(asked('ukulele').value.chords[2]).toMatchObject({
		frets: [0, 2, 3, 2],
		simpler: { symbol: 'G' },
	});
	expect(asked('banjo').message).toBe('The instrument must be guitar or ukulele.');
});
