import { useDeferredValue } from 'react';
import type { ProgressionStyle } from '@domain/song/progressions/progression-style';
import {
	searchProgressions,
	type ProgressionSearch,
} from '@domain/song/progressions/search/progression-search';

interface SearchInStyle extends ProgressionSearch {
	/** How many the query finds with no style chosen. */
	readonly inAllStyles: number;
}

/** The list may lag behind the field, so that typing never waits for it. */
export function useProgressionSearch(query: string, style: ProgressionStyle | null): SearchInStyle {
	const settledStyle = useDeferredValue(style);
	const settledQuery = useDeferredValue(query);
	const found = searchProgressions(settledQuery);
	const matches = found.matches.filter(
		({ progression }) => !settledStyle || progression.style === settledStyle,
	);
	return { ...found, matches, inAllStyles: found.matches.length };
}
