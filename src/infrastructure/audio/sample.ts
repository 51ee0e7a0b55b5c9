import type { Channel } from '@application/ports/audio-engine';
import type { InstrumentId } from '@domain/accompaniment/instrument';
import type { Pitch, Seconds } from '@domain/units';

/** A phone plays a sample at most four times as fast, which is 24 semitones. */
const MAX_STRETCH = 18;

export type SoundId = InstrumentId | 'click';

export interface SampledNote {
	readonly channel: Channel;
	readonly sound: SoundId;
	readonly pitch: Pitch;
	readonly velocity: number;
	readonly time: Seconds;
}

export interface Sample {
	/** An asset number on a phone, a URL on the web. */
	readonly file: number | string;
	readonly pitch: Pitch;
	/** Brings the recording to the loudness that the whole bank shares. */
	readonly gain: number;
	/** How sharp the recording is. */
	readonly cents?: number;
	/** A sustained sample loops from here to its end. */
	readonly loopStart?: Seconds;
}

export interface TunedSample<S extends Sample> {
	readonly sample: S;
	readonly rate: number;
}

/** The nearest of some rising samples. A pitch out of their reach sounds in the nearest octave. */
export function chooseSample<S extends Sample>(
	samples: readonly S[],
	pitch: Pitch,
): TunedSample<S> {
	let target = pitch;
	while (target < samples[0].pitch - MAX_STRETCH) target += 12;
	while (target > samples[samples.length - 1].pitch + MAX_STRETCH) target -= 12;
	const sample = samples.reduce((best, each) =>
		Math.abs(each.pitch - target) <= Math.abs(best.pitch - target) ? each : best,
	);
	const semitones = target - sample.pitch - (sample.cents ?? 0) / 100;
	return { sample, rate: 2 ** (semitones / 12) };
}
