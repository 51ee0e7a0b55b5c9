// Every change to a sketch goes through here, so no version can break what they all promise.
import { barAt, barBeats, endOf, type ChordEvent } from '../../song/song';
import { byStart, indexFrom, spanBetween } from '../../song/spans';
import { sameChord } from '../../theory/chord';
import type { Beats } from '../../units';
import { suitsMelody } from './melody-guard';
import { inBars, pieceAt, reaches, type Piece } from './piece';
import { soundingBefore, goesRoundAt, soundingAt, type Sketch } from './sketch';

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

/** The chord that closes at a beat keeps its root. Where music follows, so may a turnaround. */
function closesAt(sketch: Sketch, beat: Beats): boolean {
	const { song } = sketch;
	const index = indexFrom(song.chords, beat) - 1;
	const [earlier, closing] = [song.chords[index - 1], song.chords[index]];
	const last = soundingBefore(sketch, endOf(closing));
	if (last?.chord.root === closing.root) return true;
	const goesOn = index < song.chords.length - 1 || goesRoundAt(song, endOf(closing));
	const isHeld = earlier && sameChord(earlier, closing) && last?.target !== null;
	const opensOnRoot = ({ startBeat }: ChordEvent): boolean =>
		soundingAt(sketch, startBeat)?.chord.root === closing.root;
	return goesOn && (opensOnRoot(closing) || (isHeld && opensOnRoot(earlier)));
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
export function writePieces(sketch: Sketch, change: readonly Piece[]): boolean {
	const { song, pieces } = sketch;
	if (!suitsEveryTwin(sketch, change)) return false;

	const old = new Map<number, readonly Piece[]>();
	for (const piece of inEveryTwin(sketch, change)) {
		const bar = barAt(song, piece.startBeat);
		if (!old.has(bar)) old.set(bar, pieces[bar]);
		pieces[bar] = overwritten(pieces[bar], piece);
	}
	const closes = [sketch.bars.toBar, song.bars].every((bar) =>
		closesAt(sketch, bar * barBeats(song)),
	);
	if (closes && [...old.keys()].every((bar) => leadsOn(sketch, bar))) return true;
	old.forEach((before, bar) => (pieces[bar] = before));
	return false;
}
