import { describe, expect, it } from 'vitest';
import {
	DRAFT,
	fakeTheClock,
	launch,
	OLD,
	RECENT,
	twoStoredSongs,
	wait,
} from '@/test/support/library';
import { INDEX_KEY, songKey } from '@application/storage/keys';
import { RETRY_DELAY_MS } from '@application/storage/storage-queue';

fakeTheClock();

describe.each([
	{ problem: 'damaged', json: '{"format":1,"title":"Ol', titleWithoutIndex: 'Unknown song' },
	{ problem: 'newer', json: '{"format":3,"title":"Old","lyrics":[]}', titleWithoutIndex: 'Old' },
])('a $problem song', ({ problem, json, titleWithoutIndex }) => {
	function spoiltStorage() {
		const storage = twoStoredSongs();
		storage.items.set(songKey(OLD.id), json);
		return storage;
	}

	it('is listed as such and left untouched, while the others open', async () => {
		const app = await launch(spoiltStorage());
		await app.library.verify(OLD.id);
		expect(app.state().entries[1]).toMatchObject({ title: 'Old', problem });
		expect(await app.library.open(OLD.id)).toBe(false);
		await app.library.rename(OLD.id, 'Renamed');
		await app.library.duplicate(OLD.id);
		expect(await app.read(RECENT.id)).toEqual(RECENT);
		app.changeTempo(120);
		await app.library.close();
		expect(app.storage.items.get(songKey(OLD.id))).toBe(json);
		expect((await app.relaunch()).state().entries).toMatchObject([
			{ title: 'Recent', problem: null },
			{ title: 'Old', problem },
		]);
	});

	it('survives a rebuild of the index', async () => {
		const storage = spoiltStorage();
		storage.items.delete(INDEX_KEY);
		expect((await launch(storage)).state().entries[1]).toMatchObject({
			title: titleWithoutIndex,
			problem,
		});
	});

	it('is tried again at each launch', async () => {
		const app = await launch(spoiltStorage());
		await app.library.verify(OLD.id);
		app.storage.items.set(songKey(OLD.id), twoStoredSongs().items.get(songKey(OLD.id))!);
		expect((await app.relaunch()).state().entries[1]).toMatchObject({
			title: 'Old',
			problem: null,
		});
	});

	it('can be deleted', async () => {
		const app = await launch(spoiltStorage());
		await app.library.verify(OLD.id);
		await app.library.remove(OLD.id);
		expect((await app.relaunch()).titles()).toEqual(['Recent']);
	});
});

describe('a failed read', () => {
	async function launchUnreadable() {
		const storage = twoStoredSongs();
		storage.failsToRead = () => true;
		return launch(storage);
	}

	it('is not an empty library, and can be tried again', async () => {
		const app = await launchUnreadable();
		expect(app.state().status).toBe('failed');
		app.storage.failsToRead = () => false;
		await app.library.load();
		expect(app.state().status).toBe('ready');
		expect(app.titles()).toEqual(['Recent', 'Old']);
		expect(app.storage.writes).toEqual([]);
	});

	it('costs no old song when a new one is made meanwhile', async () => {
		const app = await launchUnreadable();
		app.library.create(DRAFT);
		await app.library.close();
		expect((await app.relaunch()).titles()).toEqual(['Fresh', 'Recent', 'Old']);
	});

	it('of one song marks it until a later read works', async () => {
		const app = await launch();
		app.storage.failsToRead = () => true;
		expect(await app.library.open(OLD.id)).toBe(false);
		expect(app.state().entries[1]).toMatchObject({ title: 'Old', problem: 'unreadable' });
		app.storage.failsToRead = () => false;
		expect(await app.read(OLD.id)).toEqual(OLD);
		expect(app.state().entries[1].problem).toBeNull();
	});
});

describe('on a full disk', () => {
	async function editOnFullDisk() {
		const app = await launch();
		app.storage.full = true;
		await app.library.open(OLD.id);
		app.changeTempo(120);
		await app.library.close();
		return app;
	}

	it('the error stays, and so does the edit after leaving the Editor', async () => {
		const app = await editOnFullDisk();
		const errors = new Set([app.state().saveError]);
		app.library.store.subscribe(({ saveError }) => errors.add(saveError));
		await wait(60_000);
		expect([...errors]).toEqual([expect.stringMatching(/^Storage is full/)]);
		expect(app.state().unsavedIds).toEqual([OLD.id]);
		expect(app.state().entries[0]).toMatchObject({ title: 'Old', tempo: 120 });
		expect((await app.read(OLD.id))?.tempo).toBe(120);
		expect(await (await app.relaunch()).read(OLD.id)).toEqual(OLD);
	});

	it('every waiting song is saved by itself once there is room', async () => {
		const app = await editOnFullDisk();
		await wait(1);
		app.library.create(DRAFT);
		await wait(0);
		app.storage.full = false;
		await wait(RETRY_DELAY_MS);
		expect(app.state()).toMatchObject({ saveError: null, unsavedIds: [] });
		expect((await app.relaunch()).state().entries).toMatchObject([
			{ title: 'Fresh' },
			{ title: 'Old', tempo: 120 },
			{ title: 'Recent' },
		]);
	});

	it('deleting a song makes room for the waiting one at once', async () => {
		const app = await editOnFullDisk();
		app.storage.beforeWrite = () =>
			(app.storage.full = app.storage.items.has(songKey(RECENT.id)));
		await app.library.remove(RECENT.id);
		expect(app.state().saveError).toBeNull();
		expect((await (await app.relaunch()).read(OLD.id))?.tempo).toBe(120);
	});

	it('deleting the waiting song ends the error', async () => {
		const app = await editOnFullDisk();
		await app.library.remove(OLD.id);
		expect(app.state().saveError).toBeNull();
		app.storage.full = false;
		await wait(60_000);
		expect((await app.relaunch()).titles()).toEqual(['Recent']);
	});

	it('a deletion that fails is shown and tried again', async () => {
		const app = await launch();
		app.storage.writesLeft = 0;
		await app.library.remove(OLD.id);
		expect(app.state().saveError).toMatch(/^Could not save/);
		app.storage.writesLeft = Infinity;
		await wait(RETRY_DELAY_MS);
		expect((await app.relaunch()).titles()).toEqual(['Recent']);
	});
});
