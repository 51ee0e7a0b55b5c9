import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import fixture from '@/test/fixtures/stored-library-2.json';
import { createMemoryStorage } from '@/test/stand-ins/memory-storage';
import { launch } from '@/test/support/library';
import { lettersOf } from '@/test/support/song-form';
import { laneOf, tuneOf } from '@/test/support/song-text';
import { INDEX_KEY, songKey } from '@application/storage/keys';
import { decodeSong, encodeSong } from '@application/storage/song-format';
import { deleteBars } from '@domain/song/edits/bar-edits';
import { transposeSong } from '@domain/song/edits/key-edits';
import { deleteLastTake } from '@domain/song/edits/melody-edits';
import { brokenRules } from '../random-edits/broken-rules';

// The fixture is what version 1.1.0 wrote. Never regenerate it: users hold data like it.
const launchOnFixture = () => launch(createMemoryStorage(Object.entries(fixture)));

async function stored(wanted: string) {
	const app = await launchOnFixture();
	return app.read(app.state().entries.find(({ title }) => title === wanted).id);
}

describe('the library that version 1.1.0 stored', () => {
	it('is listed from its index, and only the damaged song is read again', async () => {
		const { state, storage } = await launchOnFixture();
		expect(storage.reads).toEqual([INDEX_KEY, songKey(state().entries.at(-1).id)]);
		expect(state().entries).toMatchObject([
			{ title: 'Full song', updatedAt: 1799368200000, progressionName: null },
			{ title: 'Grown', mainChords: [{ root: 5 }, { bass: 4 }, { quality: 'm' }, {}] },
			{ title: 'Hidden notes' },
			{ title: 'Cut in two' },
			{ title: '밤 버스 "Песня" \\ 🎸' },
			{ title: 'Untitled 1', keyRoot: 7, tempo: 104, progressionName: 'Four-chord anthem' },
			{ title: 'Cut short', problem: 'damaged' },
		]);
	});

	it.each([
		['Full song', 'vibes'],
		['Grown', 'piano'],
		['Hidden notes', 'electric_piano'],
		['Cut in two', 'steel_guitar'],
		['밤 버스 "Песня" \\ 🎸', 'clean_guitar'],
		['Untitled 1', 'flute'],
	])('opens %s with its %s, and saves it again without loss', async (title, instrument) => {
		const song = await stored(title);
		expect(song.melodyInstrument).toBe(instrument);
		expect(brokenRules(song)).toEqual([]);
		expect(decodeSong(song.id, encodeSong(song)).song).toEqual(song);
	});

	it('keeps sections, their words and likeness, levels and the capo', async () => {
		const song = await stored('Full song');
		expect(song).toMatchObject({
			levels: { melody: 'loud', drums: 'quiet', bass: 'off', harmony: 'normal' },
			capo: 5,
			keyHintDismissed: true,
			sections: [
				{ name: 'Verse', fromBar: 0, toBar: 2, energy: 'steady' },
				{ name: 'Chorus', fromBar: 2, toBar: 4, energy: 'big' },
				{ name: 'Quiet bit', fromBar: 4, toBar: 6, energy: 'soft' },
				{ name: 'Chorus', fromBar: 6, toBar: 8, energy: 'big' },
			],
		});
		expect(song.sections.map(({ words }) => words)).toEqual([
			'Kettle on the "sill"\n비 오는 밤',
			'',
			'',
			'Paper <b>kites</b>',
		]);
		expect(lettersOf(song)).toBe('ABCB');
	});

	it('keeps the notes that a later take hides or cuts short', async () => {
		const song = await stored('Hidden notes');
		expect(tuneOf(song).join(' ')).toBe('0,1,60 4,2,67 6,1,67');
		expect(tuneOf(deleteLastTake(song, randomUUID)).join(' ')).toBe('0,2,60 4,4,67');
	});

	it('knows the bars that a take added, which go when it is deleted', async () => {
		const song = await stored('Grown');
		expect(song.takes).toMatchObject([
			{ addedBars: null },
			{ addedBars: { fromBar: 4, toBar: 8 } },
		]);
		expect(laneOf(deleteLastTake(song, randomUUID))).toBe('F C/E Dm Bb');
	});

	it('knows the key in which each take was made', async () => {
		const song = await stored('Grown');
		expect(song.takes).toMatchObject([{ transposedBy: 5 }, { transposedBy: 3 }]);
		// B flat is above F, but below the C in which the tune was begun.
		expect(tuneOf(transposeSong(song, 10))[0]).toEqual([0, 1, 62]);
	});

	it('joins a chord and a note that an inserted bar cut, once that bar is deleted', async () => {
		const song = await stored('Cut in two');
		const joined = deleteBars(song, { fromBar: 1, toBar: 2 }, randomUUID).value;
		expect([song, joined].map(laneOf)).toEqual(['C - C G', 'C:8 G']);
		expect(tuneOf(joined)).toEqual([[2, 4, 67]]);
	});

	it('keeps its settings', async () => {
		const { settings } = await launchOnFixture();
		await settings.load();
		expect(settings.store.getState()).toMatchObject({
			metronome: true,
			quantize: 'off',
			volume: 0.55,
			recordingDelayMs: 150,
			ownInstrument: 'ukulele',
			theme: 'light',
			accent: 'teal',
			exportFormat: 'sheet',
			lastBackupAt: 1799368260000,
		});
	});
});
