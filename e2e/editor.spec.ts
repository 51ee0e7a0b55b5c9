import { randomSong } from '@/dev/random-song';
import { songOf, withTune } from '@/test/support/songs';
import { pitchClassesOf } from '@/test/support/theory';
import { BARS_HEADING } from './support/editor';
import { buildSong } from './support/new-song';
import { hearUntil, isMelody, listenToSound } from './support/sound';
import {
	blockInBar,
	blocks,
	button,
	expectChords,
	launch,
	launchInEditor,
	sheet,
	tap,
	timelineChords,
} from './support/steps';
import { expect, test } from './support/test';
import { longPress } from './support/touch';

const threeNotes = () =>
	withTune(songOf('C G Am F'), [
		[0, 1, 64],
		[6, 1, 67],
		[13, 1, 72],
	]);

test.beforeEach(({ page }) => listenToSound(page));

test('a long press splits, resizes and deletes, and each step undoes', async ({ page }) => {
	await launchInEditor(page, songOf('C G Am F'));
	await longPress(blockInBar(page, 4));
	await tap(sheet(page), /^Split/);
	await expectChords(page, 'C G Am F F');

	await longPress(blockInBar(page, 1));
	await tap(page, /^Change length/);
	await tap(page, '2 bars');
	await expectChords(page, 'C Am F F');
	await tap(page, '2 beats');
	await expectChords(page, 'C - G Am F F');
	await tap(page, 'Close');

	await longPress(blockInBar(page, 1));
	await tap(page, /^Delete chord/);
	await expectChords(page, '- G Am F F');

	for (const lane of ['C - G Am F F', 'C G Am F F', 'C G Am F']) {
		await tap(page, 'Undo');
		await expectChords(page, lane);
	}
	await expect(button(page, 'Undo')).toBeDisabled();
	await tap(page, 'Redo');
	await expectChords(page, 'C G Am F F');
});

test('"What comes next?" adds and sounds a chord, and "+" adds a bar', async ({ page }) => {
	await launch(page);
	await buildSong(page, { key: 'D', scale: 'dorian' });
	await expectChords(page, '- - - -');
	const suggestions = page.getByRole('group', { name: 'What comes next?' });
	await tap(suggestions, /^D minor,/);
	expect(pitchClassesOf(await hearUntil(page))).toEqual([2, 5, 9]);
	await expect(button(suggestions, /^D minor,/)).toHaveCount(0);
	await expect(button(suggestions, /^C major,/)).toBeVisible();
	await tap(suggestions, /^G major,/);
	await tap(page, 'Add a bar');
	await expectChords(page, 'Dm G - - -');
});

test('bars repeat with their melody, and can be inserted and deleted', async ({ page }) => {
	await launchInEditor(page, threeNotes());
	await tap(page, BARS_HEADING);
	await tap(page, 'Increase first bar');
	await tap(page, 'Repeat at the end');
	await expectChords(page, 'C G Am F G Am F');
	await expect(button(page, 'Melody in bars 5–7, 2 notes')).toBeVisible();

	await longPress(blockInBar(page, 2));
	await tap(page, /^Bars,/);
	await tap(page, 'Insert 1 empty bar before');
	await expectChords(page, 'C - G Am F G Am F');

	await longPress(blockInBar(page, 1));
	await tap(page, /^Bars,/);
	await tap(page, 'Delete bar 1');
	await expectChords(page, '- G Am F G Am F');
});

test('the title renames the song, moves its key and changes its scale', async ({ page }) => {
	await launchInEditor(page, threeNotes());
	const title = button(page, /change key or scale$/);
	await title.tap();
	await tap(page, 'Rename');
	await page.getByRole('textbox', { name: 'Title' }).fill('  밤   버스 ');
	await tap(sheet(page, 'Rename song'), 'Rename');

	await title.tap();
	await tap(page, /^Change key/);
	await tap(page, 'Key of D');
	await tap(page, 'Close');
	await expectChords(page, 'D A Bm G');

	await title.tap();
	await tap(page, /^Change scale/);
	await page.getByRole('radio', { name: /^Mixolydian/ }).tap();
	await expect(title).toHaveText('밤 버스D mixolydian · 4/4 · 0:10');
	await expectChords(page, 'D A Bm G');
	await tap(page, 'Play');
	const heard = await hearUntil(page, (notes) => notes.some(isMelody));
	expect(heard.find(isMelody).pitch).toBe(66);
});

test('a crowded bar shows every symbol whole', async ({ page }) => {
	await launchInEditor(page, songOf('F#m7b5/C G | C | Dm7 G7 Em7 A7 | Bbmaj9/D'));
	await expectChords(page, 'F#m7b5/C G C Dm7 G7 Em7 A7 Bbmaj9/D');
	const cutShort = await blocks(page).evaluateAll((all) =>
		all.filter(({ firstChild: symbol }) => symbol.scrollWidth > symbol.clientWidth),
	);
	expect(cutShort).toEqual([]);
});

test('a 256-bar song draws only what is in view, and takes no further bar', async ({ page }) => {
	await launchInEditor(page, randomSong({ seed: 7, bars: 256, notes: 4000 }));
	expect((await timelineChords(page)).length).toBeLessThan(80);
	await page.getByRole('slider', { name: 'Loop end' }).tap();
	await expect(button(page, 'Go to bar 256')).toBeInViewport();
	expect(await blocks(page).count()).toBeLessThan(80);
	await tap(page, 'Add a bar');
	await expect(page.getByRole('status')).toHaveText('A song holds up to 256 bars.');
});
