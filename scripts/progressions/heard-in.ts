// The "heard in" table: a line for each progression and song. It is committed, so that the library
// builds without the corpus.
import { join } from 'node:path';
import type { Progression } from '@domain/song/progressions/progression';
import type { CorpusSong } from '../corpus/read-corpus';
import { creditOf } from './credits';
import { readLines } from './read-lines';
import { timesPlayed } from './times-played';

export const HEARD_IN_FILE = join(__dirname, 'heard-in.tsv');

/** Once could be chance. */
const MIN_TIMES_PLAYED = 2;

/** Each progression's songs, those that play it most often first. */
export function heardInTable(
	progressions: readonly Progression[],
	songs: readonly CorpusSong[],
): string {
	const counts = songs.map((song) => ({
		...creditOf(song),
		times: timesPlayed(song, progressions),
	}));
	const linesById = progressions.map(({ id }, index) =>
		counts
			.filter(({ times }) => times[index] >= MIN_TIMES_PLAYED)
			.sort((a, b) => b.times[index] - a.times[index])
			.map(({ title, artist }) => `${id}\t${title}\t${artist}\n`),
	);
	return [...new Set(linesById.sort().flat())].join('');
}

/** The titles in best-known.txt, a model's choice, come first and in that order. */
export function withHeardIn(progressions: readonly Progression[]): Progression[] {
	const byFame = readLines('best-known.txt').reverse();
	const rows = readLines('heard-in.tsv')
		.map((line) => line.split('\t'))
		.sort(([, a], [, b]) => byFame.indexOf(b) - byFame.indexOf(a));
	return progressions.map((progression) => ({
		...progression,
		heardIn: rows
			.filter(([id]) => id === progression.id)
			.map(([, title, artist]) => ({ title, artist })),
	}));
}
