import { expect, type Page } from '@playwright/test';
import { sheet, tap } from './steps';

export const heading = (page: Page, label: string) =>
	page.getByTestId('heading').and(page.getByLabel(new RegExp(`^${label},`)));

/** Opens a section's sheet and takes one of its actions. */
export async function chooseForSection(page: Page, label: string, action: string | RegExp) {
	await heading(page, label).tap();
	await tap(sheet(page, label), action);
}

/** The names of the only song's sections, once they are stored. */
export const expectSections = (page: Page, names: string) =>
	expect
		.poll(() =>
			page.evaluate(() => {
				const stored = Object.values(localStorage).find((text) =>
					text.includes('"sections"'),
				);
				return JSON.parse(stored)
					.sections.map(([, name]) => name)
					.join(' ');
			}),
		)
		.toBe(names);
