import { useDeferredValue } from 'react';

/** False in the first render, and true in a later one that gives way to frames and touches. */
export function useIsPastFirstPaint(): boolean {
	return useDeferredValue(true, false);
}
