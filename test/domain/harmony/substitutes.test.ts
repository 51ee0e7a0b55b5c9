import { describe, expect, it } from 'vitest';
import { formOf } from '@/test/support/song-form';
import { symbolsOf } from '@/test/support/song-text';
import { looping, songIn, withTune } from '@/test/support/songs';
import { genreBand } from '@domain/accompaniment/patterns/pattern-library';
import { placeOf } from '@domain/harmony/place';
import { proposalsFor } from '@domain/harmony/proposals';
import { substitutes } from '@domain/harmony/substitutes';

function firstList(song, index) {
	const list = substitutes(placeOf(song, song.chords[index]));
	return list.map((item) => ({ ...item, symbol: symbolsOf(song, [item.chord])[0] }));
}

const firstSymbols = (song, index) => firstList(song, index).map(({ symbol }) => symbol);

const labelled = (song, index, label) =>
	symbolsOf(
		song,
		proposalsFor(placeOf(song, song.chords[index]))
			.filter(({ rules }) => rules[0].label === label)
			.map(({ chord }) => chord),
	).join(' ');

describe('the rules, for the middle chord', () => {
	it.each([
		['C', 'C G Am', 'same function', 'Bdim Bm7b5'],
		['C', 'F C G', 'same function', 'Em Em7'],
		['C', 'F C G', 'relative minor', 'Am Am7'],
		['C', 'C Dm G', 'relative major', 'F Fmaj7'],
		['C', 'C Em F', 'relative major', 'G'],
		['C', 'C F G', 'add 7', 'Fmaj7'],
		['C', 'F G C', 'add 7', 'G7'],
		['A harmonic minor', 'Dm G#dim Am', 'add 7', 'G#dim7'],
		['C', 'C G Am', 'add 9', 'Gadd9'],
		['C', 'C G Am', 'add 11', 'Gadd11'],
		['C', 'C G Am', 'add 13', 'G6'],
		['C', 'C G7 Am', 'add 9', 'G9'],
		['C', 'C G7 Am', 'add 11', 'G11'],
		['C', 'C G7 Am', 'add 13', 'G13'],
		['C', 'C Fmaj7 G', 'add 11', 'Fmaj7#11'],
		['C', 'F C/E Dm', 'add 9', 'Cadd9/E'],
		['C', 'C Em F', 'colour', 'Emadd9 Em6'],
		['A harmonic minor', 'Dm E7 Am', 'add 9', 'E7b9'],
		['A minor', 'Dm E7 Am', 'colour', 'E7b9 E11 E7b13'],
		['C', 'C G Am', 'secondary dominant', 'E7'],
		['C', 'C D G', 'secondary dominant', 'D7'],
		['C', 'C F Bdim', 'secondary dominant', ''],
		['C', 'Em7 Am7 Dm7', 'dominant into minor', 'A7b9'],
		['C', 'Em7 A7 Dm7', 'falling diminished', 'D#dim7'],
		['C', 'C G Am', 'tritone sub', 'Db7'],
		['C', 'C E7 Am', 'tritone sub', 'Bb7'],
		['C', 'C F G', 'tritone sub', ''],
		['B locrian', 'C F Em', 'tritone sub', 'B7'],
		['C', 'F C/E Dm', 'sus4', 'Csus4'],
		['C', 'F C/G Dm', 'sus2', 'Csus2/G'],
		['C', 'C G13 Am', 'plainer', 'G G7'],
		['A minor', 'Dm E7 Am', 'plainer', 'E'],
		['C', 'C Dsus4 F', 'resolved sus', 'Dm'],
		['C', 'C Dm F', 'changed third', 'D D7'],
		['C', 'G Cmaj7 F', 'sixth', 'C6'],
		['C', 'C G Am', '7sus4', 'G7sus4 G9sus4'],
		['C', 'C G Am', 'smooth bass', 'G/B'],
		['C', 'F G Am', 'smooth bass', ''],
		['C', 'C G Am', 'passing diminished', 'G#dim7'],
		['C', 'F G C', 'backdoor dominant', 'Bb7'],
		['C', 'C F E7', 'two-five', 'Bm7 Bm7b5'],
	])('in %s, %s: "%s" gives "%s"', (key, text, label, expected) => {
		expect(labelled(songIn(key, text), 1, label)).toBe(expected);
	});

	it('aims across a rest, and from the last chord to the first of a loop that is on', () => {
		const dominantOf = (song, index) => labelled(song, index, 'secondary dominant');
		expect(dominantOf(songIn('C', 'C | N.C. | Dm'), 0)).toBe('A7');
		expect(dominantOf(songIn('C', 'Am Dm G F'), 3)).toBe('');
		expect(dominantOf(songIn('C', 'Am Dm G F', { loopOn: true }), 3)).toBe('E7');
		expect(dominantOf(looping(songIn('C', 'Am Dm G F'), 1, 3), 2)).toBe('A7');
		expect(dominantOf(songIn('C', 'F'), 0)).toBe('');
	});
});

describe('the first list', () => {
	const anthem = songIn('C', 'C G Am F');

	it('keeps a chord from each of the seven classic rules', () => {
		expect(firstList(anthem, 1).map(({ symbol, label }) => `${symbol} ${label}`)).toEqual(
			expect.arrayContaining([
				'Bdim same function',
				'Em relative minor',
				'Gadd9 add 9',
				'E7 secondary dominant',
				'Db7 tritone sub',
				'Gsus4 sus4',
				'Gm borrowed',
			]),
		);
	});

	it('opens with what songwriters really do', () => {
		expect(firstList(anthem, 1)[0].symbol).toBe('F');
		expect(firstList(songIn('C', 'F G7 C'), 1)[0].symbol).toBe('G');
		expect(firstList(songIn('E minor', 'E5 G5 A5'), 1)[0].chord.quality).toBe('5');
	});

	it("takes a jazz style from the song's own chords", () => {
		const list = firstSymbols(songIn('C', 'Dm7 G7 Cmaj7'), 1);
		expect(list[0]).not.toBe('G');
		expect(list).toEqual(expect.arrayContaining(['G13', 'G7b9']));
	});

	it('takes a jazz style from the band', () => {
		const [pop, swing] = ['pop', 'swing'].map((genre) =>
			firstSymbols(songIn('C', 'Dm G7 C', { band: genreBand(genre, '4/4') }), 1),
		);
		expect(swing).toContain('G7b9');
		expect(pop).not.toContain('G7b9');
	});

	it('judges the last chord as an ending, unless the loop is on', () => {
		expect(firstSymbols(songIn('C', 'C Am F G'), 3)[0]).toBe('C');
		expect(firstSymbols(songIn('C', 'C Am F G', { loopOn: true }), 3)).not.toContain('C');
	});

	it('follows a line that has begun', () => {
		expect(firstSymbols(songIn('D minor', 'Dm DmMaj7 Bb A'), 2)[0]).toBe('Dm7');
		expect(firstSymbols(songIn('C', 'C G/B Am Am/G Dm G'), 4)).toEqual(
			expect.arrayContaining(['F', 'D/F#']),
		);
	});

	it('respects the melody of a section that is alike', () => {
		const song = withTune(formOf('Chorus: C G', 'Verse: Am F', 'Chorus'), [[20, 4, 71]]);
		expect(firstList(song, 1).find(({ symbol }) => symbol === 'Gm').clash).toBe(true);
	});

	it('ranks the same in every key', () => {
		const labels = (song) => firstList(song, 1).map(({ label }) => label);
		expect(labels(songIn('F#', 'F# C# D#m B'))).toEqual(labels(anthem));
	});

	it('puts a copy of a neighbour last', () => {
		expect(
			firstList(songIn('C', 'G C Am'), 1)
				.map(({ symbol }) => symbol)
				.slice(0, -1),
		).not.toContain('Am');
		expect(firstList(songIn('C', 'E7 F Am'), 1).at(-1).symbol).toBe('E7');
	});

	it('marks what rubs against a held B over G, and moves it down but not out', () => {
		const list = firstList(withTune(anthem, [[4, 4, 71]]), 1);
		const clashes = Object.fromEntries(list.map(({ symbol, clash }) => [symbol, clash]));
		expect(clashes).toMatchObject({ Gm: true, Gsus4: true, G7: false, Em: false });
		expect(
			list
				.slice(-2)
				.map(({ symbol }) => symbol)
				.sort(),
		).toEqual(['Gm', 'Gsus4']);
	});
});

it('spends one place of the first list on inversions of the chord', () => {
	const list = firstSymbols(songIn('G', 'G D G D'), 1);
	expect(list.filter((symbol) => symbol.startsWith('D/'))).toHaveLength(1);
});
