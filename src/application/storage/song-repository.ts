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

interface OutsideChange {
	/** The version that this tab knew. */
	readonly before: Song | null;
	/** Null when the song was deleted. */
	readonly entry: LibraryEntry | null;
	readonly song: Song | null;
}

/** A key a song, which is the truth, and an index, which only saves reading them all. */
export interface SongRepository {
	/** Reads only the songs that the index does not vouch for. Rejects without a list of keys. */
	list(): Promise<LibraryEntry[]>;
	read(id: string, lastKnown?: LibraryEntry): Promise<FoundSong>;
	write(song: Song): Promise<WriteOutcome>;
	erase(id: string): Promise<WriteOutcome>;
	/** What another tab did to a song since this one last read or wrote it, or asked this. */
	outsideChange(id: string): Promise<OutsideChange | null>;
	/** Tells which songs another tab may have changed. */
	onOutsideChange(listener: (ids: readonly string[]) => void): void;
	/** A failure loses no song, so it is not reported. */
	writeIndex(entries: readonly LibraryEntry[]): Promise<void>;
}

function entryOf(id: string, reading: SongReading, lastKnown?: LibraryEntry): LibraryEntry {
	if (reading.problem === null) return summarise(reading.song);
	const title = reading.salvagedTitle ?? lastKnown?.title ?? LOST_TITLE;
	return { id, title, updatedAt: lastKnown?.updatedAt ?? 0, problem: reading.problem };
}

function songOf(reading: SongReading): Song | null {
	return reading.problem ? null : reading.song;
}

export function createSongRepository(
	storage: KeyValueStorage,
	openId: () => string | undefined,
): SongRepository {
	/** Each song as this tab last knew it to be stored. Kept only where there can be other tabs. */
	const known = storage.onOutsideChange && new Map<string, string | null>();
	let indexed = new Map<string, LibraryEntry>();
	let isIndexOurs = true;
	let lastRead: { id: string; json: string | null; reading: SongReading } | undefined;

	/** A song is read as a finger lands on it and again as the finger lifts, and decoded only once. */
	function decodeOnce(id: string, json: string | null): SongReading {
		if (lastRead?.id !== id || lastRead.json !== json)
			lastRead = { id, json, reading: decodeSong(id, json) };
		return lastRead.reading;
	}

	function noteIndexed(entries: readonly LibraryEntry[]): void {
		indexed = new Map(entries.map((entry) => [entry.id, entry]));
		isIndexOurs = true;
	}

	async function read(id: string, lastKnown?: LibraryEntry): Promise<FoundSong> {
		const reading = await storage.getItem(songKey(id)).then(
			(json) => {
				// The editor goes on with the version that it opened, whatever is read meanwhile.
				if (id !== openId()) known?.set(id, json);
				return decodeOnce(id, json);
			},
			(): SongReading => ({ problem: 'unreadable' }),
		);
		const entry = entryOf(id, reading, lastKnown);
		const unchanged = lastKnown && encodeIndex([lastKnown]) === encodeIndex([entry]);
		return {
			entry: unchanged ? lastKnown : entry,
			song: songOf(reading),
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
			const listed = indexed.get(id);
			entries.push(listed?.problem === null ? listed : (await read(id, listed)).entry);
		}
		return entries;
	}

	async function write(song: Song): Promise<WriteOutcome> {
		const json = encodeSong(song);
		const outcome = json === null ? 'failed' : await storage.setItem(songKey(song.id), json);
		if (outcome === 'written') known?.set(song.id, json);
		return outcome;
	}

	async function outsideChange(id: string): Promise<OutsideChange | null> {
		if (!known) return null;
		const old = known.get(id) ?? null;
		const json = await storage.getItem(songKey(id)).catch(() => undefined);
		const isSame = known.has(id) && json?.trimEnd() === old?.trimEnd();
		if (json === undefined || isSame) return null;
		known.set(id, json);
		const reading = decodeSong(id, json);
		const entry = json === null ? null : entryOf(id, reading);
		return { before: songOf(decodeSong(id, old)), entry, song: songOf(reading) };
	}

	function onOutsideChange(listener: (ids: readonly string[]) => void): void {
		storage.onOutsideChange?.(async (key) => {
			const formerIds = key === null ? [...indexed.keys(), ...(known?.keys() ?? [])] : [];
			if (key === null || key === INDEX_KEY) isIndexOurs = false;
			const ids = songIdsAmong(key === null ? await storage.getAllKeys() : [key]);
			if (ids.length + formerIds.length > 0) listener([...ids, ...formerIds]);
		});
	}

	async function writeIndex(entries: readonly LibraryEntry[]): Promise<void> {
		const isIndexed = (entry: LibraryEntry): boolean => indexed.get(entry.id) === entry;
		if (isIndexOurs && entries.length === indexed.size && entries.every(isIndexed)) return;
		const outcome = await storage.setItem(INDEX_KEY, encodeIndex(entries));
		if (outcome === 'written') noteIndexed(entries);
	}

	return {
		list,
		read,
		write,
		erase: (id) => storage.removeItem(songKey(id)),
		writeIndex,
		outsideChange,
		onOutsideChange,
	};
}
