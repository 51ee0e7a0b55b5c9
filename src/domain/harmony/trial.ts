import { chordAt } from '../song/blocks';
import { halves, setChord } from '../song/edits/chord-edits';
import { defaultBars } from '../song/range-choices';
import { separateOtherMelodies } from '../song/sections/separate';
import {
	allBars,
	barAt,
	type BarRange,
	type ChordEvent,
	type NewId,
	type Song,
	type Span,
} from '../song/song';
import { indexFrom } from '../song/spans';
import type { Chord } from '../theory/chord';
import type { Beats } from '../units';
import { withVariant, type Variant } from './versions/variant';
import { FIT_MY_MELODY, type VersionName } from './versions/versions';

/** One chord, or all those of some bars. */
export type TrialScope = 'chord' | 'bars';

export interface TriedVersion {
	readonly name: VersionName;
	readonly variant: Variant;
}

/** A change that is being tried by ear, and is not in the song yet. */
export interface Trial {
	readonly song: Song;
	readonly scope: TrialScope;
	/** Null in a song without chords. */
	readonly chord: ChordEvent | null;
	readonly secondHalf: boolean;
	readonly substitute: Chord | null;
	readonly bars: BarRange;
	readonly version: TriedVersion | null;
}

/** The chord at a beat, else the next one, else the last. */
export function nearestChord(song: Song, beat: Beats): ChordEvent | null {
	return (
		chordAt(song, beat) ??
		song.chords[indexFrom(song.chords, beat)] ??
		song.chords.at(-1) ??
		null
	);
}

/** A tune without chords opens on the whole song, which is where it can be given some. */
export function firstTrial(song: Song, beat: Beats): Trial {
	const chord = nearestChord(song, beat);
	return {
		song,
		scope: chord ? 'chord' : 'bars',
		chord,
		secondHalf: false,
		substitute: null,
		bars: chord ? defaultBars(song, barAt(song, beat)) : allBars(song),
		version: null,
	};
}

/** The chord before (-1) or after (1) this one, across any rests. */
export function chordBeside(song: Song, chord: ChordEvent, direction: -1 | 1): ChordEvent | null {
	return song.chords[indexFrom(song.chords, chord.startBeat) + direction] ?? null;
}

/** The part of a chord that a substitute takes. */
export function substituteSpan(song: Song, chord: ChordEvent, secondHalf: boolean): Span {
	return (secondHalf && halves(song, chord)?.[1]) || chord;
}

export function hasChange({ substitute, version }: Trial): boolean {
	return substitute !== null || version !== null;
}

/** The song with the tried change in it. */
export function triedSong(
	{ song, chord, secondHalf, substitute, version }: Trial,
	newId: NewId,
): Song {
	if (chord && substitute)
		return setChord(song, substituteSpan(song, chord, secondHalf), substitute, newId);
	if (!version) return song;
	const changed = withVariant(song, version.variant, newId);
	return version.name === FIT_MY_MELODY ? separateOtherMelodies(song, changed, newId) : changed;
}
