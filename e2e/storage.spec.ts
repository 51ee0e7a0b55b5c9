import { test as noisyTest, type Page } from '@playwright/test';
import { demoSongs } from '@/dev/demo-songs';
import { songKey } from '@application/storage/keys';
import { download, unfoldOptions } from './support/export';
import {
	breakTextFields,
	breakTheDisk,
	fillTheDisk,
	mendTextFields,
	mendTheDisk,
	overwrite,
} from './support/faults';
import { expectTitles } from './support/library';
import {
	blocks,
	button,
	expectChords,
	launch,
	launchInEditor,
	listRow,
	openSong,
	sheet,
	tap,
	timelineChords,
} from './support/steps';
import { expect, test } from './support/test';

const [NIGHT_BUS, KITCHEN, LANTERNS] = demoSongs();
const CHORDS = 'C G Am F Dm7 G7 F Fm Cadd9';

const stored = (page: Page, key: string) =>
	page.evaluate((name) => localStorage.getItem(name), key);

/** Adds the first suggested chord, which makes the stored song longer. Gives the chords then. */
async function addChord(page: Page) {
	await page.getByRole('group', { name: 'What comes next?' }).getByRole('button').first().tap();
	await expect(blocks(page)).toHaveCount(10);
	return (await timelineChords(page)).join(' ');
}

async function expectAfterRelaunch(page: Page, chords: string) {
	await page.reload();
	await expectChords(page, chords);
}

test('an edit is saved by itself, and so is one made the moment before the app closes', async ({
	page,
}) => {
	await launchInEditor(page, NIGHT_BUS);
	await tap(page, 'Add a bar');
	await expect.poll(() => stored(page, songKey(NIGHT_BUS.id))).toContain('"bars":9');
	await tap(page, 'Add a bar');
	await expectAfterRelaunch(page, `${CHORDS} - -`);
});

test('on a full disk the song is kept, exports, and is saved once there is room', async ({
	page,
}) => {
	const error = page.getByRole('alert').filter({ hasText: 'Storage is full' });
	await launchInEditor(page, NIGHT_BUS);
	await fillTheDisk(page);
	const chords = await addChord(page);
	await expect(error).toBeVisible();

	await tap(page, 'Back');
	await expect(listRow(page, 'Night Bus')).toContainText('Not saved yet');
	await expect(error).toBeVisible();
	await openSong(page, 'Night Bus');
	await expectChords(page, chords);

	await tap(page, 'Export');
	expect((await download(page)).name).toBe('Night Bus.mid');
	await tap(page, 'Back');

	await expect(error).toBeVisible();
	await page.evaluate(() => localStorage.removeItem('filler'));
	await expect(error).toBeHidden();
	await expectAfterRelaunch(page, chords);
});

test('damaged and newer songs are listed as such and left alone, and the others open', async ({
	page,
}) => {
	const cutShort = '{"format":1,"title":"Sunday Ki';
	const newer = '{"format":3,"title":"Paper Lanterns"}';
	await launch(page, [NIGHT_BUS, KITCHEN, LANTERNS]);
	await overwrite(page, songKey(KITCHEN.id), cutShort);
	await overwrite(page, songKey(LANTERNS.id), newer);
	await page.reload();
	await expect(listRow(page, 'Sunday Kitchen')).toContainText('Damaged');
	await expect(listRow(page, 'Paper Lanterns')).toContainText('From a newer Chordlark');

	await listRow(page, 'Paper Lanterns').tap();
	await expect(sheet(page)).toContainText('Update the app to open it');
	await expect(button(page, 'Rename')).toHaveCount(0);
	await tap(sheet(page), 'Close');
	await openSong(page, 'Night Bus');
	await tap(page, 'Add a bar');
	await expectAfterRelaunch(page, `${CHORDS} -`);
	expect(await stored(page, songKey(KITCHEN.id))).toBe(cutShort);
	expect(await stored(page, songKey(LANTERNS.id))).toBe(newer);
});

test('a failed read is not shown as an empty library', async ({ page }) => {
	await launch(page, [NIGHT_BUS]);
	await breakTheDisk(page);
	await page.reload();
	await expect(page.getByText('Could not read your songs')).toBeVisible();
	await expect(page.getByText('No songs yet')).toHaveCount(0);
	await mendTheDisk(page);
	await tap(page, 'Retry');
	await expectTitles(page, ['Night Bus']);
});

// React reports a caught render error on the console, so this one test cannot demand a clean one.
noisyTest('a render error shows the recovery screen and loses no edit', async ({ page }) => {
	await launchInEditor(page, NIGHT_BUS);
	await tap(page, 'Add a bar');
	await breakTextFields(page);
	await tap(page, 'Export');
	await unfoldOptions(page);
	await expect(page.getByText('All your edits are saved.')).toBeVisible();
	expect(await stored(page, songKey(NIGHT_BUS.id))).toContain('"bars":9');
	await mendTextFields(page);
	await tap(page, 'Back to my songs');
	await openSong(page, 'Night Bus');
	await expectChords(page, `${CHORDS} -`);
});
