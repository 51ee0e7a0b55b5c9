import { expect, type Page } from '@playwright/test';
import { button, tap } from './steps';

export const keyboard = (page: Page) => page.getByRole('group', { name: 'Keyboard' });

/** By its spoken name: 'C 4', 'F sharp 5'. */
export const key = (page: Page, name: string) => button(keyboard(page), new RegExp(`^${name},`));

export const card = (page: Page, name: string | RegExp) => page.getByRole('img', { name });

export async function countIn(page: Page, name: 'Record' | 'Play along') {
	await tap(page, name);
	await expect(card(page, /count-in/)).toBeVisible();
	await expect(card(page, /count-in/)).toBeHidden();
}
