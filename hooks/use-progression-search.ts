import { useDeferredValue, useMemo } from 'react';
import {
	searchProgressions,
	type ProgressionMatch,
} from '@domain/song/progressions/progression-search';
import type { Style } from '@domain/song/progressions/progression-style';

interface ProgressionSearch {
	readonly matches: readonly ProgressionMatch[];
	/** How many the query finds with no style chosen. */
	readonly inAllStyles: number;
}

/** The list may lag behind the field, so that typing never waits for it. */
export function useProgressionSearch(query: string, style: Style | null): ProgressionSearch {
	const settledQuery = useDeferredValue(query);
	const settledStyle = useDeferredValue(style);
	const found = useMemo(() => searchProgressions(settledQuery), [settledQuery]);
	const matches = useMemo(
		() =>
			found.filter(({ progression }) => !settledStyle || progression.style === settledStyle),
		[found, settledStyle],
	);
	return { matches, inAllStyles: found.length };
}
