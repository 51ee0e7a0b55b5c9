import type { Pitch, PitchClass } from '../units';

export const MIDDLE_C: Pitch = 60;

/** `inOctave(0, 4)` is C4, which is middle C. */
export function inOctave(note: PitchClass, octave: number): Pitch {
	return 12 * (octave + 1) + note;
}

export function octaveOf(pitch: Pitch): number {
	return Math.floor(pitch / 12) - 1;
}
