import { demoSongs } from '@/dev/demo-songs';
import { launch, tap } from '../support/steps';
import { closeSheet, visitSheet, type Leg } from './leg';

export const library: Leg = async (page, stop) => {
	await launch(page, demoSongs());
	await stop('songs');
	await tap(page, 'Play Night Bus');
	await stop('songs-playing');
	await tap(page, 'Stop preview');
	await tap(page, 'Options for Night Bus');
	await stop('song-options');
	await visitSheet(page, stop, 'delete-song', 'Delete');
	await tap(page, 'Options for Night Bus');
	await tap(page, 'Rename');
	await page.getByRole('textbox', { name: 'Title' }).fill('La '.repeat(30));
	await stop('rename-too-long');
	await closeSheet(page);
	await tap(page, 'Search');
	await page.getByRole('searchbox').fill('zzzz');
	await stop('songs-no-match');

	await tap(page, 'Settings');
	await stop('settings');
	await visitSheet(page, stop, 'quantize', /^Default quantize/);
	await visitSheet(page, stop, 'recording-delay', /^Recording delay/);
	await visitSheet(page, stop, 'theme', /^Theme/);
	await visitSheet(page, stop, 'accent', /^Accent colour/);
	await tap(page, /^About/);
	await stop('about');
	await visitSheet(page, stop, 'licence', /^Instrument samples/);
};
