import { expect, it } from 'vitest';
import { answer as next } from '@/dev/questions/next';
import { answer as substitutes } from '@/dev/questions/substitutes';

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
