import type { Level, Song, Track } from './song';

/** What each level means, to the ear and in the MIDI file alike. */
export const LEVEL_DECIBELS: Readonly<Record<Level, number>> = {
	off: -Infinity,
	quiet: -7,
	normal: 0,
	loud: 3,
};

/** The level of a track that is asked for, though it may be off. */
export function audibleLevel(level: Level): Level {
	return level === 'off' ? 'normal' : level;
}

export function setLevel(song: Song, track: Track, level: Level): Song {
	return song.levels[track] === level
		? song
		: { ...song, levels: { ...song.levels, [track]: level } };
}
