import type { Page } from '@playwright/test';
import { arranging } from './arranging';
import { awkwardSongs } from './awkward-songs';
import { editing } from './editing';
import { failures } from './failures';
import { files } from './files';
import { firstSong } from './first-song';
import type { Leg, Stop } from './leg';
import { library } from './library';
import { melody } from './melody';
import { playingAlong } from './playing-along';
import { sections } from './sections';

/** Every screen and sheet, with its empty, loading and error states. */
export const TOUR: Record<string, Leg> = {
	'first song': firstSong,
	library,
	editing,
	arranging,
	melody,
	sections,
	'playing along': playingAlong,
	'awkward songs': awkwardSongs,
	files,
	failures,
};

/** Runs in the page, until nothing fades and no control has appeared or moved for a moment. */
async function comeToRest() {
	const places = () =>
		[...document.querySelectorAll('[role]')]
			.map((each) => each.getBoundingClientRect().y)
			.join();
	let before;
	do {
		before = places();
		await new Promise((done) => setTimeout(() => requestAnimationFrame(done), 160));
	} while (
		before !== places() ||
		document.getAnimations().some(({ playState }) => playState === 'running')
	);
}

export const walk = (page: Page, leg: Leg, look: Stop) =>
	leg(page, async (name) => {
		await page.evaluate(comeToRest);
		await look(name);
	});
