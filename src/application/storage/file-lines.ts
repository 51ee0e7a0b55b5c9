import type { IncomingFile } from '../ports/file-picker';

const PIECE_BYTES = 256 * 1024;
/** More than any song takes. The rest of a longer line is dropped, so no file can fill the memory. */
const MAX_LINE_LENGTH = 10_000_000;

interface FileLine {
	readonly text: string;
	/** How much of the file has been read, from 0 to 1. */
	readonly progress: number;
}

/** The lines of a UTF-8 file that are not blank, whatever ends them. */
export async function* linesOf(file: IncomingFile): AsyncGenerator<FileLine> {
	const decoder = new TextDecoder();
	let unfinished = '';
	for (let offset = 0; offset < file.size; offset += PIECE_BYTES) {
		const progress = Math.min(1, (offset + PIECE_BYTES) / file.size);
		const bytes = await file.read(offset, PIECE_BYTES);
		const lines = decoder.decode(bytes, { stream: progress < 1 }).split(/[\r\n]/);
		lines[0] = unfinished.length < MAX_LINE_LENGTH ? unfinished + lines[0] : unfinished;
		unfinished = progress < 1 ? lines.pop()! : '';
		for (const text of lines.map((line) => line.trim())) if (text) yield { text, progress };
	}
}
