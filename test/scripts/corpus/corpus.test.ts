import { statSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import bundled from '@/assets/data/chord-counts.json';
import { countFacts } from '@/scripts/corpus/count-facts';
import { fitStyles, styledChoice } from '@/scripts/corpus/fit-styles';
import { jazzLesson, popLesson } from '@/scripts/corpus/lessons';
import { swapQuestions } from '@/scripts/corpus/questions';
import { readCorpusSong } from '@/scripts/corpus/read-corpus';
import { songOf } from '@/test/support/songs';
import { placeOf } from '@domain/harmony/place';
import { readCounts, sharesIn, TOTAL } from '@domain/harmony/ranking/counts';
import { FACTS, chordInKey } from '@domain/harmony/ranking/facts';
import { formClues } from '@domain/harmony/ranking/form-clues';
import { BUNDLED_MODEL } from '@domain/harmony/ranking/model';
import { nextClues } from '@domain/harmony/ranking/next-clues';
import { substituteClues } from '@domain/harmony/ranking/substitute-clues';
import { range } from '@domain/numbers';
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
	const lesson = popLesson(song);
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
		expect(
			lesson.swaps.map(({ at, substitute }) => named(lesson.chords[at], substitute)),
		).toEqual(['G/B E7', 'E7 G/B']);
	});

	it('is asked about a swap as if it had never made it', () => {
		const [{ asked, answer }] = swapQuestions(lesson);
		expect(named(asked.previous, asked.chord, asked.next, answer)).toBe('C G/B Am7 E7');
		expect(named(...asked.before, ...asked.after)).not.toContain('E7');
	});

	it('counts once for a form, however often it repeats, and apart for each style', () => {
		const standard = jazzLesson({
			key: 'F major',
			chords: [
				[4, 2, [0, 3, 7, 10], null],
				[4, null, [], null],
				[8, 5, [0, 4, 7, 11, 14], null],
			],
		});
		expect(named(...standard.chords)).toBe('Am7 Cmaj9');
		const counts = readCounts(countFacts([...Array(6).fill(lesson), standard, standard]));
		const fact = FACTS.formOnDegree(chordInKey(standard.chords[0], lesson.key));
		expect([0, 0.5, 1].map((jazz) => counts(fact, jazz))).toEqual([6, 4, 2]);
	});
});

it('fits a weight for each style where the styles differ', () => {
	const options = [{ useful: 1 }, { useful: 0 }];
	const choices = range(0, 2000).flatMap((index) => [
		...styledChoice(options, index % 4 ? 0 : 1, 0),
		...styledChoice(options, index % 2, 1),
	]);
	const [pop, jazz] = fitStyles(choices).useful;
	expect(Math.abs(pop - Math.log(3))).toBeLessThan(0.1);
	expect(Math.abs(jazz)).toBeLessThan(0.1);
});

describe('the bundled table', () => {
	const { counts, weights } = BUNDLED_MODEL;

	it('finds each of its rows, and none that it lacks', () => {
		const contexts = bundled.table.match(/[^;]+(?=\|)/g);
		expect(contexts.length).toBeGreaterThan(1000);
		expect(contexts.filter((context) => counts([context, TOTAL], 0.5) === 0)).toEqual([]);
		expect(['', 'a', 'zz'].map((context) => counts([context, TOTAL], 0.5))).toEqual([0, 0, 0]);
	});

	it.each([
		['substitute', substituteClues],
		['next', nextClues],
		['form', formClues],
	])('weighs exactly the %s clues that the ranking measures', (name, cluesOf) => {
		const song = songOf('C G');
		const place = placeOf(song, song.chords[0]);
		const clues = cluesOf(sharesIn(counts, 0), place)(place.next);
		expect(Object.keys(clues)).toEqual(Object.keys(weights[name]));
	});
});

it('ships all counts and weights in 500 kB', () => {
	const files = ['chord-counts', 'tune-weights', 'key-weights', 'section-progressions'];
	const sizes = files.map((name) => statSync(`assets/data/${name}.json`).size);
	expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(500_000);
});
