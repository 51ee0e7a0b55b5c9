import type { InstrumentId } from '@domain/accompaniment/instrument';
import type { Stereo } from '@domain/audio/waveform';
import type { Levels, Track } from '@domain/song/song';
import type { Bpm, Pitch, Seconds } from '@domain/units';

export type Channel = Track | 'live' | 'metronome';

/** The metronome channel needs no instrument: it always has these two sounds. */
export const CLICK_PITCH = { downbeat: 76, pulse: 77 } as const;

/** Takes notes at times on its own clock. */
export interface NotePlayer {
	now(): Seconds;
	/** Chooses the loaded instrument that the channel's later `noteOn` calls play. */
	setInstrument(channel: Channel, instrument: InstrumentId): void;
	noteOn(channel: Channel, pitch: Pitch, velocity: number, time: Seconds): void;
	/**
	 * Ends the channel's oldest held note of this pitch, with its instrument's own fade unless one is
	 * given. Drums and clicks ring out regardless.
	 */
	noteOff(channel: Channel, pitch: Pitch, time: Seconds, fade?: Seconds): void;
	/** Cuts short the fade of the notes of this pitch that have been let go by then. */
	damp(channel: Channel, pitch: Pitch, time: Seconds): void;
	setTempo(tempo: Bpm, time: Seconds): void;
	/** Takes back the notes from this time on, and the note-offs after it. Live keys keep theirs. */
	withdrawFrom(time: Seconds): void;
}

/** Music to render instead of hearing it. Its instruments must be loaded. */
export interface RenderJob {
	/** Every note has been let go by then. */
	readonly seconds: Seconds;
	readonly levels: Levels;
	/** Starts at time 0. What it returns is called every 100 ms of the player's clock. */
	begin(player: NotePlayer): () => void;
}

export interface AudioEngine extends NotePlayer {
	/** Decodes these instruments and may let go of others. Rejects where there is no audio. */
	load(instruments: readonly InstrumentId[]): Promise<void>;
	/** Starts the clock where that leaves other apps playing, so that `activate` holds at once. */
	warmUp(): void;
	/** Takes the audio focus and starts the clock. Rejects where there is no audio. */
	activate(): Promise<void>;
	/** Hands the audio focus back to other apps. */
	deactivate(): void;
	/** Whether the engine is active with these instruments loaded, so a note can start at once. */
	isReady(instruments: readonly InstrumentId[]): boolean;
	/** From 0 to 1. */
	setVolume(volume: number): void;
	/** Notes that are already sounding follow too. Live keys and the click have no level. */
	setLevels(levels: Levels): void;
	stopAll(): void;
	/**
	 * Gives what would be heard, a few seconds at a time, until the last note has died away. It is
	 * far quieter than playback, whatever the volume, and is never clipped.
	 */
	render(job: RenderJob): AsyncIterable<Stereo>;
	/** A call or another app took the audio, or the headphones came out. */
	onInterruption(listener: () => void): void;
}
