// The Standard MIDI File container, which knows nothing of songs.

export type ByteList = readonly number[];
export type Ticks = number;

const SIMULTANEOUS_TRACKS_FORMAT = 1;
const CHUNK_HEADER_BYTES = 8;
const UTF8 = new TextEncoder();

export function textBytes(text: string): ByteList {
	return [...UTF8.encode(text)];
}

/** `bigEndian(480, 2)` is `[0x01, 0xe0]`. */
export function bigEndian(value: number, length: number): ByteList {
	return Array.from({ length }, (_, index) => (value >> (8 * (length - 1 - index))) & 0xff);
}

export function midiBytes(
	tracks: readonly Uint8Array[],
	ticksPerBeat: Ticks,
): Uint8Array<ArrayBuffer> {
	const header = [SIMULTANEOUS_TRACKS_FORMAT, tracks.length, ticksPerBeat];
	const chunks = [
		{ type: 'MThd', data: header.flatMap((value) => bigEndian(value, 2)) },
		...tracks.map((data) => ({ type: 'MTrk', data })),
	];
	const size = chunks.reduce((sum, { data }) => sum + CHUNK_HEADER_BYTES + data.length, 0);
	const file = new Uint8Array(size);
	let offset = 0;
	for (const { type, data } of chunks) {
		file.set([...textBytes(type), ...bigEndian(data.length, 4)], offset);
		file.set(data, offset + CHUNK_HEADER_BYTES);
		offset += CHUNK_HEADER_BYTES + data.length;
	}
	return file;
}
