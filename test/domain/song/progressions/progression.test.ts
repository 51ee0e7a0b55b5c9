import { describe, expect, it } from 'vitest';
import { askedChart, askedKey } from '@/dev/probe-format';
import { progressionNamed } from '@/test/support/progression-named';
import { outline, outlineIndexAt, progressionOutline } from '@domain/song/progressions/progression';
import { progressionFacts, progressionNumerals } from '@domain/song/progressions/progression-text';
import { chordSymbol } from '@domain/theory/naming/spelling';

describe('transposing', () => {
	it.each([
		['Four-chord anthem', 'D major', 'D A Bm G'],
		['Double plagal', 'C major', 'C Bb F C'],
		['Andalusian cadence', 'E minor', 'Em D C B'],
		['Two-five-one', 'Bb major', 'Cm7 F7 Bbmaj7'],
		['Minor two-five-one', 'G harmonic minor', 'Am7b5 D7b9 Gm'],
		['Dorian vamp', 'A dorian', 'Am7 D7'],
		['Descending bass line', 'G major', 'G D/F# Em G/D C G/B Am D'],
		['Chromatic lament', 'D minor', 'Dm A/C# D7/C G/B Gm/Bb Dm/A A7 Dm'],
		['Gospel walk-up', 'Ab major', 'Ab Ab7/C Db Ddim7 Ab/Eb Eb7 Ab'],
	])('%s in %s is %s', (name, keyText, symbols) => {
		const key = askedKey(keyText);
		const chords = progressionOutline(progressionNamed(name), key.root);
		expect(chords.map((chord) => chordSymbol(chord, key)).join(' ')).toBe(symbols);
	});
});

describe('an outline', () => {
	it.each([
		['C C F F', 'C F'],
		['C F C F', 'C F'],
		['C F C', 'C F C'],
		['C C7 C/E', 'C C7 C/E'],
		['C F C F C G', 'C F C F C G'],
	])('of %s is %s', (text, symbols) => {
		const key = askedKey('C major');
		const chords = outline(askedChart(text, key).map(({ chord }) => chord));
		expect(chords.map((chord) => chordSymbol(chord, key)).join(' ')).toBe(symbols);
	});

	it.each([
		['Four-chord anthem', [0, 3.99, 4, 15.99], [0, 0, 1, 3]],
		['Twelve-bar blues', [15, 16, 24, 32, 36, 47], [0, 1, 2, 3, 4, 5]],
		['Soul vamp', [0, 4, 8, 12], [0, 1, 0, 1]],
	])('of %s is followed as it plays', (name, beats, places) => {
		expect(beats.map((beat) => outlineIndexAt(progressionNamed(name), beat))).toEqual(places);
	});
});

describe('a row of the Browser', () => {
	it.each([
		['Four-chord anthem', 'I – V – vi – IV', 'Pop · 4 bars'],
		['Twelve-bar blues', 'I7 – IV7 – I7 – V7 – IV7 – I7', 'Blues · 12 bars'],
		['Royal road', 'IVmaj7 – V7 – iii7 – vi', 'J-pop · 4 bars'],
		['Lament bass', 'i – v/7 – iv/6 – V', 'Classical · 4 bars · 3/4 · minor'],
		['Monte', 'I7/3 – IV – II7/#4 – V', 'Classical · 4 bars'],
		['Blues turnaround', 'I – I7/b7 – IV/6 – iv/b6 – I/5 – bVI7 – V7', 'Blues · 4 bars'],
	])('shows %s as %s', (name, numerals, facts) => {
		expect(progressionNumerals(progressionNamed(name))).toBe(numerals);
		expect(progressionFacts(progressionNamed(name))).toBe(facts);
	});
});
