import type { PatternCard, PatternVisit } from '@application/pattern-selector/pattern-visit';
import { useServices } from './use-services';
import { useVisit } from './use-visit';

export type { PatternCard, PatternVisit };

export function usePatternVisit(open: boolean): PatternVisit | null {
	return useVisit(useServices().patternSelector, open);
}
