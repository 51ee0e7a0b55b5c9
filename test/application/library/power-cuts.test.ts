import { describe, expect, it, vi } from 'vitest';
import { DRAFT, fakeTheClock, launch, OLD, wait } from '@/test/support/library';
import { SAVE_PAUSE_MS } from '@application/library/autosave';
import { summarise } from '@domain/song/library-entry';
import type { Song } from '@domain/song/song';

fakeTheClock();

type App = Awaited<ReturnType<typeof launch>>;

const ACTIONS: Record<string, (app: App) => Promise<unknown>> = {
	create: (app) => {
		app.library.create(DRAFT);
		return app.library.close();
	},
	save: async (app) => {
		await app.library.open(OLD.id);
		app.changeTempo(120);
		await wait(SAVE_PAUSE_MS);
		await app.library.close();
	},
	rename: (app) => app.library.rename(OLD.id, 'Renamed'),
	duplicate: (app) => app.library.duplicate(OLD.id),
	delete: (app) => app.library.remove(OLD.id),
};

/** Each run makes its own ids, so songs are compared without them. */
const withoutIds = (songs: Song[]) =>
	JSON.stringify(songs, (key, value) => (/^id$|^(song|take)Id$/.test(key) ? undefined : value));

async function runUntilCut(act: (app: App) => Promise<unknown>, writesLeft: number) {
	const app = await launch();
	app.storage.writesLeft = writesLeft;
	await act(app);
	const next = await app.relaunch();
	const { entries } = next.state();
	const songs: Song[] = [];
	for (const { id } of entries) songs.push((await next.read(id))!);
	return { entries, songs, writes: app.storage.writes.length };
}

describe('a power cut', () => {
	it.each(Object.keys(ACTIONS))(
		'at any write of %s leaves every song whole and truly listed',
		async (name) => {
			const start = Date.now();
			const run = (writesLeft: number) => {
				vi.setSystemTime(start);
				return runUntilCut(ACTIONS[name], writesLeft);
			};
			const before = await run(0);
			const after = await run(Infinity);
			const wholeLibraries = [before, after].map(({ songs }) => withoutIds(songs));
			expect(wholeLibraries[0]).not.toBe(wholeLibraries[1]);
			for (let writes = 0; writes <= after.writes; writes++) {
				const { entries, songs } = await run(writes);
				expect(wholeLibraries).toContain(withoutIds(songs));
				expect(entries).toEqual(songs.map(summarise));
			}
		},
	);
});
