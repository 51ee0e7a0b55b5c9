import { expect, type Page } from '@playwright/test';
import { sheet, tap } from '../support/steps';

/** Called wherever there is something to look at. */
export type Stop = (name: string) => Promise<void>;

/** One launch of the app, with many stops. */
export type Leg = (page: Page, stop: Stop) => Promise<void>;

export const showTab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name }).tap();

export async function closeSheet(page: Page) {
	await page.keyboard.press('Escape');
	await expect(sheet(page)).toHaveCount(0);
}

/** Opens a sheet or a dialog with a button, stops at it and closes it. */
export async function visitSheet(page: Page, stop: Stop, name: string, opener: string | RegExp) {
	await tap(page, opener);
	await expect(sheet(page)).toBeVisible();
	await stop(name);
	await closeSheet(page);
}
