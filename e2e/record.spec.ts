import type { Page } from '@playwright/test';
import { songOf, withTune } from '@/test/support/songs';
import { card, countIn, key, keyboard } from './support/record';
import {
	audioNow,
	expectSilence,
	forgetNotes,
	hearUntil,
	isBass,
	isClick,
	isMelody,
	listenToSound,
	startedNotes,
} from './support/sound';
import { button, launchInEditor, tap } from './support/steps';
import { expect, test } from './support/test';
import { centreOf, fingers } from './support/touch';

const SIXTEENTH_SECONDS = 0.125;
const song = songOf('C E7', { tempo: 120 });
const take = (pitch: number, starts: number[]) => starts.map((start) => [start, 0.5, pitch]);
const oneTake = withTune(song, take(72, [0, 2, 4]));
const twoTakes = withTune(oneTake, take(64, [0, 1, 2, 3, 4, 5, 6, 7]));

const heldKeys = (page: Page) => keyboard(page).getByRole('button', { pressed: true });
const playedKeys = async (page: Page) =>
	(await startedNotes(page)).filter(isMelody).map((note) => note.pitch);

async function openRecord(page: Page, start = song) {
	await listenToSound(page);
	await launchInEditor(page, start);
	await tap(page, 'Record');
	await expect(keyboard(page)).toBeVisible();
}

test('eight taps at 1/16 become eight notes on the grid', async ({ page }) => {
	await openRecord(page);
	await expect(button(page, 'Quantize 1/16')).toBeVisible();
	await countIn(page, 'Record');
	for (const name of ['C 4', 'D 4', 'E 4', 'F 4', 'G 4', 'A 4', 'B 4', 'C 5'])
		await key(page, name).tap();
	await tap(page, 'Stop');
	await expect(page.getByText('1 take · 8 notes')).toBeVisible();

	await forgetNotes(page);
	await tap(page, 'Play');
	const heard = await hearUntil(page, (notes) => notes.filter(isMelody).length >= 8);
	const melody = heard.filter(isMelody).slice(0, 8);
	expect(heard.filter(isClick)).toHaveLength(4);
	expect(melody.map((note) => note.pitch)).toEqual([60, 62, 64, 65, 67, 69, 71, 72]);
	for (const { time } of melody) {
		const steps = (time - heard[0].time) / SIXTEENTH_SECONDS;
		expect(steps).toBeCloseTo(Math.round(steps), 3);
	}
});

test('Delete last take removes its eight notes and leaves the earlier ones', async ({ page }) => {
	await openRecord(page, twoTakes);
	await expect(page.getByText('2 takes · 11 notes')).toBeVisible();
	await tap(page, 'Delete last take');
	await expect(page.getByText('1 take · 3 notes')).toBeVisible();
	await tap(page, 'Play');
	const heard = await hearUntil(page, (notes) => notes.filter(isMelody).length >= 3);
	expect(new Set(heard.filter(isMelody).map((note) => note.pitch))).toEqual(new Set([72]));
});

test('a take replaces the notes under it with one tap, and nothing covers or moves the keys', async ({
	page,
}) => {
	await openRecord(page, withTune(song, [[0, 400, 72]]));
	const keys = await keyboard(page).boundingBox();
	await countIn(page, 'Record');
	await key(page, 'E 4').tap();
	await tap(page, 'Stop');
	await expect(button(page, 'Keep both')).toBeVisible();
	expect(await keyboard(page).boundingBox()).toEqual(keys);
	await tap(page, 'Replace the earlier notes');
	const toast = await page.getByText('Replaced the earlier notes').boundingBox();
	const record = await button(page, 'Record').boundingBox();
	expect(toast.y).toBeGreaterThan(record.y + record.height);
	expect(toast.y + toast.height).toBeLessThan(keys.y);
	await button(page, 'Undo').last().tap();
	await expect(button(page, 'Keep both')).toBeVisible();
});

test('Clear melody can be undone', async ({ page }) => {
	await openRecord(page, twoTakes);
	await tap(page, 'More options');
	await tap(page, 'Clear melody');
	await expect(page.getByText('Deleted 11 notes')).toBeVisible();
	await expect(button(page, 'Delete last take')).toBeDisabled();
	await button(page, 'Undo').first().tap();
	await expect(page.getByText('2 takes · 11 notes')).toBeVisible();
});

test('a jam loops with the melody muted, and the chords and keys follow it', async ({ page }) => {
	await openRecord(page, twoTakes);
	await tap(page, 'Start from bar 2');
	await expect(card(page, 'Now: E seven')).toBeVisible();
	await expect(card(page, 'Next: C major')).toBeVisible();
	await expect(button(page, 'G sharp 4, in the chord')).toBeVisible();
	await expect(button(page, 'G 4, may clash')).toBeVisible();

	await tap(page, 'More options');
	await page.getByRole('switch', { name: /^Melody/ }).tap();
	await tap(page, 'Close');
	await countIn(page, 'Play');
	await expect(card(page, 'Now: C major')).toBeVisible();
	await expect(button(page, 'G 4, in the chord')).toBeVisible();
	await hearUntil(page, (notes) => notes.some((note) => isBass(note) && note.pitch % 12 === 0));
	expect(await playedKeys(page)).toEqual([]);
	await tap(page, 'Back');
	await expectSilence(page);
});

test('keys take several fingers, slides and an octave shift', async ({ page }) => {
	await openRecord(page);
	await tap(page, 'Octave up');
	const touch = await fingers(page);
	const on = async (name: string, id: number) => ({ ...(await centreOf(key(page, name))), id });
	const [thumb, middle] = [await on('C 5', 0), await on('E 5', 1)];
	await touch.down(thumb, middle, await on('G 6', 2));
	await expect(heldKeys(page)).toHaveCount(3);
	await expect.poll(() => playedKeys(page)).toEqual([72, 76, 91]);
	await touch.move(thumb, middle, await on('B flat 6', 2));
	await touch.up(middle);
	await expect(heldKeys(page)).toHaveCount(2);
	await touch.up();
	await expect(heldKeys(page)).toHaveCount(0);
	expect(await playedKeys(page)).toEqual([72, 76, 91, 94]);
	await expectSilence(page);
});

test('Enter and Space each sound a key once, and none sticks after a slide off or a cancelled touch', async ({
	page,
}) => {
	await openRecord(page);
	await key(page, 'C 4').press('Enter');
	await key(page, 'D 4').press('Space');
	await expectSilence(page);
	expect(await playedKeys(page)).toEqual([60, 62]);

	const touch = await fingers(page);
	const point = await centreOf(key(page, 'D 5'));
	const slideOff = async () => {
		for (const y of [300, 200, 100]) await touch.move({ x: point.x, y });
	};
	for (const letGo of [touch.cancel, slideOff]) {
		await touch.down(point);
		await expect(heldKeys(page)).toHaveCount(1);
		await letGo();
		await expect(heldKeys(page)).toHaveCount(0);
		await expectSilence(page);
	}
});

test('going to the background stops recording and stores the take', async ({ page }) => {
	await openRecord(page);
	await countIn(page, 'Record');
	await key(page, 'C 4').tap();
	const touch = await fingers(page);
	await touch.down(await centreOf(key(page, 'E 4')));
	await expect(heldKeys(page)).toHaveCount(1);
	await page.evaluate(() => {
		Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
		document.dispatchEvent(new Event('visibilitychange'));
	});
	await expect(button(page, 'Record')).toBeVisible();
	// The audio clock stops at once, before any voice has time to fade and end.
	await expect
		.poll(async () => {
			const before = await audioNow(page);
			await button(page, 'Record').click({ trial: true });
			return (await audioNow(page)) - before;
		})
		.toBe(0);
	await touch.up();

	await page.reload();
	await tap(page, 'Record');
	await expect(page.getByText('1 take · 2 notes')).toBeVisible();
});

test('leaving in the middle of a take keeps it', async ({ page }) => {
	await openRecord(page);
	await countIn(page, 'Record');
	await key(page, 'C 4').tap();
	await tap(page, 'Back');
	await expectSilence(page);
	await tap(page, 'Record');
	await expect(page.getByText('1 take · 1 note')).toBeVisible();
});

test('every key is in view and as wide as a thumb on a small phone', async ({ page }) => {
	await page.setViewportSize({ width: 360, height: 640 });
	await openRecord(page);
	await expect(keyboard(page)).toBeInViewport({ ratio: 1 });
	const { width, height } = (await key(page, 'C 4').boundingBox())!;
	expect(width).toBeGreaterThanOrEqual(44);
	expect(height).toBeGreaterThanOrEqual(120);
});
