import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { summarise, withEntries, type LibraryEntry } from '@domain/song/library-entry';
import type { Song } from '@domain/song/song';
import type { WriteOutcome } from '../ports/key-value-storage';
import type { SongRepository } from '../storage/song-repository';
import { createStorageQueue } from '../storage/storage-queue';

const SAVE_ERRORS: Readonly<Record<WriteOutcome, string | null>> = {
	written: null,
	full: 'Storage is full. Free some space before you close Chordlark, and your changes will be saved.',
	failed: 'Could not save your changes. Keep Chordlark open while it tries again.',
};

export interface LibraryState {
	readonly status: 'loading' | 'ready' | 'failed';
	/** The last edited first. */
	readonly entries: readonly LibraryEntry[];
	/** Stays until every change is written. */
	readonly saveError: string | null;
	/** The songs whose last write failed. */
	readonly unsavedIds: readonly string[];
}

/** The stored songs, with the changes that are not yet written laid over them. */
export interface SongCache {
	readonly store: StoreApi<LibraryState>;
	load(): Promise<void>;
	/** The latest version, or null for a song that is gone or has a problem. Corrects its entry. */
	get(id: string): Promise<Song | null>;
	/** Holds a song in memory until a save has written it. */
	keep(song: Song): void;
	/** Writes a song without holding or listing it. */
	writeOnce(song: Song): Promise<WriteOutcome>;
	list(entries: readonly LibraryEntry[]): void;
	discard(id: string): void;
	/** Deleted by the user, though the storage may still hold it. */
	isDiscarded(id: string): boolean;
	/** The version of a song that is waiting to be written. */
	unsaved(id: string): Song | undefined;
	hasUnsaved(): boolean;
	/** Gives up that version, and lists what another tab has stored, or nothing. */
	replace(id: string, entry: LibraryEntry | null): void;
	save(): Promise<void>;
}

export function createSongCache(
	repository: SongRepository,
	openId: () => string | undefined,
	takeUp: (id: string) => Promise<void>,
): SongCache {
	const store = createStore<LibraryState>(() => ({
		status: 'loading',
		entries: [],
		saveError: null,
		unsavedIds: [],
	}));
	const kept = new Map<string, Song>();
	const discarded = new Set<string>();
	const listed = new WeakSet<Song>();
	const changedOutside = new Set<string>();
	const queue = createStorageQueue(writeChanges);
	repository.onOutsideChange((ids) => {
		ids.forEach((id) => changedOutside.add(id));
		void queue.save();
	});

	function list(changed: readonly LibraryEntry[]): void {
		const present = changed.filter(({ id }) => !discarded.has(id));
		if (present.length > 0)
			store.setState({ entries: withEntries(store.getState().entries, present) });
	}

	function unlist(id: string): void {
		store.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) }));
	}

	function listKept(): void {
		const songs = [...kept.values()].filter((song) => !listed.has(song));
		songs.forEach((song) => listed.add(song));
		list(songs.map(summarise));
	}

	/**
	 * A song leaves the index before it is written and returns afterwards, so no power cut leaves
	 * a wrong entry. The open song stays out, which makes each autosave a single write.
	 */
	async function indexSettledSongs(): Promise<void> {
		const { status, entries } = store.getState();
		const open = openId();
		const settled = entries.filter(({ id }) => id !== open && !kept.has(id));
		if (status === 'ready') await repository.writeIndex(settled);
	}

	async function writeChanges(): Promise<WriteOutcome> {
		for (const id of new Set([...changedOutside, ...kept.keys()])) {
			changedOutside.delete(id);
			await takeUp(id);
		}
		listKept();
		const changed = [...kept];
		const failures = new Map<string, WriteOutcome>();
		// Deletions go first, since they make room.
		for (const id of [...discarded]) {
			const outcome = await repository.erase(id);
			if (outcome === 'written') discarded.delete(id);
			else failures.set(id, outcome);
		}
		await indexSettledSongs();
		for (const [id, song] of changed) {
			if (discarded.has(id)) continue;
			const outcome = await repository.write(song);
			if (outcome !== 'written') failures.set(id, outcome);
			else if (kept.get(id) === song) kept.delete(id);
		}
		await indexSettledSongs();
		return report(failures);
	}

	function report(failures: ReadonlyMap<string, WriteOutcome>): WriteOutcome {
		const [outcome = 'written'] = failures.values();
		const unsavedIds = [...failures.keys()];
		if (!shallow(unsavedIds, store.getState().unsavedIds)) store.setState({ unsavedIds });
		store.setState({ saveError: SAVE_ERRORS[outcome] });
		return outcome;
	}

	async function load(): Promise<void> {
		const stored = await repository.list().catch(() => null);
		if (!stored) return store.setState({ status: 'failed' });
		list(stored.filter(({ id }) => !kept.has(id)));
		store.setState({ status: 'ready' });
		await indexSettledSongs();
	}

	async function get(id: string): Promise<Song | null> {
		const known = store.getState().entries.find((entry) => entry.id === id);
		if (!known || kept.has(id)) return kept.get(id) ?? null;
		const { entry, song } = await repository.read(id, known);
		if (kept.has(id) || discarded.has(id)) return kept.get(id) ?? null;
		if (entry !== known) {
			list([entry]);
			await indexSettledSongs();
		}
		return song;
	}

	async function writeOnce(song: Song): Promise<WriteOutcome> {
		const outcome = await repository.write(song);
		if (outcome === 'written') discarded.delete(song.id);
		return outcome;
	}

	return {
		store,
		list,
		writeOnce: (song) => queue.run(() => writeOnce(song)),
		isDiscarded: (id) => discarded.has(id),
		load() {
			store.setState({ status: 'loading' });
			return queue.run(load);
		},
		get: (id) => queue.run(() => get(id)),
		keep(song) {
			if (!discarded.has(song.id)) kept.set(song.id, song);
		},
		discard(id) {
			kept.delete(id);
			discarded.add(id);
			unlist(id);
		},
		unsaved: (id) => kept.get(id),
		hasUnsaved: () => kept.size > 0,
		replace(id, entry) {
			kept.delete(id);
			if (entry) list([entry]);
			else unlist(id);
		},
		save() {
			listKept();
			return queue.save();
		},
	};
}
