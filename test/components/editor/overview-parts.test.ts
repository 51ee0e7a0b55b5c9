import { describe, expect, it } from 'vitest';
import { overviewParts } from '@/components/editor/overview-parts';
import { songOf } from '@/test/support/songs';
import { sum } from '@domain/numbers';

function stripOf(bars, sections = []) {
	const parts = overviewParts(songOf('C '.repeat(bars), { sections }), 312, 11);
	expect(sum(parts.map(({ width }) => width))).toBeCloseTo(312);
	return parts
		.map(({ name }) => name)
		.join(' ')
		.trim();
}

const twoBarsEach = (names) =>
	stripOf(
		2 * names.length,
		names.map((name) => ({ name, bars: 2 })),
	);

describe('the overview strip', () => {
	it('numbers the bars of a song with no sections', () => {
		expect(stripOf(4)).toBe('1 2 3 4');
		expect(stripOf(20)).toBe('1 5 9 13 17');
	});

	it('names a short section beside a long one', () => {
		const sections = [
			{ name: 'Intro', bars: 1 },
			{ name: 'Verse', bars: 200 },
			{ name: 'Ending', bars: 1 },
		];
		expect(stripOf(202, sections)).toBe('Intro Verse Ending');
	});

	it('shortens all names alike as sections multiply, and at last leaves them out', () => {
		const pairs = (times) => Array(times).fill(['Verse', 'Chorus']).flat();
		expect(twoBarsEach([...pairs(3), 'Ending'])).toMatch(/^(Verse Chorus ){3}End/);
		expect(twoBarsEach(pairs(6))).toBe('V C V C V C V C V C V C');
		expect(twoBarsEach(pairs(60))).toBe('');
	});
});
