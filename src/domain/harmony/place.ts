import { neighbours } from '../song/blocks';
import { keyOf, type ChordEvent, type Song } from '../song/song';
import type { Chord } from '../theory/chord';
import type { Key } from '../theory/key';
import type { PitchClass } from '../units';
import { exposedNotes } from './melody-fit';

/** A chord, and all around it that bears on what could stand there instead. */
export interface Place {
	readonly key: Key;
	readonly chord: Chord;
	readonly previous: Chord | null;
	readonly next: Chord | null;
	/** The long and accented melody notes over the chord. */
	readonly melody: readonly PitchClass[];
}

export function placeOf(song: Song, chord: ChordEvent): Place {
	return {
		key: keyOf(song),
		chord,
		...neighbours(song, chord),
		melody: exposedNotes(song, chord),
	};
}
