import { encodeIndex } from '@application/storage/index-format';
import { INDEX_KEY, SETTINGS_KEY, songKey } from '@application/storage/keys';
import { encodeSettings } from '@application/storage/settings-format';
import { encodeSong } from '@application/storage/song-format';
import type { Settings } from '@domain/settings';
import { summarise } from '@domain/song/library-entry';
import type { Song } from '@domain/song/song';

type StoredEntry = [key: string, json: string];

function songEntry(song: Song): StoredEntry {
	const json = encodeSong(song);
	if (json === null) throw new RangeError(`"${song.title}" is not a valid song.`);
	return [songKey(song.id), json];
}

/** What the app would have stored, ready for `localStorage` or the storage stand-in. */
export function storedEntries(songs: readonly Song[], settings?: Partial<Settings>): StoredEntry[] {
	const entries: StoredEntry[] = [
		...songs.map(songEntry),
		[INDEX_KEY, encodeIndex(songs.map(summarise))],
	];
	return settings ? [...entries, [SETTINGS_KEY, encodeSettings(settings, null)]] : entries;
}
