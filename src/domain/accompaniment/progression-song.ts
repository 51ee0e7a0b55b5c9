import { createSong, temporaryId, type SongDraft } from '../song/create-song';
import { PREVIEW_ROOT, progressionChart, type Progression } from '../song/progression';
import { styleFacts } from '../song/progression-style';
import type { Song } from '../song/song';
import type { Bpm, PitchClass } from '../units';
import { genreBand, genresFor, type Genre } from './pattern-library';

const PREVIEW_TEMPO: Bpm = 100;

/** How a progression is to be played. */
export interface Treatment {
	readonly keyRoot: PitchClass;
	readonly genre: Genre;
	readonly tempo: Bpm;
}

/** The genre that suits a progression, among those with a band in its time signature. */
export function presetGenre({ genre, style, timeSig }: Progression): Genre {
	const genres = genresFor(timeSig);
	return genres.find(({ id }) => id === (genre ?? styleFacts(style).genre)) ?? genres[0];
}

/** A progression's own tempo belongs to its own genre: any other band brings its own. */
export function treatmentOf(
	progression: Progression,
	keyRoot: PitchClass = PREVIEW_ROOT,
	genre: Genre = presetGenre(progression),
): Treatment {
	const ownTempo = genre.id === presetGenre(progression).id ? progression.tempo : undefined;
	return { keyRoot, genre, tempo: ownTempo ?? genre.tempo };
}

/** The Browser plays everything in one key and at one tempo, so that the chords can be compared. */
export function previewTreatment(progression: Progression): Treatment {
	return { ...treatmentOf(progression), tempo: PREVIEW_TEMPO };
}

export function progressionDraft(
	progression: Progression,
	{ keyRoot, genre, tempo }: Treatment,
	title: string,
): SongDraft {
	return {
		title,
		keyRoot,
		scaleType: progression.defaultScaleType,
		tempo,
		timeSig: progression.timeSig,
		band: genreBand(genre.id, progression.timeSig),
		chart: progressionChart(progression, keyRoot),
		sourceProgressionId: progression.id,
		loopOn: true,
	};
}

/** A song for listening only: it is never stored. */
export function progressionPreview(progression: Progression, treatment: Treatment): Song {
	return createSong(progressionDraft(progression, treatment, progression.name), temporaryId, 0);
}
