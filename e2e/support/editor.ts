import type { Page } from '@playwright/test';
import { tap } from './steps';

/** The heading of a song with no sections. */
export const BARS_HEADING = /repeat, insert or delete bars$/;

export async function zoomTo(page: Page, barsPerRow: number) {
	await tap(page, /change key or scale$/);
	await tap(page, /^Zoom/);
	await page.getByRole('radio', { name: new RegExp(`^${barsPerRow} bar`) }).tap();
}
