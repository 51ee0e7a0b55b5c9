import { memoiseWeakly } from '../memoise';
import { modulo, range } from '../numbers';
import { chordPitchClasses } from '../theory/chord';
import { FIFTH_DEGREE } from '../theory/degree';
import { inScale, scaleSteps } from '../theory/key';
import { pitchName } from '../theory/naming/pitch-name';
import type { Beats, Pitch } from '../units';
import { HIGHEST_MELODY_PITCH, LOWEST_MELODY_PITCH } from './edits/melody-edits';
import { keyOf, spanOfBars, type BarRange, type ChordEvent, type Song, type Span } from './song';
import { chordsIn, indexFrom, notesIn } from './spans';

/** A first tune lies in the octave above a tonic from this A3 up. */
const LOWEST_TONIC: Pitch = 57;

const notesOf = memoiseWeakly((chord: ChordEvent) => chordPitchClasses(chord));

/** From the top down: the keyboard's range, and as far as a change of key has taken the tune past it. */
export function allRows({ notes }: Pick<Song, 'notes'>): Pitch[] {
	const pitches = notes.map(({ pitch }) => pitch);
	const lowest = Math.min(LOWEST_MELODY_PITCH, ...pitches);
	return range(lowest, Math.max(HIGHEST_MELODY_PITCH, ...pitches) + 1).reverse();
}

/** The scale's notes and any others that the melody or the chords hold, in every octave. */
export function noteRows(song: Song): Pitch[] {
	const used = new Set(song.chords.flatMap(notesOf));
	for (const { pitch } of song.notes) used.add(pitch % 12);
	return allRows(song).filter((pitch) => used.has(pitch % 12) || inScale(pitch, keyOf(song)));
}

/** Spells a pitch with a chord of the span that holds it, or else as the rest of the song does. */
export function pitchNameIn(song: Song, span: Span, pitch: Pitch): string {
	const key = keyOf(song);
	const holds = (chord: ChordEvent): boolean => notesOf(chord).includes(pitch % 12);
	const own = chordsIn(song, span).find(holds);
	return pitchName(pitch, key, own ?? (inScale(pitch, key) ? null : song.chords.find(holds)));
}

/** Where the tune lies at a beat: its next note, or its last. Before it has any, the key's fifth. */
export function pitchNear({ notes, keyRoot, scaleType }: Song, beat: Beats): Pitch {
	const near = notes[indexFrom(notes, beat)] ?? notes.at(-1);
	return (
		near?.pitch ??
		LOWEST_TONIC + modulo(keyRoot - LOWEST_TONIC, 12) + scaleSteps(scaleType)[FIFTH_DEGREE]
	);
}

/** The pitches to show with some bars: their notes', or else where the tune lies around them. */
export function pitchesIn(song: Song, bars: BarRange): Pitch[] {
	const span = spanOfBars(song, bars);
	const pitches = notesIn(song, span).map(({ pitch }) => pitch);
	return pitches.length > 0 ? pitches : [pitchNear(song, span.startBeat)];
}
