import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { DRUM_NOTES } from '@domain/accompaniment/instrument';
import { GRID_TICKS_A_BEAT } from '@domain/accompaniment/patterns/packed-pattern';
import {
	bandPatterns,
	genreBand,
	genrePatterns,
	GENRES,
	genresFor,
	isPatternId,
	patternById,
	PATTERNS,
} from '@domain/accompaniment/patterns/pattern-library';
import { range } from '@domain/numbers';
import { barBeats, PARTS } from '@domain/song/song';
import { TIME_SIGS } from '@domain/theory/meter';

const { kick, snare, rim, clap, claves, hat, pedalHat, openHat, crash, ride, rideBell } =
	DRUM_NOTES;
const CYMBALS = [hat, pedalHat, openHat, crash, ride, rideBell];

const BANDS = TIME_SIGS.flatMap((timeSig) =>
	genresFor(timeSig).map((genre) => bandPatterns(genreBand(genre.id, timeSig))),
);

/** Every two patterns that could take each other's place. */
const RIVALS = PATTERNS.flatMap((a, index) =>
	PATTERNS.slice(index + 1)
		.filter((b) => a.part === b.part && a.timeSig === b.timeSig)
		.map((b) => [a, b]),
);

const idsWhere = (isWrong, patterns = PATTERNS) => patterns.filter(isWrong).map(({ id }) => id);
const rivalsWhere = (isWrong) =>
	RIVALS.filter(([a, b]) => isWrong(a, b)).map(([a, b]) => `${a.id} and ${b.id}`);

/** What starts when over two bars, leaving out how long, how hard and on which instrument. */
function notesOf(pattern, counts) {
	return range(0, (2 * barBeats(pattern)) / pattern.lengthBeats).flatMap((round) =>
		pattern.steps.filter(counts).map(({ beatOffset, kind, note, n, octave }) => {
			const tick = Math.round((round * pattern.lengthBeats + beatOffset) * GRID_TICKS_A_BEAT);
			return [tick, kind, note, n, octave].join();
		}),
	);
}

/** The share of their notes that only one of the two plays. */
function difference(a, b, counts = () => true) {
	const [ours, theirs] = [notesOf(a, counts), notesOf(b, counts)];
	return (
		1 - ours.filter((note) => theirs.includes(note)).length / new Set([...ours, ...theirs]).size
	);
}

const ticksInBeat = (pattern) =>
	pattern.steps.map(
		(step) => Math.round(step.beatOffset * GRID_TICKS_A_BEAT) % GRID_TICKS_A_BEAT,
	);
const playsAt = (pattern, ...places) =>
	places.some((place) => ticksInBeat(pattern).includes(Math.round(place * GRID_TICKS_A_BEAT)));

describe('the pattern library', () => {
	it('holds at least 216 patterns in at least 14 genres', () => {
		expect(PATTERNS.length).toBeGreaterThanOrEqual(216);
		expect(GENRES.length).toBeGreaterThanOrEqual(14);
		const wanted =
			'Ballad, Bossa nova, Hip-hop, Punk, Pop, Rock, Jazz swing, Blues shuffle, Funk, R&B, Reggae, Dance, Folk';
		expect(GENRES.map(({ name }) => name)).toEqual(expect.arrayContaining(wanted.split(', ')));
	});

	it.each(PARTS)(
		'has %s: three in 4/4 for every genre, eight in 3/4 and eight in 6/8',
		(part) => {
			expect(idsWhere(({ id }) => genrePatterns(id, part, '4/4').length < 3, GENRES)).toEqual(
				[],
			);
			for (const timeSig of ['3/4', '6/8']) {
				const offered = genresFor(timeSig).flatMap(({ id }) =>
					genrePatterns(id, part, timeSig),
				);
				expect(offered.length).toBeGreaterThanOrEqual(8);
			}
		},
	);

	it('offers every pattern, because its genre has a whole band in its time signature', () => {
		const isHidden = ({ genre, timeSig }) => !genresFor(timeSig).some(({ id }) => id === genre);
		expect(idsWhere(isHidden)).toEqual([]);
	});

	it('keeps every id that was ever released, since songs store them', () => {
		const file = 'test/fixtures/released-pattern-ids.txt';
		const released = readFileSync(file, 'utf8').trim().split(/\s+/);
		expect(released.length).toBeGreaterThanOrEqual(216);
		expect(released.filter((id) => !isPatternId(id))).toEqual([]);
	});

	it('gives each pattern its own id, and its own name among its rivals', () => {
		expect(idsWhere((pattern) => patternById(pattern.id) !== pattern)).toEqual([]);
		expect(rivalsWhere((a, b) => a.name === b.name)).toEqual([]);
	});
});

describe('patterns of one part and time signature', () => {
	it('never share their rhythm and notes', () => {
		expect(rivalsWhere((a, b) => difference(a, b) === 0)).toEqual([]);
	});

	it('differ within a genre in at least half of their notes', () => {
		expect(rivalsWhere((a, b) => a.genre === b.genre && difference(a, b) < 0.5)).toEqual([]);
	});

	it('differ within a genre in a third of their drums, leaving the cymbals aside', () => {
		const isDrum = (step) => step.kind === 'drum' && !CYMBALS.includes(step.note);
		const areClose = (a, b) => a.genre === b.genre && difference(a, b, isDrum) < 1 / 3;
		expect(rivalsWhere((a, b) => a.part === 'drums' && areClose(a, b))).toEqual([]);
	});
});

describe('every pattern', () => {
	it('lasts one bar or two, so that a preview plays all of it', () => {
		const barsOf = (pattern) => pattern.lengthBeats / barBeats(pattern);
		expect(idsWhere((pattern) => ![1, 2].includes(barsOf(pattern)))).toEqual([]);
	});

	it('is played on an instrument of its part', () => {
		const partOf = (id) => ({ kit: 'drums', bass: 'bass' })[id.split('_').at(-1)] ?? 'harmony';
		expect(idsWhere(({ instrument, part }) => partOf(instrument) !== part)).toEqual([]);
	});

	it('has accents, unless it only holds or repeats a few long notes', () => {
		const isFlat = ({ steps }) =>
			steps.length > 4 && steps.every((step) => step.velocity === steps[0].velocity);
		expect(idsWhere(isFlat)).toEqual([]);
	});

	it('that says it swings has swung offsets and no straight ones', () => {
		const swings = {
			eighths: (pattern) => playsAt(pattern, 2 / 3) && !playsAt(pattern, 1 / 2),
			sixteenths: (pattern) =>
				playsAt(pattern, 1 / 3, 5 / 6) && !playsAt(pattern, 1 / 4, 3 / 4),
		};
		expect(idsWhere((pattern) => pattern.swing && !swings[pattern.swing](pattern))).toEqual([]);
	});

	it('of bare roots and fifths is a power pattern, and no other is', () => {
		const isBare = ({ part, steps }) =>
			part === 'harmony' && steps.every(({ kind }) => kind === 'root' || kind === 'fifth');
		expect(idsWhere(isBare)).toEqual(idsWhere(({ power }) => power));
	});
});

describe("a genre's default band", () => {
	it('swings as one', () => {
		const outOfStep = BANDS.filter((band) => band.some(({ swing }) => swing !== band[0].swing));
		expect(outOfStep.flat().map(({ id }) => id)).toEqual([]);
	});

	it('plays power chords only in punk and rock', () => {
		const isMisplaced = (pattern) => pattern.power && !['punk', 'rock'].includes(pattern.genre);
		expect(idsWhere(isMisplaced, BANDS.flat())).toEqual([]);
	});

	it.each([
		['bossa-nova', 'the bossa clave', rim, [0, 1.5, 3, 5, 6.5]],
		['latin', 'the 2-3 son clave', claves, [0.5, 1, 2, 2.75, 3.5]],
		['swing', 'the swung ride', ride, [0, 1, 5 / 3, 2, 3, 11 / 3, 4, 5, 17 / 3, 6, 7, 23 / 3]],
		['reggae', 'the one drop', kick, [2, 6]],
		['dance', 'four on the floor', kick, range(0, 8)],
		['rock', 'the backbeat', snare, [1, 3, 5, 7]],
		['gospel', 'claps on 2 and 4', clap, [1, 3, 5, 7]],
	])('in %s plays %s', (genre, _, drum, beats) => {
		const { steps } = patternById(genreBand(genre, '4/4').drums);
		expect(steps.filter(({ note }) => note === drum).map((step) => step.beatOffset)).toEqual(
			beats,
		);
	});
});
