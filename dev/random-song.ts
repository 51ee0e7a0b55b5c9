import { millisecondsInMinute } from 'date-fns/constants';
import { genreBand, genresFor } from '@domain/accompaniment/patterns/pattern-library';
import { range } from '@domain/numbers';
import { createSong, type SongDraft } from '@domain/song/create-song';
import { barBeats, keyOf, songBeats, type Song } from '@domain/song/song';
import type { ChartEntry } from '@domain/theory/chord';
import { diatonicChords } from '@domain/theory/diatonic';
import { SCALE_TYPES, scaleSteps, type Key } from '@domain/theory/key';
import { MIDDLE_C } from '@domain/theory/octave';
import type { Beats } from '@domain/units';
import { seededRandom, type SeededRandom } from './seeded-random';
import { withTake, type PlainNote } from './with-take';

const FIRST_EDIT = Date.UTC(2025, 0, 1);

const SIXTEENTH: Beats = 0.25;

interface RandomSongOptions extends Partial<Omit<SongDraft, 'chart'>> {
	readonly seed: number;
	readonly bars: number;
	readonly notes?: number;
}

/** One bar in four holds two chords. */
function randomChart(key: Key, bars: number, beats: Beats, random: SeededRandom): ChartEntry[] {
	const chords = diatonicChords(key);
	return range(0, bars).flatMap(() => {
		const count = random.pick([1, 1, 1, 2]);
		return range(0, count).map(() => ({ chord: random.pick(chords), beats: beats / count }));
	});
}

/** Evenly spread, on the sixteenth grid while there is room on it. */
function randomMelody(song: Song, count: number, random: SeededRandom): PlainNote[] {
	const spacing = songBeats(song) / count;
	const grid = Math.min(SIXTEENTH, 2 ** Math.floor(Math.log2(spacing)));
	const startOf = (index: number): Beats => Math.floor((index * spacing) / grid) * grid;
	return range(0, count).map((index) => ({
		startBeat: startOf(index),
		lengthBeats: Math.min(startOf(index + 1) - startOf(index), random.pick([0.5, 1, 2])),
		pitch: MIDDLE_C + song.keyRoot + random.pick(scaleSteps(song.scaleType)),
		velocity: 80 + random.below(30),
	}));
}

/** The same song for the same options, with exactly that many bars and melody notes. */
export function randomSong({ seed, bars, notes = 0, ...given }: RandomSongOptions): Song {
	const random = seededRandom(seed);
	const timeSig = given.timeSig ?? '4/4';
	const draft: SongDraft = {
		title: `Song ${seed}`,
		keyRoot: random.below(12),
		scaleType: random.pick(SCALE_TYPES),
		tempo: 70 + random.below(90),
		timeSig,
		band: genreBand(random.pick(genresFor(timeSig)).id, timeSig),
		...given,
	};
	const chart = randomChart(keyOf(draft), bars, barBeats(draft), random);
	const song = createSong(
		{ ...draft, chart },
		random.newId,
		FIRST_EDIT + seed * millisecondsInMinute,
	);
	return withTake(song, randomMelody(song, notes, random), random.newId);
}
