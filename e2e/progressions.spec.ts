import type { Page } from '@playwright/test';
import { browseProgressions, searchField, songFromProgression } from './support/new-song';
import {
	expectSilence,
	forgetNotes,
	hearUntil,
	isBass,
	listenToSound,
	type StartedNote,
} from './support/sound';
import { button, expectChords, launch, listRow, sheet, tap } from './support/steps';
import { expect, test } from './support/test';

const player = (page: Page) => page.getByRole('region', { name: 'Preview' });
const bassOn = (pitchClass: number) => (note: StartedNote) =>
	isBass(note) && note.pitch % 12 === pitchClass;

/** Rows are recycled, so the first is the highest on the screen. */
const firstRow = (page: Page) =>
	button(page, / · \d+ bars/).evaluateAll(
		(rows) =>
			rows.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)[0]
				?.ariaLabel,
	);
const expectFirstRow = (page: Page, text: string) =>
	expect.poll(async () => (await firstRow(page)) ?? '').toContain(text);

test.beforeEach(async ({ page }) => {
	await listenToSound(page);
	await launch(page);
});

test('I–V–vi–IV in D opens as D, A, Bm, G, with the loop on', async ({ page }) => {
	await songFromProgression(page, { key: 'D' });
	await expectChords(page, 'D A Bm G');
	await expect(button(page, 'Loop')).toHaveAttribute('aria-pressed', 'true');

	await tap(page, 'Back');
	await expect(button(page, /^Untitled 1, Four-chord anthem, D major/)).toBeVisible();
});

test('the genre is preset from the style, and another brings its band and tempo', async ({
	page,
}) => {
	await browseProgressions(page);
	await listRow(page, 'Two-five-one').tap();
	await expect(page.getByRole('tab', { selected: true })).toHaveText('Jazz swing');
	await expect(page.getByRole('tab', { selected: true })).toBeInViewport();

	await page.getByRole('tab', { name: 'Ballad' }).tap();
	await tap(page, 'Create song');
	await expectChords(page, 'Dm7 G7 Cmaj7 Cmaj7');
	await expect(page.getByText('Ballad').first()).toBeVisible();
	await expect(button(page, /72 BPM/)).toBeVisible();
});

test('search finds by chords, name and song, from the top of the list', async ({ page }) => {
	await browseProgressions(page);
	await expectFirstRow(page, 'Heard in With Or Without You (U2), Pop · 4 bars · I – V – vi – IV');
	for (const chords of ['I-V-vi-IV', '1 5 6 4', '1564', 'C G Am F']) {
		await searchField(page).fill('doo wop');
		await expectFirstRow(page, 'Doo-wop');
		await searchField(page).fill(chords);
		await expectFirstRow(page, 'Four-chord anthem');
	}
	await searchField(page).fill('thrill is gone');
	await expectFirstRow(page, 'Heard in The Thrill Is Gone (B.B. King)');

	await tap(page, 'Clear');
	await listRow(page, 'Canon').hover();
	await page.mouse.wheel(0, 5000);
	await expect(listRow(page, 'Canon')).toBeHidden();
	await searchField(page).fill('jazz');
	await expect(listRow(page, 'Two-five-one')).toBeInViewport();
});

test('a typed key is kept, until another is chosen', async ({ page }) => {
	await browseProgressions(page);
	await searchField(page).fill('blues in E');
	await listRow(page, 'Twelve-bar blues').tap();
	await expect(sheet(page)).toContainText('Key · E major');
	await tap(sheet(page), 'Key of A');
	await tap(sheet(page), 'Close');
	await listRow(page, 'Quick-change blues').tap();
	await expect(sheet(page)).toContainText('Key · A major');
	await tap(sheet(page), 'Close');

	await tap(page, 'Clear');
	await listRow(page, 'Doo-wop').tap();
	await tap(page, 'Create song');
	await expectChords(page, 'A F#m D E');
});

test('a chip narrows the list, and an empty result offers a way on', async ({ page }) => {
	await browseProgressions(page);
	await tap(page, 'Blues');
	await expectFirstRow(page, 'Twelve-bar blues');

	await searchField(page).fill('doo wop');
	await expect(page.getByText('Nothing in Blues')).toBeVisible();
	await tap(page, 'Search all styles');
	await expectFirstRow(page, 'Doo-wop');

	await searchField(page).fill('xylophone');
	await tap(page, 'Show all progressions');
	await expectFirstRow(page, 'Four-chord anthem');

	await searchField(page).fill('xylophone');
	await tap(page, 'Build my own');
	await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
});

test('a preview plays in C at 100 BPM and shows the sounding chord', async ({ page }) => {
	await browseProgressions(page);
	await tap(page, 'Preview Four-chord anthem');
	await expect(player(page).getByRole('button', { pressed: true })).toContainText('G');
	const notes = await hearUntil(page, (heard) => heard.some(bassOn(9)));
	const twoBars = notes.find(bassOn(9)).time - notes.find(bassOn(0)).time;
	expect(twoBars).toBeCloseTo((8 * 60) / 100, 2);

	await forgetNotes(page);
	await tap(player(page), /^G major/);
	const afterTap = await hearUntil(page, (heard) => heard.some(bassOn(7)));
	expect(afterTap.filter(bassOn(0))).toEqual([]);

	await tap(page, 'Preview Doo-wop');
	await expect(player(page)).toContainText('Doo-wop');
	await tap(page, 'Stop preview');
	await expect(player(page)).toBeHidden();
	await expectSilence(page);
});

test('"Use this" plays on in the chosen key, and leaving silences it', async ({ page }) => {
	await browseProgressions(page);
	await tap(page, 'Preview Four-chord anthem');
	await tap(page, 'Use this');
	await tap(sheet(page), 'Key of F sharp');
	await forgetNotes(page);
	await hearUntil(page, (notes) => notes.some(bassOn(6)));
	await tap(sheet(page), 'Close');
	await expectSilence(page);

	await forgetNotes(page);
	await tap(page, 'Preview Doo-wop');
	await hearUntil(page);
	await tap(page, 'Back');
	await expectSilence(page);
	await tap(page, 'Back');
	await expect(page.getByText('No songs yet')).toBeVisible();
});
