import type { WholeLibrary } from '../library/whole-library';
import type { Bytes } from '../ports/file-sharer';
import { firstLine, lastLine, MAX_FILE_BYTES, songLine } from '../storage/song-file';
import { encodeSong } from '../storage/song-format';

/** Each write waits for the system, so short songs go in together. */
const CHUNK_BYTES = 200_000;

/** The two lists fill as the chunks are taken. */
interface BackupFile {
	readonly chunks: AsyncIterable<Bytes>;
	/** Aborts before the file outgrows what the app opens. */
	readonly tooLarge: AbortSignal;
	/** Songs that the storage would not give, and so are left out. */
	readonly unreadIds: readonly string[];
	/** Songs that do not open here. They go in as they are, for a later release or a repair. */
	readonly unopenedIds: readonly string[];
}

export function backupFile(
	library: WholeLibrary,
	ids: readonly string[],
	beforeSong: (progress: number) => Promise<void>,
): BackupFile {
	const encoder = new TextEncoder();
	const limit = new AbortController();
	const unreadIds: string[] = [];
	const unopenedIds: string[] = [];

	async function jsonOf(id: string): Promise<string | null> {
		const held = await library.latest(id);
		if (!held) return null;
		if (held.song) return encodeSong(held.song);
		(held.json === null ? unreadIds : unopenedIds).push(id);
		return held.json;
	}

	async function* chunks(): AsyncGenerator<Bytes> {
		let size = firstLine().length + lastLine(ids.length).length;
		let count = 0;
		let unwritten = firstLine();
		for (const [index, id] of ids.entries()) {
			await beforeSong(index / ids.length);
			const json = await jsonOf(id);
			if (json === null) continue;
			const line = songLine(json);
			size += line.length;
			if (size > MAX_FILE_BYTES) return limit.abort();
			count += 1;
			unwritten += line;
			if (unwritten.length < CHUNK_BYTES) continue;
			yield encoder.encode(unwritten);
			unwritten = '';
		}
		yield encoder.encode(unwritten + lastLine(count));
	}

	return { chunks: chunks(), tooLarge: limit.signal, unreadIds, unopenedIds };
}
