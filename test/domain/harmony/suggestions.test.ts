import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { unrulySongs } from '@/test/support/band-rules';
import { formOf } from '@/test/support/song-form';
import { symbolsOf } from '@/test/support/song-text';
import { songIn, withTune } from '@/test/support/songs';
import { genreBand } from '@domain/accompaniment/patterns/pattern-library';
import { fittingChords } from '@domain/harmony/fitting-chords';
import { nextChords } from '@domain/harmony/next-chords';
import { blockAt } from '@domain/song/blocks';
import { keyOf } from '@domain/song/song';
import { isDiatonic } from '@domain/theory/chord';
import { SCALE_TYPES } from '@domain/theory/key';

const after = (song) => symbolsOf(song, nextChords(song));
const fitting = (song, beat) => symbolsOf(song, fittingChords(song, blockAt(song, beat)));

describe('what comes next', () => {
	it.each([
		['C', 'C G Am', 'F'],
		['C', 'C E7', 'Am'],
		['A minor', 'Am Dm E7', 'Am'],
		['D dorian', 'Dm', 'G C'],
		['E phrygian', 'Em', 'F'],
		['F lydian', 'F', 'G'],
		['G mixolydian', 'G', 'F'],
		['B locrian', 'Bdim C', 'Bdim'],
		['A harmonic minor', 'Am', 'E'],
		['C', 'Dm7 G7', 'Cmaj7'],
		['C', 'Cmaj7 Fm7', 'Bb7'],
		['C', 'C Gm7', 'C7'],
		['C', 'C G/B Am', 'Am/G'],
		['C', 'C G/B Am Am/G', 'F'],
		['A minor', 'Am AmMaj7', 'Am7'],
		['A minor', 'Am AmMaj7 Am7', 'Am6'],
		['F', 'F Faug', 'F6'],
		['A', 'A7', 'D7'],
		['E minor', 'E5 G5', 'A5'],
	])('in %s, after %s, holds %s', (key, text, expected) => {
		expect(after(songIn(key, text))).toEqual(expect.arrayContaining(expected.split(' ')));
	});

	it('answers a half-diminished chord with its dominant', () => {
		expect(after(songIn('C', 'C Em7b5'))[0]).toMatch(/^A7/);
	});

	it.each([
		['C', 'C Am F G C Gm7', 'C7'],
		['Eb', 'Eb Bb Cm Ab Eb Bbm7', 'Eb7'],
		['C', 'C F G C F#m7b5', 'B7'],
		['C', 'C Am F G C A7', 'Dm'],
		['C ionian', 'C Gm7', 'C7'],
		['A aeolian', 'Am Bm7b5', 'E7'],
		['D dorian', 'Dm G Em7b5', 'A7'],
		['C', 'C Am F G C C#dim7', 'Dm'],
	])("in %s answers %s with %s, whatever the song's habits", (key, text, answer) => {
		expect(after(songIn(key, text)).slice(0, 2)).toContain(answer);
	});

	it('offers a blues its fourth once, as a seventh', () => {
		expect(after(songIn('E', 'E7 A7 E7')).filter((symbol) => /^A/.test(symbol))).toEqual([
			'A7',
		]);
	});

	it("opens in the band's style", () => {
		const opening = (genre) => after(songIn('C', 'N.C.', { band: genreBand(genre, '4/4') }))[0];
		expect([opening('rock'), opening('bossa-nova')]).toEqual(['C', 'Cmaj7']);
	});

	it("knows a section's end from its middle", () => {
		const first = (form) => after(formOf(form))[0];
		expect(first('Verse: Am F C N.C. N.C.')).toBe('Am');
		expect(first('Verse: Am F C N.C.')).toBe('G');
		expect(first('Verse: Am Dm N.C. N.C.')).not.toBe('C');
		expect(first('Ending: Am Dm N.C.')).toBe('C');
	});

	it('offers a move that the song has made before, however odd', () => {
		expect(after(songIn('C', 'C Ab'))).not.toContain('E');
		expect(after(songIn('C', 'C Ab E F C Ab'))).toContain('E');
	});

	it.each(SCALE_TYPES)(
		'opens an empty song in %s on its tonic, with chords of its own',
		(scale) => {
			const song = songIn(`A ${scale}`, 'N.C.');
			const chords = nextChords(song);
			expect(chords[0].root).toBe(9);
			expect(chords.filter((chord) => isDiatonic(chord, keyOf(song)))).toHaveLength(4);
		},
	);

	it('offers D and not Dm in A dorian', () => {
		for (const text of ['Am', 'Am C', 'Am G', 'Am Em']) {
			const offered = after(songIn('A dorian', text));
			expect(offered).toContain('D');
			expect(offered).not.toContain('Dm');
		}
	});

	it('suits a melody that is already there', () => {
		const song = songIn('C', 'C | N.C.');
		expect(after(song)).toContain('G');
		expect(after(withTune(song, [[4, 4, 72]]))).not.toContain('G');
	});
});

describe('what fits between', () => {
	it('fills a rest with chords that are neither neighbour', () => {
		const chords = fitting(songIn('C', 'C | N.C. | Am | F'), 4);
		expect(chords).toEqual(expect.arrayContaining(['G', 'Em']));
		expect(chords.filter((symbol) => ['C', 'Am'].includes(symbol))).toEqual([]);
	});

	it.each(['C', 'G'])(
		'fills a rest in %s by the notes above it, through a passing rub',
		(key) => {
			const tune = [71, 71, 72, 74].map((pitch, beat) => [4 + beat, 1, pitch]);
			expect(fitting(withTune(songIn(key, 'Em N.C.'), tune), 4)).toContain('G');
		},
	);

	it('leaves out what rubs against the melody', () => {
		const song = songIn('C', 'C F Am');
		expect(fitting(song, 4)).toContain('G');
		expect(fitting(withTune(song, [[4, 4, 72]]), 4)).not.toContain('G');
	});
});

it('always gives four different chords', () => {
	fc.assert(
		fc.property(unrulySongs, fc.nat(40), (song, beat) => {
			expect(new Set(after(song)).size).toBe(4);
			expect(new Set(fitting(song, beat)).size).toBe(4);
		}),
		{ seed: 4, numRuns: 150 },
	);
});
