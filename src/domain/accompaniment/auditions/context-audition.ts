import { bandAt, withOneBand } from '../../song/band';
import { neighbours } from '../../song/blocks';
import { temporaryId } from '../../song/create-song';
import { setChord } from '../../song/edits/chord-edits';
import { barAt, barBeats, endOf, MIN_CHORD_BEATS, type Song, type Span } from '../../song/song';
import { chordsIn, notesIn, shifted, spanBetween, within } from '../../song/spans';
import type { Chord } from '../../theory/chord';
import { METERS } from '../../theory/meter';
import type { Beats, Seconds } from '../../units';
import type { Audition } from './audition';

/** The longest that each part lasts. The first leaves room to hear the chord within 1.5 s. */
const LEAD_IN: Seconds = 1.3;
const CHORD: Seconds = 5;
const LEAD_OUT: Seconds = 2;

/** A temporary song of three chords. The tried one sounds from `chordBeat` until `nextBeat`. */
export interface ContextAudition extends Audition {
	readonly chordBeat: Beats;
	readonly nextBeat: Beats;
}

export type AuditionPart = 'previous' | 'chord' | 'next';

/**
 * A chord tried in a span: the end of the chord before it, the chord, and the start of the next,
 * each with its melody and with no rest between. It keeps its place in the bar, so a band fits.
 */
export function contextAudition(original: Song, span: Span, chord: Chord): ContextAudition {
	const song = setChord(original, span, chord, temporaryId);
	const { previous, next } = neighbours(song, span);
	const leadIn = Math.min(previous?.lengthBeats ?? 0, pulsesWithin(song, LEAD_IN));
	const leadOut = Math.min(next?.lengthBeats ?? 0, pulsesWithin(song, LEAD_OUT));
	// A loop's first chord moves on by whole bars, to make room for its last.
	const roomBars = Math.max(0, Math.ceil((leadIn - span.startBeat) / barBeats(song)));
	const chordBeat = span.startBeat + roomBars * barBeats(song);
	const nextBeat = chordBeat + shortened(song, span.lengthBeats);

	const parts = [
		previous &&
			excerpt(song, endOf(previous) - leadIn, spanBetween(chordBeat - leadIn, chordBeat)),
		excerpt(song, span.startBeat, spanBetween(chordBeat, nextBeat)),
		next && excerpt(song, next.startBeat, spanBetween(nextBeat, nextBeat + leadOut)),
	].filter((part) => part !== null);

	const bars = barAt(song, nextBeat + leadOut) + 1;
	const band = bandAt(song, barAt(song, span.startBeat));
	const joined: Song = {
		...song,
		bars,
		loopOn: false,
		sections: [],
		chords: parts.flatMap(({ chords }) => chords),
		notes: parts.flatMap(({ notes }) => notes),
	};
	return {
		song: withOneBand(joined, band, temporaryId),
		fromBeat: chordBeat - leadIn,
		chordBeat,
		nextBeat,
		toBeat: nextBeat + leadOut,
	};
}

/** Which of the three chords sounds at a beat. */
export function auditionPartAt(audition: ContextAudition, beat: Beats): AuditionPart {
	const { fromBeat, chordBeat, nextBeat, toBeat } = audition;
	if (beat < chordBeat && fromBeat < chordBeat) return 'previous';
	return beat >= nextBeat && toBeat > nextBeat ? 'next' : 'chord';
}

/** The music from a beat on, moved into a span and cut to fit it. */
function excerpt(song: Song, startBeat: Beats, target: Span): Pick<Song, 'chords' | 'notes'> {
	const source = { startBeat, lengthBeats: target.lengthBeats };
	const moved = <T extends Span>(spans: readonly T[]): T[] =>
		shifted(within(spans, source, temporaryId), target.startBeat - startBeat);
	return { chords: moved(chordsIn(song, source)), notes: moved(notesIn(song, source)) };
}

function beatsIn(song: Song, seconds: Seconds): Beats {
	return (seconds * song.tempo) / 60;
}

/** As many whole pulses as fit, or half beats when the song is too slow for one. */
function pulsesWithin(song: Song, seconds: Seconds): Beats {
	const beats = beatsIn(song, seconds);
	const { pulseBeats } = METERS[song.timeSig];
	const unit = beats >= pulseBeats ? pulseBeats : MIN_CHORD_BEATS;
	return Math.floor(beats / unit) * unit;
}

/** A long chord loses whole bars, so that the next still lands on its own beat of the bar. */
function shortened(song: Song, length: Beats): Beats {
	const excess = length - Math.max(barBeats(song), beatsIn(song, CHORD));
	return length - Math.max(0, Math.ceil(excess / barBeats(song))) * barBeats(song);
}
