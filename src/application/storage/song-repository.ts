import { summarise, type LibraryEntry } from '@domain/song/library-entry';
import type { Song } from '@domain/song/song';
import type { KeyValueStorage, WriteOutcome } from '../ports/key-value-storage';
import { decodeIndex, encodeIndex } from './index-format';
import { INDEX_KEY, songIdsAmong, songKey } from './keys';
import { decodeSong, encodeSong, type SongReading } from './song-format';

const LOST_TITLE = 'Unknown song';

interface FoundSong {
	/** The very entry that was passed in, where that is still true. */
	readonly entry: LibraryEntry;
	/** Null when the entry has a problem. */
	readonly song: Song | null;
}

/** A key a song, which is the truth, and an index, which only saves reading them all. */
export interface SongRepository {
	/** Reads only the songs that the index does not vouch for. Rejects without a list of keys. */
	list(): Promise<LibraryEntry[]>;
	read(id: string, lastKnown?: LibraryEntry): Promise<FoundSong>;
	write(song: Song): Promise<WriteOutcome>;
	erase(id: string): Promise<WriteOutcome>;
	/** A failure loses no song, so it is not reported. */
	writeIndex(entries: readonly LibraryEntry[]): Promise<void>;
}

function entryOf(id: string, reading: SongReading, lastKnown?: LibraryEntry): LibraryEntry {
	if (reading.problem === null) return summarise(reading.song);
	const title = reading.salvagedTitle ?? lastKnown?.title ?? LOST_TITLE;
	return { id, title, updatedAt: lastKnown?.updatedAt ?? 0, problem: reading.problem };
}

export function createSongRepository(storage: KeyValueStorage): SongRepository {
	let indexed = new Map<string, LibraryEntry>();

	function noteIndexed(entries: readonly LibraryEntry[]): void {
		indexed = new Map(entries.map((entry) => [entry.id, entry]));
	}

	async function read(id: string, lastKnown?: LibraryEntry): Promise<FoundSong> {
		const reading = await storage.getItem(songKey(id)).then(
			(json) => decodeSong(id, json),
			(): SongReading => ({ problem: 'unreadable' }),
		);
		const entry = entryOf(id, reading, lastKnown);
		const unchanged = lastKnown && encodeIndex([lastKnown]) === encodeIndex([entry]);
		return {
			entry: unchanged ? lastKnown : entry,
			song: reading.problem ? null : reading.song,
		};
	}

	async function list(): Promise<LibraryEntry[]> {
		const [keys, index] = await Promise.all([
			storage.getAllKeys(),
			storage.getItem(INDEX_KEY).then(decodeIndex, () => []),
		]);
		noteIndexed(index);
		const entries: LibraryEntry[] = [];
		// One by one, so that a rebuild holds a single song in memory.
		for (const id of songIdsAmong(keys)) {
			const known = indexed.get(id);
			entries.push(known?.problem === null ? known : (await read(id, known)).entry);
		}
		return entries;
	}

	async function write(song: Song): Promise<WriteOutcome> {
		const json = encodeSong(song);
		return json === null ? 'failed' : storage.setItem(songKey(song.id), json);
	}

	async function writeIndex(entries: readonly LibraryEntry[]): Promise<void> {
		const isIndexed = (entry: LibraryEntry): boolean => indexed.get(entry.id) === entry;
		if (entries.length === indexed.size && entries.every(isIndexed)) return;
		const outcome = await storage.setItem(INDEX_KEY, encodeIndex(entries));
		if (outcome === 'written') noteIndexed(entries);
	}

	return { list, read, write, erase: (id) => storage.removeItem(songKey(id)), writeIndex };
}
