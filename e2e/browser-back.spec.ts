import { demoSongs } from '@/dev/demo-songs';
import { fillTheDisk } from './support/faults';
import { chooseForSong } from './support/library';
import { noteGrid, tapNotesIn } from './support/note-editor';
import { hearUntil, isDrum, listenToSound } from './support/sound';
import {
	blockInBar,
	blocks,
	button,
	launch,
	launchInEditor,
	openSong,
	sheet,
	tap,
} from './support/steps';
import { expect, test } from './support/test';

const [NIGHT_BUS] = demoSongs();

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const expectDepth = (page, depth) =>
	expect.poll(() => page.evaluate(() => history.state?.depth ?? 0)).toBe(depth);

/** Whether the browser asks before a reload. Where it does, the user stays. */
async function asksBeforeLeaving(page) {
	const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss().then(() => true));
	const left = page.waitForEvent('load').then(() => false);
	const devTools = await page.context().newCDPSession(page);
	devTools.send('Page.reload').catch(() => {});
	return Promise.any([asked, left]);
}

test('Back closes one thing at a time, and Forward does nothing', async ({ page }) => {
	await launchInEditor(page, NIGHT_BUS);
	await blockInBar(page, 1).tap();
	await expect(button(page, 'Confirm')).toBeVisible();
	await page.goBack();
	await expect(button(page, 'Confirm')).toBeHidden();

	await tapNotesIn(page);
	await tap(page, 'Melody options');
	await expect(sheet(page)).toBeVisible();
	await page.goBack();
	await expect(sheet(page)).toHaveCount(0);
	await expect(noteGrid(page)).toBeVisible();
	await page.goBack();
	await expect(blocks(page).first()).toBeVisible();

	await page.goForward();
	await expect(blocks(page).first()).toBeVisible();

	await tap(page, 'Export');
	await tap(page, 'Back');
	await tap(page, 'Export');
	await expect(heading(page, 'Export')).toBeVisible();
	await page.goBack();
	await page.goBack();
	await expect(heading(page, 'Songs')).toBeVisible();
});

test('a reload returns to the open song with its last edit, ready to play', async ({ page }) => {
	await listenToSound(page);
	await launchInEditor(page, NIGHT_BUS);
	await tap(page, 'Add a bar');
	expect(await asksBeforeLeaving(page)).toBe(false);
	await expect(blockInBar(page, 9)).toBeVisible();
	await tap(page, 'Export');
	await page.reload();
	await tap(page, 'Play');
	await hearUntil(page, (notes) => notes.some(isDrum));

	await page.goBack();
	await expect(heading(page, 'Songs')).toBeVisible();
	await page.reload();
	await expect(heading(page, 'Songs')).toBeVisible();
});

test('closing asks first while an edit cannot be saved', async ({ page }) => {
	await launchInEditor(page, NIGHT_BUS);
	await fillTheDisk(page);
	await page.getByRole('group', { name: 'What comes next?' }).getByRole('button').first().tap();
	expect(await asksBeforeLeaving(page)).toBe(true);
});

test('neither Back nor closing drops a half-made song without asking', async ({ page }) => {
	await launch(page);
	await tap(page, 'New Song');
	await tap(page, /^Build my own/);
	const title = page.getByRole('textbox', { name: 'Title' });
	await title.fill('Low tide');
	await page.goBack();
	await expect(sheet(page, 'Discard this song?')).toBeVisible();
	await expectDepth(page, 2);
	await page.goBack();
	await expect(sheet(page)).toHaveCount(0);
	await expectDepth(page, 2);
	expect(await asksBeforeLeaving(page)).toBe(true);
	await expect(title).toHaveValue('Low tide');

	await page.goBack();
	await tap(page, 'Discard');
	await expect(heading(page, 'New Song')).toBeVisible();
	await page.goBack();
	await expect(heading(page, 'Songs')).toBeVisible();
});

test('Back returns to a search and then closes it, and closing asks about a typed title', async ({
	page,
}) => {
	await launch(page, [NIGHT_BUS]);
	await tap(page, 'Search');
	await page.getByRole('searchbox').fill('bus');
	await openSong(page, 'Night Bus');
	await page.goBack();
	await expect(page.getByRole('searchbox')).toHaveValue('bus');
	await expectDepth(page, 1);
	await page.goBack();
	await expect(page.getByRole('searchbox')).toBeHidden();

	await chooseForSong(page, 'Night Bus', 'Rename');
	await page.getByRole('textbox', { name: 'Title' }).fill('Day Bus');
	expect(await asksBeforeLeaving(page)).toBe(true);
});

test('one Back on the Song List leaves the app, wherever the user has been', async ({ page }) => {
	await launch(page);
	await tap(page, 'Settings');
	await tap(page, /^About/);
	await tap(page, 'Back');
	await tap(page, 'Back');
	await expect(heading(page, 'Songs')).toBeVisible();
	await page.goBack();
	await expect(page).toHaveURL('about:blank');
});
