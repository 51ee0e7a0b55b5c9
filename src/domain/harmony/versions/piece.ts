import { barAt, barBeats, endOf, type Song, type Span } from '../../song/song';
import { spanBetween } from '../../song/spans';
import { isDiatonic, rootInterval, sameChord, withBass, type Chord } from '../../theory/chord';
import { isBuiltOn } from '../../theory/chord-shape';
import type { Key } from '../../theory/key';
import { isDominantSeventh, TONE } from '../../theory/quality';
import { isDominant } from '../../theory/role';
import type { PitchClass, Semitones } from '../../units';

export const DOWN_A_FIFTH: Semitones = TONE.fourth;
const DOWN_A_SEMITONE: Semitones = TONE.majorSeventh;

/** A chord of a version that is being made. */
export interface Piece extends Span {
	readonly chord: Chord;
	/** If the chord is there to lead somewhere, the root that must follow it. */
	readonly target: PitchClass | null;
}

export function pieceAt(span: Span, chord: Chord, target: PitchClass | null = null): Piece {
	return { startBeat: span.startBeat, lengthBeats: span.lengthBeats, chord, target };
}

export function isTwoOf(chord: Chord | null, five: Chord): boolean {
	return (
		!!chord &&
		isBuiltOn(chord, 'm', 'dim') &&
		isDominantSeventh(five.quality) &&
		rootInterval(chord, five) === DOWN_A_FIFTH
	);
}

/** Whether the first chord is a tension that the second resolves. */
export function resolves(from: Chord, to: Chord, key: Key): boolean {
	const leap = rootInterval(from, to);
	const falls = leap === DOWN_A_FIFTH || leap === DOWN_A_SEMITONE;
	const isOutside = !isDiatonic(withBass(from, null), key);
	if (isBuiltOn(from, 'dim'))
		return (
			falls || leap === 1 || ((isOutside || from.quality === 'dim7') && !sameChord(from, to))
		);
	if (isBuiltOn(from, 'sus4') && leap === 0) return !isBuiltOn(to, 'sus4');
	const isTwo = isBuiltOn(from, 'm') && isDominantSeventh(to.quality);
	return falls && (isDominant(from, key) || isOutside || isTwo);
}

/** It may go by way of another chord on its root, or slide down to the target's tritone sub. */
export function reaches(
	{ chord, target }: Piece,
	{ chord: next, target: nextTarget }: Piece,
): boolean {
	const hangsOn = next.root === chord.root && isBuiltOn(next, 'sus4');
	if (target === null || (target === next.root && !hangsOn)) return true;
	if (next.root === chord.root) return nextTarget === target;
	return (
		isDominantSeventh(next.quality) &&
		rootInterval(chord, next) === DOWN_A_SEMITONE &&
		(next.root + TONE.flatFifth) % 12 === target
	);
}

/** Cut at the bar lines. Only the last part leads on. */
export function inBars(song: Song, piece: Piece): Piece[] {
	const barLine = (barAt(song, piece.startBeat) + 1) * barBeats(song);
	if (endOf(piece) <= barLine) return [piece];
	return [
		pieceAt(spanBetween(piece.startBeat, barLine), piece.chord),
		...inBars(song, pieceAt(spanBetween(barLine, endOf(piece)), piece.chord, piece.target)),
	];
}
