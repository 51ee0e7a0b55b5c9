import type { Page } from '@playwright/test';
import { hearRoots } from './support/bars';
import { BARS_HEADING } from './support/editor';
import { download } from './support/export';
import { buildSong, songFromProgression } from './support/new-song';
import { note } from './support/note-editor';
import { card, countIn, key, playKeys } from './support/record';
import {
	expectSilence,
	forgetNotes,
	heardNotes,
	hearUntil,
	isBass,
	isClick,
	isDrum,
	isHarmony,
	isMelody,
	listenToSound,
} from './support/sound';
import { blockInBar, button, expectChords, launch, sheet, tab, tap } from './support/steps';
import { expect, test } from './support/test';

const BAR_TICKS = 1920;

const pitchesOf = (notes) => notes.map((note) => note.pitch);

async function tapTimes(page: Page, name: string, times: number) {
	for (let count = 0; count < times; count++) await tap(page, name);
}

test.beforeEach(({ page }) => listenToSound(page));

test('with no network, a novice writes, plays and exports a first song', async ({
	page,
	context,
	baseURL,
}) => {
	// The watchdog fails the test on any such request, as well.
	await context.route(
		(url) => url.origin !== baseURL,
		(route) => route.abort('internetdisconnected'),
	);
	await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
	await launch(page);
	await songFromProgression(page);
	await tap(page, 'Play');
	await hearUntil(page, (notes) => [isDrum, isBass, isHarmony].every((is) => notes.some(is)));

	await blockInBar(page, 2).tap();
	await button(sheet(page), /^E minor,/)
		.last()
		.tap();
	await tap(page, 'Confirm');
	await expectChords(page, 'C Em Am F');
	await tap(page, 'Stop');
	await tap(page, 'Pattern');
	await tab(page, 'Ballad').tap();
	await tap(page, 'Apply');

	const tune = [77, 79, 81, 84];
	await tap(page, 'Record');
	await expect(key(page, 'E 4')).toHaveAccessibleName('E 4, in the chord');
	for (const take of [
		['E 4', 'G 4'],
		['A 4', 'C 5'],
	]) {
		await countIn(page, 'Record');
		await playKeys(page, take);
		await tap(page, 'Stop');
		await tap(page, 'Start from bar 3');
	}
	await tap(page, 'Start from bar 1');
	await tap(page, 'Tap notes in');
	await note(page, 'E 4').press('Enter');
	await tap(page, 'Move note up');
	await tap(page, 'Melody options');
	await tap(page, /^Octave up/);
	await tap(page, 'Done');

	await forgetNotes(page);
	await tap(page, 'Play');
	const heard = await hearUntil(page, (notes) => notes.filter(isMelody).length >= tune.length);
	expect(pitchesOf(heard.filter(isMelody)).slice(0, tune.length)).toEqual(tune);

	await tap(page, /^Untitled 1, .*rename/);
	await tap(page, 'Rename');
	await sheet(page).getByRole('textbox').fill('First light');
	await page.keyboard.press('Enter');
	await expect(button(page, /^First light, /)).toBeVisible();
	await page.reload();

	await tap(page, 'Export');
	const { name, tracks } = await download(page);
	expect(name).toBe('First light.mid');
	expect(pitchesOf(tracks[1].notes)).toEqual(tune);
});

test('a composer writes 32 bars in A dorian for two bands, reharmonizes and exports', async ({
	page,
}) => {
	await launch(page);
	await buildSong(page, { title: 'Harbour', key: 'A', scale: 'dorian' });
	await blockInBar(page, 1).tap();
	await tap(page, 'Search or type chords');
	await sheet(page).getByRole('searchbox').fill('Am D Am D Am D Em Em Am D Bm Em\nC G D Am');
	await tap(page, 'Confirm bars 1–16');

	await tap(page, 'Pattern');
	await tap(page, 'Whole song, choose bars');
	await tapTimes(page, 'Increase first bar', 12);
	await tap(page, 'Done');
	await tab(page, 'Rock').tap();
	await hearUntil(page, (notes) => notes.some((note) => note.instrument === 'driven_guitar'));
	await tap(page, 'Apply');
	await expectSilence(page);
	await tap(page, BARS_HEADING);
	await tap(page, 'Repeat at the end');
	await expect(page.getByText('32 bars', { exact: true })).toBeVisible();

	await blockInBar(page, 3).tap();
	await tap(sheet(page), 'Reharmonize');
	await tap(page, /secondary dominant/);
	await tap(page, 'Apply');
	await tab(page, 'Whole song').tap();
	await tap(page, /^Play Richer/);
	await tap(page, 'Apply');
	await expect(page.getByText(/^Richer: changed \d+ chords/)).toBeVisible();
	await tap(page, 'Back');
	await expect(blockInBar(page, 1)).not.toHaveAccessibleName(/^A minor,/);
	await tap(page, 'Undo');

	await tap(page, 'Export');
	const [conductor, harmony] = (await download(page)).tracks;
	const chordNames = conductor.eventsOf('marker').map((marker) => marker.text);
	expect(chordNames.slice(0, 5)).toEqual(['Am', 'D', 'A7', 'D', 'Am']);
	const bandChanges = harmony.eventsOf('programChange');
	expect(bandChanges.map(({ tick }) => tick / BAR_TICKS + 1)).toEqual([1, 13, 17, 29]);
	expect(Math.ceil(harmony.notes.at(-1).off / BAR_TICKS)).toBe(32);
});

test('a jammer loops four bars of 6/8, plays along to a click, and records nothing', async ({
	page,
}) => {
	await launch(page);
	await songFromProgression(page, { name: 'Slow dance', key: 'G' });
	await tap(page, /^Loop range/);
	await tap(page, 'Increase first bar');
	await tapTimes(page, 'Decrease last bar', 3);
	await tap(sheet(page), 'Close');
	const tempo = parseInt(await button(page, /^Tempo/).innerText());

	await tap(page, 'Record');
	await countIn(page, 'Play');
	for (const name of ['G 4', 'B 4', 'D 5']) await key(page, name).tap();
	await expect(card(page, 'Now: D seven')).toBeVisible();
	expect(await hearRoots(page, 5, tempo, 3)).toBe('E C D G E');
	const heard = await heardNotes(page);
	expect(heard.filter(isClick)).toHaveLength(2);
	expect(pitchesOf(heard.filter(isMelody))).toEqual([67, 71, 74]);

	await tap(page, 'More options');
	await page.getByRole('switch', { name: /^Metronome/ }).tap();
	const clicked = await hearUntil(page, (notes) => notes.filter(isClick).length >= 4);
	const [, , first, second] = clicked.filter(isClick);
	expect(second.time - first.time).toBeCloseTo(90 / tempo, 3);
	await tap(sheet(page), 'Close');

	await tap(page, 'Back');
	await expectSilence(page);
	await expect(button(page, /^Melody in/)).toHaveCount(0);
});
