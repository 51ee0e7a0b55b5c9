import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { randomSong } from '@/dev/random-song';
import { storedEntries } from '@/dev/stored-entries';
import { createMemoryStorage } from '@/test/stand-ins/memory-storage';
import { launch, OLD, RECENT, twoStoredSongs } from '@/test/support/library';
import { progressionNamed } from '@/test/support/progression-named';
import { encodeIndex } from '@application/storage/index-format';
import { INDEX_KEY, songKey } from '@application/storage/keys';
import { progressionPreview, setupOf } from '@domain/accompaniment/progression-song';
import { range } from '@domain/numbers';
import { duplicateSong } from '@domain/song/create-song';
import { summarise } from '@domain/song/library-entry';
import type { Song } from '@domain/song/song';

const indexOf = (...songs: Song[]) => encodeIndex(songs.map(summarise));

function launchWithIndex(json: string | null) {
	const storage = twoStoredSongs();
	if (json === null) storage.items.delete(INDEX_KEY);
	else storage.items.set(INDEX_KEY, json);
	return launch(storage);
}

describe('the index', () => {
	it('lists 500 songs without reading one', async () => {
		const songs = range(0, 500).map((seed) => randomSong({ seed, bars: 2 }));
		const app = await launch(createMemoryStorage(storedEntries(songs)));
		expect(app.state().entries).toEqual(songs.map(summarise).reverse());
		expect(app.storage.reads).toEqual([INDEX_KEY]);
		expect(app.storage.writes).toEqual([]);
	});

	it.each([
		['missing', null],
		['cut short', indexOf(OLD, RECENT).slice(0, 90)],
		['of the wrong shape', '{"format":1,"songs":[[1,2]],"problems":[]}'],
		['from a newer release', '{"format":3}'],
		['short of a song', indexOf(OLD)],
		['naming a song that is gone', indexOf(OLD, RECENT, { ...OLD, id: 'gone' })],
	])('is rebuilt from the songs when it is %s', async (_, json) => {
		const app = await launchWithIndex(json);
		expect(app.state().entries).toEqual([RECENT, OLD].map(summarise));
		expect(app.storage.items.get(INDEX_KEY)).toBe(indexOf(RECENT, OLD));
	});

	it('of format 1 is lifted, and only its untitled songs are read, once', async () => {
		const doowop = progressionPreview(setupOf(progressionNamed('Doo-wop')));
		const untitled = duplicateSong(doowop, 'Untitled 1', randomUUID, 2);
		const damaged = duplicateSong(doowop, 'Untitled 2', randomUUID, 1);
		const storage = createMemoryStorage(storedEntries([OLD, untitled, damaged]));
		const songs = JSON.parse(storage.items.get(INDEX_KEY)).songs.map((row) => row.slice(0, 7));
		storage.items.set(INDEX_KEY, JSON.stringify({ format: 1, songs, problems: [] }));
		storage.items.set(songKey(damaged.id), '');

		const app = await launch(storage);
		expect(app.state().entries).toMatchObject([
			summarise(OLD),
			{ title: 'Untitled 1', progressionName: 'Doo-wop' },
			{ title: 'Untitled 2', problem: 'damaged' },
		]);
		expect(storage.reads).not.toContain(songKey(OLD.id));
		expect((await app.relaunch()).storage.reads).not.toContain(songKey(untitled.id));
	});

	it('is done without when it cannot be read', async () => {
		const storage = twoStoredSongs();
		storage.failsToRead = (key) => key === INDEX_KEY;
		expect((await launch(storage)).titles()).toEqual(['Recent', 'Old']);
	});

	it.each(['verify', 'open'] as const)('has a stale entry corrected by %s', async (action) => {
		const app = await launchWithIndex(indexOf({ ...OLD, title: 'Stale' }, RECENT));
		await app.library[action](OLD.id);
		expect(app.titles()).toEqual(['Recent', 'Old']);
		expect((await app.relaunch()).titles()).toEqual(['Recent', 'Old']);
	});
});
