import { expect, it } from 'vitest';
import { songOf, withTune } from '@/test/support/songs';
import { genreBand } from '@domain/accompaniment/patterns/pattern-library';
import { EXPORT_TRACKS } from '@domain/midi/export-tracks';
import { trackContents } from '@domain/export/track-contents';
import { setBand } from '@domain/song/band';
import { temporaryId } from '@domain/song/create-song';
import { setLevel } from '@domain/song/levels';

const band = genreBand('bossa-nova', '4/4');
const wordsOf = (song) => EXPORT_TRACKS.map((track) => trackContents(song, track).words);

it('says what each track holds', () => {
	const song = withTune(songOf('C F', { band }), [[0, 1, 72]]);
	const mixed = setBand(
		song,
		{ fromBar: 1, toBar: 2 },
		{ drums: 'pop-drums-backbeat' },
		temporaryId,
	);
	expect(wordsOf(mixed)).toEqual([
		'1 note',
		'Nylon comp',
		'Root and fifth',
		'2 patterns',
		'Plain held piano chords',
	]);
});

it('says why a track holds nothing', () => {
	expect(wordsOf(songOf('N.C.', { band: { ...band, drums: null } }))).toEqual([
		'No melody yet',
		'No chords yet',
		'No chords yet',
		'Not in this song',
		'No chords yet',
	]);
});

it('still offers a track whose level is Off', () => {
	const song = setLevel(songOf('C F', { band }), 'bass', 'off');
	expect(trackContents(song, 'bass')).toEqual({
		isEmpty: false,
		words: 'Root and fifth · Off in this song',
	});
});
