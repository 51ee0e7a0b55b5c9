export const SETTINGS_KEY = 'chordlark:settings';
export const INDEX_KEY = 'chordlark:index';

const SONG_PREFIX = 'chordlark:song:';

export function songKey(id: string): string {
	return SONG_PREFIX + id;
}

export function songIdsAmong(keys: readonly string[]): string[] {
	return keys
		.filter((key) => key.startsWith(SONG_PREFIX))
		.map((key) => key.slice(SONG_PREFIX.length));
}
