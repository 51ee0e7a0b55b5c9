import { expect } from '@playwright/test';
import { backupText } from '@/dev/backup-text';
import { demoSongs } from '@/dev/demo-songs';
import { randomSong } from '@/dev/random-song';
import { range } from '@domain/numbers';
import { chooseFile } from '../support/backup';
import { fillTheDisk, refuseNextDownload } from '../support/faults';
import { launch, sheet, tap } from '../support/steps';
import type { Leg } from './leg';

export const files: Leg = async (page, stop) => {
	const [nightBus, kitchen, ...others] = demoSongs();
	const sketches = range(1, 9).map((seed) => randomSong({ seed, bars: 4, tempo: 200 + seed }));
	const backup = backupText([{ ...nightBus, tempo: 110 }, kitchen, ...others, ...sketches]);
	await launch(page, [nightBus, kitchen]);
	await tap(page, 'Settings');
	await refuseNextDownload(page, 'QuotaExceededError');
	await tap(page, /^Back up all songs/);
	await page.getByRole('alert').scrollIntoViewIfNeeded();
	await stop('backup-failed');

	await chooseFile(page, 'Shopping list.txt', 'Strings, capo');
	await expect(sheet(page, 'Cannot open this file')).toBeVisible();
	await stop('file-refused');

	const damaged = backup.replace('"tempo":201', '"tempo":');
	await chooseFile(page, 'Chordlark backup 2026-03-09.chordlark', damaged, /^Choose another/);
	await expect(sheet(page, /songs to add/)).toContainText('“Song 1” is damaged');
	await stop('file-preview');

	await fillTheDisk(page);
	await tap(page, /^Add \d+ songs/);
	await expect(sheet(page)).toContainText('Storage is full');
	await stop('file-storage-full');
};
