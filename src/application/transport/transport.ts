import { createStore, type StoreApi } from 'zustand/vanilla';
import { arrange, instrumentsOf } from '@domain/accompaniment/arrange';
import type { Settings } from '@domain/settings';
import type { Levels, Song } from '@domain/song/song';
import type { Beats, Seconds } from '@domain/units';
import type { AudioEngine } from '../ports/audio-engine';
import type { Device } from '../ports/device';
import { createAudioOutput, type AudioOutput } from './audio-output';
import type { EndReason, PlayRequest } from './play-request';
import { createRun, type Run } from './run';
import type { Source } from './source';
import { createStartLead } from './start-lead';

export interface TransportState {
	/** Who is playing, or waiting for instruments to load. */
	readonly source: Source | null;
	readonly loading: boolean;
	readonly audioFailed: boolean;
}

/** Plays one song value at a time. Starting another replaces it. */
export interface Transport {
	readonly store: StoreApi<TransportState>;
	readonly output: AudioOutput;
	/** The first notes start before this returns, if the engine is ready. */
	play(request: PlayRequest): void;
	/** Goes on from the same place with another value of the song. */
	update(song: Song): void;
	/** Replaces the request's `levels`, without a break. */
	setLevels(levels: Partial<Levels>): void;
	/** Given a source, stops only that one. */
	stop(source?: Source): void;
	/** True also while its instruments load. */
	isPlaying(source: Source): boolean;
	/** The beat heard now. Cheap enough for every frame. */
	position(): Beats | null;
	/** The beats played by `ago` seconds back, through every wrap; negative in a count-in. */
	elapsed(ago?: Seconds): Beats | null;
	/** Loads a song's instruments ahead of Play and of the first key. */
	prepare(song: Song): void;
	/** Call it as a finger lands, so that a sound can start as it lifts. Other apps play on. */
	warmUp(): void;
	/** Schedules further ahead for a while. Call it just before a heavy screen change. */
	topUp(): void;
}

interface TransportNeeds {
	readonly engine: AudioEngine;
	readonly device: Pick<Device, 'keepAwake' | 'onBackground' | 'startTicking'>;
	readonly settings: { readonly store: StoreApi<Settings> };
}

export function createTransport({ engine, device, settings }: TransportNeeds): Transport {
	const store = createStore<TransportState>(() => ({
		source: null,
		loading: false,
		audioFailed: false,
	}));
	const output = createAudioOutput(engine, () => store.setState({ audioFailed: true }));
	const startLead = createStartLead();
	let current: Run | null = null;

	function end(reason: EndReason): void {
		current?.close(reason);
		current = null;
		store.setState({ source: null, loading: false });
	}

	function play(request: PlayRequest): void {
		const { source, metronome = false } = request;
		current?.close('stopped');
		const run = createRun(request, {
			engine,
			output,
			device,
			startLead,
			metronomeOn: () => metronome && settings.store.getState().metronome,
			onSounding: () => store.setState({ source, loading: false, audioFailed: false }),
			onOver: end,
		});
		current = run;
		run.start();
		if (!run.isSounding()) store.setState({ source, loading: true });
	}

	function interrupt(): void {
		// Live keys and the tail of a finished song sound without a run.
		if (!current?.isSounding()) engine.stopAll();
		end('interrupted');
		output.sleep();
	}

	engine.onInterruption(interrupt);
	device.onBackground(interrupt);
	engine.setVolume(settings.store.getState().volume);
	settings.store.subscribe(({ volume }, before) => {
		if (volume !== before.volume) engine.setVolume(volume);
	});
	store.subscribe(({ source }, before) => {
		if ((source === null) !== (before.source === null)) device.keepAwake(source !== null);
	});

	return {
		store,
		output,
		play,
		update: (song) => current?.update(song),
		setLevels: (levels) => current?.setLevels(levels),
		isPlaying: (source) => store.getState().source === source,
		stop: (source) => {
			if (source === undefined || source === current?.source) end('stopped');
		},
		position: () => current?.position() ?? null,
		elapsed: (ago = 0) => current?.elapsed(ago) ?? null,
		prepare: async (song) => {
			await output.keep('open song', [...instrumentsOf(song), song.melodyInstrument]);
			// Voices the chords now, or the first touch would wait for it.
			arrange(song, 0, 1);
		},
		warmUp: output.warmUp,
		topUp: () => current?.topUp(),
	};
}
