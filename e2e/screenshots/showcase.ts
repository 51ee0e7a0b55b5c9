import { demoSongs } from '@/dev/demo-songs';
import { tapCell } from '../support/note-editor';
import { chart } from '../support/play-along';
import { chooseForSection } from '../support/sections';
import { blockInBar, launch, openSong, tap } from '../support/steps';
import { expect } from '../support/test';
import { closeSheet, showTab, type Leg } from '../tour/leg';

/** The README's pictures: one song on its way through the app. */
export const showcase: Leg = async (page, stop) => {
	await launch(page, demoSongs());
	await openSong(page, 'Night Bus');
	await blockInBar(page, 2).tap();
	await tap(page, 'Tension seven');
	await tap(page, 'Tension nine');
	await stop('chord-picker');
	await closeSheet(page);

	await tap(page, 'Reharmonize');
	await showTab(page, 'Whole song');
	await tap(page, /^Play Jazzier/);
	await stop('earharmony');
	await tap(page, 'Back');

	await tap(page, 'Make it a song');
	await expect(page.getByRole('status')).toBeHidden();
	await stop('editor');
	await tap(page, 'Stop');

	await chooseForSection(page, 'Verse 1', 'Edit melody');
	await tapCell(page, 'G4', 18);
	await stop('note-editor');
	await tap(page, 'Done');

	await tap(page, 'Play along');
	await showTab(page, 'Guitar');
	await tap(chart(page), /^A minor, bar 7/);
	await stop('play-along');
	await tap(page, 'Back');
	await tap(page, 'Back');

	await page.emulateMedia({ colorScheme: 'dark' });
	await tap(page, 'Play Night Bus');
	await expect(page.getByRole('region', { name: 'Preview' })).toContainText('Intro');
	await stop('songs-dark');
};
