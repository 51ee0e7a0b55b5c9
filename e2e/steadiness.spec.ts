import type { Page } from '@playwright/test';
import { songOf } from '@/test/support/songs';
import { BARS_HEADING, zoomTo } from './support/editor';
import { blockInBar, button, launchInEditor, sheet, tap } from './support/steps';
import { expect, test } from './support/test';
import { centreOf, doubleTap } from './support/touch';

const barNumber = (page: Page, bar: number) => button(page, `Go to bar ${bar}`);

test('the second half of a double tap presses nothing that the first one brought', async ({
	page,
}) => {
	await page.clock.install();
	await launchInEditor(page, songOf('C G Am F'));
	await doubleTap(button(page, BARS_HEADING));
	await tap(sheet(page, 'Bars'), 'Close');
	await doubleTap(button(page, /^Tempo/));
	await tap(sheet(page, 'Tempo'), 'Close');
	await tap(page, 'Export');
	await doubleTap(button(page, 'Back'));
	await expect(button(page, 'Undo')).toBeDisabled();
});

test('a sheet stays open, over its backdrop, however soon after closing it is opened', async ({
	page,
}) => {
	await page.clock.install();
	await launchInEditor(page, songOf('C G Am F'));
	await page.clock.runFor(1000);
	await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
	async function press(name: string, thenMs: number) {
		if (name === 'Escape') await page.keyboard.press(name);
		else await page.locator(`button[aria-label^=${name}]`).first().dispatchEvent('click');
		await page.clock.runFor(thenMs);
	}
	for (const name of ['Tempo', 'Pattern']) {
		await press(name, 50);
		// As the sheet starts to leave, and in each frame around the one in which it is gone.
		for (const closedMs of [0, 0, 192, 208, 224]) {
			await press('Escape', closedMs);
			await press(name, 500);
			await expect(button(sheet(page, name), 'Close')).toBeInViewport();
			await expect(sheet(page, name).getByLabel('Close sheet')).toHaveCSS('opacity', '0.5');
		}
		await press('Escape', 500);
	}
});

test('"What comes next?" stays under the finger as rows are added', async ({ page }) => {
	await launchInEditor(page, songOf('C G Am F'));
	const suggestion = button(page.getByRole('group', { name: 'What comes next?' }), /./).first();
	const { x, y } = await centreOf(suggestion);
	const place = await suggestion.boundingBox();
	for (let bars = 5; bars <= 17; bars++) {
		// Playwright's own tap would scroll about while it waits out the double-tap guard.
		await page.waitForFunction(
			(at) => document.elementFromPoint(at.x, at.y).closest('[role=group]'),
			{ x, y },
		);
		await page.touchscreen.tap(x, y);
		await expect(blockInBar(page, bars)).toBeInViewport();
		await expect.poll(() => suggestion.boundingBox()).toEqual(place);
	}
});

test('the timeline keeps its place through each zoom and a visit to another screen', async ({
	page,
}) => {
	await launchInEditor(page, songOf('C G Am F '.repeat(16)));
	await page.getByTestId('timeline').evaluate((list) => (list.scrollTop = 500));
	await expect(blockInBar(page, 25)).toBeInViewport();
	for (const barsPerRow of [2, 1, 4]) {
		await zoomTo(page, barsPerRow);
		await expect(barNumber(page, 25)).toBeInViewport();
	}

	await blockInBar(page, 39).tap();
	await tap(sheet(page), 'Close');
	for (const barsPerRow of [2, 1]) {
		await zoomTo(page, barsPerRow);
		await expect(blockInBar(page, 39)).toBeInViewport();
	}
	await barNumber(page, 39).tap();
	await tap(page, 'Record');
	await tap(page, 'Back');
	await expect(blockInBar(page, 39)).toBeInViewport();
	await expect(page.getByText('Bar 39', { exact: true })).toBeVisible();
});
