import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { backupText } from '@/dev/backup-text';
import { randomSong } from '@/dev/random-song';
import { seededRandom } from '@/dev/seeded-random';
import { createMemoryStorage } from '@/test/stand-ins/memory-storage';
import { launchWithFiles, storageOf, storedSongs } from '@/test/support/backup';
import { fakeTheClock, OLD, RECENT } from '@/test/support/library';
import { arrange } from '@domain/accompaniment/arrange';
import { makeSong } from '@domain/form/make-song';
import { range } from '@domain/numbers';
import { songBeats } from '@domain/song/song';
import { brokenRules } from '../random-edits/broken-rules';

fakeTheClock();

const NEW = range(3, 7).map((seed) => randomSong({ seed, bars: 4, notes: 6 }));
const FILE = backupText([{ ...OLD, tempo: 140 }, RECENT, ...NEW]);
const withTwoSongs = () => launchWithFiles(storageOf([OLD, RECENT]));

describe('adding the songs of a file', () => {
	it.each(range(0, 7))('loses nothing when the power fails after %i writes', async (writes) => {
		const app = await withTwoSongs();
		app.storage.writesLeft = writes;
		await app.restore(FILE);
		const next = await launchWithFiles(createMemoryStorage(app.storage.items));
		expect(next.titles()).toHaveLength(2 + Math.min(writes, 5));

		await next.restore(FILE);
		expect(next.titles()).toHaveLength(7);
		expect(storedSongs(next.storage)).toEqual(expect.arrayContaining([OLD, RECENT, ...NEW]));
	});

	it.each(range(0, 5))(
		'says that %i came in when the storage fills, and goes on',
		async (room) => {
			const app = await withTwoSongs();
			app.storage.beforeWrite = () => (app.storage.full = app.storage.writes.length >= room);
			expect(await app.restore(FILE)).toBe(false);
			expect(app.opening().error).toMatch(`Added ${room} of 5 songs. Storage is full.`);
			expect(app.titles()).toHaveLength(2 + room);
			expect(app.state().saveError).toBeNull();

			app.storage.beforeWrite = () => (app.storage.full = false);
			expect(await app.fileOpener.add()).toBe(true);
			expect(app.notice()).toBe('Added 5 songs');
			expect((await app.relaunch()).titles()).toHaveLength(7);
		},
	);

	it('stops when its sheet is closed, and lists what came in', async () => {
		const app = await withTwoSongs();
		app.storage.beforeWrite = () => app.storage.writes.length === 1 && app.fileOpener.close();
		expect(await app.restore(FILE)).toBe(false);
		expect(app.notice()).toBe('Added 2 of 5 songs.');
		expect(app.titles()).toHaveLength(4);
		expect(app.opening().step).toBe('closed');
	});

	it('stores only songs that keep every rule, however the file was mutated', async () => {
		const text = backupText([makeSong(NEW[0], seededRandom(1).newId).value, OLD]);
		const tokens = text.match(/"[^"]*"|[\d.]+|[^]/g);
		const values = range(0, tokens.length).filter((index) => /^["\d]/.test(tokens[index]));
		const place = fc.oneof(
			fc.nat(tokens.length - 1),
			...Array(3).fill(fc.constantFrom(...values)),
		);
		const mutation = fc.tuple(
			place,
			fc.nat(),
			fc.constantFrom('alike', 'alike', 'byte', 'cut'),
		);
		const property = fc.asyncProperty(
			fc.array(mutation, { minLength: 1, maxLength: 2 }),
			async (changes) => {
				const mutated = [...tokens];
				for (const [at, pick, kind] of changes) {
					const alike = tokens.filter(
						(token) =>
							/^\d/.test(token) === /^\d/.test(tokens[at]) && /^["\d]/.test(token),
					);
					if (kind === 'alike') mutated[at] = alike[pick % alike.length];
					else if (kind === 'byte') mutated[at] = String.fromCharCode(pick % 256);
					else mutated.fill('', at, at + (pick % 40));
				}
				const app = await withTwoSongs();
				await app.restore(mutated.join(''));
				expect(app.opening().error ?? '').not.toMatch(/Could not/);
				const songs = storedSongs(app.storage);
				expect(songs).toEqual(expect.arrayContaining([OLD, RECENT]));
				expect(songs.flatMap(brokenRules)).toEqual([]);
				for (const song of songs) arrange(song, 0, songBeats(song));
			},
		);
		await fc.assert(property, { seed: 16, numRuns: 250, endOnFailure: true });
	});
});
