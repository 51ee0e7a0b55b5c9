// The corpus's songs, each with the key that its transcriber gave it.
import { askedKey } from '@/dev/probe-format';
import { memoise } from '@domain/memoise';
import type { Key } from '@domain/theory/key';
import type { KeyEvidence } from '@domain/theory/key-guess/key-signs';
import { nearestQuality } from '@domain/theory/nearest-quality';
import { readJsonLines } from '../json-lines';
import type { JazzChart } from '../lessons';
import { readCorpus, readCorpusSong } from '../read-corpus';
import { chordNamed, type LeadSheet } from '../tunes/read-tunes';

export interface KeyedMusic extends Required<KeyEvidence> {
	readonly key: Key;
}

const qualityNear = memoise(
	(intervals: readonly number[]) => nearestQuality(intervals).name,
	String,
);

const LATER_TONICS = /# tonic(?<=# tonic[^]+).*/g;

/** Later tonics are left out of each file, so that a song which changes key keeps its real chords. */
export function readHits(folder: string): KeyedMusic[] {
	return readCorpus(folder, (text) => readCorpusSong(text.replace(LATER_TONICS, ''))).map(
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
	return readJsonLines<JazzChart>(file).map(({ key, chords }) => ({
		key: askedKey(key),
		notes: [],
		chords: chords.flatMap(([lengthBeats, root, intervals, bass]) =>
			root === null ? [] : { root, quality: qualityNear(intervals), bass, lengthBeats },
		),
	}));
}

export function readTunes(file: string): KeyedMusic[] {
	return readJsonLines<LeadSheet>(file).map(({ key, melody, chords }) => ({
		key: askedKey(key),
		notes: melody.map(([, lengthBeats, pitch]) => ({ pitch, lengthBeats })),
		chords: chords.map(([, lengthBeats, symbol]) => ({ ...chordNamed(symbol), lengthBeats })),
	}));
}
