import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import fixture from '@/test/fixtures/stored-library.json';
import { createMemoryStorage } from '@/test/stand-ins/memory-storage';
import { launch } from '@/test/support/library';
import { readMidi } from '@/test/support/read-midi';
import { tuneOf } from '@/test/support/song-text';
import { decodeSong, encodeSong } from '@application/storage/song-format';
import { arrange } from '@domain/accompaniment/arrange';
import { songToMidi } from '@domain/midi/song-to-midi';
import { songBeats, type Song } from '@domain/song/song';
import { brokenRules } from '../random-edits/broken-rules';

// The fixture is what version 1.0.0 wrote. Never regenerate it: users hold data like it.
const launchOnFixture = () => launch(createMemoryStorage(Object.entries(fixture)));

async function storedSongs() {
	const app = await launchOnFixture();
	const songs: Song[] = [];
	for (const { id, problem } of app.state().entries)
		if (!problem) songs.push((await app.read(id))!);
	return songs;
}

const distinct = (values: unknown[]) => new Set(values).size;

describe('the library that version 1.0.0 stored', () => {
	it('is listed, the damaged song too', async () => {
		const { entries } = (await launchOnFixture()).state();
		expect(entries).toHaveLength(12);
		expect(entries[2]).toMatchObject({
			title: '밤 버스 "Песня" \\ 🎸',
			keyRoot: 11,
			scaleType: 'dorian',
			tempo: 40,
		});
		expect(entries.filter(({ problem }) => problem)).toMatchObject([
			{ title: 'Cut short', problem: 'damaged' },
		]);
	});

	it('opens and plays, in every scale, time signature and chord quality of that version', async () => {
		const songs = await storedSongs();
		expect(distinct(songs.map(({ scaleType }) => scaleType))).toBe(11);
		expect(distinct(songs.map(({ timeSig }) => timeSig))).toBe(3);
		expect(distinct(songs.flatMap(({ chords }) => chords.map(({ quality }) => quality)))).toBe(
			82,
		);
		for (const song of songs) {
			expect(brokenRules(song)).toEqual([]);
			expect(arrange(song, 0, songBeats(song)).length).toBeGreaterThanOrEqual(
				song.chords.length,
			);
		}
	});

	// The digests are of the notes that version 1.0.0 exported.
	it.each([
		['melody', 'f24afff3acf0'],
		['harmony', '71358afef432'],
		['chords', 'b7447fb3fb92'],
		['drums', '8609a9e8fbc8'],
	])('exports the same %s', async (track, digest) => {
		const songs = await storedSongs();
		const notes = songs.map((song) => readMidi(songToMidi(song, [track])).tracks[1]?.notes);
		expect(createHash('sha256').update(JSON.stringify(notes)).digest('hex')).toMatch(digest);
	});

	it('sounds every note at its stored length, and saves again without loss', async () => {
		for (const song of await storedSongs()) {
			const [, json] = Object.entries(fixture).find(([key]) => key.endsWith(song.id));
			const { chords, notes } = JSON.parse(json);
			expect(tuneOf(song)).toEqual(notes.map((note) => note.slice(1, 4)));
			expect(song.chords).toHaveLength(chords.length);
			expect(decodeSong(song.id, encodeSong(song)).song).toEqual(song);
		}
	});

	it('keeps the meaning of every field', async () => {
		const [song] = await storedSongs();
		const [first, second] = song.takes.map(({ id }) => id);
		expect(song).toMatchObject({
			title: 'Full song',
			keyRoot: 2,
			scaleType: 'major',
			tempo: 96,
			timeSig: '4/4',
			bars: 4,
			loopStartBeat: 4,
			loopEndBeat: 12,
			loopOn: true,
			sourceProgressionId: 'four-chord-anthem',
			createdAt: 1798762320000,
			updatedAt: 1798762800000,
			chords: [
				{ startBeat: 0, lengthBeats: 4, root: 2, quality: 'maj', bass: null },
				{ startBeat: 4, lengthBeats: 2, root: 9, quality: 'maj', bass: 1 },
				{ startBeat: 8, lengthBeats: 0.5, root: 11, quality: 'm9', voicingOctave: 3 },
				{ startBeat: 8.5, lengthBeats: 7.5, root: 7, quality: 'maj7', voicingOctave: 5 },
			],
			notes: [
				{ startBeat: 0, lengthBeats: 0.25, pitch: 66, velocity: 100, takeId: first },
				{ startBeat: 487 / 480, lengthBeats: 301 / 480, pitch: 74, takeId: second },
				{ startBeat: 14 / 3, lengthBeats: 1 / 3, pitch: 69, takeId: first },
			],
			takes: [
				{ createdAt: 1798762620000, noteCount: 2 },
				{ createdAt: 1798762740000, noteCount: 1 },
			],
			assignments: [
				{ part: 'drums', patternId: 'pop-drums-backbeat', fromBar: 0, toBar: 2 },
				{ part: 'bass', patternId: 'pop-bass-kick', fromBar: 0, toBar: 2 },
				{ part: 'bass', patternId: 'bossa-nova-bass-root-fifth', fromBar: 2, toBar: 4 },
				{ part: 'harmony', patternId: 'pop-keys-piano', fromBar: 0, toBar: 4 },
			],
		});
	});

	it('keeps its settings', async () => {
		const { settings } = await launchOnFixture();
		await settings.load();
		expect(settings.store.getState()).toMatchObject({
			metronome: true,
			quantize: '1/8',
			volume: 0.55,
			recordingDelayMs: 150,
			theme: 'dark',
			accent: 'rose',
		});
	});
});
