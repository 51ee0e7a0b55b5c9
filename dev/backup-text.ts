import { firstLine, lastLine, songLine } from '@application/storage/song-file';
import { encodeSong } from '@application/storage/song-format';
import type { Song } from '@domain/song/song';

/** The backup that the app would write of these songs. */
export function backupText(songs: readonly Song[]): string {
	const lines = songs.map((song) => songLine(encodeSong(song)!));
	return firstLine() + lines.join('') + lastLine(songs.length);
}
