import { describe, expect, it } from 'vitest';
import { createMemoryStorage } from '@/test/stand-ins/memory-storage';
import { DRAFT, fakeTheClock, launch, OLD, RECENT, wait } from '@/test/support/library';
import { renameSong } from '@domain/song/title';

fakeTheClock();

describe('the library', () => {
	it('starts empty, and writes nothing until there is something to keep', async () => {
		const app = await launch(createMemoryStorage());
		expect(app.state()).toMatchObject({ status: 'ready', entries: [] });
		expect(app.storage.writes).toEqual([]);
	});

	it('opens a new song at once, lists it first and saves it', async () => {
		const app = await launch();
		app.library.create(DRAFT);
		expect(app.song().title).toBe('Fresh');
		expect(app.titles()).toEqual(['Fresh', 'Recent', 'Old']);
		await wait(0);
		expect(await (await app.relaunch()).read(app.song().id)).toEqual(app.song());
	});

	it('opens the very song that was read ahead, unless the stored one has changed since', async () => {
		const app = await launch();
		const readAhead = await app.library.read(OLD.id);
		await app.library.open(OLD.id);
		expect(app.song()).toBe(readAhead);
		await app.library.close();
		await app.library.rename(OLD.id, 'Older');
		await app.library.open(OLD.id);
		expect(app.song().title).toBe('Older');
	});

	it('does not count looking at a song as editing it', async () => {
		const app = await launch();
		await app.library.open(OLD.id);
		app.editor.selectBlock(4);
		await app.library.close();
		expect(app.titles()).toEqual(['Recent', 'Old']);
		expect(app.storage.writes).toEqual([]);
	});

	it('renames a song and changes nothing else in it', async () => {
		const app = await launch();
		await app.library.rename(OLD.id, '  밤   버스 ');
		expect(app.titles()).toEqual(['밤 버스', 'Recent']);
		const stored = await (await app.relaunch()).read(OLD.id);
		expect(stored).toEqual({ ...OLD, title: '밤 버스', updatedAt: Date.now() });
	});

	it('refuses a blank title and says why', async () => {
		const app = await launch();
		await app.library.rename(OLD.id, '   ');
		expect(app.notices.store.getState().current?.message).toBe('Give the song a title.');
		expect(app.titles()).toEqual(['Recent', 'Old']);
	});

	it('keeps the new title of the open song through its later edits', async () => {
		const app = await launch();
		await app.library.open(OLD.id);
		await app.library.rename(OLD.id, 'Renamed');
		app.changeTempo(120);
		await app.library.close();
		expect(await (await app.relaunch()).read(OLD.id)).toMatchObject({
			title: 'Renamed',
			tempo: 120,
		});
	});

	it('opens the renamed song when the tap comes before the rename is written', async () => {
		const app = await launch();
		void app.library.rename(OLD.id, 'Renamed');
		expect((await app.read(OLD.id))?.title).toBe('Renamed');
	});

	it('makes copies that have their own names and lives', async () => {
		const app = await launch();
		await Promise.all([app.library.duplicate(OLD.id), app.library.duplicate(OLD.id)]);
		expect(app.titles().sort()).toEqual(['Old', 'Old copy', 'Old copy 2', 'Recent']);
		const copy = await app.read(app.state().entries[0].id);
		expect(copy?.notes.map(({ pitch }) => pitch)).toEqual(OLD.notes.map(({ pitch }) => pitch));
		app.editor.apply((song) => renameSong(song, 'Changed'));
		await app.library.close();
		expect(await (await app.relaunch()).read(OLD.id)).toEqual(OLD);
	});

	it('leaves no trace of a deleted song', async () => {
		const app = await launch();
		await app.library.remove(OLD.id);
		expect([...app.storage.items].join()).not.toContain(OLD.id);
		expect(await app.library.open(OLD.id)).toBe(false);
		expect((await app.relaunch()).state().entries).toMatchObject([{ id: RECENT.id }]);
	});
});
