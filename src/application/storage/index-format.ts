import { z } from 'zod/v3';
import {
	SONG_PROBLEMS,
	type LibraryEntry,
	type SongProblem,
	type SongSummary,
} from '@domain/song/library-entry';
import { MAX_TEMPO, MIN_TEMPO } from '@domain/song/song';
import { SCALE_TYPES, type ScaleType } from '@domain/theory/key';
import { isQuality } from '@domain/theory/quality';
import type { Bpm, PitchClass, Timestamp } from '@domain/units';
import { parseObject } from './json';
import { integer, oneOf, orNull, pitchClass, rows, table, text, timestamp } from './table';
import { upgradeIndex } from './upgrade-index';

const INDEX_FORMAT = 2;

type ChordRow = [root: PitchClass, quality: string, bass: PitchClass | null];
type SummaryRow = [
	id: string,
	title: string,
	updatedAt: Timestamp,
	keyRoot: PitchClass,
	scaleType: ScaleType,
	tempo: Bpm,
	mainChords: ChordRow[],
	progressionName: string | null,
];
type ProblemRow = [id: string, title: string, updatedAt: Timestamp, problem: SongProblem];

const knownQuality = (value: unknown): value is string => text(value) && isQuality(value);

const storedIndex = z.object({
	format: z.literal(INDEX_FORMAT),
	songs: table<SummaryRow>(
		text,
		text,
		timestamp,
		pitchClass,
		oneOf(SCALE_TYPES),
		integer(MIN_TEMPO, MAX_TEMPO),
		rows<ChordRow>(pitchClass, knownQuality, orNull(pitchClass)),
		orNull(text),
	),
	problems: table<ProblemRow>(text, text, timestamp, oneOf(SONG_PROBLEMS)),
});

function packSummary(summary: SongSummary): SummaryRow {
	const { id, title, updatedAt, keyRoot, scaleType, tempo, mainChords, progressionName } =
		summary;
	const chords = mainChords.map(({ root, quality, bass }): ChordRow => [root, quality, bass]);
	return [id, title, updatedAt, keyRoot, scaleType, tempo, chords, progressionName];
}

function unpackSummary(row: SummaryRow): SongSummary {
	const [id, title, updatedAt, keyRoot, scaleType, tempo, chords, progressionName] = row;
	const mainChords = chords.map(([root, quality, bass]) => ({ root, quality, bass }));
	return {
		id,
		title,
		updatedAt,
		keyRoot,
		scaleType,
		tempo,
		mainChords,
		progressionName,
		problem: null,
	};
}

export function encodeIndex(entries: readonly LibraryEntry[]): string {
	const index: z.infer<typeof storedIndex> = { format: INDEX_FORMAT, songs: [], problems: [] };
	for (const entry of entries) {
		if (entry.problem === null) index.songs.push(packSummary(entry));
		else index.problems.push([entry.id, entry.title, entry.updatedAt, entry.problem]);
	}
	return JSON.stringify(index);
}

/** A missing or damaged index reads as an empty one, and is then rebuilt from the songs. */
export function decodeIndex(json: string | null): LibraryEntry[] {
	const { success, data } = storedIndex.safeParse(upgradeIndex(parseObject(json)));
	if (!success) return [];
	return [
		...data.songs.map(unpackSummary),
		...data.problems.map(([id, title, updatedAt, problem]) => ({
			id,
			title,
			updatedAt,
			problem,
		})),
	];
}
