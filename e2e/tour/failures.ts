import { expect } from '@playwright/test';
import { demoSongs } from '@/dev/demo-songs';
import { INDEX_KEY, songKey } from '@application/storage/keys';
import { unfoldOptions } from '../support/export';
import {
	breakTextFields,
	breakTheDisk,
	fillTheDisk,
	mendTextFields,
	mendTheDisk,
	overwrite,
	removeAudio,
	stallReading,
} from '../support/faults';
import { launch, openSong, tap } from '../support/steps';
import { visitSheet, type Leg } from './leg';

export const failures: Leg = async (page, stop) => {
	const [nightBus, damaged, newer] = demoSongs();
	await removeAudio(page);
	await launch(page, [nightBus, damaged, newer]);
	await overwrite(page, songKey(damaged.id), '{"format":1,"ti');
	await overwrite(page, songKey(newer.id), '{"format":99}');
	await breakTheDisk(page);
	await page.reload();
	await expect(page.getByText('Could not read your songs')).toBeVisible();
	await stop('songs-unreadable');
	await mendTheDisk(page);
	await tap(page, 'Retry');
	await visitSheet(page, stop, 'song-damaged', `Options for ${damaged.title}`);

	await openSong(page, nightBus.title);
	await tap(page, 'Play');
	await fillTheDisk(page);
	await page.getByRole('group', { name: 'What comes next?' }).getByRole('button').first().tap();
	await expect(page.getByRole('alert')).toHaveCount(2);
	await stop('editor-failing');
	await tap(page, 'Record');
	await stop('record-failing');
	await tap(page, 'Back');

	await breakTextFields(page);
	// React logs the render error that it catches.
	await page.evaluate(() => void (console.error = () => {}));
	await tap(page, 'Export');
	await unfoldOptions(page);
	await stop('recovery');
	await mendTextFields(page);
	await tap(page, 'Back to my songs');
	await stop('songs-failing');

	await stallReading(page, INDEX_KEY);
	await page.reload();
	await expect(page.getByRole('progressbar')).toBeVisible();
	await stop('songs-loading');
};
