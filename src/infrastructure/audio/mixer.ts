import type { AudioNode, GainNode } from 'react-native-audio-api';
import { gainOf, SAMPLE_RATE } from '@domain/audio/waveform';
import { LEVEL_DECIBELS } from '@domain/song/levels';
import type { Levels } from '@domain/song/song';
import type { Seconds } from '@domain/units';
import type { AudioGraph } from './audio-host';
import { createDirection, createJunction } from './junction';
import { placementOf, PLACEMENTS, type Placement } from './placement';
import { createRoom } from './room';
import type { SampledNote } from './sample';

const LEVEL_RAMP: Seconds = 0.02;
const SILENT_FRAMES = 128;

/** Gives each note its track's level, its place between the speakers and its share of the room. */
interface Mixer {
	inputFor(note: SampledNote): AudioNode;
	setLevels(levels: Levels): void;
	/** Lets its nodes be freed. */
	close(): void;
}

function levelGain({ track }: Placement, levels: Levels): number {
	return track ? gainOf(LEVEL_DECIBELS[levels[track]]) : 1;
}

/** All of it is linear, so notes that are rendered apart add up to what they are together. */
export function createMixer(
	graph: AudioGraph,
	output: AudioNode,
	firstLevels: Levels,
	placements: Iterable<Placement> = Object.values(PLACEMENTS),
): Mixer {
	const { context } = graph;
	let levels = firstLevels;

	// A phone skips a node with no live input, which would lose level changes and cut echoes dead.
	const silence = context.createBufferSource();
	silence.buffer = context.createBuffer(1, SILENT_FRAMES, SAMPLE_RATE);
	silence.loop = true;

	const room = createRoom(graph, output);
	const faders = new Map<Placement, GainNode>();
	for (const placement of placements) {
		const direct = createDirection(graph, output, placement.pan);
		const outputs = placement.inRoom ? [direct, room] : [direct];
		const fader = createJunction(graph, outputs, levelGain(placement, levels));
		silence.connect(fader);
		faders.set(placement, fader);
	}
	silence.start();

	return {
		inputFor: (note) => faders.get(placementOf(note)) as GainNode,
		setLevels(next) {
			for (const [placement, { gain }] of faders) {
				const [from, to] = [levels, next].map((each) => levelGain(placement, each));
				if (from === to) continue;
				const now = context.currentTime;
				gain.cancelScheduledValues(now);
				gain.setValueAtTime(from, now);
				gain.linearRampToValueAtTime(to, now + LEVEL_RAMP);
			}
			levels = next;
		},
		close: () => silence.stop(),
	};
}
