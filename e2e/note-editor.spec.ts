import { randomSong } from '@/dev/random-song';
import { songOf, withTune } from '@/test/support/songs';
import { BEAT_WIDTH, ROW_HEIGHT } from '@/components/note-editor/grid-size';
import { TICKS_A_BEAT } from '@domain/song/ticks';
import { download } from './support/export';
import { barChord, note, noteGrid, tapCell } from './support/note-editor';
import { chooseForSection } from './support/sections';
import { forgetNotes, hearUntil, isMelody, listenToSound } from './support/sound';
import { button, launchInEditor, tap } from './support/steps';
import { expect, test } from './support/test';
import { centreOf, doubleTap, drag } from './support/touch';

const PITCHES = { D4: 62, E4: 64, F4: 65, G4: 67, 'G#4': 68, A4: 69, B4: 71 };

test.beforeEach(({ page }) => listenToSound(page));

test('an eight-bar tune is entered by taps alone, heard, and found in the MIDI file', async ({
	page,
}) => {
	const bars = ['E4 G4', 'G#4 B4', 'A4 E4', 'F4 A4', 'G4 E4', 'D4 G#4', 'A4 A4', 'F4 G4'];
	const tune = bars.flatMap((rows) => rows.split(' '));
	await launchInEditor(page, songOf('C E7 Am F', { tempo: 240 }));
	await tap(page, 'Add a melody');
	for (const [index, row] of tune.entries()) {
		if (index === 8) await tap(page, 'Add 4 bars');
		if (index % 2 === 0) await barChord(page, index / 2 + 1).tap();
		await tapCell(page, row, 2 * index);
	}
	await tap(page, 'Done');
	await page.getByTestId('bar-number').first().tap();

	await forgetNotes(page);
	await tap(page, 'Play');
	const heard = await hearUntil(page, (notes) => notes.filter(isMelody).length >= tune.length);
	expect(heard.filter(isMelody).map(({ pitch }) => pitch)).toEqual(
		tune.map((row) => PITCHES[row]),
	);

	await tap(page, 'Export');
	const [, melody] = (await download(page)).tracks;
	expect(melody.notes.map(({ on, pitch }) => [on / TICKS_A_BEAT, pitch])).toEqual(
		tune.map((row, index) => [2 * index, PITCHES[row]]),
	);
});

test('a note is dragged past another, stretched, stepped by keyboard and deleted', async ({
	page,
}) => {
	const tune = [
		[0, 4, 64],
		[1, 1, 62],
		[8, 1, 67],
	];
	await launchInEditor(page, withTune(songOf('C G Am F'), tune));
	await doubleTap(button(page, /^Melody in bars 1–4/));
	await expect(noteGrid(page)).toBeVisible();
	await expect(button(page, 'Undo')).toBeDisabled();
	await barChord(page, 1).tap();
	await note(page, 'D 4').tap();

	const from = await centreOf(note(page, 'D 4'));
	await drag(page, from, { x: from.x + BEAT_WIDTH, y: from.y - 2 * ROW_HEIGHT });
	await expect(note(page, 'F 4, bar 1, beat 3, lasts 1 beat')).toBeVisible();
	const handle = await centreOf(page.getByTestId('note-handle'));
	await drag(page, handle, { ...handle, x: handle.x + 1.5 * BEAT_WIDTH });
	await expect(note(page, 'F 4, bar 1, beat 3, lasts 2.5 beats')).toBeVisible();
	await tap(page, 'Undo');
	for (const name of ['Move note up', 'Move note earlier', 'Longer'])
		await button(page, name).press('Enter');
	await expect(note(page, 'G 4, bar 1, beat 2.75, lasts 1.25 beats')).toBeVisible();

	await note(page, 'E 4, bar 1, beat 1, lasts 4 beats').press('Enter');
	await tap(page, 'Delete note');
	await tap(page, 'Back');
	await expect(button(page, 'Melody in bars 1–4, 2 notes')).toBeVisible();
});

test('the grid reaches bar 256, draws only the bars near it, and follows the band', async ({
	page,
}) => {
	await launchInEditor(page, randomSong({ seed: 5, bars: 256, notes: 2000, tempo: 240 }));
	await button(page, /^Melody in bars 1–/).tap();
	await expect(noteGrid(page).getByRole('button', { pressed: true })).toBeInViewport();
	await noteGrid(page).evaluate((grid) => (grid.scrollLeft = grid.scrollWidth));
	await expect(barChord(page, 256)).toBeInViewport();
	expect(await page.getByTestId('note').count()).toBeLessThan(60);
	await tap(page, 'Play');
	await expect(barChord(page, 6)).toBeInViewport();
});

test('a section with no notes leads to its own first bar', async ({ page }) => {
	await launchInEditor(page, songOf('[Verse]\nC G Am F\n[Chorus]\nF G C C'));
	await chooseForSection(page, 'Chorus', 'Add a melody');
	await tap(page, 'Add note');
	await expect(note(page, 'G 4, bar 5, beat 1')).toBeInViewport();
});
