import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
	progressionKey,
	progressionOutline,
	type Progression,
} from '@domain/song/progressions/progression';
import { PROGRESSIONS } from '@domain/song/progressions/progression-library';
import { searchProgressions } from '@domain/song/progressions/progression-search';
import { progressionNumerals } from '@domain/song/progressions/progression-text';
import { chordSymbol } from '@domain/theory/naming/spelling';

const found = (query: string) => searchProgressions(query).map(({ progression }) => progression);
const names = (query: string) => found(query).map(({ name }) => name);

/** The queries that do not put their own progression among the first few. */
const misses = (queryFor: (progression: Progression, index: number) => string, few = 1) =>
	PROGRESSIONS.map(queryFor).filter(
		(query, index) => !found(query).slice(0, few).includes(PROGRESSIONS[index]),
	);

describe('searching by chords', { timeout: 60_000 }, () => {
	it.each([
		'I-V-vi-IV',
		'I – V – vi – IV',
		'I/V/vi/IV',
		'i v vi iv',
		'I V VI IV',
		'1 5 6 4',
		'1564',
		' 1, 5, 6m, 4 ',
		'1.5.6.4',
		'1-5-6-',
		'one five six four',
		'C G Am F',
		'c g am f',
		'C G AM F',
		'CGAmF',
		'| C | G | Am | F |',
		'C G Am F C G Am F',
		'D A Bm G',
		'B♭ F Gm E♭',
	])('%j finds the four-chord anthem first', (query) => {
		expect(names(query)[0]).toBe('Four-chord anthem');
	});

	it.each([
		['251', 'Two-five-one'],
		['ii V I', 'Two-five-one'],
		['4536', 'Royal road'],
		['6415', 'Singer-songwriter'],
		['i VI III VII', 'Singer-songwriter'],
		['i bVII bVI V', 'Andalusian cadence'],
		['1 b7 4 1', 'Double plagal'],
		['I IV V', 'Three-chord trick'],
		['C G/B Am', 'Descending bass line'],
	])('%j finds %s first', (query, name) => {
		expect(names(query)[0]).toBe(name);
	});

	it('also lists the same loop from another start, and longer progressions that hold it', () => {
		expect(names('1564')).toEqual(
			expect.arrayContaining(['Singer-songwriter', 'Piano ballad']),
		);
		expect(names('1564')).not.toContain('Doo-wop');
	});

	it('finds every progression first by its chords in some key', () => {
		const symbols = (progression: Progression, index: number) =>
			progressionOutline(progression, index % 12)
				.map((chord) => chordSymbol(chord, progressionKey(progression, index % 12)))
				.join(' ');
		expect(misses(symbols)).toEqual([]);
	});

	it('finds every progression by the numerals on its row, which two scales may share', () => {
		expect(misses(progressionNumerals, 2)).toEqual([]);
	});
});

describe('searching by words', { timeout: 60_000 }, () => {
	it('finds every progression first by its name', () => {
		expect(misses(({ name }) => name)).toEqual([]);
	});

	it.each([
		['doo wop', 'Doo-wop'],
		['DOOWOP', 'Doo-wop'],
		['the doo wop chord progression', 'Doo-wop'],
		['50s', 'Doo-wop'],
		['12 bar', 'Twelve-bar blues'],
		['12', 'Twelve-bar blues'],
		['pachelbel', 'Canon'],
		['andal', 'Andalusian cadence'],
		['malaguena', 'Malagueña'],
		['王道', 'Royal road'],
	])('%j finds %s first', (query, name) => {
		expect(names(query)[0]).toBe(name);
	});

	it.each([
		['jazz', 'Jazz'],
		['pop', 'Pop'],
		['r & b', 'R&B'],
		['rnb', 'R&B'],
		['hip hop', 'Hip-hop'],
		['lofi', 'Lo-fi'],
		['k pop', 'K-pop'],
	])('%j lists all of %s first', (query, style) => {
		const ofStyle = PROGRESSIONS.filter((progression) => progression.style === style);
		expect(found(query).slice(0, ofStyle.length)).toEqual(ofStyle);
	});

	it.each(['with or without you', 'U2'])('%j names the song that it matched', (query) => {
		expect(searchProgressions(query)[0]).toMatchObject({
			progression: { name: 'Four-chord anthem' },
			recording: { title: 'With Or Without You', artist: 'U2' },
		});
	});
});

describe('any other search', () => {
	it('lists everything when it is blank', () => {
		expect(found('  ')).toEqual(PROGRESSIONS);
	});

	it.each(['xylophone', '.*', '(', 'constructor', 'C G '.repeat(250_000)])(
		'finds nothing (%#)',
		(query) => {
			expect(found(query)).toEqual([]);
		},
	);

	it('never fails, and lists nothing twice', () => {
		const piece = fc.constantFrom(...'C bb m 7 1 5 vi IV b # / - | % N.C. ( °'.split(' '), ' ');
		const queries = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: piece }));
		fc.assert(
			fc.property(queries, (query) => {
				const results = found(query);
				expect(new Set(results).size).toBe(results.length);
			}),
			{ seed: 1564, numRuns: 200 },
		);
	});
});
