import type { Page } from '@playwright/test';
import { demoSongs } from '@/dev/demo-songs';
import manifest from '@/package.json';
import { forgetNotes, hearUntil, isClick, listenToSound } from './support/sound';
import { button, launch, openSong, sheet, tap } from './support/steps';
import { expect, test } from './support/test';

const metronome = (page: Page) => page.getByRole('switch', { name: 'Metronome' });

async function choose(page: Page, setting: string, choice: string) {
	await page.getByRole('button', { name: setting }).tap();
	await sheet(page, setting).getByRole('radio', { name: choice }).tap();
	await expect(sheet(page)).toBeHidden();
}

const textColour = (page: Page) =>
	page
		.getByRole('heading', { name: 'Settings' })
		.evaluate((text) => getComputedStyle(text).color);

const accentColour = (page: Page) => button(page, 'Back').locator('svg').getAttribute('stroke');

test('every setting persists', async ({ page }) => {
	await launch(page);
	await tap(page, 'Settings');
	await metronome(page).tap();
	await tap(page, 'Decrease master volume');
	await choose(page, 'Default quantize', '1/8');
	await tap(page, /^Recording delay/);
	await tap(sheet(page), 'Wireless');
	await tap(sheet(page), 'Decrease delay');
	await tap(sheet(page), 'Close');
	await choose(page, 'Theme', 'Dark');
	await choose(page, 'Accent colour', 'Rose');

	await page.reload();
	await tap(page, 'Settings');
	await expect(metronome(page)).toBeChecked();
	await expect(page.getByText('75%')).toBeVisible();
	await expect(button(page, 'Default quantize, 1/8 notes')).toBeVisible();
	await expect(button(page, /^Recording delay, 190 ms/)).toBeVisible();
	await expect(button(page, 'Theme, Dark')).toBeVisible();
	await expect(button(page, 'Accent colour, Rose')).toBeVisible();
});

test('theme and accent change the screen at once', async ({ page }) => {
	await launch(page);
	await tap(page, 'Settings');
	const [onLight, blue] = [await textColour(page), await accentColour(page)];
	await page.emulateMedia({ colorScheme: 'dark' });
	await expect.poll(() => textColour(page)).not.toBe(onLight);
	await choose(page, 'Theme', 'Light');
	expect(await textColour(page)).toBe(onLight);
	await choose(page, 'Accent colour', 'Rose');
	expect(await accentColour(page)).not.toBe(blue);
});

test('the volume is heard as it is set, and metronome and quantize reach a song', async ({
	page,
}) => {
	await listenToSound(page);
	await launch(page, demoSongs().slice(0, 1));
	await tap(page, 'Settings');
	await tap(page, 'Increase master volume');
	await hearUntil(page);
	await metronome(page).tap();
	await choose(page, 'Default quantize', 'Off');
	await tap(page, 'Back');
	await openSong(page, 'Night Bus');
	await forgetNotes(page);
	await tap(page, 'Play');
	await hearUntil(page, (notes) => notes.some(isClick));
	await tap(page, 'Record');
	await tap(page, 'Quantize off');
	await page.getByRole('radio', { name: /^1\/8/ }).tap();
	await expect(button(page, 'Quantize 1/8')).toBeVisible();
});

test('About gives the version, the privacy promise and the full licences', async ({ page }) => {
	await launch(page);
	await tap(page, 'Settings');
	await tap(page, /^About/);
	await expect(page.getByText(`Version ${manifest.version}`)).toBeVisible();
	await expect(page.getByText('Chordlark collects nothing')).toBeVisible();
	for (const [credit, words] of [
		['Instrument samples', 'Copyright © 2000-2002, 2008 Frank Wen'],
		['Font', 'SIL OPEN FONT LICENSE Version 1.1'],
		['Chord data', 'ISMIR 2011'],
		['Open-source libraries', 'Permission is hereby granted'],
	]) {
		await page.getByText(credit, { exact: true }).tap();
		await expect(sheet(page, credit)).toContainText(words);
		await tap(sheet(page, credit), 'Close');
	}
});
