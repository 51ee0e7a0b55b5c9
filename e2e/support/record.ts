import { expect, type Page } from '@playwright/test';
import { audioNow } from './sound';
import { button, tap } from './steps';

export const keyboard = (page: Page) => page.getByRole('group', { name: 'Keyboard' });

/** By its spoken name: 'C 4', 'F sharp 5'. */
export const key = (page: Page, name: string) => button(keyboard(page), new RegExp(`^${name},`));

export const card = (page: Page, name: string | RegExp) => page.getByRole('img', { name });

export async function countIn(page: Page, name: 'Record' | 'Play') {
	await tap(page, name);
	await expect(card(page, /count-in/)).toBeVisible();
	await expect(card(page, /count-in/)).toBeHidden();
}

/** More than a sixteenth note at 100 BPM. */
const KEYS_APART_SECONDS = 0.2;

/** One key after another. Playwright's own taps can come so close that quantize makes them a chord. */
export async function playKeys(page: Page, names: readonly string[]) {
	for (const name of names) {
		await key(page, name).tap();
		const next = (await audioNow(page)) + KEYS_APART_SECONDS;
		await page.waitForFunction((time) => window.sound.now() >= time, next);
	}
}
