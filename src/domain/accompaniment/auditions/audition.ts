import { NO_BAND } from '../../song/band';
import { createSong, temporaryId } from '../../song/create-song';
import { setChord, type ChordChoice } from '../../song/edits/chord-edits';
import { allBars, barAt, type Part, type Song, type Span } from '../../song/song';
import { before, spanBetween } from '../../song/spans';
import type { Beats, Bpm } from '../../units';
import { HELD_PATTERN } from '../patterns/held-pattern';

/** A second and a half, whatever the song's tempo and the chord's length. */
const AUDITION_TEMPO: Bpm = 120;
const AUDITION_BEATS: Beats = 3;

/** A temporary song and the part of it to play. */
export interface Audition {
	readonly song: Song;
	readonly fromBeat: Beats;
	readonly toBeat: Beats;
}

/**
 * The song with plain held piano chords in place of its band. The piano plays the bass line too;
 * given the harmony part alone, it has every bass note in one octave.
 */
export function heldChords(song: Song, parts: readonly Part[] = ['bass', 'harmony']): Song {
	const held = {
		id: temporaryId(),
		songId: song.id,
		patternId: HELD_PATTERN.id,
		...allBars(song),
	};
	return {
		...song,
		levels: { ...song.levels, bass: 'normal', harmony: 'normal' },
		assignments: parts.map((part) => ({ ...held, part })),
		sections: [],
	};
}

/** One chord alone on the piano, in the voicing that it would have in this span of the song. */
export function chordAudition(song: Song, span: Span, chord: ChordChoice): Audition {
	const fromBeat = span.startBeat;
	const toBeat = fromBeat + AUDITION_BEATS;
	const leadUp: Song = {
		...song,
		tempo: AUDITION_TEMPO,
		bars: barAt(song, toBeat) + 1,
		loopOn: false,
		chords: before(song.chords, toBeat),
		notes: [],
		takes: [],
	};
	const held = heldChords(leadUp, ['harmony']);
	return {
		song: setChord(held, spanBetween(fromBeat, toBeat), chord, temporaryId),
		fromBeat,
		toBeat,
	};
}

export function loneChordAudition(chord: ChordChoice): Audition {
	const draft = {
		title: '',
		keyRoot: chord.root,
		scaleType: 'major',
		tempo: AUDITION_TEMPO,
		timeSig: '4/4',
		band: NO_BAND,
	} as const;
	return chordAudition(createSong(draft, temporaryId, 0), spanBetween(0, AUDITION_BEATS), chord);
}
