import { useStore } from 'zustand';
import type { BarRange } from '@domain/song/song';
import { useServices } from './use-services';

/** The bars that were last asked into view: a new value each time. */
export function useBarsToShow(): BarRange | null {
	return useStore(useServices().inHand.store, (state) => state.barsToShow);
}
