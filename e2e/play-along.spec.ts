import { usualForm } from '@/dev/usual-form';
import { songOf } from '@/test/support/songs';
import { storedText } from './support/library';
import { chart, kettleSong } from './support/play-along';
import { card } from './support/record';
import { expectSilence, hearUntil, isBass, isClick, listenToSound } from './support/sound';
import { blockInBar, button, launchInEditor, tab, tap } from './support/steps';
import { expect, test } from './support/test';
import { closeSheet } from './tour/leg';

test('a guitarist puts on a capo and plays along, and finds both again after a relaunch', async ({
	page,
}) => {
	await listenToSound(page);
	await launchInEditor(page, kettleSong());
	await tap(page, 'Play along');
	await tab(page, 'Guitar').tap();
	await expect(card(page, 'Now: A major, frets skip, open, 2, 2, 2, open')).toBeVisible();
	await tap(page, 'No capo');
	await tap(page, 'Easiest shapes: capo 2');
	await closeSheet(page);
	await expect(card(page, 'Now: G major, frets 3, 2, open, open, open, 3')).toBeVisible();
	await expect(button(chart(page), /^E minor, bar 3/)).toBeVisible();

	await tap(page, 'Play');
	await expect(card(page, /count-in/)).toBeVisible();
	const heard = await hearUntil(page, (notes) => notes.some(isBass));
	expect(heard.filter(isClick)).toHaveLength(4);
	expect(heard.find(isBass).pitch % 12).toBe(9);
	await expect(card(page, /^Now: D major/)).toBeVisible();
	await tap(page, 'Back');
	await expectSilence(page);
	await expect.poll(() => storedText(page)).toContain('"capo":2');

	await page.reload();
	await blockInBar(page, 1).tap();
	await expect(button(page, /^Hear the chord, guitar, Capo 2, frets 3, 2, open/)).toBeVisible();
	await closeSheet(page);
	await tap(page, 'Play along');
	await expect(button(page, 'Capo 2')).toBeVisible();
});

test('the chart and words of 256 bars scroll with the band, and come back on Stop', async ({
	page,
}) => {
	const sections = usualForm(256).map((section, place) => ({
		...section,
		words: ['one', 'two', 'three', 'four']
			.map((line) => `Part ${place}, line ${line}`)
			.join('\n'),
	}));
	const song = songOf('C G Am F '.repeat(64), { sections, tempo: 240 });
	await launchInEditor(page, song, { ownInstrument: 'ukulele' });
	await tap(page, 'Play along');
	await tap(chart(page), /^F major, bar 4,/);
	await tap(page, 'Play');
	await expect(chart(page).getByText('Part 1, line one')).toBeInViewport({ ratio: 1 });
	await expect(chart(page).getByText('Part 0, line one')).not.toBeInViewport({ ratio: 0.1 });
	await tap(page, 'Stop');
	await expect(button(chart(page), /^F major, bar 4,/)).toBeInViewport({ ratio: 1 });
});

test('a small phone shows the next row of chords while the band plays', async ({ page }) => {
	await page.setViewportSize({ width: 360, height: 640 });
	await launchInEditor(page, kettleSong({ tempo: 40 }), { ownInstrument: 'guitar' });
	await tap(page, 'Play along');
	await tap(page, 'Play');
	await expect(button(chart(page), /^A major, bar 5,/)).toBeInViewport({ ratio: 1 });
	await tap(page, 'Stop');
	await expect(tab(page, 'Ukulele')).toBeVisible();
});

test('a small phone offers the instruments to a player who arrives in mid-song', async ({
	page,
}) => {
	await page.setViewportSize({ width: 360, height: 640 });
	await launchInEditor(page, kettleSong({ tempo: 40 }));
	await tap(page, 'Play');
	await tap(page, 'Play along');
	await tab(page, 'Guitar').tap();
	await expect(button(page, /capo/i)).toBeVisible();
	await expect(button(page, 'Stop')).toBeVisible();
});
