import type { Levels, Song } from '@domain/song/song';
import type { Beats, Seconds } from '@domain/units';
import type { Source } from './source';

/** A song, and where its playing starts and stops. */
export interface PlayRange {
	readonly song: Song;
	readonly fromBeat?: Beats;
	/** Without one, the song plays to its end, or round its loop when that is on. */
	readonly toBeat?: Beats;
	/** A bar of clicks comes first. */
	readonly countIn?: boolean;
	/** The loop is turned off once this many beats have been played. */
	readonly loopsFor?: Beats;
	/** How long after it is ready its first beat sounds. */
	readonly lead?: Seconds;
}

export type EndReason = 'finished' | 'stopped' | 'interrupted';

export interface PlayRequest extends PlayRange {
	readonly source: Source;
	/** In place of the song's own, for the tracks that are named. */
	readonly levels?: Partial<Levels>;
	/** Clicks when the metronome setting is on. Auditions leave it out. */
	readonly metronome?: boolean;
	/** Called however it ends, while its position can still be read. It must not play or stop. */
	readonly onEnd?: (reason: EndReason) => void;
}
