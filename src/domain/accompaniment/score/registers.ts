import { modulo } from '../../numbers';
import { bassOf, type Chord } from '../../theory/chord';
import { inOctave } from '../../theory/octave';
import type { Pitch } from '../../units';

export interface Register {
	readonly lowest: Pitch;
	readonly highest: Pitch;
}

/** E1 to G4. */
export const BASS_REGISTER: Register = { lowest: 28, highest: 67 };

/** C2 to C7. */
export const HARMONY_REGISTER: Register = { lowest: 36, highest: 96 };

const BASS_OCTAVE = 2;

/** The chord's root or slash note, in the bass's home octave. */
export function bassPitch(chord: Chord): Pitch {
	return inOctave(bassOf(chord), BASS_OCTAVE);
}

/** A note in whichever octave is nearest to a pitch. */
export function nearestTo(pitch: Pitch, note: Pitch): Pitch {
	return pitch + modulo(note - pitch + 6, 12) - 6;
}

/** Moves a pitch by as few octaves as bring it into the register. */
export function foldInto({ lowest, highest }: Register, pitch: Pitch): Pitch {
	if (pitch < lowest) return pitch + 12 * Math.ceil((lowest - pitch) / 12);
	if (pitch > highest) return pitch - 12 * Math.ceil((pitch - highest) / 12);
	return pitch;
}
