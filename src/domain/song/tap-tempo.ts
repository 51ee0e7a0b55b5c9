import { METERS, type TimeSig } from '../theory/meter';
import type { Bpm, Timestamp } from '../units';

/** Two may be a slip of the finger. */
const FEWEST_TAPS = 3;
const MOST_TAPS = 9;
/** A little over the slowest pulse, in milliseconds. */
const LONGEST_GAP = 2500;
/** A gap this many times longer or shorter than the others is a slip, a pause or a new idea. */
const BREAK = 1.45;

const meanGap = (taps: readonly Timestamp[]): number =>
	(taps[taps.length - 1] - taps[0]) / (taps.length - 1);

/** The steady run of taps that ends with this one. */
export function withTap(taps: readonly Timestamp[], now: Timestamp): Timestamp[] {
	const gap = now - (taps.at(-1) ?? -Infinity);
	if (gap <= 0 || gap > LONGEST_GAP) return [now];
	const breaks = taps.length > 1 && Math.max(gap / meanGap(taps), meanGap(taps) / gap) > BREAK;
	return [...taps, now].slice(breaks ? -2 : -MOST_TAPS);
}

/** Taps are pulses, so in 6/8 two make a bar. Null until there are enough. */
export function tappedTempo(taps: readonly Timestamp[], timeSig: TimeSig): Bpm | null {
	return taps.length < FEWEST_TAPS ? null : (60_000 * METERS[timeSig].pulseBeats) / meanGap(taps);
}
