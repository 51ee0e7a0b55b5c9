import { modulo } from '@domain/numbers';
import type { Pitch, Semitones } from '@domain/units';

export const WHITE_STEPS: readonly Semitones[] = [0, 2, 4, 5, 7, 9, 11];

export function isBlackKey(pitch: Pitch): boolean {
	return !WHITE_STEPS.includes(modulo(pitch, 12));
}
