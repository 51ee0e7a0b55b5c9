import { describe, expect, it } from 'vitest';
import { demoSongs } from '@/dev/demo-songs';
import { randomSong } from '@/dev/random-song';
import storedLibrary from '@/test/fixtures/stored-library.json';
import { fileOf } from '@/test/stand-ins/file-picker';
import { songIdsAmong, songKey } from '@application/storage/keys';
import {
	encodeSongFile,
	firstLine,
	lastLine,
	MAX_FILE_BYTES,
	readSongFile,
	songLine,
} from '@application/storage/song-file';
import { decodeSong, encodeSong } from '@application/storage/song-format';
import { songToMidi } from '@domain/midi/song-to-midi';

const CAFE = randomSong({ seed: 1, bars: 4, notes: 8, title: 'Café "Ночь" 🎸' });
const LONG = randomSong({ seed: 2, bars: 256, notes: 5000, title: 'Long' });
const SONGS = [CAFE, LONG, ...demoSongs(1e12)];
const LINES = SONGS.map((song) => songLine(encodeSong(song)));
const fileWith = (lines) => firstLine() + lines.join('') + lastLine(lines.length);
const TEXT = fileWith(LINES);

async function read(file) {
	const found = [];
	const result = await readSongFile(file.read ? file : fileOf(file), {
		beforeLine: async () => true,
		onSong: async (reading) => void found.push(reading.song ?? reading),
	});
	return { found, ...(result.ok ? result.value : { refusal: result.message }) };
}

describe('a song file', () => {
	it('holds the stored song between a first and a last line, in ASCII', async () => {
		const text = encodeSongFile(CAFE);
		expect(text.trim().split('\n').map(JSON.parse)).toEqual([
			{ app: 'Chordlark', format: 2 },
			JSON.parse(encodeSong(CAFE)),
			{ songs: 1 },
		]);
		expect(Buffer.byteLength(text)).toBe(text.length);
		expect(await read(text)).toEqual({ found: [CAFE], isWhole: true });
	});

	it.each([
		['a byte order mark', `\ufeff${TEXT}`],
		['Windows line ends', TEXT.replaceAll('\n', '\r\n')],
		['old Mac line ends', TEXT.replaceAll('\n', '\r')],
		['blank lines and spaces', `\n${TEXT.replaceAll('\n', ' \n\n\t')}`],
		['a mail’s words around it', `Here you are:\n${TEXT}\nSent from my phone`],
		['no last line end', TEXT.trim()],
		['its letters unescaped', fileWith(SONGS.map((song) => `${encodeSong(song)}\n`))],
	])('reads the same with %s', async (_, text) => {
		expect(await read(fileOf(text, 'songs.txt'))).toEqual({ found: SONGS, isWhole: true });
	});

	it('reads two files that were joined', async () => {
		const joined = encodeSongFile(CAFE) + encodeSongFile(LONG);
		expect(await read(joined)).toEqual({ found: [CAFE, LONG], isWhole: true });
	});

	it('reads songs of format 1 as the storage does', async () => {
		const ids = songIdsAmong(Object.keys(storedLibrary));
		const jsonOf = (id) => storedLibrary[songKey(id)];
		const { found } = await read(fileWith(ids.map((id) => songLine(jsonOf(id)))));
		const stored = ids.flatMap((id) => decodeSong(id, jsonOf(id)).song ?? []);
		expect(stored).toHaveLength(11);
		expect(found).toEqual([...stored, { problem: 'damaged' }]);
	});

	it('names a damaged song and reads the rest', async () => {
		const { found } = await read(TEXT.replace('"chords":[[', '"chords":['));
		expect(found).toEqual([
			{ problem: 'damaged', salvagedTitle: CAFE.title },
			...SONGS.slice(1),
		]);
	});

	it('loses no song with its first line', async () => {
		expect((await read(TEXT.slice(12))).found).toEqual(SONGS);
	});

	it('counts a damaged song that has lost its title', async () => {
		const { found } = await read(fileWith([LINES[0].slice(200), LINES[1]]));
		expect(found).toEqual([LONG, { problem: 'damaged' }]);
	});

	it('tells when it was cut short, even between two songs', async () => {
		expect(await read(firstLine() + LINES[0])).toEqual({ found: [CAFE], isWhole: false });
		expect(await read(TEXT.slice(0, 9000))).toEqual({
			found: [CAFE, { problem: 'damaged', salvagedTitle: 'Long' }],
			isWhole: false,
		});
	});

	it.each([
		[/newer version/, TEXT.replace('"format":2', '"format":3')],
		[/is empty/, ''],
		[/not a Chordlark/, songToMidi(CAFE, ['melody'])],
		[/not a Chordlark/, '{"format":7,"title":"Shopping"}'],
		[/not a Chordlark/, 'Made with Chordlark\nC G Am F'],
		[/layout or encoding/, Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
		[/layout or encoding/, TEXT.replaceAll(',"', ',\n  "')],
		[/up to 1 GB/, { ...fileOf(TEXT), size: MAX_FILE_BYTES + 1 }],
		[/Could not read/, { ...fileOf(TEXT), read: () => Promise.reject(new Error('Gone')) }],
	])('is refused with %s', async (message, file) => {
		expect(await read(file)).toEqual({ found: [], refusal: expect.stringMatching(message) });
	});

	it('is told from another kind of file by its first bytes', async () => {
		const film = fileOf(new Uint8Array(5e6));
		expect((await read(film)).refusal).toMatch(/not a Chordlark/);
		expect(film.bytesRead).toBeLessThan(5000);
	});
});
