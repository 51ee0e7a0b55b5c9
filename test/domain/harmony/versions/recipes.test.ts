import { describe, expect, it } from 'vitest';
import { formOf } from '@/test/support/song-form';
import { looping, songIn, songOf, withTune } from '@/test/support/songs';
import { lanesOf } from '@/test/support/versions';
import { songVersions } from '@domain/harmony/versions/versions';
import { allBars } from '@domain/song/song';

it.each([
	['Jazzier', 0, 'C', 'C G Am F', 'Cmaj7 Dm7:2 G7:2 Am7:2 C7:2 Fmaj7'],
	['Jazzier', 1, 'C', 'C G Am F', 'Cmaj7 Bm7b5:2 E7b9:2 Am7:2 C7:2 Fmaj7'],
	['Jazzier', 1, 'C', 'C Dm G C', 'Cmaj7:2 C#dim7:2 Dm7 G7 Cmaj7'],
	['Jazzier', 2, 'C', 'C Dm G C', 'Cmaj9:2 A7b9:2 Dm9 Db9 Cmaj9'],
	['Richer', 0, 'C', 'C G Am F', 'Cmaj7 Gsus4:2 G:2 Am7 Fadd9'],
	['Smoother', 0, 'C', 'C G Am F', 'C G/B Am:2 Am/G:2 F'],
	['Smoother', 1, 'C', 'C G Am F', 'C G/C Am/C F/C'],
	['Darker', 0, 'C', 'C G Am F', 'C G Am Fm'],
	['Darker', 2, 'C', 'C G Am F', 'Cm Gm Ab Fm'],
	['Darker', 1, 'C', 'F E7 Am F', 'Fm E7 Am Fm'],
	['Darker', 0, 'D dorian', 'Dm G C Dm', 'Dm Gm C Dm'],
	['Brighter', 0, 'A minor', 'Am Dm G Am', 'Am D G Am'],
	['Brighter', 2, 'A minor', 'Am F G Am', 'A F#m E A'],
	['Simpler', 0, 'C', '| Cmaj9 C#dim7 | Dm9 | G13 | C |', 'Cmaj7 Dm7 G7 C'],
	['Simpler', 0, 'C', '| C | Gm7 C7 | F F/E | Dm |', 'C C F Dm'],
	['Simpler', 1, 'C', 'C/E Dm11 G7sus4 G7#5', 'C Dm G G'],
])('%s %d in %s turns %s into %s', (name, index, key, text, expected) => {
	expect(lanesOf(songIn(key, text), name)[index]).toBe(expected);
});

it.each(['C7 C7 C7 C7 F7 F7 C7 C7 G7 F7 C7 G7', 'C C C C F F C C G F C G'])(
	'makes a jazz blues of %s',
	(text) => {
		expect(lanesOf(songOf(text), 'Jazzier')[0]).toBe(
			'C7 F7 C7 Gm7:2 C7:2 F7 F#dim7 C7/G C7:2 A7:2 Dm7 G7 C7:2 A7:2 Dm7:2 G7:2',
		);
	},
);

describe('the list', () => {
	const versionsOf = (song) => songVersions(song, allBars(song));

	it.each([
		['C major', 'Darker'],
		['C minor', 'Brighter'],
		['C phrygian', 'Brighter'],
		['C dorian', 'Darker Brighter'],
	])('offers %s %s', (key, shades) => {
		const names = versionsOf(songIn(key, 'C5 F5')).map(({ name }) => name);
		expect(names.join(' ')).toBe(`Jazzier Richer Smoother ${shades} Simpler`);
	});

	it('says when a version has nothing to change', () => {
		expect(versionsOf(songOf('C G Am F')).at(-1)).toEqual({
			name: 'Simpler',
			variants: [],
			excuse: 'These chords are simple already',
		});
	});
});

it('changes only the bars that are asked for', () => {
	expect(lanesOf(songOf('F G F G'), 'Darker', { fromBar: 2, toBar: 4 })[0]).toBe('F G Fm G');
});

describe('a turnaround', () => {
	it('leads from a section into the next', () => {
		const song = formOf('Verse: C Am Dm F', 'Chorus: C Em Dm F');
		expect(lanesOf(song, 'Jazzier', song.sections[0])[0]).toMatch(/Fmaj7:2 G7:2 C Em Dm F$/);
	});

	it.each([
		['C G Am F', /Fmaj7:2 G7:2$/],
		['C F G C', /Cmaj7:2 G7:2$/],
		['Dm7 G7 C C', /G7 Cmaj7 Em7b5:2 A7b9:2$/],
		['C7 C7 C7 C7 F7 F7 C7 C7 G7 F7 C7 C7', /C7:2 C#dim7:2 Dm7:2 G7:2$/],
	])('takes %s round its loop', (text, end) => {
		expect(lanesOf(songOf(text, { loopOn: true }), 'Jazzier')[1]).toMatch(end);
	});

	it('follows neither a song that stops nor an Ending', () => {
		const ending = { ...formOf('Verse: C Am Dm G', 'Ending: F G C'), loopOn: true };
		for (const lane of [songOf('C F G C'), ending].flatMap((song) => lanesOf(song, 'Jazzier')))
			expect(lane).toMatch(/ Cmaj\d$/);
	});
});

it('keeps the chord that resolves a suspension which is held over the end of the loop', () => {
	const song = looping(songOf('| C C C G/B | G/B Am Am Am | F Gsus4 | Gsus4 N.C. |'), 1, 3);
	for (const lane of lanesOf(song, 'Simpler')) expect(lane).not.toMatch(/^[^G]*Gsus4/);
});

it('keeps the chord that a dominant reaches by way of another on its root', () => {
	for (const lane of lanesOf(songOf('F E7 Em Am F'), 'Darker')) expect(lane).toContain('Em Am');
});

it('keeps a chord in every repeat when the melody needs it in one', () => {
	const song = withTune(songOf('C G Am F C G Am F'), [[28, 4, 69]]);
	expect(lanesOf(song, 'Darker')[0]).toBe('C G Ab F C G Ab F');
});

it('takes a sixth where a major seventh would crowd the melody', () => {
	expect(lanesOf(withTune(songOf('F G C'), [[8, 4, 72]]), 'Jazzier')[0]).toMatch(/ C6$/);
});
