import { describe, expect, it } from 'vitest';
import { storedEntries } from '@/dev/stored-entries';
import { OLD, RECENT } from '@/test/support/library';
import { createPlayer, settle } from '@/test/support/player';
import { looping } from '@/test/support/songs';
import { songKey } from '@application/storage/keys';
import { songSeconds } from '@domain/song/tempo';

async function listing() {
	const app = createPlayer();
	for (const entry of storedEntries([looping(OLD, 1, 2), RECENT]))
		app.storage.items.set(...entry);
	await app.library.load();
	const playing = () =>
		app.transport.isPlaying('song preview')
			? app.songPreview.store.getState().song.title
			: null;
	return { ...app, playing };
}

describe('a song played from the list', () => {
	it('goes once from start to end, and is neither opened nor written', async () => {
		const app = await listing();
		await app.songPreview.play(OLD.id);
		await settle();
		expect(app.transport.position()).toBe(0);
		app.wait(songSeconds(OLD) - 0.5);
		expect(app.transport.position()).toBeGreaterThan(15);
		app.wait(1);
		expect(app.playing()).toBeNull();
		expect(app.editor.store.getState().song).toBeNull();
		expect(app.storage.writes).toEqual([]);
	});

	it('gives way to the last one tapped', async () => {
		const { songPreview, playing } = await listing();
		await Promise.all([songPreview.play(OLD.id), songPreview.play(RECENT.id)]);
		expect(playing()).toBe('Recent');
	});

	it('does not start once it is stopped, or a song is opened', async () => {
		const { songPreview, library, playing } = await listing();
		await Promise.all([songPreview.play(OLD.id), songPreview.stop()]);
		expect(playing()).toBeNull();
		await Promise.all([library.open(RECENT.id), songPreview.play(OLD.id)]);
		expect(playing()).toBeNull();
	});

	it('follows a new title, and stops when the song is deleted', async () => {
		const { songPreview, library, playing } = await listing();
		await songPreview.play(OLD.id);
		await library.rename(OLD.id, 'New');
		await library.remove(RECENT.id);
		expect(playing()).toBe('New');
		await library.remove(OLD.id);
		expect(playing()).toBeNull();
	});

	it('is listed as damaged if it cannot be read', async () => {
		const { songPreview, library, storage, playing } = await listing();
		storage.items.set(songKey(OLD.id), '{');
		await songPreview.play(OLD.id);
		expect(playing()).toBeNull();
		expect(library.store.getState().entries[1].problem).toBe('damaged');
	});
});
