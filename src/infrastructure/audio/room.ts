import type { AudioNode } from 'react-native-audio-api';
import type { Seconds } from '@domain/units';
import type { AudioGraph } from './audio-host';
import { createDirection, createJunction } from './junction';

/** Primes, so that no two echoes favour the same pitches. They come from each side in turn. */
const ECHO_MS = [13, 19, 29, 41, 53, 71, 89, 113, 139, 173];
/** The room is silent this long after its last note: the last echo, and time for it to settle. */
export const ROOM_TAIL: Seconds = 0.2;
const FIRST_ECHO_GAIN = 0.18;
const DECAY_AN_ECHO = 0.8;
/** Walls take the treble. */
const BRIGHTEST_HZ = 4000;

/** A small room, as a few echoes: a convolver misses blocks on a phone, and feedback is silent there. */
export function createRoom(graph: AudioGraph, output: AudioNode): AudioNode {
	const walls = [1, -1].map((pan) => createDirection(graph, output, pan));
	const echoes = ECHO_MS.map((milliseconds, index) => {
		const delay = graph.context.createDelay(ROOM_TAIL);
		delay.delayTime.value = milliseconds / 1000;
		delay.connect(walls[index % 2]);
		// Each side's echoes alternate in sign, or the low notes would boom.
		const sign = index % 4 < 2 ? 1 : -1;
		return createJunction(graph, [delay], sign * FIRST_ECHO_GAIN * DECAY_AN_ECHO ** index);
	});
	const damping = graph.context.createBiquadFilter();
	damping.frequency.value = BRIGHTEST_HZ;
	damping.connect(createJunction(graph, echoes));
	return createJunction(graph, [damping]);
}
