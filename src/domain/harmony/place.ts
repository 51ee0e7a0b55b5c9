import { neighbours } from '../song/blocks';
import { endOf, keyOf, type ChordEvent, type Song, type Span } from '../song/song';
import { indexFrom } from '../song/spans';
import { withoutRepeats, type Chord } from '../theory/chord';
import type { Key } from '../theory/key';
import type { PitchClass } from '../units';
import { exposedInRepeats } from './melody-fit';
import { positionOf, type Position } from './position';
import { jazzInBand } from './style';

/** How far the song's own habits count, which also makes a long song cost no more. */
export const MEMORY_CHORDS = 48;

/** What has led up to some point of a song. */
export interface LeadUp {
	readonly key: Key;
	/** The chords so far, each held chord once. */
	readonly before: readonly Chord[];
	readonly position: Position;
	/** From 0 for a pop band to 1 for a jazz band. */
	readonly jazzInBand: number;
}

/** A chord, and all around it that bears on what could stand there instead. */
export interface Place extends LeadUp {
	readonly chord: Chord;
	readonly previous: Chord | null;
	readonly next: Chord | null;
	/** The chords from the next one on. */
	readonly after: readonly Chord[];
	/** The long and accented melody notes over the chord. */
	readonly melody: readonly PitchClass[];
}

export function leadUpTo(song: Song, span: Span, position: Position): LeadUp {
	const end = indexFrom(song.chords, span.startBeat);
	return {
		key: keyOf(song),
		before: withoutRepeats(song.chords.slice(Math.max(0, end - MEMORY_CHORDS), end)),
		position,
		jazzInBand: jazzInBand(song, span.startBeat),
	};
}

/** Only the melody over `part` of the chord counts. */
export function placeOf(song: Song, chord: ChordEvent, part: Span = chord): Place {
	const start = indexFrom(song.chords, endOf(chord));
	return {
		...leadUpTo(song, chord, positionOf(song, chord)),
		...neighbours(song, chord),
		chord,
		after: withoutRepeats(song.chords.slice(start, start + MEMORY_CHORDS)),
		melody: exposedInRepeats(song, part),
	};
}
