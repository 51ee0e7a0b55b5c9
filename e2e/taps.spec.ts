import { songOf } from '@/test/support/songs';
import { chooseFormat } from './support/export';
import { expectSilence, listenToSound } from './support/sound';
import { blockInBar, blocks, button, launchInEditor, sheet, tap } from './support/steps';
import { expect, test } from './support/test';
import { doubleTap } from './support/touch';

test('a double tap acts once, but twice on a stepper and on Undo', async ({ page }) => {
	await page.clock.install();
	await launchInEditor(page, songOf('C N.C. N.C. F', { tempo: 100 }));
	await doubleTap(button(page.getByRole('group', { name: 'What comes next?' }), /./).first());
	await expect(blocks(page)).toHaveCount(5);

	await blockInBar(page, 2).tap();
	await button(sheet(page), /^A minor, /)
		.first()
		.tap();
	await doubleTap(button(page, 'Confirm and next'));
	await button(sheet(page), /^G( major)?, /)
		.first()
		.tap();
	await tap(page, 'Confirm');
	await expect(blockInBar(page, 3)).toHaveAccessibleName(/^G/);
	await doubleTap(button(page, 'Undo'));
	await expect(blockInBar(page, 2)).toHaveAccessibleName(/^No chord/);

	await tap(page, /^Tempo/);
	await doubleTap(button(page, 'Increase tempo'));
	await expect(sheet(page, 'Tempo')).toContainText('102 BPM');
	await tap(sheet(page, 'Tempo'), 'Close');

	const downloads = [];
	page.on('download', (download) => downloads.push(download));
	await tap(page, 'Export');
	await chooseFormat(page, 'MIDI');
	await doubleTap(button(page, 'Export MIDI'));
	await tap(page, 'Back');
	expect(downloads).toHaveLength(1);
});

test('the band can be stopped from the screen, sheet or dialog in view', async ({ page }) => {
	await listenToSound(page);
	await launchInEditor(page, songOf('C G Am F', { title: 'Ferry', loopOn: true }));
	const menu = /^Ferry, .*rename/;
	for (const [name, ...way] of [
		['Tempo', /^Tempo/],
		['Scale', menu, /^Change scale/],
		['Rename song', menu, 'Rename'],
	]) {
		await tap(page, 'Play');
		for (const step of way) await tap(page, step);
		await tap(sheet(page, name), 'Stop playing');
		await expectSilence(page);
		await page.keyboard.press('Escape');
	}
	await tap(page, 'Play');
	await tap(page, 'Export');
	await tap(page, 'Stop playing');
	await expectSilence(page);
});
