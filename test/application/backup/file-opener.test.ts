import { describe, expect, it } from 'vitest';
import { backupText } from '@/dev/backup-text';
import { randomSong } from '@/dev/random-song';
import { createBrowserTabs } from '@/test/stand-ins/browser-tabs';
import { byId, launchWithFiles, storageOf, storedSongs } from '@/test/support/backup';
import { fakeTheClock, OLD, RECENT, wait } from '@/test/support/library';
import { songKey } from '@application/storage/keys';
import { faultsOf, overlapsOf } from '@domain/song/file-contents';
import { brokenRules } from '../random-edits/broken-rules';

fakeTheClock();

const NEW = randomSong({ seed: 3, bars: 4, notes: 4, title: 'New' });
const FASTER = { ...OLD, tempo: 140 };
const tempos = (app) => Object.fromEntries(app.state().entries.map((e) => [e.title, e.tempo]));

describe('opening a file', () => {
	it('shows what it will add, and changes nothing until asked', async () => {
		const app = await launchWithFiles(storageOf([OLD, RECENT]));
		const broken = randomSong({ seed: 4, bars: 4, title: 'Broken', tempo: 77 });
		const text = backupText([FASTER, broken, RECENT, NEW]).replace('"tempo":77', '"tempo":7');
		const { contents } = await app.choose(text);
		expect(contents.toAdd.map(({ title }) => title)).toEqual(['Old copy', 'New']);
		expect(overlapsOf(contents)).toBe(
			'1 song in this file is already here. “Old” differs from yours, so both versions are kept.',
		);
		expect(faultsOf(contents)).toBe('“Broken” is damaged and cannot be added.');
		expect(app.storage.writes).toEqual([]);

		expect(await Promise.all([app.fileOpener.add(), app.fileOpener.add()])).toEqual([
			true,
			false,
		]);
		expect(tempos(app)).toEqual({ Old: 90, 'Old copy': 140, Recent: 90, New: NEW.tempo });
		expect(storedSongs(app.storage).flatMap(brokenRules)).toEqual([]);
		expect(app.state().entries).toEqual(expect.arrayContaining(contents.toAdd));
		expect(app.notice()).toBe('Added 2 songs');
		expect(app.filePicker.choice.isReleased).toBe(true);
	});

	it.each(['Old', 'Old copy', 'Lo '.repeat(19) + 'ng!'])(
		'makes no second copy of “%s” when opened again',
		async (title) => {
			const app = await launchWithFiles(storageOf([{ ...OLD, title }]));
			const files = [140, 150].map((tempo) => backupText([{ ...OLD, title, tempo }]));
			for (const file of files) await app.restore(file);
			expect(new Set(app.titles()).size).toBe(3);
			const later = await launchWithFiles(app.storage);
			for (const file of [...files, await later.backUp()])
				expect((await later.choose(file)).contents.toAdd).toEqual([]);
		},
	);

	it('brings the file’s version back once its copy has been edited', async () => {
		const app = await launchWithFiles(storageOf([OLD]));
		await app.restore(backupText([FASTER]));
		await app.library.open(app.state().entries.find(({ tempo }) => tempo === 140).id);
		app.changeTempo(60);
		await app.restore(backupText([FASTER]));
		expect(tempos(app)).toEqual({ Old: 90, 'Old copy': 60, 'Old copy 2': 140 });
	});

	it('skips a song whose loop alone was changed, and keeps both of a renamed one', async () => {
		const here = [
			{ ...OLD, loopOn: true, updatedAt: 5 },
			{ ...RECENT, title: 'Renamed' },
		];
		const app = await launchWithFiles(storageOf(here));
		await app.restore(backupText([OLD, RECENT]));
		expect(app.titles().sort()).toEqual(['Old', 'Recent', 'Renamed']);
		expect(app.notice()).toBe('Added “Recent”');
	});

	it('compares with edits that are not saved yet', async () => {
		const app = await launchWithFiles(storageOf([OLD]));
		await app.library.open(OLD.id);
		app.changeTempo(60);
		await app.restore(backupText([OLD]));
		expect(tempos(await app.relaunch())).toEqual({ Old: 60, 'Old copy': 90 });
	});

	it('restores a damaged song beside it, under its own title', async () => {
		const storage = storageOf();
		storage.items.set(songKey(OLD.id), '{"title":"Old"');
		const app = await launchWithFiles(storage);
		await app.restore(backupText([OLD]));
		await app.restore(backupText([OLD]));
		expect(app.state().entries).toMatchObject([
			{ title: 'Old', problem: null },
			{ title: 'Old', problem: 'damaged' },
		]);
		expect(storage.items.get(songKey(OLD.id))).toBe('{"title":"Old"');
	});

	it('restores a deleted song whose erasing is still to be tried again', async () => {
		const app = await launchWithFiles(storageOf([OLD]));
		app.storage.writesLeft = 0;
		await app.library.remove(OLD.id);
		app.storage.writesLeft = Infinity;
		await app.restore(backupText([OLD]));
		await wait(60_000);
		expect(storedSongs(app.storage)).toEqual([OLD]);
		expect(app.titles()).toEqual(['Old']);
	});

	it('keeps two versions that one file holds under the same id', async () => {
		const app = await launchWithFiles();
		await app.restore(backupText([OLD, FASTER, OLD, FASTER]));
		expect(tempos(app)).toEqual({ Old: 90, 'Old copy': 140 });
	});

	it('replaces nothing that another tab saved while the preview was up', async () => {
		const storage = storageOf();
		const newTab = createBrowserTabs(storage);
		const [here, there] = [await launchWithFiles(newTab()), await launchWithFiles(newTab())];
		await here.choose(backupText([OLD, RECENT]));
		here.storage.frozen = true;
		await there.restore(backupText([FASTER, RECENT]));
		await here.fileOpener.add();
		await wait(10);
		expect(there.state().entries.map(({ tempo }) => tempo)).toEqual([90, 90, 140]);
		expect(storedSongs(storage)).toEqual(expect.arrayContaining(byId([FASTER, RECENT])));
	});

	it('does nothing when the picker is cancelled, and says why when it fails', async () => {
		const app = await launchWithFiles();
		await app.fileOpener.pick();
		expect(app.opening().step).toBe('closed');
		app.filePicker.choice = 'full';
		await app.fileOpener.pick();
		expect(app.opening().error).toMatch(/Storage is full/);
		expect((await app.choose('Dear Sir')).error).toMatch(/not a Chordlark song/);
		expect(await app.fileOpener.add()).toBe(false);
		expect(app.storage.writes).toEqual([]);
	});
});
