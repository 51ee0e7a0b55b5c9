import { chart, kettleSong } from '../support/play-along';
import { blockInBar, launchInEditor, tap } from '../support/steps';
import { closeSheet, showTab, visitSheet, type Leg } from './leg';

export const playingAlong: Leg = async (page, stop) => {
	await launchInEditor(page, kettleSong());
	await tap(page, 'Play along');
	await stop('play-along-keys');
	await showTab(page, 'Ukulele');
	await tap(chart(page), /^E major over G sharp/);
	await stop('play-along-ukulele');
	await showTab(page, 'Guitar');
	await tap(chart(page), /^F sharp minor, bar 3/);
	await stop('play-along');
	await visitSheet(page, stop, 'play-along-options', 'More options');
	await tap(page, 'No capo');
	await tap(page, /^Easiest shapes/);
	await stop('capo');
	await closeSheet(page);
	await stop('play-along-capo');
	await tap(page, 'Back');
	await blockInBar(page, 8).tap();
	await stop('chord-picker-guitar');
};
