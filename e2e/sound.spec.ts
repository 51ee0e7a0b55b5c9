import { demoSongs } from '@/dev/demo-songs';
import { songOf } from '@/test/support/songs';
import { pitchClassesOf } from '@/test/support/theory';
import {
	decodedBytes,
	expectSilence,
	hearUntil,
	isBass,
	isDrum,
	isHarmony,
	isMelody,
	listenToSound,
} from './support/sound';
import { blockInBar, button, expectChords, launchInEditor, sheet, tap } from './support/steps';
import { expect, test } from './support/test';

const [nightBus] = demoSongs();

test('the browser plays the samples of every part, and frees every voice on Stop', async ({
	page,
}) => {
	await listenToSound(page);
	await launchInEditor(page, nightBus);
	await tap(page, 'Play');

	const notes = await hearUntil(page, (heard) =>
		[isDrum, isBass, isHarmony, isMelody].every((is) => heard.some(is)),
	);
	const firstBeat = notes.filter((note) => note.time < notes[0].time + 60 / nightBus.tempo);
	expect(pitchClassesOf(firstBeat.filter(isHarmony))).toEqual([0, 4, 7]);
	expect(notes.find(isBass).pitch).toBe(36);
	expect(notes.find(isMelody).pitch).toBe(nightBus.notes[0].pitch);

	await tap(page, 'Stop');
	await expectSilence(page);
	expect(await decodedBytes(page)).toBeGreaterThan(10e6);
	expect(await decodedBytes(page)).toBeLessThan(40e6);
});

test('a tried chord goes along to the menu and to Earharmony', async ({ page }) => {
	await launchInEditor(page, songOf('C G'));
	const picker = sheet(page, 'Chord Picker');
	await blockInBar(page, 1).tap();
	await button(picker, /^E minor,/)
		.last()
		.tap();
	await tap(picker, /^More: split/);
	await tap(sheet(page, 'Em in bar 1'), 'Close');

	await blockInBar(page, 2).tap();
	await button(picker, /^D minor,/)
		.last()
		.tap();
	await tap(picker, 'Reharmonize');
	await expect(page.getByRole('group', { name: 'Substitutes' })).toContainText('Dm7');
	await tap(page, 'Back');
	await expectChords(page, 'Em Dm');
});
