import type { Levels } from '@domain/song/song';
import type { Seconds } from '@domain/units';
import type { AudioGraph } from './audio-host';
import { createMasterBus } from './master-bus';
import { createMixer } from './mixer';
import { createSampler, type Sampler } from './sampler';
import { startVoice } from './voice';

/** Everything between a note and the output, on one running context. */
export interface SoundPath {
	readonly context: AudioGraph['context'];
	readonly sampler: Sampler;
	now(): Seconds;
	setVolume(volume: number): void;
	setLevels(levels: Levels): void;
	/** The clock can then stop at once: what is left in the room will never be heard. */
	abandon(): void;
}

/** Its time goes on from `startTime`, so a song keeps its place when the context is replaced. */
export function createSoundPath(
	graph: AudioGraph,
	mix: { readonly volume: number; readonly levels: Levels },
	startTime: Seconds,
): SoundPath {
	const { context } = graph;
	const origin = Math.max(0, startTime - context.currentTime);
	const now = (): Seconds => origin + context.currentTime;
	const master = createMasterBus(context, mix.volume);
	const mixer = createMixer(graph, master.input, mix.levels);
	const sampler = createSampler(now, (note, strike) =>
		startVoice({ context, origin, output: mixer.inputFor(note) }, strike),
	);

	return {
		context,
		sampler,
		now,
		setVolume: master.setVolume,
		setLevels: mixer.setLevels,
		abandon() {
			master.setVolume(0);
			sampler.stopAll();
			mixer.close();
		},
	};
}
