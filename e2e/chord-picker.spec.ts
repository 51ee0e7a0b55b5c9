import type { Locator, Page } from '@playwright/test';
import { songOf } from '@/test/support/songs';
import { pitchClassesOf } from '@/test/support/theory';
import { forgetNotes, hearUntil, isBass, listenToSound, startedNotes } from './support/sound';
import { blockInBar, button, expectChords, launchInEditor, sheet, tap } from './support/steps';
import { expect, test } from './support/test';
import { centreOf, drag } from './support/touch';

const EMPTY = 'N.C. N.C. N.C. N.C.';

async function openPicker(page: Page, bar: number, chords: string, fields = {}) {
	await listenToSound(page);
	await launchInEditor(page, songOf(chords, { tempo: 120, ...fields }));
	await blockInBar(page, bar).tap();
	return sheet(page, 'Chord Picker');
}

const tiles = (picker: Locator) =>
	picker.getByTestId(/chord-list|chart-preview/).getByRole('button', { name: /, / });
const tileSymbols = async (picker: Locator) =>
	(await tiles(picker).allInnerTexts()).map((text) => text.split('\n')[0]).join(' ');
const tile = (picker: Locator, spoken: string) => button(picker, new RegExp(`^${spoken},`)).last();
const showGroup = (picker: Locator, name: string) => picker.getByRole('tab', { name }).tap();
const expectChosen = (picker: Locator, symbol: string) =>
	expect(
		picker.getByRole('heading', { level: 1 }).getByText(symbol, { exact: true }),
	).toBeVisible();

async function type(picker: Locator, text: string) {
	await tap(picker, 'Search or type chords');
	await picker.getByRole('searchbox').fill(text);
}

test('A dorian lists its own chords first, of more than 500', async ({ page }) => {
	const picker = await openPicker(page, 1, EMPTY, { keyRoot: 9, scaleType: 'dorian' });
	await expect
		.poll(() => tileSymbols(picker))
		.toContain('Am Bm C D Em F#dim G Am7 Bm7 Cmaj7 D7 Em7 F#m7b5 Gmaj7');
	const total = await picker.getByRole('tab', { name: 'All' }).innerText();
	expect(Number(total.replace('All ', ''))).toBeGreaterThan(500);
});

test('builds Dm9, G13 and Cmaj9/E with taps alone, in one visit', async ({ page }) => {
	const picker = await openPicker(page, 1, EMPTY);
	await tile(picker, 'D minor').tap();
	await tap(picker, 'Tension nine');
	await expectChosen(picker, 'Dmadd9');
	await tap(picker, 'Tension seven');
	await expect(button(picker, 'Hear the notes: D, F, A, C, E as the nine')).toBeVisible();
	await tap(picker, 'Confirm and next');

	await tile(picker, 'G major').tap();
	await tap(picker, 'Tension thirteen');
	await expect(picker.getByText('Pulls home. The 13 makes it jazzy')).toBeVisible();
	await tap(picker, 'Confirm and next');

	await tile(picker, 'C major').tap();
	await tap(picker, 'Tension major seven');
	await tap(picker, 'Tension nine');
	await tap(picker, 'Bass, octave');
	await tap(picker, 'E in the bass');
	await tap(picker, 'Confirm');
	await expectChords(page, 'Dm9 G13 Cmaj9/E -');

	await tap(page, 'Undo');
	await expectChords(page, 'Dm9 G13 - -');
});

test('a chip tapped on and off in one spot gives the chord back', async ({ page }) => {
	const picker = await openPicker(page, 2, 'C G Am F');
	await tap(picker, 'Tension sus four');
	const { x, y } = await centreOf(button(picker, 'Tension sus four'));
	await expectChosen(picker, 'Gsus4');
	await expect(button(picker, 'Tension eleven')).toBeDisabled();
	await page.touchscreen.tap(x, y);
	await expectChosen(picker, 'G');
	expect(await centreOf(button(picker, 'Tension sus four'))).toEqual({ x, y });
});

test('a word finds chords of that kind, and a chord outside the catalogue finds the nearest', async ({
	page,
}) => {
	const picker = await openPicker(page, 2, 'C G Am F');
	await type(picker, 'sus');
	await tile(picker, 'G sus four').tap();
	await tap(picker, 'Confirm Gsus4');
	await expectChords(page, 'C Gsus4 Am F');

	await blockInBar(page, 2).tap();
	await type(picker, 'g13♭9♯11');
	await expect(picker.getByRole('alert')).toContainText('is not in the catalogue');
	await tap(picker, 'Confirm G13b9');
	await expectChords(page, 'C G13b9 Am F');
});

test('goes on past the last bar, and adds only the bars that were confirmed', async ({ page }) => {
	const picker = await openPicker(page, 4, 'C G Am F');
	await tap(picker, 'Confirm and next');
	await tile(picker, 'D minor').tap();
	await tap(picker, 'Confirm and next');
	await expectChosen(picker, 'bar 6');
	await tap(picker, 'Close');
	await expectChords(page, 'C G Am F Dm');
});

test('a touch sounds the chord, a scroll does not, and closing writes nothing', async ({
	page,
}) => {
	const picker = await openPicker(page, 2, 'C G Am F');
	await expectChosen(picker, 'G');
	await expect(picker.getByText('Fits between C and Am')).toBeVisible();

	await showGroup(picker, 'Borrowed');
	await hearUntil(page);
	await forgetNotes(page);
	await tap(picker, 'F minor, Bittersweet');
	const notes = await hearUntil(page, (heard) => heard.length >= 4);
	expect(pitchClassesOf(notes)).toEqual([0, 5, 8]);
	expect(notes[0]).toMatchObject({ instrument: 'piano', pitch: 41 });

	await forgetNotes(page);
	const from = await centreOf(tile(picker, 'B flat major'));
	await drag(page, from, { x: from.x, y: from.y - 150 });
	await expect(tile(picker, 'C minor')).not.toBeInViewport();
	expect(await startedNotes(page)).toEqual([]);

	await tap(picker, 'Close');
	await expectChords(page, 'C G Am F');
	await expect(blockInBar(page, 2)).toHaveAttribute('aria-pressed', 'true');
});

test('the band plays the tried chord in its block', async ({ page }) => {
	const picker = await openPicker(page, 2, 'C G Am F', { loopOn: true });
	await showGroup(picker, 'Borrowed');
	await tap(picker, 'Hear it with the band');
	await tile(picker, 'E flat major').tap();
	await hearUntil(page, (heard) => pitchClassesOf(heard.filter(isBass)).includes(3));
	await expectChords(page, 'C G Am F');
});

test('Tensions and All each reach a chord in three taps', async ({ page }) => {
	const picker = await openPicker(page, 1, EMPTY);
	await showGroup(picker, 'Tensions');
	await tile(picker, 'G major').tap();
	await tile(picker, 'G nine sus four').tap();
	await expectChosen(picker, 'G9sus4');
	await expect(tile(picker, 'G nine sus four')).toBeInViewport();
	await tap(picker, 'Confirm and next');

	await showGroup(picker, 'All');
	await tap(picker, 'Root E flat');
	await tile(picker, 'E flat seven sharp nine').tap();
	await tap(picker, 'Confirm');
	await expectChords(page, 'G9sus4 Eb7#9 - -');
});

test('leads to Earharmony and to the block menu', async ({ page }) => {
	const picker = await openPicker(page, 2, 'C G Am F');
	await tile(picker, 'E minor').tap();
	await tap(picker, 'More: split, length, delete');
	await button(sheet(page), /^Split/).tap({ trial: true });
	const toast = await page.getByText('Kept Em in bar 2.').boundingBox();
	const title = await page.getByRole('heading', { name: 'Em in bar 2' }).boundingBox();
	expect(toast.y + toast.height).toBeLessThan(title.y);
	await tap(sheet(page), /^Split/);
	await expectChords(page, 'C Em Em Am F');

	await blockInBar(page, 3).tap();
	await tap(picker, 'Reharmonize');
	await expect(page.getByText('Am in bar 3')).toBeVisible();
});

test('pasted lines fill bars after a preview, as one undo step', async ({ page }) => {
	const picker = await openPicker(page, 3, 'C G Am F');
	await type(picker, 'Dm7 G7 | CΔ7\nN.C. | d/f#');
	await expect.poll(() => tileSymbols(picker)).toBe('Dm7 G7 Cmaj7 D/F#');
	await expectChords(page, 'C G Am F');
	await tap(picker, 'Confirm bars 3–6');
	await expectChords(page, 'C G Dm7 G7 Cmaj7 - D/F#');
	await tap(page, 'Undo');
	await expectChords(page, 'C G Am F');
});

test('text that cannot be used says why, offers nothing to confirm, and is kept', async ({
	page,
}) => {
	const picker = await openPicker(page, 1, 'C G Am F');
	await type(picker, 'C '.repeat(300));
	await expect(picker.getByRole('alert')).toHaveText(
		'That is 300 bars. There is room for 256 bars.',
	);
	await picker.getByRole('searchbox').fill('C G Xm F');
	await expect(picker.getByRole('alert')).toContainText('“Xm” is not a chord');
	await expect(button(picker, /^Confirm/)).toHaveCount(0);

	await page.keyboard.press('Escape');
	await blockInBar(page, 1).tap();
	await tap(picker, 'Search or type chords');
	await expect(picker.getByRole('searchbox')).toHaveValue('C G Xm F');
});

test.describe('on a small phone', () => {
	test.use({ viewport: { width: 360, height: 640 } });

	test('the sheet is whole, also in the room that a keyboard leaves', async ({ page }) => {
		const picker = await openPicker(page, 2, 'C G Am F');
		for (const name of [
			'Close',
			/^B diminished,/,
			'Tension six',
			'Colour flat thirteen',
			'Reharmonize',
			'Confirm',
			'Confirm and next',
		]) {
			await expect(button(picker, name).last()).toBeInViewport({ ratio: 1 });
		}

		await type(picker, '1 4 5 1');
		await page.setViewportSize({ width: 360, height: 340 });
		for (const part of [
			picker.getByRole('searchbox'),
			tiles(picker).last(),
			button(picker, 'Confirm bars 2–5'),
		]) {
			await expect(part).toBeInViewport({ ratio: 1 });
		}
	});
});
