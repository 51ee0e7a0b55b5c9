import { describe, expect, it } from 'vitest';
import { readCorpusSong } from '@/scripts/corpus/read-corpus';
import { creditOf } from '@/scripts/progressions/credits';
import { heardInTable } from '@/scripts/progressions/heard-in';
import { progressionNamed } from '@/test/support/progression-named';

function tableFor(name: string, bars: string, times = 2) {
	const header = '# title: Tune\n# artist: Band\n# metre: 4/4\n# tonic: D\n';
	const song = readCorpusSong(`${header}0.0\tA, verse, | ${bars} | x${times}`);
	return heardInTable([progressionNamed(name)], [song]);
}

describe('"heard in"', () => {
	it.each([
		['as written', 'D:maj | A:maj | B:min | G:maj'],
		['twice as fast', 'D:maj A:maj | B:min G:maj'],
		['enriched, suspended and inverted', 'D:maj/3 | A:sus4 | B:min7 | G:maj9'],
	])('credits a song that plays the loop %s', (_, bars) => {
		expect(tableFor('Four-chord anthem', bars)).toBe('four-chord-anthem\tTune\tBand\n');
	});

	it.each([
		['with another third', 'D:maj | A:maj | B:maj | G:maj'],
		['on another degree', 'G:maj | D:maj | E:min | C:maj'],
		['with a chord between', 'D:maj | A:maj F#:7 | B:min | G:maj'],
		['from the middle of a phrase', 'B:min | G:maj | D:maj | A:maj'],
		['over a bass from outside the chord', 'D:maj | A:maj/4 | B:min | G:maj'],
	])('does not credit one that plays it %s', (_, bars) => {
		expect(tableFor('Four-chord anthem', bars, 4)).toBe('');
	});

	it('does not credit a single passing', () => {
		expect(tableFor('Four-chord anthem', 'D:maj | A:maj | B:min | G:maj', 1)).toBe('');
	});

	it('needs a short loop to go round twice', () => {
		expect(tableFor('Soul vamp', 'D:maj | G:maj | D:maj | G:maj')).not.toBe('');
		expect(tableFor('Soul vamp', 'D:maj | G:maj | A:maj | A:maj')).toBe('');
	});

	it('needs the sevenths and bass notes that the progression names', () => {
		expect(tableFor('Jazz turnaround', 'D:maj7 | B:7 | E:min7 | A:7')).not.toBe('');
		expect(tableFor('Jazz turnaround', 'D:maj | B:maj | E:min | A:maj')).toBe('');
		expect(tableFor('Power-ballad walkdown', 'D:maj A:maj/3 | B:min | G:maj | A:maj')).not.toBe(
			'',
		);
		expect(tableFor('Power-ballad walkdown', 'D:maj A:maj | B:min | G:maj | A:maj')).toBe('');
	});

	it('needs the lengths of a form', () => {
		const bars = (roots: string) => [...roots].map((root) => `${root}:7`).join(' | ');
		expect(tableFor('Twelve-bar blues', bars('DDDDGGDDAGDD'))).not.toBe('');
		expect(tableFor('Twelve-bar blues', bars('DGDAGD'))).toBe('');
	});
});

describe('a credit', () => {
	it.each([
		['Don t Treat Me Bad ', 'Firehouse', "Don't Treat Me Bad", 'Firehouse'],
		['Simon & Garfunkel', 'Mrs. Robinson', 'Mrs. Robinson', 'Simon & Garfunkel'],
		['Chicago', 'Graham Nash', 'Chicago', 'Graham Nash'],
	])('for %j by %j reads %j by %j', (givenTitle, givenArtist, title, artist) => {
		expect(creditOf({ title: givenTitle, artist: givenArtist })).toEqual({ title, artist });
	});
});
