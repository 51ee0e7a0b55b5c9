import library from '../../../../assets/data/patterns.json';
import { PARTS, type Band, type Part } from '../../song/song';
import type { TimeSig } from '../../theory/meter';
import type { Bpm } from '../../units';
import { unpackPattern, type PackedPattern } from './packed-pattern';
import type { Pattern } from './pattern';

export interface Genre {
	readonly id: string;
	readonly name: string;
	/** The tempo that its band sounds best at. */
	readonly tempo: Bpm;
}

export const GENRES: readonly Genre[] = library.genres;

export const PATTERNS: readonly Pattern[] = (library.patterns as PackedPattern[]).map(
	unpackPattern,
);

const PATTERNS_BY_ID = new Map(PATTERNS.map((pattern) => [pattern.id, pattern]));

export function isPatternId(id: string): boolean {
	return PATTERNS_BY_ID.has(id);
}

/** Stored songs are checked with `isPatternId` when they are read, so an unknown id is a bug. */
export function patternById(id: string): Pattern {
	const pattern = PATTERNS_BY_ID.get(id);
	if (!pattern) throw new Error(`There is no pattern "${id}".`);
	return pattern;
}

/** A genre's patterns for one part, its default first. */
export function genrePatterns(genreId: string, part: Part, timeSig: TimeSig): Pattern[] {
	return PATTERNS.filter(
		(pattern) =>
			pattern.genre === genreId && pattern.part === part && pattern.timeSig === timeSig,
	);
}

function hasBand(genreId: string, timeSig: TimeSig): boolean {
	return PARTS.every((part) => genrePatterns(genreId, part, timeSig).length > 0);
}

/** The genres that have a whole band in a time signature. */
export function genresFor(timeSig: TimeSig): Genre[] {
	return GENRES.filter((genre) => hasBand(genre.id, timeSig));
}

/** A genre's default band. One that does not play in the time signature gives way to pop. */
export function genreBand(genreId: string, timeSig: TimeSig): Band {
	const playing = hasBand(genreId, timeSig) ? genreId : GENRES[0].id;
	const first = (part: Part): string => genrePatterns(playing, part, timeSig)[0].id;
	return { drums: first('drums'), bass: first('bass'), harmony: first('harmony') };
}

export function defaultBand(timeSig: TimeSig): Band {
	return genreBand(GENRES[0].id, timeSig);
}

export function genreOf(pattern: Pattern): Genre {
	return GENRES.filter((genre) => genre.id === pattern.genre)[0];
}

/** The patterns of the parts that are on. */
export function bandPatterns(band: Band): Pattern[] {
	return PARTS.flatMap((part) => band[part] ?? []).map(patternById);
}

/** The genre of a band's first part that is on. */
export function leadingGenre(band: Band): Genre {
	return bandPatterns(band).map(genreOf)[0] ?? GENRES[0];
}

/** "Bossa nova", or "Mixed band" where the parts come from several genres. */
export function bandTitle(bands: readonly Band[]): string {
	const plays = bands.some((band) => bandPatterns(band).length > 0);
	return soleGenre(bands)?.name ?? (plays ? 'Mixed band' : 'No band');
}

/** The one genre that all these bands play. Null where they mix several, or play nothing. */
export function soleGenre(bands: readonly Band[]): Genre | null {
	const patterns = bands.flatMap(bandPatterns);
	const isSole =
		patterns.length > 0 && patterns.every(({ genre }) => genre === patterns[0].genre);
	return isSole ? genreOf(patterns[0]) : null;
}

/** A genre's whole band, which keeps those of another band's patterns that are of that genre. */
export function bandInGenre(band: Band, genreId: string, timeSig: TimeSig): Band {
	const kept = bandPatterns(band).filter(({ genre }) => genre === genreId);
	return {
		...genreBand(genreId, timeSig),
		...Object.fromEntries(kept.map(({ part, id }) => [part, id])),
	};
}
