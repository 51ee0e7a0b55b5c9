import { audibleLevel } from '../song/levels';
import type { Level, Song } from '../song/song';

/** In the file's order. */
export const EXPORT_TRACKS = ['melody', 'harmony', 'bass', 'drums', 'chords'] as const;
export type ExportTrack = (typeof EXPORT_TRACKS)[number];

/** The tracks that the user hears: not the plain held chords, and none whose level is Off. */
export function defaultTracks({ levels }: Pick<Song, 'levels'>): ExportTrack[] {
	return EXPORT_TRACKS.filter((track) => track !== 'chords' && levels[track] !== 'off');
}

/** Whoever exports a track that is Off wants to hear it. */
export function exportLevel({ levels }: Pick<Song, 'levels'>, track: ExportTrack): Level {
	return track === 'chords' ? 'normal' : audibleLevel(levels[track]);
}

/** On every screen, and in the file. */
export const TRACK_NAMES: Readonly<Record<ExportTrack, string>> = {
	melody: 'Melody',
	harmony: 'Keys/guitar',
	bass: 'Bass',
	drums: 'Drums',
	chords: 'Chords',
};
