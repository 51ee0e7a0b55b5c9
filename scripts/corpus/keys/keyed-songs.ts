// The corpus's songs, each with the key that its transcriber gave it.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { askedChord, askedKey } from '@/dev/probe-format';
import { memoise } from '@domain/memoise';
import type { Key } from '@domain/theory/key';
import type { Music } from '@domain/theory/key-guess/key-signs';
import { nearestQuality } from '@domain/theory/nearest-quality';
import { readCorpusSong } from '../read-corpus';

export interface KeyedMusic extends Required<Music> {
	readonly key: Key;
}

const qualityNear = memoise(
	(intervals: readonly number[]) => nearestQuality(intervals).name,
	String,
);
const chordNamed = memoise((symbol: string) => askedChord(symbol, askedKey('C')));

function linesOf<Line>(file: string): Line[] {
	return readFileSync(file, 'utf8')
		.trim()
		.split('\n')
		.map((line) => JSON.parse(line));
}

/** Later tonics are left out of each file, so that a song which changes key is heard to. */
export function readHits(folder: string): KeyedMusic[] {
	const songs = readdirSync(folder)
		.sort()
		.map((file) =>
			readCorpusSong(
				readFileSync(join(folder, file), 'utf8').replace(/# tonic(?<=# tonic[^]+).*/g, ''),
			),
		);
	return [...new Map(songs.map((song) => [song.artist + song.title, song])).values()].map(
		({ mode, bars }) => ({
			key: { root: 0, scale: mode },
			notes: [],
			chords: bars.flatMap(({ chords }) =>
				chords.flatMap((chord) =>
					chord
						? {
								...chord,
								quality: qualityNear(chord.intervals),
								lengthBeats: 4 / chords.length,
							}
						: [],
				),
			),
		}),
	);
}

export function readStandards(file: string): KeyedMusic[] {
	type Line = { key: string; chords: [number, number | null, number[], number | null][] };
	return linesOf<Line>(file).map(({ key, chords }) => ({
		key: askedKey(key),
		notes: [],
		chords: chords.flatMap(([lengthBeats, root, intervals, bass]) =>
			root === null ? [] : { root, quality: qualityNear(intervals), bass, lengthBeats },
		),
	}));
}

export function readTunes(file: string): KeyedMusic[] {
	type Line = { key: string; melody: number[][]; chords: [number, number, string][] };
	return linesOf<Line>(file).map(({ key, melody, chords }) => ({
		key: askedKey(key),
		notes: melody.map(([, lengthBeats, pitch]) => ({ pitch, lengthBeats })),
		chords: chords.map(([, lengthBeats, symbol]) => ({ ...chordNamed(symbol), lengthBeats })),
	}));
}
