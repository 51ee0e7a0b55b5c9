// What Darker and Brighter share: they take chords from the minor or the major on the same tonic.
import { chordAt } from '../../../song/blocks';
import { chordPitchClasses, rootInterval, type Chord } from '../../../theory/chord';
import { isBuiltOn, sameTriad } from '../../../theory/chord-shape';
import { inScale, type Key } from '../../../theory/key';
import { isDominantSeventh, TONE } from '../../../theory/quality';
import type { Semitones } from '../../../units';
import { everywhere, onlyIf, type Rewrite, type Pass } from '../passes';
import { isTwoOf, type Piece } from '../piece';
import { chosenPieces, soundingBefore, pieceAfter } from '../sketch';
import { playedAs, type Spot } from '../spot';
import { DARK, shaded, type Shade } from './shade';

export const DEGREES = {
	I: 0,
	bII: 1,
	II: 2,
	bIII: 3,
	III: 4,
	IV: 5,
	sharpIV: 6,
	V: 7,
	bVI: 8,
	VI: 9,
	bVII: 10,
	VII: 11,
};
const { I, V } = DEGREES;

/** A chord that became its neighbour would lose a change. */
export function changedTo(spot: Spot, chord: Chord | null): ReturnType<Rewrite> {
	if (!chord) return [];
	const { sketch } = spot;
	const merges = (other: Piece | null): boolean => {
		const old = other && chordAt(sketch.song, other.startBeat);
		return !!other && !!old && sameTriad(other.chord, chord) && !sameTriad(old, spot.chord);
	};
	return [soundingBefore(sketch, spot.startBeat), pieceAfter(sketch, spot)].some(merges)
		? []
		: [playedAs(spot, chord)];
}

/** A major chord that leads somewhere needs its third. */
export function pulls({ chord, key, target, next }: Spot): boolean {
	const degree = rootInterval(key, chord);
	const isFive = degree === V && (isDominantSeventh(chord.quality) || next?.root === chord.root);
	return degree !== I && isBuiltOn(chord, 'maj', 'aug') && (target !== null || isFive);
}

/** A move for each of these degrees, so their order is the order of preference. */
export function onDegrees(shade: Shade, ...degrees: Semitones[]): Rewrite[] {
	return degrees.map((degree) => (spot) => {
		const { chord, key } = spot;
		const other =
			rootInterval(key, chord) === degree && !pulls(spot) && shaded(chord, key, shade);
		const isNoBrighter =
			other && shade !== DARK && (sameTriad(other, chord) || isBuiltOn(other, 'dim'));
		// A ii keeps its root for its V, and the chord before a passing dim7 shares its notes.
		const isTied =
			other &&
			((spot.next?.quality === 'dim7' && degree !== I) ||
				(other.root !== chord.root && isTwoOf(chord, spot.next ?? chord)));
		return other && !isNoBrighter && !isTied ? changedTo(spot, other) : [];
	});
}

/** Home changes its third, and other degrees with it, only if no chord is left with the old one. */
export function newHome(shade: Shade, oldThird: Semitones, ...withIt: Semitones[]): Pass {
	const pass: Pass = function* (sketch) {
		yield* everywhere(...onDegrees(shade, ...withIt))(sketch);
		return yield* everywhere(...onDegrees(shade, I))(sketch);
	};
	return onlyIf(pass, (sketch) =>
		chosenPieces(sketch).every(
			({ chord }) =>
				!chordPitchClasses(chord).includes((sketch.song.keyRoot + oldThird) % 12),
		),
	);
}

export function canShade(key: Key, { notes }: Shade): boolean {
	return notes.some((note) => note !== TONE.flatFifth && inScale(key.root + note, key));
}
