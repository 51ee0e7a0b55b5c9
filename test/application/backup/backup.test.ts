import { describe, expect, it, vi } from 'vitest';
import { demoSongs } from '@/dev/demo-songs';
import { randomSong } from '@/dev/random-song';
import fixture from '@/test/fixtures/stored-library.json';
import { createMemoryStorage } from '@/test/stand-ins/memory-storage';
import { byId, launchWithFiles, storageOf, storedSongs } from '@/test/support/backup';
import { DRAFT, fakeTheClock, OLD, RECENT, wait } from '@/test/support/library';
import { songKey } from '@application/storage/keys';
import { encodeSong } from '@application/storage/song-format';
import { range } from '@domain/numbers';

// A backup of the real limit would take the test a minute to write.
vi.mock('@application/storage/song-file', async (original) => ({
	...(await original()),
	MAX_FILE_BYTES: 5e6,
}));

fakeTheClock();

const problemOf = (app) => app.backup.store.getState().problem;

async function restored(bytes) {
	const app = await launchWithFiles();
	await app.restore(bytes);
	return app;
}

describe('a backup', () => {
	it('brings 500 songs back equal to an empty phone', async () => {
		const demos = demoSongs(1e12);
		const songs = range(demos.length, 500)
			.map((seed) => randomSong({ seed, bars: 1 + (seed % 24), notes: seed % 60 }))
			.concat(demos);
		const old = await launchWithFiles(storageOf(songs));
		const fresh = await restored(await old.backUp());
		expect(fresh.notice()).toBe('Added 500 songs');
		expect(storedSongs(fresh.storage)).toEqual(byId(songs));
		expect(fresh.state().entries).toEqual(old.state().entries);
		expect((await fresh.relaunch()).storage.reads).toEqual(['chordlark:index']);
	});

	it('holds what version 1.0.0 stored', async () => {
		const old = await launchWithFiles(createMemoryStorage(Object.entries(fixture)));
		const fresh = await restored(await old.backUp());
		expect(storedSongs(fresh.storage)).toEqual(storedSongs(old.storage).filter(Boolean));
		expect(fresh.titles()).toHaveLength(11);
	});

	it('is named for its day, and its time is remembered', async () => {
		vi.setSystemTime(new Date(2026, 2, 9, 23, 30));
		const app = await launchWithFiles(storageOf([OLD]));
		await Promise.all([app.backUp(), app.backUp()]);
		expect(app.files.shared).toMatchObject([{ name: 'Chordlark backup 2026-03-09.chordlark' }]);
		await wait(0);
		const { settings } = await app.relaunch();
		await settings.load();
		expect(settings.store.getState().lastBackupAt).toBe(Date.now());
	});

	it('gives back its last time to someone who dismissed the share sheet', async () => {
		const app = await launchWithFiles(storageOf([OLD]));
		const savedAt = Date.now();
		await app.backUp();
		await wait(60_000);
		await app.backUp();
		expect(app.notice()).toMatch(/Undo if you did not save/);
		app.notices.store.getState().current.action.run();
		expect(app.settings.store.getState().lastBackupAt).toBe(savedAt);
	});

	it('holds edits and songs that could not be saved, and none that was deleted', async () => {
		const app = await launchWithFiles(storageOf([OLD, RECENT]));
		app.storage.writesLeft = 0;
		await app.library.remove(RECENT.id);
		app.library.create(DRAFT);
		await app.library.open(OLD.id);
		app.changeTempo(123);
		const { entries } = (await restored(await app.backUp())).state();
		expect(entries.map(({ title, tempo }) => `${title} ${tempo}`).sort()).toEqual([
			'Fresh 100',
			'Old 123',
		]);
	});

	it('holds a song that another tab saved unnoticed', async () => {
		const app = await launchWithFiles(storageOf([OLD]));
		app.storage.items.set(songKey(RECENT.id), encodeSong(RECENT));
		expect((await restored(await app.backUp())).titles()).toEqual(['Recent', 'Old']);
	});

	it.each([
		['damaged', (json) => `${json.slice(0, 200)}\n${json.slice(230)}`],
		['newer', (json) => json.replace('"format":2', '"format":3')],
	])('carries a %s song as it is, and says so', async (problem, spoil) => {
		const app = await launchWithFiles(storageOf([OLD, RECENT]));
		const spoilt = spoil(encodeSong(OLD));
		app.storage.items.set(songKey(OLD.id), spoilt);
		const bytes = await app.backUp();
		expect(problemOf(app)).toMatch(/was made, but “Old” cannot be opened here/);
		expect(Buffer.from(bytes).toString()).toContain(spoilt.replace('\n', ' '));
		const { contents } = await (await launchWithFiles()).choose(bytes);
		expect(contents).toMatchObject({ toAdd: [{ title: 'Recent' }], [problem]: ['Old'] });
	});

	it('names a song that could not be read, and still reopens', async () => {
		const app = await launchWithFiles(storageOf([OLD, RECENT]));
		app.storage.failsToRead = (key) => key === songKey(OLD.id);
		const { contents } = await (await launchWithFiles()).choose(await app.backUp());
		expect(problemOf(app)).toMatch(/“Old” could not be read and is not in the backup/);
		expect(contents).toMatchObject({ toAdd: [{ title: 'Recent' }], isWhole: true });
	});

	it.each([
		[/storage full/, (app) => (app.files.outcome = 'full')],
		[/Could not write file/, (app) => (app.files.outcome = 'failed')],
		[/Could not read your songs/, (app) => (app.storage.failsToRead = () => true)],
	])('does not count as made after %s, and can be tried again', async (message, spoil) => {
		const app = await launchWithFiles(storageOf([OLD]));
		spoil(app);
		expect(await app.backUp()).toBeUndefined();
		expect(problemOf(app)).toMatch(message);
		expect(app.settings.store.getState().lastBackupAt).toBeNull();

		app.files.outcome = 'offered';
		app.storage.failsToRead = () => false;
		expect(await app.backUp()).toBeDefined();
		expect(problemOf(app)).toBeNull();
	});

	it('is refused where it would be too large to reopen', async () => {
		const long = randomSong({ seed: 1, bars: 256, notes: 5000 });
		const app = await launchWithFiles(
			storageOf(range(0, 20).map((id) => ({ ...long, id: `${id}` }))),
		);
		expect(await app.backUp()).toBeUndefined();
		expect(problemOf(app)).toMatch(/more than the 1 GB/);
	});
});
