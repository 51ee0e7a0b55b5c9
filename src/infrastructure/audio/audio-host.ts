import type { AudioBuffer, BaseAudioContext, GainNode } from 'react-native-audio-api';
import type { Stereo } from '@domain/audio/waveform';
import type { Sample } from './sample';

/** A context, live or offline, and the one kind of node that it cannot make with options. */
export interface AudioGraph {
	readonly context: BaseAudioContext;
	readonly GainNode: typeof GainNode;
}

/** What the engine is given: somewhere to play, and the audio focus that goes with it. */
export interface AudioHost {
	/** Rejects where there is no audio. The buffer suits every graph. */
	decode(file: Sample['file']): Promise<AudioBuffer>;
	/**
	 * Renders what `build` plays on a context of its own, unheard and as fast as it can. What `build`
	 * returns frees the voices' samples, and is called only when they have ended.
	 */
	renderOffline(frameCount: number, build: (graph: AudioGraph) => () => void): Promise<Stereo>;
	/** Starts the clock, where that leaves other apps playing. */
	warmUp(): Promise<void>;
	/** Takes the audio from other apps and starts the clock. After a warm-up it holds at once. */
	take(): Promise<void>;
	/** Stops the clock and lets other apps play. */
	giveBack(): void;
	isHeld(): boolean;
	/** Null unless the clock runs. It may be another one after a `take`. */
	runningGraph(): AudioGraph | null;
	/** A call or another app took the audio, or the headphones came out. */
	onLost(listener: () => void): void;
}
