import type { Locator, Page } from '@playwright/test';
import { songOf } from '@/test/support/songs';
import { button, launchInEditor, openSong, sheet, tap } from './support/steps';
import { expect, test } from './support/test';
import { drag } from './support/touch';

/** What the browser itself tells a screen reader. */
async function spokenNames(page: Page) {
	const client = await page.context().newCDPSession(page);
	const { nodes } = await client.send('Accessibility.getFullAXTree');
	return nodes.filter((node) => !node.ignored).map((node) => node.name?.value);
}

async function expectHeldIn(front: Locator, behind: string) {
	const page = front.page();
	await expect.poll(() => spokenNames(page)).not.toContain(behind);
	const places = new Set<string>();
	for (let press = 0; press < 12; press++) {
		await page.keyboard.press('Shift+Tab');
		places.add(
			await front.evaluate((layer) => {
				const focused = document.querySelector('#root :focus');
				if (!focused) return 'browser';
				return layer.contains(focused) ? 'front' : focused.outerHTML;
			}),
		);
	}
	places.delete('browser');
	expect([...places]).toEqual(['front']);
}

/** The different heights at which a sheet's title is drawn within the screen as it opens. */
async function openingHeights(page: Page) {
	const heights = page.evaluate(async () => {
		const seen: number[] = [];
		while (seen.length < 20) {
			await new Promise(requestAnimationFrame);
			const top = document.querySelector('[aria-modal=true] h2')?.getBoundingClientRect().top;
			if (top < innerHeight) seen.push(top);
		}
		return [...new Set(seen)];
	});
	await tap(page, /^Tempo/);
	return heights;
}

test.beforeEach(({ page }) => launchInEditor(page, songOf('C G Am F')));

test('a screen reader and the Tab key stay in the front sheet or dialog, then go back to its opener', async ({
	page,
}) => {
	expect(await spokenNames(page)).toContain('Add a bar');
	await tap(page, 'Pattern');
	await expectHeldIn(sheet(page, 'Pattern'), 'Add a bar');
	await tap(page, 'Whole song, choose bars');
	await expectHeldIn(sheet(page, 'Apply to'), 'Preview');
	await tap(page, 'Done');
	await expect.poll(() => spokenNames(page)).toContain('Preview');
	await page.keyboard.press('Escape');

	await tap(page, /^Test, .*rename/);
	await tap(page, 'Rename');
	await expectHeldIn(sheet(page, 'Rename song'), 'Add a bar');
	await tap(page, 'Cancel');
	await expect.poll(() => spokenNames(page)).toContain('Add a bar');

	await button(page, /^Tempo/).press('Enter');
	await expectHeldIn(sheet(page, 'Tempo'), 'Add a bar');
	await page.keyboard.press('Escape');
	await expect(button(page, /^Tempo/)).toBeFocused();
});

test('every kind of sheet is dragged closed by its handle', async ({ page }) => {
	for (const opener of [/^Tempo/, 'Pattern', /, bar 1,/]) {
		await tap(page, opener);
		await button(sheet(page), 'Close').tap({ trial: true });
		const { y } = await button(sheet(page), 'Close').boundingBox();
		await drag(page, { x: 195, y: y - 10 }, { x: 195, y: 840 });
		await expect(sheet(page)).toHaveCount(0);
	}
});

test('a tall sheet opens even if it is asked for before it has been laid out', async ({ page }) => {
	await tap(page, 'Back');
	await expect(page.locator('[role=dialog]')).toHaveCount(0);
	await page.evaluate(() =>
		new MutationObserver((_changes, observer) => {
			if (!document.querySelector('[role=dialog][aria-label=Pattern]')) return;
			observer.disconnect();
			document.querySelector<HTMLElement>('button[aria-label=Pattern]').click();
		}).observe(document, { childList: true, subtree: true }),
	);
	await openSong(page, 'Test');
	await expect(button(page, 'Apply')).toBeInViewport();
});

test.describe('with reduced motion', () => {
	test.use({ contextOptions: { reducedMotion: 'reduce' } });

	test('a sheet appears in its place without sliding', async ({ page }) => {
		expect(await openingHeights(page)).toHaveLength(1);
	});
});

test('closed sheets stay out of sight when the window grows', async ({ page }) => {
	await page.setViewportSize({ width: 390, height: 760 });
	await page.reload();
	await tap(page, 'Export');
	await button(page, 'Export audio').tap({ trial: true });
	const foot = () => button(page, 'Export audio').screenshot();
	const uncovered = await foot();
	await page.setViewportSize({ width: 390, height: 844 });
	expect((await foot()).equals(uncovered)).toBe(true);

	await tap(page, 'Back');
	await tap(page, 'Pattern');
	await expect(button(page, 'Apply')).toBeInViewport({ ratio: 1 });
});
