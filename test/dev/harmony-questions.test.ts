import { expect, it } from 'vitest';
import { answer as harmonize } from '@/dev/questions/harmonize';
import { answer as next } from '@/dev/questions/next';
import { answer as substitutes } from '@/dev/questions/substitutes';
import { answer as versions } from '@/dev/questions/versions';

it('answers substitutes, with the melody counted from the chord', () => {
	const melody = [{ startBeat: 0, lengthBeats: 4, pitch: 71 }];
	const { chords } = substitutes({
		key: 'C major',
		prev: 'C',
		chord: 'G',
		next: 'Am',
		melody,
	}).value;
	expect(chords).toContainEqual({
		symbol: 'Gm',
		root: 7,
		intervals: [0, 3, 7],
		bass: null,
		label: 'borrowed',
		clash: true,
	});
});

it('counts a note held over from the bar before, but not one that has ended', () => {
	const clashes = (lengthBeats) =>
		substitutes({
			key: 'C major',
			chord: 'G',
			melody: [{ startBeat: -2, lengthBeats, pitch: 71 }],
		}).value.chords.some(({ clash }) => clash);
	expect([clashes(4), clashes(2)]).toEqual([true, false]);
});

it('takes a rest as no neighbour', () => {
	const alone = { key: 'A dorian', chord: 'D7' };
	expect(substitutes({ ...alone, prev: 'N.C.', next: null })).toEqual(substitutes(alone));
});

it('answers next, also for an empty song', () => {
	const first = (text) => next({ key: 'D major', text }).value.chords[0].symbol;
	expect([first('D | G | A7'), first(''), first(undefined)]).toEqual(['D', 'D', 'D']);
});

it('gives the song the band of its genre, and names the genres for an unknown one', () => {
	expect(next({ key: 'F major', genre: 'swing' }).value.chords[0].symbol).toBe('Fmaj7');
	expect(() => next({ key: 'F major', genre: 'polka' })).toThrow(/one of pop, ballad/);
});

it('answers versions, with an entry for each variant', () => {
	const found = versions({ key: 'C major', text: 'C G Am F' }).value.versions;
	expect(found.filter(({ name }) => name === 'Jazzier')).toHaveLength(3);
	expect(found.find(({ name }) => name === 'Darker').chords[3]).toMatchObject({
		symbol: 'Fm',
		beats: 4,
	});
});

it('answers harmonize with chords that fill the bars, and asks for what is missing', () => {
	const melody = [62, 66, 69, 62].map((pitch, bar) => ({
		startBeat: 3 * bar,
		lengthBeats: 3,
		pitch,
	}));
	const question = { key: 'D major', timeSig: '3/4', bars: 4, genre: 'folk', melody };
	const { chords } = harmonize(question).value;
	expect(chords.map(({ beats }) => beats)).toEqual([3, 3, 3, 3]);
	expect(chords.slice(2).map(({ symbol }) => symbol)).toEqual(['A', 'D']);
	expect(harmonize({ ...question, melody: [] }).message).toMatch(/needs a melody/);
	expect(harmonize({ ...question, bars: 257 }).message).toMatch(/from 1 to 256/);
});
