import { songOf } from '@/test/support/songs';
import { chooseForSong } from './support/library';
import {
	blockInBar,
	expectChords,
	launch,
	launchInEditor,
	openSong,
	sheet,
	tap,
} from './support/steps';
import { expect, test } from './support/test';

test('a tab takes up what another saves or deletes', async ({ page: older, context }) => {
	await launchInEditor(older, songOf('C G Am F', { title: 'Ferry' }));
	await blockInBar(older, 4).tap();
	const newer = await context.newPage();
	await launch(newer);
	await openSong(newer, 'Ferry');
	await tap(newer, 'Add a bar');
	await expectChords(older, 'C G Am F -');
	await expect(sheet(older)).toHaveCount(0);

	await tap(older, 'Loop');
	await expect(newer.getByText('This song was changed in another tab.')).toBeVisible();
	await expectChords(newer, 'C G Am F -');

	await tap(older, 'Record');
	await tap(newer, 'Back');
	await chooseForSong(newer, 'Ferry', 'Delete');
	await tap(sheet(newer, /^Delete/), 'Delete');
	await expect(older.getByText('This song was deleted in another tab.')).toBeVisible();
	await tap(older, 'New Song');
});
