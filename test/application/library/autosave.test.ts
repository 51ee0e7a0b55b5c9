import { describe, expect, it } from 'vitest';
import { fakeTheClock, launch, OLD, RECENT, wait } from '@/test/support/library';
import { LONGEST_WAIT_MS, SAVE_PAUSE_MS } from '@application/library/autosave';
import { songKey } from '@application/storage/keys';

fakeTheClock();

const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

async function editOldSong() {
	const app = await launch();
	await app.library.open(OLD.id);
	app.changeTempo(120);
	const storedTempo = async () => (await (await app.relaunch()).read(OLD.id))?.tempo;
	return { ...app, storedTempo };
}

describe('autosave', () => {
	it('saves one second after the last edit', async () => {
		const app = await editOldSong();
		await wait(900);
		app.changeTempo(130);
		await wait(999);
		expect(await app.storedTempo()).toBe(90);
		await wait(1);
		expect(await app.storedTempo()).toBe(130);
		expect(app.state().entries[0]).toMatchObject({
			title: 'Old',
			tempo: 130,
			updatedAt: Date.now() - 1000,
		});
	});

	it('saves in the end when the edits never pause', async () => {
		const app = await editOldSong();
		for (let tempo = 121; tempo <= 140; tempo++) {
			app.changeTempo(tempo);
			await wait(LONGEST_WAIT_MS / 20);
		}
		expect(await app.storedTempo()).toBe(140);
	});

	it('saves an undo', async () => {
		const app = await editOldSong();
		await wait(SAVE_PAUSE_MS);
		app.editor.undo();
		await wait(SAVE_PAUSE_MS);
		expect(await app.storedTempo()).toBe(90);
	});

	it('saves at once on leaving the song', async () => {
		const app = await editOldSong();
		await app.library.close();
		expect(await app.storedTempo()).toBe(120);
	});

	it('saves at once on opening another song', async () => {
		const app = await editOldSong();
		await app.library.open(RECENT.id);
		await wait(0);
		expect(await app.storedTempo()).toBe(120);
	});

	it('saves at once in the background, with any edit that going there makes', async () => {
		const app = await editOldSong();
		app.device.onBackground(() => app.changeTempo(150));
		app.device.goToBackground();
		await wait(0);
		expect(await app.storedTempo()).toBe(150);
	});

	it('is a single write after the first', async () => {
		const app = await editOldSong();
		await wait(SAVE_PAUSE_MS);
		app.storage.writes.length = 0;
		app.changeTempo(130);
		await wait(SAVE_PAUSE_MS);
		expect(app.storage.writes).toEqual([songKey(OLD.id)]);
	});

	it('never lands a slow old write over a quick new one', async () => {
		const app = await editOldSong();
		const delays = [5000, 0];
		app.storage.beforeWrite = (key) => key === songKey(OLD.id) && sleep(delays.shift()!);
		await wait(SAVE_PAUSE_MS);
		app.changeTempo(130);
		await wait(20_000);
		expect(delays).toEqual([]);
		expect(await app.storedTempo()).toBe(130);
	});

	it.each([0, SAVE_PAUSE_MS, SAVE_PAUSE_MS + 150, SAVE_PAUSE_MS + 250])(
		'never brings back a song deleted %i ms after an edit',
		async (ms) => {
			const app = await editOldSong();
			app.storage.beforeWrite = () => sleep(100);
			await wait(ms);
			void app.library.remove(OLD.id);
			await wait(20_000);
			expect(app.titles()).toEqual(['Recent']);
			expect([...app.storage.items].join()).not.toContain(OLD.id);
		},
	);

	it('keeps the last good copy when an edit breaks the song, until that is undone', async () => {
		const app = await editOldSong();
		app.editor.apply((song) => ({ ...song, bars: 0 }));
		await wait(SAVE_PAUSE_MS);
		expect(app.state().saveError).toMatch(/^Could not save/);
		expect(await app.storedTempo()).toBe(90);
		app.editor.undo();
		await wait(SAVE_PAUSE_MS);
		expect(app.state().saveError).toBeNull();
		expect(await app.storedTempo()).toBe(120);
	});
});
