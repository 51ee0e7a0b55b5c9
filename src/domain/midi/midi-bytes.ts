// The Standard MIDI File container, which knows nothing of songs.

export type Ticks = number;

export const TICKS_PER_BEAT: Ticks = 480;

export interface MidiEvent {
	/** From the start of the file. */
	readonly tick: Ticks;
	readonly bytes: readonly number[];
}

const SIMULTANEOUS_TRACKS_FORMAT = 1;
const CHUNK_HEADER_BYTES = 8;

export function textBytes(text: string): number[] {
	return Array.from(new TextEncoder().encode(text));
}

/** `bigEndian(480, 2)` is `[0x01, 0xe0]`. */
export function bigEndian(value: number, length: number): number[] {
	return Array.from({ length }, (_, index) => (value >> (8 * (length - 1 - index))) & 0xff);
}

/** Seven bits a byte, with the top bit set on all but the last: 480 is `[0x83, 0x60]`. */
export function variableLength(value: number): number[] {
	const bytes = [value & 0x7f];
	for (let rest = value >> 7; rest > 0; rest >>= 7) bytes.unshift(0x80 | (rest & 0x7f));
	return bytes;
}

/** Events on the same tick keep their order. */
function trackData(events: readonly MidiEvent[]): number[] {
	const data: number[] = [];
	let lastTick = 0;
	for (const { tick, bytes } of [...events].sort((a, b) => a.tick - b.tick)) {
		for (const byte of variableLength(tick - lastTick)) data.push(byte);
		for (const byte of bytes) data.push(byte);
		lastTick = tick;
	}
	return data;
}

export function midiBytes(tracks: readonly (readonly MidiEvent[])[]): Uint8Array<ArrayBuffer> {
	const header = [SIMULTANEOUS_TRACKS_FORMAT, tracks.length, TICKS_PER_BEAT];
	const chunks = [
		{ type: 'MThd', data: header.flatMap((value) => bigEndian(value, 2)) },
		...tracks.map((events) => ({ type: 'MTrk', data: trackData(events) })),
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
