import { demoSongs } from '@/dev/demo-songs';
import { launchInEditor, tap } from '../support/steps';
import { exporting } from './exporting';
import { showTab, visitSheet, type Leg } from './leg';

export const arranging: Leg = async (page, stop) => {
	await launchInEditor(page, demoSongs()[0]);
	await tap(page, 'Pattern');
	await stop('pattern');
	await tap(page, 'Whole song, choose bars');
	await tap(page, 'Increase first bar');
	await stop('pattern-bars');
	await tap(page, 'Done');
	await showTab(page, 'Bossa nova');
	await stop('pattern-preview');
	await showTab(page, /^Bass,/);
	await stop('pattern-part');
	await showTab(page, /^Melody,/);
	await stop('pattern-melody');
	await tap(page, 'Apply');
	await stop('editor-two-bands');

	await tap(page, 'Reharmonize');
	await showTab(page, 'This chord');
	await tap(page, 'Next chord');
	await tap(page.getByRole('group', { name: 'Substitutes' }), /^G seven,/);
	await stop('earharmony');
	await tap(page, /^E seven, secondary dominant/);
	await tap(page, 'Second half only');
	await stop('earharmony-second-half');
	await visitSheet(page, stop, 'earharmony-listen', 'Listen with');
	await showTab(page, 'Whole song');
	await tap(page, /^Play Jazzier/);
	await stop('earharmony-versions');
	await tap(page, 'Back');

	await tap(page, 'Record');
	await stop('record');
	await visitSheet(page, stop, 'record-quantize', /^Quantize/);
	await visitSheet(page, stop, 'record-options', 'More options');
	await tap(page, 'Record');
	await stop('recording');
	await tap(page, 'Back');

	await exporting(page, stop);
};
