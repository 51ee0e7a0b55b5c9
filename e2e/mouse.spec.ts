import type { Locator, Page } from '@playwright/test';
import { songOf } from '@/test/support/songs';
import { expectSilence, hearUntil, isBass, listenToSound, startedNotes } from './support/sound';
import { blockInBar, button, expectChords, launch, listRow, sheet } from './support/steps';
import { expect, test } from './support/test';
import { centreOf } from './support/touch';

const E = 4;

const click = (within: Page | Locator, name: string | RegExp) => button(within, name).click();

async function dragBy(target: Locator, distance: number) {
	const { mouse } = target.page();
	await target.hover();
	const { x, y } = await centreOf(target);
	await mouse.down();
	await mouse.move(x + distance, y, { steps: 8 });
	await mouse.up();
}

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false });
test.beforeEach(({ page }) => listenToSound(page));

test('the core job is done with a mouse in a wide window', async ({ page }) => {
	await launch(page);
	await click(page, 'New Song');
	await click(page, 'From famous progression');
	await listRow(page, 'Four-chord anthem').click();
	await click(page, 'Key of D');
	await click(page, 'Create song');
	await expectChords(page, 'D A Bm G');
	const column = await page.getByRole('main').boundingBox();
	expect(column.x + column.width / 2).toBe(640);

	await dragBy(page.getByRole('slider', { name: 'Loop end' }), -column.width / 4);
	await expect(button(page, 'Loop range, bars 1–3')).toBeVisible();
	await click(page, 'Play');
	await blockInBar(page, 2).click();
	await button(sheet(page), /^E minor,/)
		.last()
		.click();
	await click(page, 'Confirm');
	await hearUntil(page, (notes) => notes.filter(isBass).some(({ pitch }) => pitch % 12 === E));
	await click(page, 'Stop');
	await expectSilence(page);

	await blockInBar(page, 4).hover();
	await page.mouse.down();
	await expect(sheet(page, 'G in bar 4')).toBeVisible();
	await page.mouse.up();
	await click(sheet(page, 'G in bar 4'), /^Split/);
	await page.reload();
	await expectChords(page, 'D Em Bm G G');
});

test('sideways lists follow the wheel and a drag, which presses nothing', async ({ page }) => {
	const song = songOf('C G Am F C G Em Dm');
	await launch(page, [song]);
	await page.getByText(song.title, { exact: true }).click();
	await click(page, 'Pattern');
	const genres = page.getByRole('tablist', { name: 'Genre' }).getByRole('tab');
	await genres.first().hover();
	await expect(genres.last()).not.toBeInViewport();
	await page.mouse.wheel(0, 2000);
	await expect(genres.last()).toBeInViewport();
	await click(sheet(page), 'Close');

	await click(page, 'Reharmonize');
	await page.getByRole('tab', { name: 'Whole song' }).click();
	const jazzier = page.getByRole('group', { name: 'Jazzier' });
	await dragBy(jazzier.getByLabel(/from bar 1$/), -600);
	await expect(jazzier.getByLabel(/from bar 5$/)).toBeInViewport({ ratio: 0.9 });
	expect(await startedNotes(page)).toEqual([]);
});
