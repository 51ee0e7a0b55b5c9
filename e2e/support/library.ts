import { expect, type Page } from '@playwright/test';
import { button, sheet, tap } from './steps';

export async function chooseForSong(page: Page, title: string, action: string) {
	await tap(page, `Options for ${title}`);
	await tap(sheet(page, title), action);
	await expect(sheet(page, title)).toBeHidden();
}

/** The Song List from top to bottom. Rows are recycled, so it sorts. */
export const expectTitles = (page: Page, titles: string[]) =>
	expect
		.poll(() =>
			button(page, /^Options for/).evaluateAll((menus) =>
				menus
					.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
					.map((menu) => menu.ariaLabel!.replace('Options for ', '')),
			),
		)
		.toEqual(titles);

export const storedText = (page: Page) => page.evaluate(() => Object.entries(localStorage).join());
