import { instrumentsOf } from '@domain/accompaniment/arrange';
import type { InstrumentId } from '@domain/accompaniment/instrument';
import type { Levels, Song } from '@domain/song/song';
import type { Beats, Seconds } from '@domain/units';
import type { AudioEngine } from '../ports/audio-engine';
import type { Device } from '../ports/device';
import type { AudioOutput } from './audio-output';
import type { EndReason, PlayRequest } from './play-request';
import { createScheduler, type Scheduler } from './scheduler';
import type { Source } from './source';
import type { StartLead } from './start-lead';

/** A new screen is drawn in several stalls, spread over about this long. */
const REDRAW: Seconds = 2;

/** The life of one request: it waits for its instruments, then ticks until it is closed. */
export interface Run {
	readonly source: Source;
	start(): void;
	isSounding(): boolean;
	update(song: Song): void;
	setLevels(levels: Partial<Levels>): void;
	position(): Beats;
	elapsed(ago: Seconds): Beats | null;
	topUp(): void;
	close(reason: EndReason): void;
}

interface RunNeeds {
	readonly engine: AudioEngine;
	readonly output: AudioOutput;
	readonly device: Pick<Device, 'startTicking'>;
	readonly metronomeOn: () => boolean;
	readonly startLead: StartLead;
	readonly onSounding: () => void;
	/** It has finished, or audio has failed, and it must be closed. */
	readonly onOver: (reason: EndReason) => void;
}

export function createRun(request: PlayRequest, needs: RunNeeds): Run {
	const { engine, output, device, metronomeOn, startLead, onSounding, onOver } = needs;
	const cleanUps = [output.hold()];
	/** The latest value, which may be waiting for its instruments. */
	let latest = request.song;
	let askedLevels = request.levels;
	let soundingInstruments: readonly InstrumentId[] = [];
	let scheduler: Scheduler | null = null;
	let topUpUntil: Seconds = 0;
	let isClosed = false;

	function begin(song: Song, levels: Levels): void {
		const range = { ...request, song, lead: startLead(request.source, song) };
		const begun = createScheduler(engine, range, levels, metronomeOn);
		scheduler = begun;
		cleanUps.push(
			device.startTicking(() => {
				if (engine.now() < topUpUntil) begun.topUp();
				else begun.tick();
				if (begun.hasFinished()) onOver('finished');
			}),
		);
		onSounding();
	}

	/** Sounds the latest song as soon as it can. Until then the last one plays on. */
	function sound(): void {
		const song = latest;
		const instruments = instrumentsOf(song);
		void output.keep('playing', [...soundingInstruments, ...instruments]);
		output.wake(instruments, (working) => {
			if (isClosed || latest !== song) return;
			if (!working) return onOver('stopped');
			const levels = { ...song.levels, ...askedLevels };
			engine.setLevels(levels);
			if (scheduler) scheduler.update(song, levels);
			else begin(song, levels);
			soundingInstruments = instruments;
		});
	}

	return {
		source: request.source,
		start: sound,
		isSounding: () => scheduler !== null,
		update: (song) => {
			if (song === latest) return;
			latest = song;
			sound();
		},
		setLevels: (levels) => {
			askedLevels = levels;
			sound();
		},
		position: () => scheduler?.beatAt(engine.now()) ?? request.fromBeat ?? 0,
		elapsed: (ago) => scheduler?.elapsedAt(engine.now() - ago) ?? null,
		topUp: () => {
			if (!scheduler) return;
			topUpUntil = engine.now() + REDRAW;
			scheduler.topUp();
		},
		close: (reason) => {
			isClosed = true;
			// What finishes by itself is left to ring out.
			if (reason !== 'finished' && scheduler) engine.stopAll();
			request.onEnd?.(reason);
			for (const cleanUp of cleanUps) cleanUp();
		},
	};
}
