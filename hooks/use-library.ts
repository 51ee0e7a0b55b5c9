import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { LibraryState } from '@application/library/song-cache';
import { untitledName } from '@domain/song/title';
import { useServices } from './use-services';

/** Long enough that neither launching nor flinging the list reads any song. */
const VERIFY_AFTER_MS = 500;

export function useLibrary<T>(select: (state: LibraryState) => T): T {
	return useStore(useServices().library.store, select);
}

export function useSaveError(): string | null {
	return useLibrary((state) => state.saveError);
}

export function useUntitledName(): string {
	return useLibrary(({ entries }) => untitledName(entries.map((entry) => entry.title)));
}

/** Checks a listed song against what is stored, once its row has stayed in view. */
export function useVerifiedSong(id: string): void {
	const { library } = useServices();
	useEffect(() => {
		const timer = setTimeout(() => library.verify(id), VERIFY_AFTER_MS);
		return () => clearTimeout(timer);
	}, [library, id]);
}
