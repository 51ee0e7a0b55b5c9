import type { AudioEngine, Channel } from '@application/ports/audio-engine';
import type { InstrumentId } from '@domain/accompaniment/instrument';
import { NORMAL_LEVELS } from '@domain/song/song';
import type { Beats, Bpm, Pitch, Seconds } from '@domain/units';

interface HeardNote {
	readonly channel: Channel;
	readonly instrument: InstrumentId | undefined;
	readonly pitch: Pitch;
	readonly velocity: number;
	readonly time: Seconds;
	/** When the engine was told of it. */
	readonly sentAt: Seconds;
	/** Counted from the first `setTempo` after a silence, straight through any loop. */
	readonly beat: Beats;
	offTime: Seconds | null;
	offBeat: Beats | null;
}

interface TempoMark {
	readonly tempo: Bpm;
	readonly time: Seconds;
	readonly beat: Beats;
}

export type StandInEngine = ReturnType<typeof createStandInEngine>;

/** Records what it is told and never sounds. Its clock moves only when a test advances it. */
export function createStandInEngine() {
	const instruments = new Map<Channel, InstrumentId>();
	const interruptionListeners: (() => void)[] = [];
	let held: HeardNote[] = [];
	let wanted: readonly InstrumentId[] = [];
	let loadsHeld: Promise<void> | null = null;
	let clock = 0;

	const state = {
		/** Notes that have sounded or will; withdrawn ones are taken out. */
		notes: [] as HeardNote[],
		tempos: [] as TempoMark[],
		/** Note-offs that found no held note. */
		strayOffs: 0,
		stopAlls: 0,
		loaded: [] as readonly InstrumentId[],
		warm: false,
		active: false,
		levels: NORMAL_LEVELS,
		volume: 1,
		/** Set it to make loading and activating fail, as where the audio module is missing. */
		broken: false,
	};

	function beatAt(time: Seconds): Beats {
		const mark =
			state.tempos.findLast((candidate) => candidate.time <= time) ?? state.tempos[0];
		if (!mark) return 0;
		return mark.beat + ((time - mark.time) * mark.tempo) / 60;
	}

	const stamp = (time: Seconds): Beats => Math.round(beatAt(time) * 1e6) / 1e6;

	function release(note: HeardNote, time: Seconds): void {
		note.offTime = time;
		note.offBeat = stamp(time);
		held = held.filter((other) => other !== note);
	}

	function keepOnly(kept: (note: HeardNote) => boolean): void {
		state.notes = state.notes.filter(kept);
		held = held.filter(kept);
	}

	const engine: AudioEngine = {
		load: async (ids) => {
			wanted = ids;
			state.loaded = state.loaded.filter((id) => ids.includes(id));
			await loadsHeld;
			if (state.broken) throw new Error('There is no audio.');
			state.loaded = wanted;
		},
		warmUp: () => {
			state.warm = true;
		},
		activate: async () => {
			if (!state.warm && !state.active) await Promise.resolve();
			if (state.broken) throw new Error('There is no audio.');
			state.active = true;
		},
		deactivate: () => {
			state.warm = state.active = false;
		},
		isReady: (ids) => state.active && ids.every((id) => state.loaded.includes(id)),
		now: () => clock,
		setInstrument: (channel, instrument) => void instruments.set(channel, instrument),
		noteOn: (channel, pitch, velocity, time) => {
			const instrument = instruments.get(channel);
			if (!engine.isReady(instrument ? [instrument] : [])) {
				throw new Error(`The ${channel} channel is not ready to play ${instrument}.`);
			}
			const note = { channel, instrument, pitch, velocity, time, sentAt: clock };
			const heard = { ...note, beat: stamp(time), offTime: null, offBeat: null };
			state.notes.push(heard);
			if (channel !== 'metronome') held.push(heard);
		},
		noteOff: (channel, pitch, time) => {
			const note = held.find((other) => other.channel === channel && other.pitch === pitch);
			if (note) release(note, time);
			else state.strayOffs++;
		},
		damp: () => {},
		setTempo: (tempo, time) => {
			const beat = beatAt(time);
			state.tempos = state.tempos.filter((mark) => mark.time < time);
			if (state.tempos.at(-1)?.tempo !== tempo) state.tempos.push({ tempo, time, beat });
		},
		setVolume: (volume) => {
			state.volume = volume;
		},
		setLevels: (levels) => {
			state.levels = levels;
		},
		withdrawFrom: (time) => {
			keepOnly((note) => note.channel === 'live' || note.time < time);
			const heldAgain = state.notes.filter(
				(note) => note.channel !== 'live' && note.offTime !== null && note.offTime > time,
			);
			for (const note of heldAgain) note.offTime = note.offBeat = null;
			held = [...heldAgain, ...held];
		},
		stopAll: () => {
			state.stopAlls++;
			keepOnly((note) => note.time <= clock);
			for (const note of state.notes) {
				if (note.offTime === null || note.offTime > clock) release(note, clock);
			}
			state.tempos = [];
		},
		onInterruption: (listener) => void interruptionListeners.push(listener),
	};

	return Object.assign(state, engine, {
		advance: (seconds: Seconds) => {
			clock += seconds;
		},
		/** A call comes in. */
		interrupt: () => interruptionListeners.forEach((listener) => listener()),
		/** Loading stays unfinished until the returned function is called. */
		holdLoads: () => {
			let finish = () => {};
			loadsHeld = new Promise((resolve) => (finish = resolve));
			return finish;
		},
		notesOn: (channel: Channel) => state.notes.filter((note) => note.channel === channel),
		/** The notes that have had no note-off. */
		heldNotes: () => held,
	});
}
