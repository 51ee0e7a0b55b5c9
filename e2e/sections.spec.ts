import { formOf } from '@/test/support/song-form';
import { songOf, withTune } from '@/test/support/songs';
import { songFromProgression } from './support/new-song';
import { chooseForSection, expectSections, heading } from './support/sections';
import {
	blockInBar,
	button,
	expectChords,
	launch,
	launchInEditor,
	listRow,
	sheet,
	tab,
	tap,
} from './support/steps';
import { hearRoots } from './support/bars';
import { listenToSound } from './support/sound';
import { expect, test } from './support/test';
import { longPress } from './support/touch';

const WHOLE_FORM = 'Intro Verse Chorus Verse Chorus Bridge Chorus Ending';

/** Launches a fresh install, and gives a way to read how often the screen was touched since. */
async function launchCountingTaps(page) {
	await launch(page);
	await page.evaluate(() => {
		window.taps = 0;
		addEventListener('touchstart', () => window.taps++, true);
	});
	return () => page.evaluate(() => window.taps);
}

test('a fresh install plays a whole song in five taps', async ({ page }) => {
	await listenToSound(page);
	const taps = await launchCountingTaps(page);
	await songFromProgression(page);
	await tap(page, 'Make it a song');
	expect(await hearRoots(page, 2, 104)).toBe('C G');
	await expectSections(page, WHOLE_FORM);
	expect(await taps()).toBe(5);
});

test('the same form is chosen by ear, section by section, within 25 taps', async ({ page }) => {
	const taps = await launchCountingTaps(page);
	await songFromProgression(page);
	const heard = new Set(['verse']);
	for (const name of ['chorus', 'verse', 'chorus', 'bridge', 'chorus', 'ending', 'intro']) {
		await expect(button(page, 'Add a section')).toBeInViewport();
		await tap(page, 'Add a section');
		if (!heard.has(name))
			await button(sheet(page), /^Play /)
				.nth(1)
				.tap();
		heard.add(name);
		await tap(page, `Add ${name}`);
	}
	await tap(page, 'Play');
	await expect(button(page, 'Stop')).toBeVisible();
	await expectSections(page, WHOLE_FORM);
	expect(await taps()).toBe(23);
});

test('a chorus is marked out, given words, played again, changed and moved', async ({ page }) => {
	await launchInEditor(page, withTune(songOf('C Am F G'), [[8, 2, 65]]));
	await longPress(blockInBar(page, 3));
	await tap(page, /^Start a section here/);
	await tap(sheet(page), 'Chorus');
	await chooseForSection(page, 'Chorus', 'Add words');
	await page.getByRole('textbox', { name: 'Words' }).fill('Paper <b>kites</b>');
	await page.keyboard.press('Escape');
	await expect(page.locator('[role=dialog][aria-label*=Chorus]')).toHaveCount(0);
	await chooseForSection(page, 'Chorus', 'Play it again at the end');
	await expectChords(page, 'C Am F G F G');

	await heading(page, 'Chorus 1').tap();
	await tab(page, 'Soft').tap();
	await expect(page.getByText('Also changed in Chorus 2.')).toBeVisible();
	await tap(page, 'Move earlier');
	await tap(sheet(page), 'Close');
	await expectChords(page, 'F G C Am F G');

	await tap(page, 'Add a section');
	await tap(sheet(page), 'Bridge');
	await tap(page, 'A famous progression');
	await expect(listRow(page, 'Four-chord anthem')).toBeVisible();
	await tap(page, 'Back');
	await tap(page, 'A famous progression');
	await listRow(page, 'Four-chord anthem').tap();
	await tap(page, 'Add bridge');
	await expectSections(page, 'Chorus Verse Chorus Bridge');

	await blockInBar(page, 5).tap();
	await tap(sheet(page), 'Close');
	await tap(page, /^Loop range/);
	await page.getByRole('switch', { name: 'Loop these bars' }).tap();
	await expect(button(sheet(page), 'Chorus 2')).toHaveAttribute('aria-pressed', 'true');

	await page.reload();
	await expect(heading(page, 'Chorus 1')).toContainText('Paper <b>kites</b>');
	await expect(heading(page, 'Chorus 2')).toHaveText('Chorus 2Pop · Soft');
});

test('all that is tried in one visit to a section undoes together', async ({ page }) => {
	await launchInEditor(page, formOf('Verse: C Am', 'Chorus: F G'));
	const verse = heading(page, 'Verse');
	const untouched = await verse.textContent();

	await verse.tap();
	const own = await sheet(page).getByRole('tab', { selected: true }).textContent();
	for (const energy of ['Big', 'Soft', own]) await tab(page, energy).tap();
	await tap(sheet(page), 'Close');
	await expect(button(page, 'Undo')).toBeDisabled();

	await verse.tap();
	for (const energy of ['Soft', 'Big']) await tab(page, energy).tap();
	await tap(page, 'Move later');
	await tap(sheet(page), /^Play it again/);
	await expectChords(page, 'F G C Am C Am');
	await button(page, 'Undo').first().tap();
	await expectSections(page, 'Chorus Verse');
	await expect(verse).toContainText('Big');
	await button(page, 'Undo').first().tap();
	await expectSections(page, 'Verse Chorus');
	await expect(verse).toHaveText(untouched);
	await expect(button(page, 'Undo')).toBeDisabled();
});
