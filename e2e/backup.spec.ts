import { readFile } from 'node:fs/promises';
import { backupText } from '@/dev/backup-text';
import { demoSongs } from '@/dev/demo-songs';
import { randomSong } from '@/dev/random-song';
import { range } from '@domain/numbers';
import { chooseFile } from './support/backup';
import { expectTitles } from './support/library';
import { button, launch, listRow, sheet, tap } from './support/steps';
import { expect, test } from './support/test';

const storedSongs = (page) =>
	page.evaluate(() =>
		Object.entries(localStorage)
			.filter(([key]) => key.includes(':song:'))
			.sort(),
	);

test('500 songs come back from a backup, though the storage fills part-way', async ({ page }) => {
	await launch(
		page,
		range(0, 500).map((seed) => randomSong({ seed, bars: 8, notes: 20 })),
	);
	const before = await storedSongs(page);
	await tap(page, 'Settings');
	const [file] = await Promise.all([
		page.waitForEvent('download'),
		tap(page, 'Back up all songs, No backup made yet'),
	]);
	expect(file.suggestedFilename()).toMatch(/^Chordlark backup [\d-]{10}\.chordlark$/);
	await expect(button(page, 'Back up all songs, Last made just now')).toBeVisible();
	const text = await readFile(await file.path(), 'utf8');

	await page.evaluate(() => {
		localStorage.clear();
		localStorage.setItem('filler', 'x'.repeat(4.5e6));
	});
	await page.reload();
	await expect(page.getByText('No songs yet')).toBeVisible();
	await tap(page, 'Settings');
	await chooseFile(page, 'songs.txt', `\ufeff${text.replaceAll('\n', '\r\n')}`);
	await tap(sheet(page, '500 songs to add'), 'Add 500 songs');
	await expect(sheet(page).getByRole('alert')).toContainText('Storage is full');
	const { length: added } = await storedSongs(page);
	await expect(sheet(page)).toContainText(`Added ${added} of 500 songs.`);
	await tap(sheet(page), 'Close');

	await page.evaluate(() => localStorage.removeItem('filler'));
	await chooseFile(page, file.suggestedFilename(), text);
	await expect(sheet(page)).toContainText(`${added} songs in this file are already here.`);
	await tap(page, `Add ${500 - added} songs`);
	await expect(listRow(page, 'Song 499')).toBeVisible();
	expect(await storedSongs(page)).toEqual(before);
});

test('a friend’s song opens in the Editor, with the Song List behind it', async ({ page }) => {
	const [mine, theirs] = demoSongs();
	await launch(page, [mine]);
	await tap(page, 'Settings');
	await chooseFile(page, 'Sunday Kitchen.chordlark', backupText([theirs]));
	await tap(page, 'Add and open');
	await expect(button(page, /^Sunday Kitchen, .*rename/)).toBeVisible();
	await page.goBack();
	await expectTitles(page, ['Night Bus', 'Sunday Kitchen']);
});
