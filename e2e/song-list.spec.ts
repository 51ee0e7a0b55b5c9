import type { Page } from '@playwright/test';
import { demoSongs } from '@/dev/demo-songs';
import { randomSong } from '@/dev/random-song';
import { range } from '@domain/numbers';
import { chooseForSong, expectTitles, storedText } from './support/library';
import { expectSilence, hearUntil, isDrum, listenToSound } from './support/sound';
import { button, expectChords, launch, listRow, openSong, sheet, tap } from './support/steps';
import { expect, test } from './support/test';

const threeSongs = () => demoSongs().slice(0, 3);
const search = (page: Page) => page.getByRole('searchbox', { name: 'Search songs' });

async function scrollDownTo(page: Page, lastTitle: string) {
	await page.mouse.move(200, 400);
	await expect(async () => {
		await page.mouse.wheel(0, 100_000);
		await expect(listRow(page, lastTitle)).toBeInViewport({ ratio: 1, timeout: 500 });
	}).toPass();
}

test('a fresh install shows "No songs yet" and a New Song button', async ({ page }) => {
	await listenToSound(page);
	await launch(page);
	await expect(page.getByText('No songs yet')).toBeVisible();
	await tap(page, /^A minor/);
	const notes = await hearUntil(page, (heard) => heard.length >= 3);
	expect(new Set(notes.map(({ pitch }) => pitch % 12))).toEqual(new Set([9, 0, 4]));
	await tap(page, 'New Song');
	await expect(page.getByText('Build my own')).toBeVisible();
});

test('a cover plays its song, and the player stops or opens it', async ({ page }) => {
	const player = page.getByRole('region', { name: 'Preview' });
	await listenToSound(page);
	await launch(page, threeSongs());
	await tap(page, 'Play Night Bus');
	await hearUntil(page, (notes) => notes.some(isDrum));
	await expect(player).toContainText('0:01 of 0:20');
	await tap(player, 'Stop preview');
	await expectSilence(page);

	await tap(page, 'Play Sunday Kitchen');
	await tap(player, 'Open Sunday Kitchen');
	await expectChords(page, 'Gm9 C13 Fmaj7 D7b9 Gm7 Bbm6 Am7 Gb7 Fmaj9');
	await expectSilence(page);
});

test('a deleted song and all its parts are gone after a relaunch', async ({ page }) => {
	const [song, ...others] = threeSongs();
	await launch(page, [song, ...others]);
	await chooseForSong(page, 'Night Bus', 'Delete');
	await tap(sheet(page, 'Delete this song?'), 'Cancel');
	expect(await storedText(page)).toContain(song.notes[0].id);

	await chooseForSong(page, 'Night Bus', 'Delete');
	await tap(sheet(page, 'Delete this song?'), 'Delete');
	await expectTitles(page, ['Sunday Kitchen', 'Paper Lanterns']);
	await page.reload();
	await expectTitles(page, ['Sunday Kitchen', 'Paper Lanterns']);
	const stored = await storedText(page);
	const entities = [song, ...song.chords, ...song.notes, ...song.takes, ...song.assignments];
	expect(entities.filter(({ id }) => stored.includes(id))).toEqual([]);
});

test('a row shows key, tempo and the last edit, and an edit brings it to the top', async ({
	page,
}) => {
	await launch(page, threeSongs());
	await expect(listRow(page, 'Paper Lanterns')).toHaveAccessibleName(
		'Paper Lanterns, A dorian · 84 BPM, 1 day ago',
	);
	await openSong(page, 'Paper Lanterns');
	await tap(page, 'Add a bar');
	await tap(page, 'Back');
	await expectTitles(page, ['Paper Lanterns', 'Night Bus', 'Sunday Kitchen']);
	await expect(listRow(page, 'Paper Lanterns')).toContainText('just now');
});

test('search finds a title however it is typed, and says when nothing matches', async ({
	page,
}) => {
	await launch(page, threeSongs());
	await tap(page, 'Search');
	await expect(search(page)).toBeFocused();
	await search(page).fill('  KITCHEN sún');
	await expectTitles(page, ['Sunday Kitchen']);
	await search(page).fill('.*');
	await expect(page.getByText('No matching songs')).toBeVisible();
	await tap(page, 'Show all songs');
	await expectTitles(page, ['Night Bus', 'Sunday Kitchen', 'Paper Lanterns']);
});

test('a song is duplicated and renamed, and a bad title is refused', async ({ page }) => {
	await launch(page, threeSongs().slice(0, 1));
	await chooseForSong(page, 'Night Bus', 'Duplicate');
	await chooseForSong(page, 'Night Bus copy', 'Rename');
	const dialog = sheet(page, 'Rename song');
	const title = dialog.getByRole('textbox', { name: 'Title' });
	await expect(title).toBeFocused();
	await title.fill('a'.repeat(61));
	await tap(dialog, 'Rename');
	await expect(dialog).toContainText('A title holds up to 60 characters.');
	await title.fill(' 밤  버스 ');
	await title.press('Enter');
	await expectTitles(page, ['밤 버스', 'Night Bus']);
	await page.reload();
	await openSong(page, '밤 버스');
	await expectChords(page, 'C G Am F Dm7 G7 F Fm Cadd9');
});

test('500 songs draw only a screenful, keep their place, and can all be found', async ({
	page,
}) => {
	await launch(
		page,
		range(100, 600).map((seed) => randomSong({ seed, bars: 4 })),
	);
	await scrollDownTo(page, 'Song 100');
	await openSong(page, 'Song 100');
	await tap(page, 'Back');
	await expect(listRow(page, 'Song 100')).toBeInViewport();
	expect(await button(page, /^Options for/).count()).toBeLessThan(50);
	await tap(page, 'Search');
	await search(page).fill('song 345');
	await expectTitles(page, ['Song 345']);
});

test('a copy made far down the list is brought into view', async ({ page }) => {
	await launch(
		page,
		range(10, 40).map((seed) => randomSong({ seed, bars: 4 })),
	);
	await scrollDownTo(page, 'Song 10');
	await chooseForSong(page, 'Song 10', 'Duplicate');
	await expect(listRow(page, 'Song 10 copy')).toBeInViewport();
});
