import { songOf } from '@/test/support/songs';
import {
	blockInBar,
	button,
	expectChords,
	launchInEditor,
	openSong,
	sheet,
	tab,
	tap,
} from './support/steps';
import { expect, test } from './support/test';

const OFFER = 'Sounds like G major. Use it?';

test('G D Em C is offered its real key, which can be taken, turned down or set by hand', async ({
	page,
}) => {
	await page.clock.install();
	await launchInEditor(page, songOf('G D Em C', { title: 'Ferry' }));
	await expect(blockInBar(page, 2)).toHaveAccessibleName(/outside the key/);
	await tap(page, OFFER);
	await expect(blockInBar(page, 2)).toHaveAccessibleName(/pulls home/);
	await expectChords(page, 'G D Em C');

	await tap(page, 'Undo');
	await tap(page, 'Dismiss');
	await tap(page, 'Back');
	await page.reload();
	await openSong(page, 'Ferry');
	await page.clock.runFor(5000);
	await expect(button(page, OFFER)).toHaveCount(0);

	await tap(page, /^Ferry, C major.*rename/);
	await tap(page, /^Change key/);
	await tab(page, 'Keep the notes').tap();
	await tap(page, 'Key of G');
	await expectChords(page, 'G D Em C');
	await tab(page, 'Move the song').tap();
	await tap(page, 'Key of A');
	await tap(sheet(page, 'Key'), 'Close');
	await expectChords(page, 'A E F#m D');
	await tap(page, 'Undo');
	await expect(button(page, /^Ferry, C major.*rename/)).toBeVisible();
	await expectChords(page, 'G D Em C');
});

test('the offer is in view at the top of a long song', async ({ page }) => {
	await launchInEditor(page, songOf('G D Em C '.repeat(16)));
	await expect(button(page, OFFER)).toBeInViewport({ ratio: 1 });
});
