import { useStore } from 'zustand';
import type { LibraryState } from '@application/library/shelf';
import { untitledName } from '@domain/song/title';
import { useServices } from './use-services';

export function useLibrary<T>(select: (state: LibraryState) => T): T {
	return useStore(useServices().library.store, select);
}

export function useSaveError(): string | null {
	return useLibrary((state) => state.saveError);
}

export function useUntitledName(): string {
	return useLibrary(({ entries }) => untitledName(entries.map((entry) => entry.title)));
}
