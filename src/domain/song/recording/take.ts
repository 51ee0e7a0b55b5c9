import { modulo } from '../../numbers';
import type { Quantize } from '../../settings';
import type { Beats, Pitch, Timestamp } from '../../units';
import { temporaryId } from '../create-song';
import { cycleTo } from '../edits/bar-edits';
import { MELODY_VELOCITY } from '../edits/melody-edits';
import { loopSpan, loopsWholeSong, setLoop, setLoopOn } from '../loop';
import { emptyTake, withNotes } from '../notes';
import { playedBars } from '../playhead';
import { barAt, endOf, MAX_BARS, PHRASE_BARS, type NewId, type Song, type Span } from '../song';
import { spanBetween } from '../spans';
import { recordOfBars } from './added-bars';
import { earliestEnd, quantizeBeat, type Swing } from './quantize';

/** A key struck this close to the end of the count-in was meant for the first beat. */
const EARLY_ENTRY: Beats = 0.25;

/** A key as it was played, in beats that run on through every wrap of the loop. */
interface Tap {
	readonly pitch: Pitch;
	readonly downBeat: Beats;
	readonly upBeat: Beats;
}

export interface TakeNote extends Span {
	readonly pitch: Pitch;
}

export interface CapturedNote extends TakeNote {
	/** The key is still down, so the length is not final. */
	readonly held: boolean;
}

interface TakeRules {
	readonly fromBeat: Beats;
	readonly grid: Quantize;
	swingAt(beat: Beats): Swing;
}

function takeWraps(song: Song): boolean {
	return song.loopOn && !loopsWholeSong(song);
}

/** What the band plays under a take: a loop over part of the song, or the song round and round. */
export function takeBacking(song: Song): Song {
	return takeWraps(song) ? song : setLoopOn(cycleTo(song, MAX_BARS, temporaryId), false);
}

/** What the band plays under a jam. With the loop off, a song in several sections ends, and any other goes round. */
export function jamBacking(song: Song): Song {
	return song.sections.length > 1 ? song : setLoopOn(setLoop(song, playedBars(song)), true);
}

/** The note that a tap writes, or null for one that belongs to the count-in. */
export function placeTap(
	song: Song,
	tap: Tap,
	{ fromBeat, grid, swingAt }: TakeRules,
): TakeNote | null {
	if (tap.downBeat < fromBeat - EARLY_ENTRY) return null;
	const loop = loopSpan(song);
	const wrap = (beat: Beats): Beats =>
		takeWraps(song) && beat >= song.loopEndBeat
			? loop.startBeat + modulo(beat - loop.startBeat, loop.lengthBeats)
			: beat;
	const snap = (beat: Beats): Beats => quantizeBeat(beat, grid, swingAt(beat));

	const downBeat = Math.max(tap.downBeat, fromBeat);
	const line = snap(wrap(downBeat));
	// A tap just before the loop's end snaps onto it, which is the loop's start.
	const startBeat = wrap(line);
	const upBeat = wrap(downBeat) + (tap.upBeat - downBeat) - (line - startBeat);
	const endBeat = Math.max(
		snap(Math.max(upBeat, startBeat)),
		earliestEnd(startBeat, grid, swingAt(startBeat)),
	);
	const limit = takeWraps(song) ? song.loopEndBeat : Infinity;
	return { pitch: tap.pitch, ...spanBetween(startBeat, Math.min(endBeat, limit)) };
}

/** The notes of a take under way that touch a span, with the held ones lasting until a beat. */
export function capturedIn(
	take: readonly CapturedNote[],
	span: Span,
	heldUntil: Beats,
): TakeNote[] {
	return take
		.map((note) =>
			note.held && heldUntil > endOf(note)
				? { ...note, ...spanBetween(note.startBeat, heldUntil) }
				: note,
		)
		.filter((note) => note.startBeat < endOf(span) && endOf(note) > span.startBeat);
}

/** Writes a take. Past its end the song grows, to the end of the phrase that holds the last note. */
export function addTake(
	song: Song,
	played: readonly TakeNote[],
	newId: NewId,
	now: Timestamp,
): Song {
	if (played.length === 0) return song;
	const lastBar = barAt(song, Math.max(...played.map((note) => note.startBeat)));
	const phraseEnd = (Math.floor(lastBar / PHRASE_BARS) + 1) * PHRASE_BARS;
	const grown = lastBar < song.bars ? song : cycleTo(song, phraseEnd, newId);
	const addedBars =
		grown === song ? null : recordOfBars(grown, { fromBar: song.bars, toBar: grown.bars });
	const take = { ...emptyTake(song, newId(), now), addedBars };
	const notes = played.map(({ pitch, startBeat, lengthBeats }) => ({
		id: newId(),
		songId: song.id,
		startBeat,
		lengthBeats,
		pitch,
		velocity: MELODY_VELOCITY,
		takeId: take.id,
	}));
	return withNotes({ ...grown, takes: [...grown.takes, take] }, [...grown.notes, ...notes]);
}
