import { Note } from 'tonal';
import { modulo } from '../../numbers';
import type { Pitch } from '../../units';
import type { Key } from '../key';
import { noteName } from './spelling';

/** A note with its octave, as the key spells it: 70 in F major is "Bb4". */
export function pitchName(pitch: Pitch, key: Key): string {
	return Note.enharmonic(Note.fromMidi(pitch), noteName(modulo(pitch, 12), key));
}
