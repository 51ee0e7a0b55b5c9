import { demoSongs } from '@/dev/demo-songs';
import { BARS_HEADING, zoomTo } from '../support/editor';
import { blockInBar, button, launchInEditor, sheet, tap } from '../support/steps';
import { longPress } from '../support/touch';
import { closeSheet, showTab, visitSheet, type Leg } from './leg';

const chordPicker: Leg = async (page, stop) => {
	await blockInBar(page, 2).tap();
	await stop('chord-picker-opened');
	await tap(page, 'Tension seven');
	await tap(page, 'Tension nine');
	await stop('chord-picker');
	await showTab(page, 'Tensions');
	await tap(page, 'Bass, octave');
	await stop('chord-picker-tensions');
	await showTab(page, 'Borrowed');
	await tap(page, 'Done');
	await stop('chord-picker-borrowed');
	await showTab(page, /^All/);
	await stop('chord-picker-all');

	await tap(page, 'Search or type chords');
	for (const [name, text] of [
		['typing-help', ''],
		['typing-chord', 'Dm7'],
		['typing-chart', 'Dm7 G7 | C | N.C. | Gdim9'],
		['typing-word', 'sus'],
		['typing-error', 'C G Am F (2)'],
	]) {
		await sheet(page).getByRole('searchbox').fill(text);
		await stop(name);
	}
	await closeSheet(page);
};

export const editing: Leg = async (page, stop) => {
	await launchInEditor(page, demoSongs()[0]);
	await chordPicker(page, stop);
	await stop('editor');
	await longPress(blockInBar(page, 2));
	await stop('chord-menu');
	await visitSheet(page, stop, 'chord-length', /^Change length/);
	await visitSheet(page, stop, 'tempo', /^Tempo/);
	await visitSheet(page, stop, 'loop', /^Loop range/);
	await tap(page, /^Night Bus, .*rename/);
	await stop('song-menu');
	await tap(page, /^Change key/);
	await showTab(page, 'Keep the notes');
	await tap(page, 'Key of D');
	await stop('key');
	await closeSheet(page);
	await button(page, 'Dismiss').scrollIntoViewIfNeeded();
	await stop('key-hint');
	await tap(page, 'Undo');
	await blockInBar(page, 1).scrollIntoViewIfNeeded();

	const block = await blockInBar(page, 1).boundingBox();
	await page.touchscreen.tap(block.x + 10, block.y + block.height + 30);
	await stop('editor-note');
	await tap(page, 'Done');
	await zoomTo(page, 2);
	await tap(page, BARS_HEADING);
	await stop('bars');
	await tap(page, /^Repeat at the end/);
	await stop('editor-zoomed-toast');
};
