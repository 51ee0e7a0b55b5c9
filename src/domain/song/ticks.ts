import type { Beats } from '../units';

/** The finest time that a song keeps, which is also the MIDI file's. */
export const TICKS_A_BEAT = 480;

export function ticksOf(beat: Beats): number {
	return Math.round(beat * TICKS_A_BEAT);
}

/** Thirds of a beat drift when added up; snapped, two ways to the same moment compare equal. */
export function snapToTick(beat: Beats): Beats {
	return ticksOf(beat) / TICKS_A_BEAT;
}
