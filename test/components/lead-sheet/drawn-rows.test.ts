import { expect, it } from 'vitest';
import { drawOneMore } from '@/components/lead-sheet/drawn-rows';

const wholeRows = (...indexes) => indexes.map((index) => ({ index, whole: true }));
const listed = (rows) => rows.map(({ index, whole }) => (whole ? index : `(${index})`)).join(' ');

it('draws the chords in view, then their whole rows, then spare ones, and drops those left behind', () => {
	const steps = [wholeRows(0, 1, 2)];
	for (let step = 0; step < 12; step++)
		steps.push(drawOneMore(steps.at(-1), { first: 20, end: 22 }, 64));
	expect(steps.slice(1, 6).map(listed)).toEqual([
		'(20)',
		'(20) (21)',
		'20 (21)',
		'20 21',
		'20 21 (22)',
	]);
	expect(listed(steps.at(-1))).toBe('18 19 20 21 22 23');
});

it('settles once every row that the song has is drawn', () => {
	const drawn = wholeRows(0, 1);
	expect(drawOneMore(drawn, { first: 0, end: 4 }, 2)).toBe(drawn);
});

it('leaves rows unfinished while only chords are wanted', () => {
	const drawn = [{ index: 0, whole: false }];
	expect(listed(drawOneMore(drawn, { first: 0, end: 1 }, 2, true))).toBe('(0) (1)');
});
