import { unchangingParts } from '../song/band-runs';
import type { BarRange, Song, Track } from '../song/song';
import { INSTRUMENTS } from './instrument';
import type { Pattern } from './patterns/pattern';
import { genreOf, patternById } from './patterns/pattern-library';

/** The name of having no pattern. "Off" is a level, which keeps the pattern. */
export const NO_PATTERN = 'None';

interface TrackDescription {
	/** "Backbeat", "Varies" or "None"; for the melody, its instrument. */
	readonly name: string;
	/** Left out at Normal. */
	readonly level?: string;
	/** Both are given where one pattern plays throughout. */
	readonly pattern?: Pattern;
	readonly genre?: string;
}

/** What a track plays in some bars. */
export function describeTrack(song: Song, bars: BarRange, track: Track): TrackDescription {
	const level = song.levels[track] === 'normal' ? undefined : song.levels[track];
	if (track === 'melody') return { name: INSTRUMENTS[song.melodyInstrument].name, level };
	const patternId = unchangingParts(song, bars)[track];
	if (!patternId) return { name: patternId === null ? NO_PATTERN : 'Varies', level };
	const pattern = patternById(patternId);
	return { name: pattern.name, level, pattern, genre: genreOf(pattern).name };
}
