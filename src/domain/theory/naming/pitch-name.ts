import * as Note from '@tonaljs/note';
import { memoise } from '../../memoise';
import type { Pitch } from '../../units';
import type { Chord } from '../chord';
import type { Key } from '../key';
import { noteFits } from '../note-fit';
import { spokenNote } from './speech';

const withOctave = memoise((pitch: Pitch) =>
	memoise((name: string) => Note.enharmonic(Note.fromMidi(pitch), name)),
);

/** A note with its octave, as its chord or else the key spells it: 68 over E7 in C is "G#4". */
export function pitchName(pitch: Pitch, key: Key, chord: Chord | null = null): string {
	return withOctave(pitch)(noteFits(chord, key)[pitch % 12].name);
}

/** "G#4" is "G sharp 4". */
export function spokenPitch(name: string): string {
	return name.replace(/^[A-G][#b]*/, (note) => `${spokenNote(note)} `);
}
