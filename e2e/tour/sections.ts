import { songOf } from '@/test/support/songs';
import { heading } from '../support/sections';
import { blockInBar, launchInEditor, listRow, sheet, tap } from '../support/steps';
import { longPress } from '../support/touch';
import { closeSheet, type Leg } from './leg';

export const sections: Leg = async (page, stop) => {
	await launchInEditor(page, songOf('C G Am F', { title: 'Night Bus' }));
	await longPress(blockInBar(page, 3));
	await tap(page, /^Start a section here/);
	await stop('section-name');
	await closeSheet(page);

	await tap(page, 'Add a section');
	await tap(sheet(page), 'Bridge');
	await stop('add-section');
	await tap(page, 'A famous progression');
	await listRow(page, 'Twelve-bar blues').tap();
	await stop('famous-section');
	await tap(page, 'Back');
	await tap(sheet(page), 'Close');

	await tap(page, 'Make it a song');
	await tap(page, 'Stop');
	await stop('made-song');
	await heading(page, 'Verse 1').tap();
	await stop('section');
	await tap(page, 'Add words');
	const words = page.getByRole('textbox', { name: 'Words' });
	await words.fill(
		'The last bus hums along the quay\nwith every seat but one left free\n'.repeat(31),
	);
	await stop('section-words');
};
