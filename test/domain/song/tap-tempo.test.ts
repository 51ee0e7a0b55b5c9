import { expect, it } from 'vitest';
import { sum } from '@domain/numbers';
import { tappedTempo, withTap } from '@domain/song/tap-tempo';

it.each([
	['one gap is too few', [500], '4/4', null],
	['an uneven hand is evened out', [480, 530, 470, 520], '4/4', 120],
	['the slowest tempo', [1500, 1500], '3/4', 40],
	['6/8 is tapped twice a bar', [1000, 1000], '6/8', 90],
	['the slowest 6/8', [2250, 2250], '6/8', 40],
	['a pause starts again', [500, 500, 4000, 750], '4/4', null],
	['a new speed takes over', [1000, 1000, 1000, 400, 400], '4/4', 150],
	['a missed tap is left out', [500, 500, 1000, 500, 500], '4/4', 120],
	['so is a bounce', [500, 500, 60, 440, 500, 500, 500, 500, 500, 500, 500, 500], '4/4', 120],
])('%s', (_, gaps, timeSig, tempo) => {
	const times = [0, ...gaps.map((_gap, place) => sum(gaps.slice(0, place + 1)))];
	expect(tappedTempo(times.reduce(withTap, []), timeSig)).toBe(tempo);
});
