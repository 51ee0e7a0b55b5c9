import { range } from '../../numbers';
import { barsOfSpan } from '../../song/bar-range';
import { halves } from '../../song/edits/chord-edits';
import {
	barAt,
	barBeats,
	endOf,
	keyOf,
	MIN_CHORD_BEATS,
	type BarRange,
	type Span,
} from '../../song/song';
import { spanBetween } from '../../song/spans';
import { sameChord, type Chord } from '../../theory/chord';
import type { Key } from '../../theory/key';
import { METERS } from '../../theory/meter';
import { isDominantSeventh } from '../../theory/quality';
import type { Beats } from '../../units';
import { pieceAt, resolves, type Piece } from './piece';
import { soundingBefore, pieceAfter, soundingAt, type Sketch } from './sketch';

/** A chord for as long as it is held in its phrase, with what a change to it must know. */
export interface Spot extends Piece {
	readonly sketch: Sketch;
	readonly key: Key;
	readonly previous: Chord | null;
	readonly next: Chord | null;
	/** Its length in bars. */
	readonly bars: number;
	/** It, or a twin of it, is the first or the last chord of the bars that were asked for. */
	readonly opens: boolean;
	readonly closes: boolean;
	readonly endsPhrase: boolean;
}

function holdsTwinOf({ song, twins }: Sketch, span: Span, beat: Beats): boolean {
	const { fromBar, toBar } = barsOfSpan(song, span);
	return range(fromBar, toBar).some((bar) => {
		const twin = bar * barBeats(song) + (beat % barBeats(song));
		return (
			twins[bar] === twins[barAt(song, beat)] && twin >= span.startBeat && twin < endOf(span)
		);
	});
}

export function spotsIn(sketch: Sketch, { fromBar, toBar }: BarRange): Spot[] {
	const { song, bars, pieces } = sketch;
	const held: Piece[] = [];
	for (const piece of range(fromBar, toBar).flatMap((bar) => pieces[bar])) {
		const last = held.at(-1);
		if (last && endOf(last) === piece.startBeat && sameChord(last.chord, piece.chord))
			held[held.length - 1] = pieceAt(
				spanBetween(last.startBeat, endOf(piece)),
				piece.chord,
				piece.target,
			);
		else held.push(piece);
	}
	const start = Math.max(bars.fromBar * barBeats(song), song.chords[0]?.startBeat ?? 0);
	const end = Math.min(bars.toBar * barBeats(song), ...song.chords.slice(-1).map(endOf));
	return held.map((piece) => ({
		startBeat: piece.startBeat,
		lengthBeats: piece.lengthBeats,
		chord: piece.chord,
		target: piece.target,
		sketch,
		key: keyOf(song),
		previous: soundingBefore(sketch, piece.startBeat)?.chord ?? null,
		next: pieceAfter(sketch, piece)?.chord ?? null,
		bars: piece.lengthBeats / barBeats(song),
		opens: holdsTwinOf(sketch, piece, start),
		closes: holdsTwinOf(sketch, piece, end - MIN_CHORD_BEATS),
		endsPhrase: piece === held[held.length - 1],
	}));
}

/** With its present neighbours; null if the spot itself has been rewritten. */
export function asItIsNow(spot: Spot): Spot | null {
	const { sketch, chord } = spot;
	const ends = [soundingAt(sketch, spot.startBeat), soundingBefore(sketch, endOf(spot))];
	if (!ends.every((piece) => piece && sameChord(piece.chord, chord))) return null;
	const previous = soundingBefore(sketch, spot.startBeat)?.chord ?? null;
	const next = pieceAfter(sketch, spot)?.chord ?? null;
	return previous === spot.previous && next === spot.next ? spot : { ...spot, previous, next };
}

/** The whole spot as another chord. On the same root it still leads where it did. */
export function playedAs(spot: Spot, chord: Chord): Piece[] {
	const { next, key } = spot;
	const pulls = next && isDominantSeventh(chord.quality) && resolves(chord, next, key);
	const target = chord.root === spot.chord.root ? spot.target : null;
	return [pieceAt(spot, chord, target ?? (pulls ? next.root : null))];
}

/** The part of the spot that lies in its last bar. */
export function lastBar(spot: Spot): Span {
	const beats = barBeats(spot.sketch.song);
	const barLine = (Math.ceil(endOf(spot) / beats) - 1) * beats;
	return spanBetween(Math.max(spot.startBeat, barLine), endOf(spot));
}

/** A span cut on a pulse, if it lasts a bar or has at least `least` beats. */
export function cutInTwo(spot: Spot, span: Span, least?: Beats): readonly [Span, Span] | null {
	const { song } = spot.sketch;
	const { barBeats: whole, pulseBeats } = METERS[song.timeSig];
	const fits = span.lengthBeats >= Math.max(least ?? whole, 2 * pulseBeats);
	return fits && span.startBeat % pulseBeats === 0 ? halves(song, span) : null;
}

/** The end of the spot as a chord that leads to the next, if there is room for one. */
export function leadingOut(spot: Spot, chords: readonly Chord[], least?: Beats): Piece[][] {
	const { next } = spot;
	const tail = next && cutInTwo(spot, lastBar(spot), least)?.[1];
	return tail ? chords.map((chord) => [pieceAt(tail, chord, next.root)]) : [];
}
