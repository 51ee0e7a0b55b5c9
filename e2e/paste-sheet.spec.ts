import type { Page } from '@playwright/test';
import { sheetNamed } from '@/test/support/sheets';
import { pitchClassesOf } from '@/test/support/theory';
import { hearUntil, isBass, listenToSound } from './support/sound';
import { button, expectChords, launch, tap } from './support/steps';
import { expect, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function paste(page: Page, text: string) {
	await listenToSound(page);
	await launch(page);
	await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
	for (const name of ['New Song', 'Paste a chord sheet', 'Paste']) await tap(page, name);
}

test('a whole sheet from a chord site plays five taps from the Songs screen', async ({ page }) => {
	await paste(page, sheetNamed('chord-site'));
	await expect(page.getByText('144 bars in G major')).toBeVisible();
	await expect(page.getByText('Kettle Song · 4/4 · 92 BPM')).toBeVisible();
	await tap(page, 'Create song');
	await tap(page, 'Play');
	const notes = await hearUntil(page, (heard) => heard.some(isBass));
	expect(notes.find(isBass).pitch % 12).toBe(7);
	await expect(button(page, /^Kettle Song,/)).toBeVisible();
});

test('a mistyped chord is mended in place, and the choices reach the song', async ({ page }) => {
	await paste(page, 'Capo 2\n[Verse]\nG  Dsuss  Em  C\nKettle on the sill');
	await expect(page.getByRole('alert')).toContainText('Line 3: “Dsuss” is not a chord');
	await expect(button(page, 'Create song')).toBeDisabled();
	await page.getByRole('textbox', { name: 'Change it to' }).fill('Dsus');
	await tap(page, 'Change');
	await expect(page.getByRole('textbox', { name: 'Chord sheet' })).toHaveValue(/G {2}Dsus {2}Em/);

	await tap(page, 'Capo 2: play in A');
	await tap(page, 'Two chords a bar');
	await tap(page, 'A major, 2 beats');
	expect(pitchClassesOf(await hearUntil(page, (heard) => heard.length >= 4))).toEqual([1, 4, 9]);
	await tap(page, 'Create song');
	await expectChords(page, 'A Esus4 F#m D');
});
