import { demoSongs } from '@/dev/demo-songs';
import { noteGrid } from '../support/note-editor';
import { countIn, key } from '../support/record';
import { launchInEditor, tap } from '../support/steps';
import { visitSheet, type Leg } from './leg';

export const melody: Leg = async (page, stop) => {
	await launchInEditor(page, demoSongs()[0]);
	await tap(page, 'Record');
	await countIn(page, 'Record');
	for (const name of ['E 4', 'G 4', 'A 4']) await key(page, name).tap();
	await tap(page, 'Stop');
	await stop('record-over-earlier-notes');
	await tap(page, 'Delete last take');
	await stop('record-take-deleted');

	await tap(page, 'Tap notes in');
	await stop('notes');
	await noteGrid(page)
		.getByLabel(/, bar 1, /)
		.first()
		.tap();
	await stop('note-selected');
	await visitSheet(page, stop, 'melody-options', 'Melody options');
};
