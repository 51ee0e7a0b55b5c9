import { browseProgressions, searchField } from '../support/new-song';
import { launch, tap } from '../support/steps';
import { visitSheet, type Leg } from './leg';
import { pasting } from './pasting';

export const firstSong: Leg = async (page, stop) => {
	await launch(page);
	await stop('songs-empty');

	await browseProgressions(page);
	await stop('progressions');
	await tap(page, 'Preview Four-chord anthem');
	await stop('progressions-preview');
	await visitSheet(page, stop, 'progression-sheet', 'Use this');
	await searchField(page).fill('zzzz');
	await stop('progressions-no-match');
	await tap(page, 'Blues');
	await searchField(page).fill('doo-wop');
	await stop('progressions-other-styles');
	await tap(page, 'Back');
	await stop('new-song');
	await pasting(page, stop);

	await tap(page, 'Build my own');
	await stop('build-song');
	await visitSheet(page, stop, 'scale', /^Scale: /);
	await tap(page, 'Create song');
	await stop('editor-empty');
	await visitSheet(page, stop, 'chord-picker-empty', /, bar 1\b/);
	for (const [name, opener] of [
		['earharmony-empty', 'Reharmonize'],
		['record-empty', 'Record'],
		['export-empty', 'Export'],
	]) {
		await tap(page, opener);
		await stop(name);
		await tap(page, 'Back');
	}
};
