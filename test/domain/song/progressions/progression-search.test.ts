import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
	progressionKey,
	progressionOutline,
	type Progression,
} from '@domain/song/progressions/progression';
import { PROGRESSIONS } from '@domain/song/progressions/progression-library';
import { searchProgressions } from '@domain/song/progressions/search/progression-search';
import { progressionNumerals } from '@domain/song/progressions/progression-text';
import { keyName } from '@domain/theory/key';
import { chordSymbol } from '@domain/theory/naming/spelling';

const found = (query: string) =>
	searchProgressions(query).matches.map(({ progression }) => progression);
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
		expect(searchProgressions(query).matches[0]).toMatchObject({
			progression: { name: 'Four-chord anthem' },
			recording: { title: 'With Or Without You', artist: 'U2' },
		});
	});
});

describe('searching by an ordinary phrase', () => {
	it.each([
		['Two-five-one', 'jazz 251; jazz ii-V-I; a 2 5 1; jazzy; cool jazz chords; Miles Davis'],
		['Twelve-bar blues', 'twelve bar blues; 12bar; twel; bleus; bluesy; blues!!!'],
		['Eight-bar blues', '8 bar blues; eight bar blues'],
		['Four-chord anthem', '4 chords; four chord song; feel good; most popular; taylor swift'],
		['Singer-songwriter', 'sad song; Sad Song.; something emotional; sad C G Am F'],
		['Rock-and-roll twelve-bar', "rock n roll; rock 'n' roll; rock & roll; rocknroll"],
		['Doo-wop', 'love song; 1950s doowop; wedding music'],
		['Roots reggae', 'regae; bob marley; sounds like marley'],
		['Bossa nova opening', 'bosa nova; bossanova'],
		['Canon', 'pachabel; cannon'],
		['Circle of fifths', 'circle of 5ths'],
		['Just the Two of Us progression', 'r and b; R n B'],
		['Trap minor', 'dark trap; drake type beat; chords for rap'],
		['Epic trailer', 'epic movie music'],
	])('finds %s first', (name, queries) => {
		for (const query of queries.split('; ')) expect(names(query)[0], query).toBe(name);
	});

	it.each([
		['ABBA', 'ABBA'],
		['songs like the beetles', 'The Beatles'],
		['bb king', 'B.B. King'],
		['Elton Jon', 'Elton John'],
	])('%j finds a song by %s', (query, artist) => {
		expect(searchProgressions(query).matches[0].recording.artist).toBe(artist);
	});

	it('finds every twelve-bar, not only the one of that name', () => {
		expect(names('twelve bar blues')).toContain('Quick-change blues');
	});

	it('names no song for an artist who only leads to a style', () => {
		const { matches } = searchProgressions('coldplay');
		expect(matches.length).toBeGreaterThan(0);
		expect(matches.filter(({ recording }) => recording)).toEqual([]);
	});

	it.each([
		['give me something sad', 'sad'],
		['sad reggae', 'reggae'],
		['zydeco 1564', '1 5 6 4'],
	])('says that %j finds only %j', (query, part) => {
		expect(searchProgressions(query).foundOnly).toBe(part);
		expect(names(query)[0]).toBe(names(part)[0]);
	});

	it.each([
		['blues in E', 'Twelve-bar blues', 'E major'],
		['E blues', 'Twelve-bar blues', 'E major'],
		['12-bar in b flat', 'Twelve-bar blues', 'Bb major'],
		['blues in the key of F♯ minor', 'Minor blues', 'F# minor'],
		['blues in Am', 'Minor blues', 'A minor'],
		['1564 in G', 'Four-chord anthem', 'G major'],
		['D A Bm G', 'Four-chord anthem', 'D major'],
		['Em C G D', 'Singer-songwriter', 'G major'],
		['Am G F E', 'Andalusian cadence', 'A minor'],
		['D dorian', 'Dorian vamp', 'D dorian'],
	])('%j is %s in %s', (query, name, key) => {
		const [{ progression, keyRoot }] = searchProgressions(query).matches;
		expect([progression.name, keyName(progressionKey(progression, keyRoot))]).toEqual([
			name,
			key,
		]);
	});

	it.each(['1564', 'a sad song', 'g funk', 'sad in a minor key'])('%j names no key', (query) => {
		expect(searchProgressions(query).matches[0].keyRoot).toBeUndefined();
	});
});

describe('any other search', () => {
	it('lists everything when it is blank', () => {
		expect(found('  ')).toEqual(PROGRESSIONS);
	});

	it.each([
		'xylophone',
		'let it be',
		'stand by me',
		'.*',
		'(',
		'constructor',
		'C G '.repeat(250_000),
	])('finds nothing (%#)', (query) => {
		expect(found(query)).toEqual([]);
	});

	it('never fails, and lists nothing twice', () => {
		const piece = fc.constantFrom(
			...'C bb m 7 1 5 vi IV b # / - | % N.C. ( ° in a minor sad the'.split(' '),
			' ',
		);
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
