import { isUntitled } from '@domain/song/title';
import type { JsonObject } from './json';

/**
 * Format 1 lacks the name of an untitled song's progression. Such a song is marked as unread, so
 * that it is read once, and keeps its title and place should it be damaged.
 */
export function upgradeIndex(stored: JsonObject): JsonObject {
	const { format, songs, problems } = stored;
	if (format !== 1 || !Array.isArray(songs) || !Array.isArray(problems)) return stored;
	const index = { format: 2, songs: [] as unknown[], problems: [...problems] };
	for (const row of songs.filter(Array.isArray)) {
		const [id, title, updatedAt] = row;
		if (isUntitled(`${title}`)) index.problems.push([id, title, updatedAt, 'unreadable']);
		else index.songs.push([...row, null]);
	}
	return index;
}
