import { summarise, type LibraryEntry } from '@domain/song/library-entry';
import type { Song } from '@domain/song/song';
import type { KeyValueStorage, WriteOutcome } from '../ports/key-value-storage';
import { songIdsAmong, songKey } from '../storage/keys';
import { decodeSong, encodeSong } from '../storage/song-format';
import type { SongCache } from './song-cache';

interface HeldSong {
	/** Null for one that is damaged, from a newer release or unreadable. */
	readonly song: Song | null;
	/** Null for one that is unreadable. */
	readonly json: string | null;
}

/** The library as files see it. It asks the storage, since the list may be behind another tab. */
export interface WholeLibrary {
	/** Those of unsaved songs too. Null when the storage cannot be listed. */
	ids(): Promise<string[] | null>;
	/** A song with its unsaved changes, or null where there is none. */
	latest(id: string): Promise<HeldSong | null>;
	/** Stores a song under an id that is free. One that fails is not tried again. */
	add(song: Song): Promise<WriteOutcome>;
	/** Puts the added songs in the Song List, all in one step. */
	listAdded(): Promise<void>;
}

export function createWholeLibrary(storage: KeyValueStorage, cache: SongCache): WholeLibrary {
	const added: LibraryEntry[] = [];
	return {
		async ids() {
			const keys = await storage.getAllKeys().catch(() => null);
			if (!keys) return null;
			const listed = cache.store.getState().entries.map(({ id }) => id);
			return [...new Set([...listed, ...songIdsAmong(keys)])];
		},
		async latest(id) {
			if (cache.isDiscarded(id)) return null;
			const unsaved = cache.unsaved(id);
			const unsavedJson = unsaved && encodeSong(unsaved);
			if (unsavedJson) return { song: unsaved, json: unsavedJson };

			const json = await storage.getItem(songKey(id)).catch(() => undefined);
			if (json === null && !unsaved) return null;
			if (typeof json !== 'string') return { song: null, json: null };
			const reading = decodeSong(id, json);
			return { song: reading.problem ? null : reading.song, json };
		},
		async add(song) {
			const outcome = await cache.writeOnce(song);
			if (outcome === 'written') added.push(summarise(song));
			return outcome;
		},
		listAdded() {
			cache.list(added.splice(0));
			return cache.save();
		},
	};
}
