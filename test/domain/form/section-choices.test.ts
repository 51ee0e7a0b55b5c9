import { randomUUID as newId } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { plainSong } from '@/dev/plain-song';
import { progressionNamed } from '@/test/support/progression-named';
import { formOf, linesOf } from '@/test/support/song-form';
import { symbolsOf } from '@/test/support/song-text';
import { songIn, songOf } from '@/test/support/songs';
import { genreBand } from '@domain/accompaniment/patterns/pattern-library';
import { famousChoice } from '@domain/form/famous-choice';
import { newChoices, offeredNames, sectionChoices, withChoice } from '@domain/form/section-choices';
import { outline } from '@domain/song/progressions/progression';
import { PROGRESSIONS } from '@domain/song/progressions/progression-library';
import { SECTION_KINDS } from '@domain/song/sections/section-kind';
import { barBeats, keyOf } from '@domain/song/song';
import { chartBeats, isDiatonic } from '@domain/theory/chord';
import { hasSeventh } from '@domain/theory/chord-shape';
import { diatonicTriads } from '@domain/theory/diatonic';
import { SCALE_TYPES } from '@domain/theory/key';
import { TIME_SIGS } from '@domain/theory/meter';
import { chordRole } from '@domain/theory/role';

const chordsOf = ({ chart }) => chart.map(({ chord }) => chord);
const offered = (song, name) => newChoices(song, name).map(chordsOf);
const rootsOf = (chords) =>
	outline(chords)
		.map(({ root }) => root)
		.join();

/** A short and a long verse in each metre. */
const versesIn = (scaleType) =>
	TIME_SIGS.flatMap((timeSig, place) =>
		[
			[0, 3, 4, 0],
			[0, 0, 1, 1, 3, 4, 0, 4],
		].map((degrees) => {
			const keyRoot = (5 * place + degrees.length) % 12;
			const triads = diatonicTriads({ root: keyRoot, scale: scaleType });
			const chart = degrees.map((degree) => ({
				chord: triads[degree],
				beats: barBeats({ timeSig }),
			}));
			return plainSong(chart, { keyRoot, scaleType, timeSig });
		}),
	);

it.each(SCALE_TYPES)('in %s, every kind has three progressions that do its work', (scale) => {
	for (const song of versesIn(scale)) {
		const key = keyOf(song);
		for (const kind of SECTION_KINDS) {
			const choices = newChoices(song, kind);
			expect(new Set(choices.map(({ chart }) => JSON.stringify(chart))).size, kind).toBe(3);
			for (const choice of choices) {
				const chords = chordsOf(choice);
				const said = `${kind}: ${symbolsOf(song, chords)}`;
				const isInKey = (chord) =>
					isDiatonic(chord, key) || chordRole(chord, key) === 'pull';
				expect([4, 8], said).toContain(chartBeats(choice.chart) / barBeats(song));
				expect(chords.every(isInKey), said).toBe(true);
				if (kind === 'Chorus' || kind === 'Bridge')
					expect(rootsOf(chords), said).not.toBe(rootsOf(song.chords));
				if (kind === 'Pre-chorus' || kind === 'Bridge')
					expect(chordRole(chords.at(-1), key), said).toBe('pull');
				if (kind === 'Ending')
					expect(choice.chart.at(-1), said).toMatchObject({
						chord: { root: key.root },
						beats: barBeats(song),
					});
			}
		}
	}
});

describe('progressions keep to the song’s manner', () => {
	const all = (song) => ['Chorus', 'Bridge', 'Ending'].flatMap((kind) => offered(song, kind));
	const band = (genre) => ({ band: genreBand(genre, '4/4') });

	it('with ii–Vs in jazz', () => {
		const song = songOf('Cmaj7 Am7 Fmaj7 G7', band('swing'));
		expect(all(song).flat().every(hasSeventh)).toBe(true);
		for (const chords of offered(song, 'Bridge'))
			expect(symbolsOf(song, chords).join(' ')).toMatch(/Dm?7 G7|Em7 A7/);
	});

	it('with dominant sevenths in a blues', () => {
		const song = songIn('A major', 'A7 D7 A7 E7', band('blues'));
		expect(new Set(symbolsOf(song, offered(song, 'Bridge')[0]))).toEqual(
			new Set(['A7', 'D7', 'E7']),
		);
	});

	it('with power chords, none of them under a flat fifth', () => {
		const song = songIn('E minor', 'E5 G5 A5 C5', band('punk'));
		expect(
			all(song)
				.flat()
				.every((chord) => chord.quality === '5' && isDiatonic(chord, keyOf(song))),
		).toBe(true);
	});

	it('with the chord that makes a mode', () => {
		const song = songIn('D dorian', 'Dm G Dm G');
		for (const chords of all(song)) expect(symbolsOf(song, chords)).toContain('G');
	});
});

it('offers a section again before any new one, under the user’s own names too', () => {
	const song = formOf('Verse: C G', 'Shouty bit: F G', 'Verse');
	const titles = (name) => sectionChoices(song, name).map(({ title }) => title);
	expect(offeredNames(song).at(-1)).toBe('Shouty bit');
	expect(titles('Shouty bit')[0]).toBe('Shouty bit again');
	expect(titles('Verse')).toHaveLength(4);
});

describe('a famous progression', () => {
	const added = (song, name) =>
		linesOf(
			withChoice(song, famousChoice(song, 'Bridge', progressionNamed(name)), newId).value,
		)[1];

	it('joins in the song’s key, or in its relative', () => {
		expect(added(songIn('D minor', 'Dm'), 'Andalusian cadence')).toBe('Bridge: Dm C Bb A');
		expect(added(songIn('G major', 'G'), 'Andalusian cadence')).toBe('Bridge: Em D C B');
	});

	it.each(TIME_SIGS)('keeps its bars and every chord in %s', (timeSig) => {
		const song = songOf('C', { timeSig });
		for (const progression of PROGRESSIONS) {
			const { chart } = famousChoice(song, 'Verse', progression);
			expect(chartBeats(chart) / barBeats(song)).toBe(
				chartBeats(progression.degrees) / barBeats(progression),
			);
			expect(chart.every(({ beats }) => beats > 0 && beats % 0.5 === 0)).toBe(true);
		}
	});
});
