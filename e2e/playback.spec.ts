import { randomSong } from '@/dev/random-song';
import { songOf } from '@/test/support/songs';
import { pitchClassesOf } from '@/test/support/theory';
import { hearRoots } from './support/bars';
import { removeAudio } from './support/faults';
import { songFromProgression } from './support/new-song';
import {
	expectSilence,
	hearUntil,
	isBass,
	isDrum,
	isHarmony,
	listenToSound,
} from './support/sound';
import {
	blockInBar,
	button,
	expectChords,
	launch,
	launchInEditor,
	sheet,
	tap,
} from './support/steps';
import { expect, test } from './support/test';
import { centreOf, drag } from './support/touch';

const eightBars = () => songOf('C Dm Em F G Am Bb C', { tempo: 200 });
const handle = (page, name) => page.getByRole('slider', { name });

async function dragHandle(page, name, barLine, bars) {
	const from = await centreOf(handle(page, name));
	await drag(page, from, { x: 24 + (342 * barLine) / bars, y: from.y });
}

test.beforeEach(({ page }) => listenToSound(page));

test('a band plays I–V–vi–IV in D, follows a change while it loops, and the song is kept', async ({
	page,
}) => {
	await launch(page);
	await songFromProgression(page, { key: 'D' });
	await expectChords(page, 'D A Bm G');
	const tempo = parseInt(await button(page, /^Tempo/).innerText());
	await tap(page, 'Play');
	expect(await hearRoots(page, 4, tempo)).toBe('D A B G');
	const heard = await hearUntil(page);
	const opening = heard.filter(({ time }) => time < heard[0].time + 120 / tempo);
	expect(opening.some(isDrum)).toBe(true);
	expect(pitchClassesOf(opening.filter(isHarmony))).toEqual([2, 6, 9]);

	await blockInBar(page, 3).tap();
	await button(sheet(page), /^E minor,/)
		.last()
		.tap();
	await tap(page, 'Confirm');
	await expectChords(page, 'D A Em G');
	expect(await hearRoots(page, 12, tempo)).toMatch(/^D A B G D A [BE] G D A E G$/);
	await tap(page, 'Stop');
	await expectSilence(page);

	await page.reload();
	await expectChords(page, 'D A Em G');
});

test('a loop over bars 3–4 wraps from the end of 4 to the start of 3, again and again', async ({
	page,
}) => {
	await launchInEditor(page, eightBars());
	await dragHandle(page, 'Loop start', 2, 8);
	await dragHandle(page, 'Loop end', 4, 8);
	await expect(button(page, 'Loop range, bars 3–4')).toBeVisible();
	await tap(page, 'Play');
	for (const bar of [3, 4, 3, 4])
		await page.waitForFunction((text) => document.body.innerText.includes(text), `Bar ${bar}`);
	const playhead = await page.getByTestId('playhead').first().boundingBox();
	expect(playhead.x).toBeGreaterThan((await blockInBar(page, 3).boundingBox()).x - 2);
	expect(await hearRoots(page, 6, 200)).toBe('E F E F E F');
});

test('the loop end stops a bar after its start, and a drag turns the loop on', async ({ page }) => {
	await launchInEditor(page, eightBars());
	await dragHandle(page, 'Loop start', 4, 8);
	await dragHandle(page, 'Loop end', 1, 8);
	await expect(button(page, 'Loop range, bar 5')).toBeVisible();
	await expect(button(page, 'Loop')).toHaveAttribute('aria-pressed', 'true');
	await expect(button(page, 'Undo')).toBeDisabled();
});

test('the loop and the tempo can be set exactly, without dragging', async ({ page }) => {
	await launchInEditor(page, randomSong({ seed: 3, bars: 256, tempo: 90, timeSig: '6/8' }));
	await tap(page, /^Loop range/);
	await page.getByRole('slider', { name: 'First bar' }).tap();
	const middle = Number(await handle(page, 'Loop start').getAttribute('aria-valuenow'));
	await tap(page, 'Increase first bar');
	await tap(page, 'Decrease last bar');
	await tap(page, 'Close');
	expect(Math.abs(middle - 128)).toBeLessThan(4);
	await expect(button(page, `Loop range, bars ${middle + 1}–255`)).toBeVisible();

	await tap(page, 'Tempo, 90 BPM, 60 pulses');
	await tap(page, 'Increase tempo');
	await expect(sheet(page)).toContainText('91 BPM, 61 pulses');
});

test('a tap on a bar number plays from there, and the view follows the playhead', async ({
	page,
}) => {
	await launchInEditor(page, songOf('C Dm Em F G Am '.repeat(10), { tempo: 240 }));
	await tap(page, 'Go to bar 23');
	await expect(button(page, /^Loop range/)).toContainText('Bar 23');
	await tap(page, 'Play');
	expect(await hearRoots(page, 3, 240)).toBe('G A C');
	await expect(button(page, /^Loop range/)).toContainText(/Bar 3[3-9]/);
	await expect(blockInBar(page, 34)).toBeInViewport();

	// A drag takes the view away from the band, but only for a while.
	const { y, height } = await page.getByTestId('timeline').boundingBox();
	const playhead = page.getByTestId('playhead');
	await drag(page, { x: 8, y: y + 5 }, { x: 8, y: y + height + 60 });
	await expect(playhead).not.toBeInViewport();
	await expect(playhead).toBeInViewport();
});

test('a chord from "What comes next?" is played at once by a band that is playing', async ({
	page,
}) => {
	await launchInEditor(page, songOf('C C C C', { tempo: 40, loopOn: true }));
	await tap(page, 'Play');
	await hearUntil(page);
	await tap(page.getByRole('group', { name: 'What comes next?' }), /^F major,/);
	const isF = (note) => isBass(note) && note.pitch % 12 === 5;
	const heard = await hearUntil(page, (notes) => notes.some(isF));
	expect(heard.find(isF).time - heard[0].time, 'sooner than its bar comes round').toBeLessThan(
		24,
	);
});

test('without audio a notice shows and the song stays editable', async ({ page }) => {
	await removeAudio(page);
	await launchInEditor(page, songOf('C G'));
	await tap(page, 'Play');
	await expect(page.getByRole('alert')).toContainText('Sound could not start');
	await tap(page, 'Add a bar');
	await expectChords(page, 'C G -');
});
