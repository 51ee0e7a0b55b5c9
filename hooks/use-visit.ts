import { useLayoutEffect } from 'react';
import { useStore, type StoreApi } from 'zustand';

interface SheetService<Visit> {
	readonly store: StoreApi<{ readonly visit: Visit | null }>;
	begin(): void;
	end(): void;
}

/** Begins a sheet's visit on opening, and once on mounting, so that the first opening is quick. */
export function useVisit<Visit>(service: SheetService<Visit>, open: boolean): Visit | null {
	useLayoutEffect(() => service.begin(), [service]);
	useLayoutEffect(() => {
		if (!open) return;
		service.begin();
		return service.end;
	}, [open, service]);
	return useStore(service.store, (state) => state.visit);
}
