import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import type { PatternCard, PatternVisit } from '@application/pattern-selector/pattern-visit';
import { useServices } from './use-services';

export type { PatternCard, PatternVisit };

/** Begins on opening, and once on mounting, so that the first opening is quick. */
export function usePatternVisit(open: boolean): PatternVisit | null {
	const { patternSelector } = useServices();
	useLayoutEffect(() => patternSelector.begin(), [patternSelector]);
	useLayoutEffect(() => {
		if (!open) return;
		patternSelector.begin();
		return patternSelector.end;
	}, [open, patternSelector]);
	return useStore(patternSelector.store, (state) => state.visit);
}
