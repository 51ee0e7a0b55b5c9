/** In the file's order. */
export const EXPORT_TRACKS = ['melody', 'harmony', 'bass', 'drums', 'chords'] as const;
export type ExportTrack = (typeof EXPORT_TRACKS)[number];

/** All but the plain held chords, so that the file is what the user heard. */
export const DEFAULT_TRACKS: readonly ExportTrack[] = ['melody', 'harmony', 'bass', 'drums'];

export const TRACK_NAMES: Readonly<Record<ExportTrack, string>> = {
	melody: 'Melody',
	harmony: 'Harmony',
	bass: 'Bass',
	drums: 'Drums',
	chords: 'Chords',
};
