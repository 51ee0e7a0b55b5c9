// Every change to a sketch goes through here, so no version can break what they all promise.
import { barAt, barBeats, endOf, type ChordEvent } from '../../song/song';
import { byStart, indexFrom, spanBetween } from '../../song/spans';
import { suitsMelody } from './melody-guard';
import { inBars, pieceAt, reaches, type Piece } from './piece';
import { endingAt, soundingAt, type Sketch } from './sketch';

function overwritten(bar: readonly Piece[], piece: Piece): Piece[] {
	const [start, end] = [piece.startBeat, endOf(piece)];
	const kept = bar.flatMap((old) => {
		if (endOf(old) <= start || old.startBeat >= end) return old;
		return [
			pieceAt(spanBetween(old.startBeat, start), old.chord),
			pieceAt(spanBetween(end, endOf(old)), old.chord, old.target),
		].filter(({ lengthBeats }) => lengthBeats > 0);
	});
	return [...kept, piece].sort(byStart);
}

/** Every chord that leads into or out of this bar still gets there, also across a rest. */
function leadsOn(sketch: Sketch, bar: number): boolean {
	const { song, pieces } = sketch;
	const nearest = (from: number, way: number): readonly Piece[] =>
		pieces[from]?.length === 0 ? nearest(from + way, way) : (pieces[from] ?? []);
	const loopEnd = song.loopOn ? nearest(barAt(song, song.loopEndBeat) - 1, -1) : [];
	return [...nearest(bar - 1, -1).slice(-1), ...pieces[bar], ...loopEnd.slice(-1)].every(
		(piece) => {
			if (piece.target === null) return true;
			const own = barAt(song, piece.startBeat);
			const next = pieces[own][pieces[own].indexOf(piece) + 1] ?? nearest(own + 1, 1)[0];
			const round =
				piece === loopEnd.at(-1) && nearest(barAt(song, song.loopStartBeat), 1)[0];
			return [next, round].some((way) => way && reaches(piece, way));
		},
	);
}

/** The last chord keeps its root. A turnaround may follow it only where the song goes on. */
function closes(sketch: Sketch): boolean {
	const { song, bars } = sketch;
	const closing = song.chords[indexFrom(song.chords, bars.toBar * barBeats(song)) - 1];
	const final = song.chords[song.chords.length - 1];
	const endsOn = (chord: ChordEvent): boolean =>
		endingAt(sketch, endOf(chord))?.chord.root === chord.root;
	return (
		endsOn(final) &&
		(endsOn(closing) || soundingAt(sketch, closing.startBeat)?.chord.root === closing.root)
	);
}

function inEveryTwin({ song, twins }: Sketch, change: readonly Piece[]): Piece[] {
	return change
		.flatMap((piece) => inBars(song, piece))
		.flatMap(({ startBeat, lengthBeats, chord, target }) => {
			const own = barAt(song, startBeat);
			return twins[own].map((bar) =>
				pieceAt(
					{ startBeat: startBeat + (bar - own) * barBeats(song), lengthBeats },
					chord,
					target,
				),
			);
		});
}

export function suitsEveryTwin(sketch: Sketch, change: readonly Piece[]): boolean {
	const { song } = sketch;
	return (
		song.notes.length === 0 ||
		change.every((piece) => inEveryTwin(sketch, [piece]).every(suitsMelody(song, piece.chord)))
	);
}

/** Puts the pieces in their bars and in every twin of those, or nowhere. Says which it did. */
export function write(sketch: Sketch, change: readonly Piece[]): boolean {
	const { song, pieces } = sketch;
	if (!suitsEveryTwin(sketch, change)) return false;

	const old = new Map<number, readonly Piece[]>();
	for (const piece of inEveryTwin(sketch, change)) {
		const bar = barAt(song, piece.startBeat);
		if (!old.has(bar)) old.set(bar, pieces[bar]);
		pieces[bar] = overwritten(pieces[bar], piece);
	}
	if (closes(sketch) && [...old.keys()].every((bar) => leadsOn(sketch, bar))) return true;
	old.forEach((before, bar) => (pieces[bar] = before));
	return false;
}
