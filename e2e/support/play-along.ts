import type { Page } from '@playwright/test';
import { songIn } from '@/test/support/songs';

export const chart = (page: Page) => page.getByTestId('chart');

/** In a key that a guitarist would want a capo for. */
export const kettleSong = (fields = {}) =>
	songIn(
		'A major',
		`[Verse]
A             E
Kettle on the window sill
F#m        D
Morning is coming
A          E/G#
Paper on the garden wall
D            E7
Somebody is humming

[Chorus]
D           E
Pour it out and let it steam
A              F#m
Nothing is as late as it would seem`,
		{ title: 'Kettle Song', ...fields },
	);
