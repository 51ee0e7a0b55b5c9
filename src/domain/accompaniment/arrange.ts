import { barAt, barBeats, endOf, type Song } from '../song/song';
import { indexFrom, spanBetween } from '../song/spans';
import type { Beats } from '../units';
import { playedPattern } from './held-pattern';
import { PUSH_REACH } from './hits';
import { MELODY_INSTRUMENT, type InstrumentId } from './instrument';
import { byStart, type PlayedNote } from './played-note';
import { scoreOf } from './score';

export type { PlayedNote, Track } from './played-note';

function melodyNotes({ notes }: Song, fromBeat: Beats, toBeat: Beats): PlayedNote[] {
	return notes
		.slice(indexFrom(notes, fromBeat), indexFrom(notes, toBeat))
		.map(({ pitch, velocity, startBeat, lengthBeats }) => ({
			track: 'melody',
			instrument: MELODY_INSTRUMENT,
			pitch,
			velocity,
			startBeat,
			lengthBeats,
		}));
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
	const score = scoreOf(song);
	const notes = melodyNotes(song, fromBeat, toBeat);
	const take = (played: readonly PlayedNote[]): void => {
		for (const note of played) {
			if (note.startBeat >= fromBeat && note.startBeat < toBeat) notes.push(note);
		}
	};

	const toBar = Math.min(song.bars, toBeat / barBeats(song));
	for (let bar = Math.max(0, barAt(song, fromBeat)); bar < toBar; bar++) take(score.drums(bar));

	const { segments } = score;
	const first = Math.max(0, indexFrom(segments, fromBeat) - 1);
	for (const segment of segments.slice(first, indexFrom(segments, toBeat + PUSH_REACH))) {
		take(score.pitched(segment, afterWrap));
	}
	if (toBeat + PUSH_REACH > song.loopEndBeat) take(score.pushedOverWrap());

	return notes.sort(byStart);
}

/**
 * The pushed notes that are tied over a beat, as if struck on it. Playback that starts there has
 * missed the push, and would otherwise miss the chord.
 */
export function tiedOver(song: Song, beat: Beats): PlayedNote[] {
	const score = scoreOf(song);
	const segment = score.segments.at(indexFrom(score.segments, beat));
	if (segment?.startBeat !== beat) return [];
	return score
		.pitched(segment, false)
		.filter((note) => note.startBeat < beat && endOf(note) > beat)
		.map((note) => ({ ...note, ...spanBetween(beat, endOf(note)) }));
}

/** The instruments that a song needs loaded. */
export function instrumentsOf(song: Song): InstrumentId[] {
	const band = song.assignments.map(({ patternId }) => playedPattern(patternId).instrument);
	return [...new Set(song.notes.length > 0 ? [...band, MELODY_INSTRUMENT] : band)];
}
