import type { Beats } from '../units';

export const TIME_SIGS = ['4/4', '3/4', '6/8'] as const;
export type TimeSig = (typeof TIME_SIGS)[number];

export interface Meter {
	readonly barBeats: Beats;
	/** What a foot taps: a quarter note, or a dotted quarter in 6/8. */
	readonly pulseBeats: Beats;
	/** The accented places in a bar. */
	readonly strongBeats: readonly Beats[];
}

export const METERS: Readonly<Record<TimeSig, Meter>> = {
	'4/4': { barBeats: 4, pulseBeats: 1, strongBeats: [0, 2] },
	'3/4': { barBeats: 3, pulseBeats: 1, strongBeats: [0] },
	'6/8': { barBeats: 3, pulseBeats: 1.5, strongBeats: [0, 1.5] },
};

export function pulsesInBar(timeSig: TimeSig): number {
	return METERS[timeSig].barBeats / METERS[timeSig].pulseBeats;
}

/** Which pulse of its bar a beat falls in, counted from 0. */
export function pulseAt(timeSig: TimeSig, beat: Beats): number {
	const { barBeats, pulseBeats } = METERS[timeSig];
	return Math.floor((beat % barBeats) / pulseBeats);
}
