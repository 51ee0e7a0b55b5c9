import { expect, type Locator, type Page } from '@playwright/test';
import { storedEntries } from '@/dev/stored-entries';
import type { Settings } from '@domain/settings';
import type { Song } from '@domain/song/song';

export const button = (within: Page | Locator, name: string | RegExp) =>
	within.getByRole('button', { name, exact: true });

export const tap = (within: Page | Locator, name: string | RegExp) => button(within, name).tap();

export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

/** A song's row or a progression's. */
export const listRow = (page: Page, title: string) =>
	page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

export const sheet = (page: Page, name?: string | RegExp) => page.getByRole('dialog', { name });

/** Opens the app with these songs already stored. A reload is then a relaunch. */
export async function launch(
	page: Page,
	songs: readonly Song[] = [],
	settings?: Partial<Settings>,
) {
	if (songs.length > 0 || settings) {
		await page.addInitScript(
			(entries) => {
				if (sessionStorage.seeded) return;
				sessionStorage.seeded = true;
				for (const [key, value] of entries) localStorage.setItem(key, value);
			},
			storedEntries(songs, settings),
		);
	}
	await page.goto('/');
	await expect(page.getByRole('heading', { name: 'Songs', exact: true })).toBeVisible();
}

export async function openSong(page: Page, title: string) {
	await page.getByText(title, { exact: true }).tap();
	await expect(blocks(page).first()).toBeVisible();
}

export async function launchInEditor(page: Page, song: Song, settings?: Partial<Settings>) {
	await launch(page, [song], settings);
	await openSong(page, song.title);
}

/** The chords and rests drawn on the timeline. */
export const blocks = (page: Page) => page.getByTestId('block');

/** The first block that starts in a bar, counted from 1. */
export const blockInBar = (page: Page, bar: number) =>
	blocks(page)
		.and(page.getByLabel(new RegExp(`, bar ${bar}\\b`)))
		.first();

/** The symbols on the timeline in reading order, with "" for a rest. Rows are recycled, so it sorts. */
export const timelineChords = (page: Page) =>
	blocks(page).evaluateAll((elements) =>
		elements
			.map((element) => ({
				box: element.getBoundingClientRect(),
				symbol: element.firstChild.firstChild?.textContent ?? '',
			}))
			.sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
			.map(({ symbol }) => symbol),
	);

/** Takes the symbols as one line, with "-" for a rest: `'C G - F'`. */
export const expectChords = (page: Page, line: string) =>
	expect
		.poll(async () => (await timelineChords(page)).map((symbol) => symbol || '-').join(' '))
		.toBe(line);
