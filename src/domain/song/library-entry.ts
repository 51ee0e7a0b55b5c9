import { textMatcher } from '../search-text';
import type { Chord } from '../theory/chord';
import { chordSymbol } from '../theory/naming/spelling';
import { mainChords } from './main-chords';
import { sourceProgression } from './progressions/source-progression';
import { keyOf, type Song } from './song';
import { isUntitled } from './title';

export const SONG_PROBLEMS = ['damaged', 'newer', 'unreadable'] as const;
export type SongProblem = (typeof SONG_PROBLEMS)[number];

/** All that the Song List shows of a song. */
export interface SongSummary extends Pick<
	Song,
	'id' | 'title' | 'updatedAt' | 'keyRoot' | 'scaleType' | 'tempo'
> {
	readonly mainChords: readonly Chord[];
	/** Only for an untitled song on a famous progression. */
	readonly progressionName: string | null;
	readonly problem: null;
}

/** A stored song that cannot be opened. */
export interface ProblemSong extends Pick<Song, 'id' | 'title' | 'updatedAt'> {
	readonly problem: SongProblem;
}

export type LibraryEntry = SongSummary | ProblemSong;

export function summarise(song: Song): SongSummary {
	const { id, title, updatedAt, keyRoot, scaleType, tempo } = song;
	const source = isUntitled(title) ? sourceProgression(song) : null;
	const music = { mainChords: mainChords(song), progressionName: source?.name ?? null };
	return { id, title, updatedAt, keyRoot, scaleType, tempo, ...music, problem: null };
}

/** What tells untitled songs apart: "Doo-wop", or "C G Am F". Empty for a song with a title. */
export function describeUntitled(entry: LibraryEntry): string {
	if (entry.problem !== null || !isUntitled(entry.title)) return '';
	return (
		entry.progressionName ??
		entry.mainChords.map((chord) => chordSymbol(chord, keyOf(entry))).join(' · ')
	);
}

/** Adds or replaces entries, and orders them with the last edited first. */
export function withEntries(
	entries: readonly LibraryEntry[],
	changed: readonly LibraryEntry[],
): LibraryEntry[] {
	const changedIds = new Set(changed.map(({ id }) => id));
	return [...changed, ...entries.filter(({ id }) => !changedIds.has(id))].sort(
		(a, b) => b.updatedAt - a.updatedAt || (a.id < b.id ? 1 : -1),
	);
}

/** Finds by title, and an untitled song by its progression too. */
export function searchEntries(
	entries: readonly LibraryEntry[],
	query: string,
): readonly LibraryEntry[] {
	if (query === '') return entries;
	const matches = textMatcher(query);
	return entries.filter((entry) => matches(`${entry.title} ${describeUntitled(entry)}`));
}
