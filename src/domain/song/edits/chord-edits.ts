import { success, type Result } from '../../result';
import { sameChord, type ChartEntry, type Chord } from '../../theory/chord';
import { METERS } from '../../theory/meter';
import type { Beats } from '../../units';
import { chordAt } from '../blocks';
import {
	barAt,
	barBeats,
	DEFAULT_VOICING_OCTAVE,
	endOf,
	MIN_CHORD_BEATS,
	type ChordEvent,
	type NewId,
	type Song,
	type Span,
} from '../song';
import { after, before, spanBetween } from '../spans';
import { growTo } from './bar-edits';

/** Without a `voicingOctave`, a chord keeps that of the chord that it replaces. */
export type ChordChoice = Chord & { readonly voicingOctave?: number };

function chordEvent(song: Song, span: Span, chord: ChordChoice, id: string): ChordEvent {
	return {
		id,
		songId: song.id,
		startBeat: span.startBeat,
		lengthBeats: span.lengthBeats,
		root: chord.root,
		quality: chord.quality,
		bass: chord.bass === chord.root ? null : chord.bass,
		voicingOctave:
			chord.voicingOctave ??
			chordAt(song, span.startBeat)?.voicingOctave ??
			DEFAULT_VOICING_OCTAVE,
	};
}

function overwrite(song: Song, span: Span, events: readonly ChordEvent[], newId: NewId): Song {
	const chords = [
		...before(song.chords, span.startBeat),
		...events,
		...after(song.chords, endOf(span), newId),
	];
	return { ...song, chords };
}

function overwriteGrowing(
	song: Song,
	span: Span,
	events: readonly ChordEvent[],
	newId: NewId,
): Result<Song> {
	const grown = growTo(song, endOf(span), newId);
	return grown.ok ? success(overwrite(grown.value, span, events, newId)) : grown;
}

/** Puts a chord in a span inside the song, in place of whatever was there. */
export function setChord(song: Song, span: Span, chord: ChordChoice, newId: NewId): Song {
	const old = chordAt(song, span.startBeat);
	const inPlace = old?.startBeat === span.startBeat && old.lengthBeats === span.lengthBeats;
	const event = chordEvent(song, span, chord, inPlace ? old.id : newId());
	const unchanged = inPlace && sameChord(old, event) && old.voicingOctave === event.voicingOctave;
	return unchanged ? song : overwrite(song, span, [event], newId);
}

/** Writes chords and rests one after another from a beat on, adding the bars that they need. */
export function writeChart(
	song: Song,
	startBeat: Beats,
	chart: readonly ChartEntry[],
	newId: NewId,
): Result<Song> {
	const events: ChordEvent[] = [];
	let cursor = startBeat;
	for (const { chord, beats } of chart) {
		if (chord)
			events.push(
				chordEvent(song, { startBeat: cursor, lengthBeats: beats }, chord, newId()),
			);
		cursor += beats;
	}
	return overwriteGrowing(song, spanBetween(startBeat, cursor), events, newId);
}

/** Where a chord added at the end goes: from the last chord's end to the next bar line. */
export function spanAfterLastChord(song: Song): Span {
	const last = song.chords.at(-1);
	const startBeat = last ? endOf(last) : 0;
	return spanBetween(startBeat, (barAt(song, startBeat) + 1) * barBeats(song));
}

export function appendChord(song: Song, chord: Chord, newId: NewId): Result<Song> {
	const { startBeat, lengthBeats } = spanAfterLastChord(song);
	return writeChart(song, startBeat, [{ chord, beats: lengthBeats }], newId);
}

/** Cuts on a bar line if it can, else on a pulse: a bar of 3/4 gives 2 and 1. Null when too short. */
export function halves(song: Pick<Song, 'timeSig'>, span: Span): readonly [Span, Span] | null {
	const meter = METERS[song.timeSig];
	const unit = [meter.barBeats, meter.pulseBeats, MIN_CHORD_BEATS].find(
		(beats) => span.lengthBeats >= 2 * beats,
	);
	if (unit === undefined) return null;
	const cut = span.startBeat + Math.ceil(Math.floor(span.lengthBeats / unit) / 2) * unit;
	return [spanBetween(span.startBeat, cut), spanBetween(cut, endOf(span))];
}

export function splitChord(song: Song, chord: ChordEvent, newId: NewId): Song {
	const second = halves(song, chord)?.[1];
	return second ? setChord(song, second, chord, newId) : song;
}

/** Leaves a rest. */
export function deleteChord(song: Song, chord: ChordEvent): Song {
	return { ...song, chords: song.chords.filter(({ id }) => id !== chord.id) };
}

/** A longer chord takes time from what follows, or from new bars; a shorter one leaves a rest. */
export function setChordLength(
	song: Song,
	chord: ChordEvent,
	beats: Beats,
	newId: NewId,
): Result<Song> {
	const lengthBeats = Math.max(1, Math.round(beats / MIN_CHORD_BEATS)) * MIN_CHORD_BEATS;
	if (lengthBeats === chord.lengthBeats) return success(song);
	const resized = { ...chord, lengthBeats };
	return overwriteGrowing(deleteChord(song, chord), resized, [resized], newId);
}
