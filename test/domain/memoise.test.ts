import { expect, it, vi } from 'vitest';
import { memoiseUpTo } from '@domain/memoise';

it('answers from memory until it is full, and then starts afresh', () => {
	const double = vi.fn((number) => 2 * number);
	const remembered = memoiseUpTo(3, double);
	expect([1, 2, 1, 3, 1].map(remembered)).toEqual([2, 4, 2, 6, 2]);
	expect(double.mock.calls.flat()).toEqual([1, 2, 3, 1]);
});
