import { randomSong } from '@/dev/random-song';
import { songOf } from '@/test/support/songs';
import { blockInBar, launch, openSong, tap } from '../support/steps';
import { closeSheet, showTab, visitSheet, type Leg } from './leg';

const LONGEST_TITLE = 'What We Meant When We Waved Goodbye from the Midnight Ferry!';
const KOREAN_TITLE = '비 오는 밤, 마지막 버스를 기다리며';
const LONG_SYMBOLS = 'F#m7b5/C B7b9 | Em9 | Am7 D7 Gmaj7 C#m7b5 | Bbmaj9/D | C D Em F G Am Bb C';

/** The longest titles, symbols and numbers that a screen has to hold. */
export const awkwardSongs: Leg = async (page, stop) => {
	const songs = [
		songOf(LONG_SYMBOLS, { title: LONGEST_TITLE, keyRoot: 4, scaleType: 'harmonic minor' }),
		randomSong({ seed: 8, bars: 256, notes: 900, title: KOREAN_TITLE, tempo: 240 }),
	];
	await launch(
		page,
		songs.map((song) => ({ ...song, updatedAt: Date.now() })),
	);
	await stop('songs-long');
	await visitSheet(page, stop, 'song-options-long', `Options for ${LONGEST_TITLE}`);
	await openSong(page, KOREAN_TITLE);
	await stop('editor-256-bars');
	await tap(page, 'Back');

	await openSong(page, LONGEST_TITLE);
	await blockInBar(page, 1).tap();
	await stop('chord-picker-long');
	await closeSheet(page);
	await stop('editor-long');
	await tap(page, /change key or scale$/);
	await visitSheet(page, stop, 'zoom', /^Zoom/);
	await tap(page, 'Reharmonize');
	await stop('earharmony-long');
	await showTab(page, 'Whole song');
	await stop('earharmony-versions-long');
	await tap(page, 'Back');
	await tap(page, 'Record');
	await stop('record-long');
	await tap(page, 'Back');
	await tap(page, 'Export');
	await stop('export-long');
};
