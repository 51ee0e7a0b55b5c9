import { chordAt } from '../song/blocks';
import { halves, replaceChords, setChord } from '../song/edits/chord-edits';
import { loopSpan } from '../song/loop';
import { songSpan, type ChordEvent, type NewId, type Song, type Span } from '../song/song';
import { indexFrom } from '../song/spans';
import type { Beats } from '../units';
import type { Substitute } from './substitutes';
import type { SongVersion } from './versions/versions';

export type Scope = 'chord' | 'song' | 'loop';

/** A change that is being tried by ear, and is not in the song yet. */
export interface Trial {
	readonly song: Song;
	readonly scope: Scope;
	readonly chord: ChordEvent;
	/** What is tried for one chord. */
	readonly substitute: Substitute | null;
	/** Wished for; it holds only where `secondHalfOf` allows it. */
	readonly secondHalf: boolean;
	/** What is tried for the song or its loop. */
	readonly version: SongVersion | null;
}

/** The chord at a beat, else the next one, else the last. Null in a song without chords. */
export function nearestChord(song: Song, beat: Beats): ChordEvent | null {
	return (
		chordAt(song, beat) ??
		song.chords[indexFrom(song.chords, beat)] ??
		song.chords.at(-1) ??
		null
	);
}

/** The chord before (-1) or after (1) this one, across any rests. */
export function chordBeside(song: Song, chord: ChordEvent, direction: -1 | 1): ChordEvent | null {
	return song.chords[indexFrom(song.chords, chord.startBeat) + direction] ?? null;
}

/** Null unless the substitute leads to the next chord and the block is long enough to share. */
export function secondHalfOf({ song, chord, substitute }: Trial): Span | null {
	return (substitute?.leadsOn && halves(song, chord)?.[1]) || null;
}

/** The part of the song that the trial would change. */
export function trialSpan(trial: Trial): Span {
	const { song, scope, chord, secondHalf } = trial;
	return scope === 'chord'
		? (secondHalf && secondHalfOf(trial)) || chord
		: versionSpan(song, scope);
}

export function versionSpan(song: Song, scope: Scope): Span {
	return scope === 'loop' ? loopSpan(song) : songSpan(song);
}

export function hasChange({ substitute, version }: Trial): boolean {
	return substitute !== null || version !== null;
}

/** The song with the tried change in it. */
export function triedSong(trial: Trial, newId: NewId): Song {
	const { song, substitute, version } = trial;
	if (version) return replaceChords(song, version.changes);
	return substitute ? setChord(song, trialSpan(trial), substitute.chord, newId) : song;
}
