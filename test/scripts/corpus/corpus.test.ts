import { statSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { countFacts } from '@/scripts/corpus/count-facts';
import { fitWeights } from '@/scripts/corpus/fit-weights';
import { lessonOf } from '@/scripts/corpus/lessons';
import { readCorpusSong } from '@/scripts/corpus/read-corpus';
import { songOf } from '@/test/support/songs';
import { placeOf } from '@domain/harmony/place';
import { BUNDLED_MODEL } from '@domain/harmony/ranking/model';
import { nextClues } from '@domain/harmony/ranking/next-clues';
import { substituteClues } from '@domain/harmony/ranking/substitute-clues';
import { chordSymbol } from '@domain/theory/naming/spelling';

const CHART = `# title: Made Up
# artist: Nobody
# metre: 4/4
# tonic: G

0.0\tsilence
0.5\tA, verse, | G:maj | D:maj/3 | E:min7 | (2/4) C:maj . D:sus4(b7) | x2, (voice
9.5\t| G:maj | B:7 | E:min7 | C:maj D:sus4(b7) |
# tonic: A
19.5\tB, chorus, | A:maj(9) | N |
29.5\tend`;

describe('a corpus file', () => {
	const song = readCorpusSong(CHART);
	const lesson = lessonOf(song);
	const named = (...chords) => chords.map((chord) => chordSymbol(chord, lesson.key)).join(' ');

	it('gives its headers, sections, repeats and odd bars', () => {
		expect(song).toMatchObject({ title: 'Made Up', tonic: 7, mode: 'major', metre: '4/4' });
		expect(song.sections.map(({ name, phrases }) => [name, phrases.length])).toEqual([
			['verse', 3],
			['chorus', 1],
		]);
		expect(song.bars[3].metre).toBe('2/4');
	});

	it('is moved to C, through a change of key', () => {
		expect(named(...lesson.chords.slice(5))).toBe('C G/B Am7 F G7sus4 C E7 Am7 F G7sus4 Cadd9');
	});

	it('is minor when its minor tonic lasts longer', () => {
		expect(readCorpusSong(CHART.replaceAll('G:maj', 'G:min')).mode).toBe('minor');
	});

	it('shows where a repeat swaps a chord, both ways round', () => {
		expect(lesson.swaps.map(({ place, substitute }) => named(place.chord, substitute))).toEqual(
			['G/B E7', 'E7 G/B'],
		);
	});

	it('counts once for a move, however often it repeats', () => {
		expect(countFacts([lesson, lesson, lesson])['move M 9:m']).toEqual({
			n: 3,
			of: { '5:maj': 3 },
		});
	});
});

it('fits the log odds of a clue that was chosen three times in four', () => {
	const options = [
		{ useful: 1, idle: 1 },
		{ useful: 0, idle: 1 },
	];
	const weights = fitWeights(
		Array.from({ length: 2000 }, (_, index) => ({ options, chosen: index % 4 ? 0 : 1 })),
	);
	expect(weights.useful).toBeCloseTo(Math.log(3), 1);
	expect(weights.idle).toBeCloseTo(0, 1);
});

describe('the bundled table', () => {
	it('is under 150 KB', () => {
		expect(statSync('assets/data/chord-counts.json').size).toBeLessThan(150_000);
	});

	it('weighs exactly the clues that the ranking measures', () => {
		const { counts, weights } = BUNDLED_MODEL;
		const song = songOf('C G');
		const place = placeOf(song, song.chords[0]);
		expect(Object.keys(substituteClues(counts, place)(place.next))).toEqual(
			Object.keys(weights.substitute),
		);
		expect(Object.keys(nextClues(counts, place.key, [])(place.next))).toEqual(
			Object.keys(weights.next),
		);
	});
});
