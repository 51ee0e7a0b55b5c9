import { createStore, type StoreApi } from 'zustand/vanilla';
import { arrange, instrumentsOf } from '@domain/accompaniment/arrange';
import type { InstrumentId } from '@domain/accompaniment/instrument';
import type { Settings } from '@domain/settings';
import type { Levels, Song } from '@domain/song/song';
import type { Beats, Seconds } from '@domain/units';
import type { AudioEngine } from '../ports/audio-engine';
import type { Device } from '../ports/device';
import { createAudioOutput, type AudioOutput } from './audio-output';
import { createScheduler, type Passage, type Scheduler } from './scheduler';
import type { Source } from './source';

/** A new screen is drawn in several stalls, spread over about this long. */
const REDRAW: Seconds = 2;

export type Ending = 'finished' | 'stopped' | 'interrupted';

export interface PlayRequest extends Passage {
	readonly source: Source;
	/** In place of the song's own, for the tracks that are named. */
	readonly levels?: Partial<Levels>;
	/** Clicks when the metronome setting is on. Auditions leave it out. */
	readonly metronome?: boolean;
	/** Called however it ends, while its position can still be read. It must not play or stop. */
	readonly onEnd?: (ending: Ending) => void;
}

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

interface Run {
	readonly request: PlayRequest;
	readonly cleanUps: (() => void)[];
	/** The latest value, which may be waiting for its instruments. */
	song: Song;
	levels: Partial<Levels>;
	/** Those of the value that is sounding. */
	instruments: readonly InstrumentId[];
	scheduler: Scheduler | null;
	topUpUntil: Seconds;
}

function levelsOf(run: Run): Levels {
	return { ...run.song.levels, ...run.levels };
}

export function createTransport({ engine, device, settings }: TransportNeeds): Transport {
	const store = createStore<TransportState>(() => ({
		source: null,
		loading: false,
		audioFailed: false,
	}));
	const output = createAudioOutput(engine, () => store.setState({ audioFailed: true }));
	let current: Run | null = null;

	function close(ending: Ending): void {
		if (!current) return;
		const run = current;
		// What finishes by itself is left to ring out.
		if (ending !== 'finished' && run.scheduler) engine.stopAll();
		run.request.onEnd?.(ending);
		current = null;
		for (const cleanUp of run.cleanUps) cleanUp();
	}

	function end(ending: Ending): void {
		close(ending);
		store.setState({ source: null, loading: false });
	}

	function begin(run: Run): void {
		const metronomeOn = (): boolean =>
			!!run.request.metronome && settings.store.getState().metronome;
		const passage = { ...run.request, song: run.song };
		const scheduler = createScheduler(engine, passage, levelsOf(run), metronomeOn);
		run.scheduler = scheduler;
		run.cleanUps.push(
			device.startTicking(() => {
				if (engine.now() < run.topUpUntil) scheduler.topUp();
				else scheduler.tick();
				if (scheduler.hasFinished()) end('finished');
			}),
		);
		store.setState({ source: run.request.source, loading: false, audioFailed: false });
	}

	/** Sounds the run's latest song as soon as it can. Until then the last one plays on. */
	function sound(run: Run): void {
		const { song } = run;
		const instruments = instrumentsOf(song);
		void output.keep('playing', [...run.instruments, ...instruments]);
		output.wake(instruments, (working) => {
			if (current !== run || run.song !== song) return;
			if (!working) return end('stopped');
			engine.setLevels(levelsOf(run));
			if (run.scheduler) run.scheduler.update(song, levelsOf(run));
			else begin(run);
			run.instruments = instruments;
		});
	}

	function interrupt(): void {
		// Live keys and the tail of a finished passage sound without a run.
		if (!current?.scheduler) engine.stopAll();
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
		play: (request) => {
			close('stopped');
			const run: Run = {
				request,
				song: request.song,
				levels: request.levels ?? {},
				instruments: [],
				scheduler: null,
				topUpUntil: 0,
				cleanUps: [output.hold()],
			};
			current = run;
			sound(run);
			if (!run.scheduler) store.setState({ source: request.source, loading: true });
		},
		update: (song) => {
			if (!current || current.song === song) return;
			current.song = song;
			sound(current);
		},
		setLevels: (levels) => {
			if (!current) return;
			current.levels = levels;
			sound(current);
		},
		isPlaying: (source) => store.getState().source === source,
		stop: (source) => {
			if (source === undefined || source === current?.request.source) end('stopped');
		},
		position: () =>
			current && (current.scheduler?.beatAt(engine.now()) ?? current.request.fromBeat ?? 0),
		elapsed: (ago = 0) => current?.scheduler?.elapsedAt(engine.now() - ago) ?? null,
		prepare: async (song) => {
			await output.keep('open song', [...instrumentsOf(song), song.melodyInstrument]);
			// Voices the chords now, or the first touch would wait for it.
			arrange(song, 0, 1);
		},
		warmUp: output.warmUp,
		topUp: () => {
			if (!current?.scheduler) return;
			current.topUpUntil = engine.now() + REDRAW;
			current.scheduler.topUp();
		},
	};
}
