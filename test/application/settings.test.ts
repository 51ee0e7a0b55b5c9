import { describe, expect, it } from 'vitest';
import { createMemoryStorage } from '@/test/stand-ins/memory-storage';
import { fakeTheClock, wait } from '@/test/support/library';
import { createNotices } from '@application/notices';
import { createSettings } from '@application/settings';
import { SETTINGS_KEY } from '@application/storage/keys';
import { RETRY_DELAY_MS } from '@application/storage/storage-queue';
import { DEFAULT_SETTINGS, type Settings } from '@domain/settings';

fakeTheClock();

const CHOICES: Settings = {
	metronome: true,
	quantize: 'off',
	volume: 0.35,
	recordingDelayMs: 150,
	ownInstrument: 'ukulele',
	theme: 'dark',
	accent: 'rose',
	exportFormat: 'sheet',
	lastBackupAt: 1e12,
};

const storageHolding = (json: string) => createMemoryStorage([[SETTINGS_KEY, json]]);

async function launch(storage = createMemoryStorage()) {
	const notices = createNotices();
	const settings = createSettings({ storage, notices });
	await settings.load();
	return {
		storage,
		change: settings.change,
		current: settings.store.getState,
		notice: () => notices.store.getState().current?.message,
		afterRelaunch: async () => (await launch(createMemoryStorage(storage.items))).current(),
	};
}

describe('settings', () => {
	it('start at the defaults, change at once and persist', async () => {
		const app = await launch();
		expect(app.current()).toEqual(DEFAULT_SETTINGS);
		app.change(CHOICES);
		expect(app.current()).toEqual(CHOICES);
		await wait(0);
		expect(await app.afterRelaunch()).toEqual(CHOICES);
	});

	it('fall back one by one when damaged', async () => {
		const app = await launch(storageHolding('{"volume":7,"quantize":3,"theme":"dark"}'));
		expect(app.current()).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark' });
		expect((await launch(storageHolding('{"vol'))).current()).toEqual(DEFAULT_SETTINGS);
	});

	it('leave a newer release’s choices in place', async () => {
		const newer = { format: 2, accent: 'gold', countInBars: 2 };
		const app = await launch(storageHolding(JSON.stringify(newer)));
		app.change({ volume: 0.5 });
		await wait(0);
		expect(JSON.parse(app.storage.items.get(SETTINGS_KEY)!)).toEqual({ ...newer, volume: 0.5 });
	});

	it('are not reset by a failed read', async () => {
		const storage = storageHolding(JSON.stringify(CHOICES));
		storage.failsToRead = () => true;
		const app = await launch(storage);
		expect(app.notice()).toMatch(/^Could not read your settings/);
		app.change({ volume: 1 });
		await wait(0);
		storage.failsToRead = () => false;
		await wait(RETRY_DELAY_MS);
		expect(await app.afterRelaunch()).toEqual({ ...CHOICES, volume: 1 });
	});

	it('apply on a full disk, and are saved when there is room', async () => {
		const app = await launch();
		app.storage.full = true;
		app.change({ theme: 'dark' });
		await wait(0);
		expect(app.notice()).toMatch(/^Storage is full/);
		expect(app.current().theme).toBe('dark');
		app.storage.full = false;
		await wait(RETRY_DELAY_MS);
		expect((await app.afterRelaunch()).theme).toBe('dark');
	});
});
