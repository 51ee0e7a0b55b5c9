import type * as AudioLibrary from 'react-native-audio-api';
import { SAMPLE_RATE } from '@domain/audio/waveform';

/** The live context, and its starting and stopping. */
export interface AudioClock {
	context(): AudioLibrary.AudioContext;
	start(): Promise<void>;
	stop(): Promise<void>;
	isRunning(): boolean;
}

export function createAudioClock({ AudioContext }: typeof AudioLibrary): AudioClock {
	const open = (): AudioLibrary.AudioContext => new AudioContext({ sampleRate: SAMPLE_RATE });
	let context = open();
	let started = false;

	return {
		context: () => context,
		async start() {
			const tried = context;
			try {
				await tried.resume();
			} catch {
				// Android never reopens a stream that failed to start. Only a new context recovers.
				if (context === tried) {
					void tried.close();
					context = open();
				}
				await context.resume();
			}
			started = true;
		},
		stop() {
			started = false;
			return context.suspend();
		},
		isRunning: () => started && context.state === 'running',
	};
}
