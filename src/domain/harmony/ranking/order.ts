import type { Chord } from '../../theory/chord';

export interface Scored {
	readonly chord: Chord;
	readonly score: number;
}

export function bestFirst<T extends { readonly score: number }>(items: readonly T[]): T[] {
	return [...items].sort((a, b) => b.score - a.score);
}

/** The same order, but with the matching items moved to the end. */
export function movedLast<T>(items: readonly T[], goesLast: (item: T) => boolean): T[] {
	const low = items.filter(goesLast);
	return [...items.filter((item) => !low.includes(item)), ...low];
}

/** The same order, but an item whose kind has come already goes last. */
export function repeatsLast<T>(items: readonly T[], kindOf: (item: T) => unknown): T[] {
	const kinds = items.map(kindOf);
	return movedLast(items, (item) => items[kinds.indexOf(kindOf(item))] !== item);
}
