import { sheetNamed } from '@/test/support/sheets';
import { tap } from '../support/steps';
import type { Leg } from './leg';

const SHORT = `Kettle Song
Capo 2

[Verse]
G             D
Kettle on the window sill
Em         C
Morning is coming

[Chorus] x2
| C | D Bm | G | - |`;

/** From New Song, and back to it. */
export const pasting: Leg = async (page, stop) => {
	await tap(page, 'Paste a chord sheet');
	await stop('paste-empty');
	for (const [name, text] of [
		['paste', SHORT],
		['paste-problem', SHORT.replace('Em         C', 'Em    /D   C')],
		['paste-notices', 'Tempo 300\nF d g C\nC G13b9#11'],
		['paste-long', sheetNamed('chord-site')],
	]) {
		await page.getByRole('textbox', { name: 'Chord sheet' }).fill(text);
		await stop(name);
	}
	await tap(page, 'Line by line');
	await stop('paste-lines');
	await tap(page, 'Back');
	await tap(page, 'Discard');
};
