import type { AudioEngine, Channel } from '@application/ports/audio-engine';
import { NORMAL_LEVELS } from '@domain/song/song';
import type { AudioHost } from './audio-host';
import type { SoundId } from './sample';
import { createSampleCache } from './sample-cache';
import { createSoundPath, type SoundPath } from './sound-path';

/** Plays the bundled samples on the host's graph. */
export function createSampledEngine(host: AudioHost): AudioEngine {
	const cache = createSampleCache(host.decode);
	const sounds = new Map<Channel, SoundId>([['metronome', 'click']]);
	const listeners: (() => void)[] = [];
	const mix = { volume: 1, levels: NORMAL_LEVELS };
	let tempo = 0;
	/** Only while the clock runs: nodes made on a stopped one fill a queue that blocks a phone. */
	let path: SoundPath | null = null;

	const now = (): number => path?.now() ?? 0;

	function connect(): void {
		const graph = host.runningGraph();
		if (graph && graph.context !== path?.context) path = createSoundPath(graph, mix, now());
	}

	function deactivate(): void {
		path?.abandon();
		path = null;
		host.giveBack();
	}

	host.onLost(() => {
		listeners.forEach((listener) => listener());
		deactivate();
	});

	return {
		load: (instruments) => cache.load([...instruments, 'click']),
		// A failure is reported by the `activate` that follows, if one does.
		warmUp: () => void host.warmUp().then(connect, () => undefined),
		activate() {
			const taking = host.take();
			connect();
			return taking.then(connect);
		},
		deactivate,
		isReady: (instruments) =>
			host.isHeld() &&
			path !== null &&
			path.context === host.runningGraph()?.context &&
			[...instruments, 'click' as const].every(cache.samplesOf),
		now,
		setInstrument(channel, instrument) {
			sounds.set(channel, instrument);
		},
		noteOn(channel, pitch, velocity, time) {
			const sound = sounds.get(channel);
			const samples = sound && cache.samplesOf(sound);
			if (samples) path?.sampler.play({ channel, sound, pitch, velocity, time }, samples);
		},
		noteOff: (channel, pitch, time, fade) =>
			path?.sampler.release(channel, pitch, time, tempo, fade),
		damp: (channel, pitch, time) => path?.sampler.damp(channel, pitch, time),
		setTempo(next) {
			tempo = next;
		},
		setVolume(volume) {
			mix.volume = volume;
			path?.setVolume(volume);
		},
		setLevels(levels) {
			mix.levels = levels;
			path?.setLevels(levels);
		},
		withdrawFrom: (time) => path?.sampler.withdrawFrom(time),
		stopAll: () => path?.sampler.stopAll(),
		onInterruption(listener) {
			listeners.push(listener);
		},
	};
}
