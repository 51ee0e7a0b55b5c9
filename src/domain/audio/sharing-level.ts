import { clamp } from '../numbers';
import { SLICE_FRAMES, type Contour } from './contour';
import { gatedLoudness, HOP_FRAMES } from './loudness';
import { gainOf } from './waveform';

const TARGET_LUFS = -16;
/** A file may be this quiet, where more would mean turning its peaks down. */
const LEAST_LUFS = -17.2;
const NEAR_ENOUGH_LU = 0.3;
/** Leaves room under -1 dBFS for the peaks that a player finds between samples. */
const CEILING = gainOf(-1.7);
/** The most that the gain falls in a slice before a peak, and rises in one after it. */
const ATTACK = gainOf(6);
const RELEASE = gainOf(2);
const MOST_TRIES = 20;
const SLICES_A_HOP = HOP_FRAMES / SLICE_FRAMES;

/** The gain at each edge of each slice. It runs straight from one to the next. */
export type Gains = Float32Array;

/** A steady gain, but for a dip around each peak that would pass the ceiling. */
function limited({ peaks }: Contour, gain: number): Gains {
	const gains = new Float32Array(peaks.length + 1).fill(gain);
	for (let slice = 0; slice < peaks.length; slice++) {
		const most = CEILING / peaks[slice];
		if (gains[slice] > most) gains[slice] = most;
		gains[slice + 1] = Math.min(gain, most, gains[slice] * RELEASE);
	}
	for (let slice = peaks.length - 1; slice >= 0; slice--)
		gains[slice] = Math.min(gains[slice], gains[slice + 1] * ATTACK);
	return gains;
}

function loudnessWith({ powers }: Contour, gains: Gains): number {
	const hops = new Array<number>(Math.ceil(powers.length / SLICES_A_HOP)).fill(0);
	for (let slice = 0; slice < powers.length; slice++) {
		const power = powers[slice] * gains[slice] * gains[slice + 1];
		hops[Math.floor(slice / SLICES_A_HOP)] += power / SLICES_A_HOP;
	}
	return gatedLoudness(hops);
}

/**
 * Tries for the gains that make a sound as loud as other shared music, and the last try stands.
 * Turning peaks down takes loudness away, so drums alone need several.
 */
export function* sharingGains(contour: Contour): Generator<Gains> {
	const highest = contour.peaks.reduce((most, each) => Math.max(most, each), 0);
	let gain = highest > 0 ? CEILING / highest : 1;
	for (let tries = 0; tries < MOST_TRIES; tries++) {
		const gains = limited(contour, gain);
		yield gains;
		const loudness = loudnessWith(contour, gains);
		const lacking = clamp(loudness, LEAST_LUFS, TARGET_LUFS) - loudness;
		if (highest === 0 || Math.abs(lacking) < NEAR_ENOUGH_LU) return;
		gain *= gainOf(lacking);
	}
}
