import type { Page } from '@playwright/test';
import { buildSong } from './support/new-song';
import { button, expectChords, launch, tap } from './support/steps';
import { expect, test } from './support/test';

const titleField = (page: Page) => page.getByRole('textbox', { name: 'Title' });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const songMenus = (page: Page) => button(page, /^Options for /);

async function openForm(page: Page) {
	await tap(page, 'New Song');
	await tap(page, 'Build my own');
}

test.beforeEach(({ page }) => launch(page));

test('"Build my own" makes four empty bars as asked, and Back goes to the list', async ({
	page,
}) => {
	await buildSong(page, {
		title: '  Low   tide ',
		key: 'A',
		scale: 'dorian',
		tempo: 90,
		timeSig: '6/8',
	});
	await expectChords(page, '- - - -');
	await expect(button(page, /^Low tide, A dorian · 6\/8 · 0:\d\d/)).toBeVisible();

	await tap(page, 'Back');
	await expect(heading(page, 'Songs')).toBeVisible();
	await page.reload();
	await expect(button(page, /^Low tide, A dorian.*90 BPM/)).toBeVisible();
});

test('a long title is refused, a blank one is the next "Untitled N", and a double tap makes one song', async ({
	page,
}) => {
	await buildSong(page);
	await tap(page, 'Back');
	await openForm(page);
	await expect(titleField(page)).toHaveValue('Untitled 2');
	await titleField(page).fill('a'.repeat(61));
	await expect(page.getByRole('alert')).toHaveText('A title holds up to 60 characters.');
	await expect(button(page, 'Create song')).toBeDisabled();
	await titleField(page).fill('a'.repeat(60));
	await expect(button(page, 'Create song')).toBeEnabled();

	await titleField(page).fill('  ');
	await button(page, 'Create song').evaluate((element: HTMLElement) => {
		element.click();
		element.click();
	});
	await expect(heading(page, 'Untitled 2')).toBeVisible();
	await tap(page, 'Back');
	await expect(songMenus(page)).toHaveCount(2);
});

test('leaving asks before a typed title is lost, and not otherwise', async ({ page }) => {
	await openForm(page);
	await tap(page, 'Back');
	await tap(page, 'Build my own');

	await titleField(page).fill('Low tide');
	await tap(page, 'Back');
	await tap(page, 'Cancel');
	await expect(titleField(page)).toHaveValue('Low tide');
	await tap(page, 'Back');
	await tap(page, 'Discard');
	await expect(heading(page, 'New Song')).toBeVisible();
});
