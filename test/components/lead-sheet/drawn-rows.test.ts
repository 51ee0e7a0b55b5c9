import { expect, it } from 'vitest';
import { drawOneMore } from '@/components/lead-sheet/drawn-rows';

it('draws the rows in view before the spare ones, and drops those left behind', () => {
	const steps = [[0, 1, 2]];
	for (let step = 0; step < 6; step++)
		steps.push(drawOneMore(steps.at(-1), { first: 20, end: 22 }, 64));
	expect(steps.slice(1).map((rows) => rows.join(' '))).toEqual([
		'20',
		'20 21',
		'20 21 22',
		'19 20 21 22',
		'19 20 21 22 23',
		'18 19 20 21 22 23',
	]);
});

it('settles once every row that the song has is drawn', () => {
	const drawn = [0, 1];
	expect(drawOneMore(drawn, { first: 0, end: 4 }, 2)).toBe(drawn);
});
