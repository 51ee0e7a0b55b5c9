import {
	createEnergyMeter,
	gatedLoudness,
	HOP_FRAMES,
	HOPS_A_WINDOW,
	toLufs,
	windowPowers,
} from '@domain/audio/loudness';
import { frames } from '@domain/audio/waveform';
import { mean, range } from '@domain/numbers';

function hopPowers(audio: Float32Array, hopFrames: number): number[] {
	const energyOf = createEnergyMeter();
	return range(0, Math.max(HOPS_A_WINDOW, Math.floor(audio.length / hopFrames))).map(
		(hop) => energyOf(audio.subarray(hop * hopFrames, (hop + 1) * hopFrames)) / hopFrames,
	);
}

/** Gated loudness in LUFS, of mono or of left and right; minus infinity for silence. */
export function loudness(...channels: Float32Array[]): number {
	const powers = channels.map((audio) => hopPowers(audio, HOP_FRAMES));
	return gatedLoudness(powers[0].map((_, hop) => mean(powers.map((channel) => channel[hop]))));
}

/** The loudest quarter second in LUFS, which is how loud a note that dies away seems. */
export function strikeLoudness(audio: Float32Array): number {
	return toLufs(Math.max(...windowPowers(hopPowers(audio, frames(0.25) / HOPS_A_WINDOW))));
}
