import { textMatcher } from '../search-text';
import { sameChord, type Chord } from '../theory/chord';
import type { Song } from './song';

const OPENING_CHORDS = 4;

export const SONG_PROBLEMS = ['damaged', 'newer', 'unreadable'] as const;
export type SongProblem = (typeof SONG_PROBLEMS)[number];

/** All that the Song List shows of a song. */
export interface SongSummary extends Pick<
	Song,
	'id' | 'title' | 'updatedAt' | 'keyRoot' | 'scaleType' | 'tempo'
> {
	readonly openingChords: readonly Chord[];
	readonly problem: null;
}

/** A stored song that cannot be opened. */
export interface ProblemSong extends Pick<Song, 'id' | 'title' | 'updatedAt'> {
	readonly problem: SongProblem;
}

export type LibraryEntry = SongSummary | ProblemSong;

function openingChordsOf(song: Song): Chord[] {
	const opening: Chord[] = [];
	for (const { root, quality, bass } of song.chords) {
		const chord = { root, quality, bass };
		const last = opening.at(-1);
		if (!last || !sameChord(last, chord)) opening.push(chord);
		if (opening.length === OPENING_CHORDS) break;
	}
	return opening;
}

export function summarise(song: Song): SongSummary {
	const { id, title, updatedAt, keyRoot, scaleType, tempo } = song;
	const openingChords = openingChordsOf(song);
	return { id, title, updatedAt, keyRoot, scaleType, tempo, openingChords, problem: null };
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

export function searchByTitle(
	entries: readonly LibraryEntry[],
	query: string,
): readonly LibraryEntry[] {
	if (query === '') return entries;
	const matches = textMatcher(query);
	return entries.filter(({ title }) => matches(title));
}
