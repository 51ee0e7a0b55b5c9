import { chooseFormat, stallRendering, unfoldOptions } from '../support/export';
import { refuseNextDownload } from '../support/faults';
import { tap } from '../support/steps';
import type { Leg } from './leg';

/** From the Editor. */
export const exporting: Leg = async (page, stop) => {
	await tap(page, 'Export');
	await stop('export');
	await chooseFormat(page, 'Chord sheet');
	await refuseNextDownload(page, 'QuotaExceededError');
	await tap(page, 'Export sheet');
	await stop('export-failed');
	await chooseFormat(page, 'Audio');
	await stallRendering(page);
	await tap(page, 'Export audio');
	await stop('export-progress');
	await tap(page, 'Cancel');
	await unfoldOptions(page);
	const ticked = page.getByRole('checkbox', { checked: true });
	while (await ticked.count()) await ticked.first().tap();
	await stop('export-no-tracks');
};
