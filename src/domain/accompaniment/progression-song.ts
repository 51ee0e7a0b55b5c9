import { createSong, temporaryId, type SongDraft } from '../song/create-song';
import { PREVIEW_ROOT, progressionChart, type Progression } from '../song/progressions/progression';
import { styleFacts } from '../song/progressions/progression-style';
import type { Song } from '../song/song';
import type { Bpm, PitchClass } from '../units';
import { genreBand, genresFor, type Genre } from './patterns/pattern-library';

const PREVIEW_TEMPO: Bpm = 100;

/** A progression, and how it is to be played. */
export interface ProgressionSetup {
	readonly progression: Progression;
	readonly keyRoot: PitchClass;
	readonly genre: Genre;
	readonly tempo: Bpm;
}

function presetGenreId({ genre, style }: Progression): string {
	return genre ?? styleFacts(style).genre;
}

/** A progression's own tempo belongs to its preset genre: any other band brings its own. */
export function setupOf(
	progression: Progression,
	keyRoot = PREVIEW_ROOT,
	genreId = presetGenreId(progression),
): ProgressionSetup {
	const [genre] = genresFor(progression.timeSig).filter(({ id }) => id === genreId);
	const ownTempo = genreId === presetGenreId(progression) ? progression.tempo : undefined;
	return { progression, keyRoot, genre, tempo: ownTempo ?? genre.tempo };
}

/** The Browser plays everything in one key and at one tempo, so that the chords can be compared. */
export function previewSetup(progression: Progression, keyRoot = PREVIEW_ROOT): ProgressionSetup {
	return { ...setupOf(progression, keyRoot), tempo: PREVIEW_TEMPO };
}

export function progressionDraft(
	{ progression, keyRoot, genre, tempo }: ProgressionSetup,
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
export function progressionPreview(setup: ProgressionSetup): Song {
	return createSong(progressionDraft(setup, setup.progression.name), temporaryId, 0);
}
