import type { AudioContext } from 'react-native-audio-api';
import type { AudioEngine, Channel } from '@application/ports/audio-engine';
import type { Beats, Seconds } from '@domain/units';
import { loadAudioLibrary } from './audio-library';
import { createAudioSession, type AudioSession } from './audio-session';
import { createMasterBus, type MasterBus } from './master-bus';
import { SAMPLE_RATE, type SoundId } from './sample';
import { createSampleCache, type SampleCache } from './sample-cache';
import { createSampler, type Sampler } from './sampler';

/** Slow fades are cut to this, so that one chord does not blur into the next at a fast tempo. */
const LONGEST_FADE: Beats = 0.5;

interface Audio {
	readonly context: AudioContext;
	readonly session: AudioSession;
	readonly cache: SampleCache;
	readonly bus: MasterBus;
	readonly sampler: Sampler;
}

async function openAudio(onLost: () => void): Promise<Audio> {
	const library = await loadAudioLibrary();
	const context = new library.AudioContext({ sampleRate: SAMPLE_RATE });
	const bus = createMasterBus(context);
	return {
		context,
		session: createAudioSession(library.AudioManager, context, onLost),
		cache: createSampleCache(context),
		bus,
		sampler: createSampler(context, bus.input),
	};
}

/** Plays the bundled samples. It touches no audio until the first `load` or `activate`. */
export function createSampledEngine(): AudioEngine {
	const sounds = new Map<Channel, SoundId>([['metronome', 'click']]);
	const listeners: (() => void)[] = [];
	let opening: Promise<Audio> | null = null;
	let audio: Audio | null = null;
	let volume = 1;
	let longestFade: Seconds = Infinity;

	async function open(): Promise<Audio> {
		try {
			audio = await (opening ??= openAudio(interrupt));
			return audio;
		} catch (error) {
			opening = null;
			throw error;
		}
	}

	function deactivate(): void {
		audio?.sampler.stopAll();
		audio?.session.giveBack();
		audio?.cache.trim();
	}

	function interrupt(): void {
		listeners.forEach((listener) => listener());
		deactivate();
	}

	return {
		load: async (instruments) => (await open()).cache.load([...instruments, 'click']),
		activate: async () => (audio ?? (await open())).session.take(),
		deactivate,
		isReady(instruments) {
			if (!audio?.session.isHeld() || audio.context.state !== 'running') return false;
			return [...instruments, 'click' as const].every(audio.cache.samplesOf);
		},
		now: () => audio?.context.currentTime ?? 0,
		setInstrument(channel, instrument) {
			sounds.set(channel, instrument);
		},
		noteOn(channel, pitch, velocity, time) {
			const sound = sounds.get(channel);
			const samples = sound && audio?.cache.samplesOf(sound);
			// Voices made while the clock is stopped fill a queue that blocks a phone's JS thread.
			if (!samples || !audio?.session.isHeld()) return;
			audio.bus.setVolume(volume);
			audio.sampler.play({ channel, sound, pitch, velocity, time }, samples);
		},
		noteOff: (channel, pitch, time) =>
			audio?.sampler.release(channel, pitch, time, longestFade),
		setTempo(tempo) {
			longestFade = (LONGEST_FADE * 60) / tempo;
		},
		setVolume(next) {
			volume = next;
			// A silent node on a phone queues 64 changes and drops the rest, so the next note sets it.
			if (audio?.sampler.isSounding()) audio.bus.setVolume(volume);
		},
		withdrawFrom: (time) => audio?.sampler.withdrawFrom(time),
		stopAll: () => audio?.sampler.stopAll(),
		onInterruption(listener) {
			listeners.push(listener);
		},
	};
}
