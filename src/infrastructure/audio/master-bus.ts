import type { AudioContext, AudioNode } from 'react-native-audio-api';

/** A wave shaper reads inputs from -1 to 1, so the mix goes in this many times smaller. */
const HEADROOM = 4;
/** The mix passes unchanged up to here (-2 dBFS), then bends toward the ceiling. */
const KNEE = 0.8;
const CEILING = 0.99;
/** Odd, so that silence falls on a point and stays silence. */
const CURVE_POINTS = 1025;

export interface MasterBus {
	readonly input: AudioNode;
	setVolume(volume: number): void;
}

function softClip(value: number): number {
	const over = Math.abs(value) - KNEE;
	const room = CEILING - KNEE;
	return over <= 0 ? value : Math.sign(value) * (KNEE + room * Math.tanh(over / room));
}

/**
 * The volume, then a soft clipper for a fistful of keys over a loud band, as there is no compressor.
 * It is one chain, because on a phone a node with two outputs mixes wrongly.
 */
export function createMasterBus(context: AudioContext): MasterBus {
	const input = context.createGain();
	const clipper = context.createWaveShaper();
	clipper.curve = new Float32Array(CURVE_POINTS).map((_, index) =>
		softClip(HEADROOM * ((2 * index) / (CURVE_POINTS - 1) - 1)),
	);
	input.connect(clipper);
	clipper.connect(context.destination);
	let applied: number | null = null;

	return {
		input,
		setVolume(volume) {
			// Squared, so that the slider feels even to the ear.
			if (volume !== applied) input.gain.value = volume ** 2 / HEADROOM;
			applied = volume;
		},
	};
}
