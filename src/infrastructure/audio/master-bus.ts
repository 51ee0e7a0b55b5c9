import type { AudioNode, BaseAudioContext } from 'react-native-audio-api';

/** Panning takes 3 dB from a centred part. This gives back two, and leaves one for Loud. */
const FULL_GAIN = 1.26;
/** A wave shaper reads inputs from -1 to 1, so the mix goes in this many times smaller. */
const HEADROOM = 4;
/** The mix passes unchanged up to here (-3 dBFS), then bends toward the ceiling (-0.6). */
export const KNEE = 0.7;
const CEILING = 0.93;
/** Odd, so that silence falls on a point and stays silence. */
const CURVE_POINTS = 1025;

interface MasterBus {
	readonly input: AudioNode;
	setVolume(volume: number): void;
}

function softClip(value: number): number {
	const over = Math.abs(value) - KNEE;
	const room = CEILING - KNEE;
	return over <= 0 ? value : Math.sign(value) * (KNEE + room * Math.tanh(over / room));
}

/** The volume, then a soft clipper for a fistful of keys over a loud band: there is no compressor. */
export function createMasterBus(context: BaseAudioContext, firstVolume: number): MasterBus {
	const input = context.createGain();
	const clipper = context.createWaveShaper();
	clipper.curve = new Float32Array(CURVE_POINTS).map((_, index) =>
		softClip(HEADROOM * ((2 * index) / (CURVE_POINTS - 1) - 1)),
	);
	input.connect(clipper);
	clipper.connect(context.destination);

	function setVolume(volume: number): void {
		// Squared, so that the slider feels even to the ear.
		input.gain.value = (FULL_GAIN * volume ** 2) / HEADROOM;
	}

	setVolume(firstVolume);
	return { input, setVolume };
}
