import type { StoreApi } from 'zustand/vanilla';
import { createSong, duplicateSong, type SongDraft } from '@domain/song/create-song';
import type { Song } from '@domain/song/song';
import { copyName, renameSong } from '@domain/song/title';
import type { Editor } from '../editor/editor';
import type { Notices } from '../notices';
import type { Device } from '../ports/device';
import type { KeyValueStorage } from '../ports/key-value-storage';
import { createSongRepository } from '../storage/song-repository';
import type { Transport } from '../transport/transport';
import { startAutosave } from './autosave';
import { createOtherTabs, type OtherTabs } from './other-tabs';
import { createSongCache, type LibraryState } from './song-cache';
import { createWholeLibrary, type WholeLibrary } from './whole-library';

/** Every song. An action on one that cannot be read does nothing, and its entry then says why. */
export interface Library extends Pick<OtherTabs, 'onOpenSongReplaced'> {
	readonly store: StoreApi<LibraryState>;
	readonly whole: WholeLibrary;
	load(): Promise<void>;
	/** The latest version of a song, without opening it. */
	read(id: string): Promise<Song | null>;
	/** Saves a new song and opens it in the editor. */
	create(draft: SongDraft): void;
	/** Whether the song is now open in the editor. */
	open(id: string): Promise<boolean>;
	/** Saves now, without waiting for the autosave. */
	save(): Promise<void>;
	/** Saves the open song with work that is not in the editor yet. Its next edit replaces this. */
	saveUnfinished(song: Song): Promise<void>;
	/** Closes the editor and saves at once. */
	close(): Promise<void>;
	rename(id: string, title: string): Promise<void>;
	duplicate(id: string): Promise<void>;
	remove(id: string): Promise<void>;
	/** Compares an entry with the stored song, once a launch, to find damage before a tap does. */
	verify(id: string): Promise<void>;
}

interface LibraryNeeds {
	readonly storage: KeyValueStorage;
	readonly device: Pick<Device, 'newId' | 'now' | 'onInactive' | 'warnBeforeClosing'>;
	readonly notices: Notices;
	readonly editor: Editor;
	readonly transport: Pick<Transport, 'stop'>;
}

export function createLibrary(needs: LibraryNeeds): Library {
	const { storage, device, notices, editor } = needs;
	const openId = (): string | undefined => editor.store.getState().song?.id;
	const repository = createSongRepository(storage, openId);
	const cache = createSongCache(repository, openId, (id) => otherTabs.takeUp(id));
	const otherTabs: OtherTabs = createOtherTabs({ ...needs, repository, cache });
	const verifiedIds = new Set<string>();
	startAutosave({ editor, device, keep: cache.keep, save: cache.save });
	device.warnBeforeClosing(cache.hasUnsaved);

	function put(song: Song): Promise<void> {
		cache.keep(song);
		return cache.save();
	}

	return {
		store: cache.store,
		whole: createWholeLibrary(storage, cache),
		load: cache.load,
		read: cache.get,
		save: cache.save,
		saveUnfinished: (song) => put({ ...song, updatedAt: device.now() }),
		onOpenSongReplaced: otherTabs.onOpenSongReplaced,
		create(draft) {
			const song = createSong(draft, device.newId, device.now());
			editor.open(song);
			void put(song);
		},
		async open(id) {
			const song = await cache.get(id);
			if (song && id !== openId()) editor.open(song);
			return id === openId();
		},
		close() {
			editor.close();
			return cache.save();
		},
		async rename(id, title) {
			if (id === openId()) {
				editor.apply((song) => renameSong(song, title));
				return cache.save();
			}
			const song = await cache.get(id);
			if (!song) return;
			const renamed = renameSong(song, title);
			if (!renamed.ok) notices.show(renamed.message);
			else if (renamed.value !== song)
				await put({ ...renamed.value, updatedAt: device.now() });
		},
		async duplicate(id) {
			const song = await cache.get(id);
			if (!song) return;
			const titles = cache.store.getState().entries.map((entry) => entry.title);
			const title = copyName(song.title, titles);
			notices.show(`Added “${title}”`);
			await put(duplicateSong(song, title, device.newId, device.now()));
		},
		remove(id) {
			cache.discard(id);
			if (id === openId()) editor.close();
			return cache.save();
		},
		async verify(id) {
			if (verifiedIds.has(id)) return;
			verifiedIds.add(id);
			await cache.get(id);
		},
	};
}
