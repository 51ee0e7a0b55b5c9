import { heardNotes } from '../song/heard-notes';
import { TRACKS, type Song, type Track } from '../song/song';
import { byStart, indexFrom } from '../song/spans';
import type { Beats } from '../units';
import type { InstrumentId } from './instrument';
import { playedPattern } from './patterns/held-pattern';
import type { PlayedNote } from './played-note';
import { scoreOf } from './score/score';

function melodyNotes(song: Song, fromBeat: Beats, toBeat: Beats): PlayedNote[] {
	const notes = heardNotes(song);
	return notes
		.slice(indexFrom(notes, fromBeat), indexFrom(notes, toBeat))
		.map(({ pitch, velocity, startBeat, lengthBeats }) => ({
			track: 'melody',
			instrument: song.melodyInstrument,
			pitch,
			velocity,
			startBeat,
			lengthBeats,
		}));
}

/** One track's share of `arrange`. */
export function arrangeTrack(
	song: Song,
	track: Track,
	fromBeat: Beats,
	toBeat: Beats,
	afterWrap = false,
): PlayedNote[] {
	return track === 'melody'
		? melodyNotes(song, fromBeat, toBeat)
		: scoreOf(song)[track](fromBeat, toBeat, afterWrap);
}

/**
 * The band's and the melody's notes that start in a half-open range, in time order. However a song
 * is cut into ranges, they add up to the same notes. `afterWrap` says that the loop has come round,
 * so that a push at its end has already played its first chord.
 */
export function arrange(
	song: Song,
	fromBeat: Beats,
	toBeat: Beats,
	afterWrap = false,
): PlayedNote[] {
	return TRACKS.flatMap((track) => arrangeTrack(song, track, fromBeat, toBeat, afterWrap)).sort(
		byStart,
	);
}

/** The instruments that a song needs loaded. */
export function instrumentsOf(song: Song): InstrumentId[] {
	const band = song.assignments.map(({ patternId }) => playedPattern(patternId).instrument);
	return [...new Set(song.notes.length > 0 ? [...band, song.melodyInstrument] : band)];
}
