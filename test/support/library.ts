import { afterEach, beforeEach, vi } from 'vitest';
import { randomSong } from '@/dev/random-song';
import { storedEntries } from '@/dev/stored-entries';
import { createMemoryStorage } from '@/test/stand-ins/memory-storage';
import { defaultBand } from '@domain/accompaniment/patterns/pattern-library';
import type { SongDraft } from '@domain/song/create-song';
import { setTempo } from '@domain/song/tempo';
import { createTestApp } from './test-app';

export const OLD = randomSong({ seed: 1, bars: 4, notes: 8, title: 'Old', tempo: 90 });
export const RECENT = randomSong({ seed: 2, bars: 8, notes: 12, title: 'Recent', tempo: 90 });

export const DRAFT: SongDraft = {
	title: 'Fresh',
	keyRoot: 2,
	scaleType: 'major',
	tempo: 100,
	timeSig: '4/4',
	band: defaultBand('4/4'),
};

export function fakeTheClock() {
	beforeEach(() => void vi.useFakeTimers({ now: Date.UTC(2026, 0, 1) }));
	afterEach(() => void vi.useRealTimers());
}

export const wait = (ms: number) => vi.advanceTimersByTimeAsync(ms);

export const twoStoredSongs = () => createMemoryStorage(storedEntries([OLD, RECENT]));

export async function launch(storage = twoStoredSongs()) {
	const app = createTestApp(storage);
	const { library, editor } = app;
	await library.load();
	return {
		...app,
		state: () => library.store.getState(),
		titles: () => library.store.getState().entries.map(({ title }) => title),
		song: () => editor.store.getState().song!,
		changeTempo: (tempo: number) => editor.apply((song) => setTempo(song, tempo)),
		read: async (id: string) =>
			(await library.open(id)) ? editor.store.getState().song : null,
		/** Another run of the app, on a copy of the disk as it is now. */
		relaunch: () => launch(createMemoryStorage(storage.items)),
	};
}
