import { createEnergyMeter } from './loudness';
import { frames, framesOf, peak, type Stereo } from './waveform';

/** Sound is measured, and its gain is set, a slice at a time. */
export const SLICE_FRAMES = frames(0.005);

/** How loud each slice of a sound is: all that is kept of it to choose its level. */
export interface Contour {
	readonly peaks: readonly number[];
	readonly powers: readonly number[];
}

interface ContourMeter extends Contour {
	/** Takes the sound's next whole slices. */
	measure(audio: Stereo): void;
}

export function createContourMeter(): ContourMeter {
	const peaks: number[] = [];
	const powers: number[] = [];
	const [leftEnergy, rightEnergy] = [createEnergyMeter(), createEnergyMeter()];
	return {
		peaks,
		powers,
		measure(audio) {
			for (let from = 0; from < audio[0].length; from += SLICE_FRAMES) {
				const [left, right] = framesOf(audio, from, from + SLICE_FRAMES);
				peaks.push(Math.max(peak(left), peak(right)));
				powers.push((leftEnergy(left) + rightEnergy(right)) / (2 * SLICE_FRAMES));
			}
		},
	};
}
