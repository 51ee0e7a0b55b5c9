import { describe, expect, it } from 'vitest';
import { ALL_KEYS, C_MAJOR, chord, key, symbols } from '@/test/support/theory';
import { borrowedChords } from '@domain/theory/catalogue/borrowed';
import { catalogue, CATALOGUE_SIZE, completions } from '@domain/theory/catalogue/catalogue';
import { chordsByWord } from '@domain/theory/catalogue/chord-search';
import { tensionChords } from '@domain/theory/catalogue/tensions';
import { chordId, isDiatonic } from '@domain/theory/chord';
import { diatonicSevenths, diatonicTriads } from '@domain/theory/diatonic';
import { keyName } from '@domain/theory/key';

const chordsOf = (entries) => entries.map((entry) => entry.chord);
const group = (inKey, name) => chordsOf(catalogue(inKey).filter((entry) => entry.group === name));

describe('the catalogue', () => {
	it.each([
		['A dorian', 'Am Bm C D Em F#dim G Am7 Bm7 Cmaj7 D7 Em7 F#m7b5 Gmaj7'],
		['Eb major', 'Eb Fm Gm Ab Bb Cm Ddim Ebmaj7 Fm7 Gm7 Abmaj7 Bb7 Cm7 Dm7b5'],
		['A harmonic minor', 'Am Bdim Caug Dm E F G#dim AmMaj7 Bm7b5 Cmaj7#5 Dm7 E7 Fmaj7 G#dim7'],
	])('of %s opens with %s', (name, expected) => {
		expect(symbols(group(key(name), 'diatonic'), key(name))).toBe(expected);
	});

	it("lists every chord once, the scale's first, in all 132 keys", () => {
		expect(CATALOGUE_SIZE).toBeGreaterThanOrEqual(768);
		for (const each of ALL_KEYS) {
			const entries = catalogue(each);
			const runs = entries.filter(
				(entry, index) => entry.group !== entries[index - 1]?.group,
			);
			const misplaced = entries.filter(
				(entry) =>
					isDiatonic(entry.chord, each) !== ['diatonic', 'tension'].includes(entry.group),
			);
			expect(entries).toHaveLength(CATALOGUE_SIZE);
			expect(new Set(chordsOf(entries).map(chordId)).size).toBe(CATALOGUE_SIZE);
			expect(runs.map((run) => run.group)).toEqual([
				'diatonic',
				'tension',
				'borrowed',
				'other',
			]);
			expect(misplaced, keyName(each)).toEqual([]);
		}
	});

	it("completes a half-typed symbol, the scale's chords first", () => {
		expect(symbols(completions(chord('Dm'), C_MAJOR).slice(0, 3))).toBe('Dm7 Dm9 Dm11');
		expect(symbols(completions(chord('Cm'), C_MAJOR))).not.toContain('Cmaj');
		expect(symbols(completions(chord('G/B'), C_MAJOR).slice(0, 2))).toBe('G7/B G9/B');
	});
});

describe('tensions', () => {
	it('come family by family on each degree', () => {
		const families = tensionChords(C_MAJOR, 4).map((each) => [
			each.family,
			symbols(each.chords),
		]);
		expect(families).toEqual([
			['7', 'G7'],
			['9', 'G9'],
			['11', 'G11'],
			['13', 'G13'],
			['sus', expect.stringMatching(/^Gsus2 Gsus4 G7sus4 G9sus4/)],
			['add', 'G6 Gadd9 G6/9 Gadd11'],
			['other', 'G5'],
		]);
	});
});

describe('borrowed chords', () => {
	const moods = (name) =>
		borrowedChords(key(name)).map((each) => `${symbols([each.chord], key(name))} ${each.mood}`);

	it('each say their mood, or where they lead', () => {
		expect(moods('C major')).toEqual(
			expect.arrayContaining([
				'Fm Bittersweet',
				'Db Dark and grand',
				'E7 Pushes on to Am',
				'Db7 Slinks to C',
				'C#dim7 Creeps to Dm',
			]),
		);
	});

	it("start with V and V7 where a minor scale lacks them, then dorian's IV", () => {
		expect(moods('A minor').slice(0, 3)).toEqual([
			'E Firm, dramatic',
			'E7 Urgent',
			'D Hopeful',
		]);
	});

	it('cover the parallel keys and never lead to an unstable chord, in all 132 keys', () => {
		for (const each of ALL_KEYS) {
			const parallel = ['major', 'minor']
				.map((scale) => ({ ...each, scale }))
				.flatMap((other) => [...diatonicTriads(other), ...diatonicSevenths(other)])
				.filter((lent) => !isDiatonic(lent, each));
			expect(group(each, 'borrowed')).toEqual(expect.arrayContaining(parallel));
			const told = borrowedChords(each).map(({ mood }) => mood);
			expect(new Set(told).size).toBe(told.length);
			for (const mood of told) expect(mood).toMatch(/^[A-Z](?!.* to .*(dim|aug))/);
		}
	});
});

describe('searching by word', () => {
	it.each([
		['sus', 'Csus2 Dsus2 Fsus2 Gsus2 Asus2 Csus4'],
		['Suspended', 'Csus2 Dsus2'],
		['minor', 'Dm Em Am Dm7'],
		['maj7', 'Cmaj7 Fmaj7'],
		['M7', 'Cmaj7 Fmaj7'],
		['major seventh chords', 'Cmaj7 Fmaj7'],
		['m7', 'Dm7 Em7 Am7 Bm7b5'],
		['min7', 'Dm7 Em7 Am7'],
		['dim', 'Bdim'],
		['half-diminished', 'Bm7b5'],
		['dominant', 'G7 G9'],
		['add9', 'Cadd9 Fadd9 Gadd9'],
		['9', 'G9 Dm9'],
		['power chord', 'C5 D5'],
		['dreamy', 'Cmaj7 Fmaj7'],
	])('%j finds first %s', (word, first) => {
		expect(symbols(chordsByWord(word, C_MAJOR).inKey).slice(0, first.length)).toBe(first);
	});

	it('goes outside the key, and finds nothing for other text', () => {
		expect(symbols(chordsByWord('aug', C_MAJOR).outside)).toMatch(/^Caug/);
		for (const text of ['Xm', '', '(', 'C G Am F'])
			expect(chordsByWord(text, C_MAJOR)).toEqual({ inKey: [], outside: [] });
	});
});
