import { modulo } from '../../../numbers';
import { bassOf, chordPitchClasses, isDiatonic, withBass, type Chord } from '../../../theory/chord';
import { isBuiltOn } from '../../../theory/chord-shape';
import { inScale } from '../../../theory/key';
import { bassLeap, motion, WHOLE_TONE } from '../../lines';
import {
	alongALine,
	everywhere,
	oncePerPhrase,
	onlyIf,
	type Rewrite,
	type SpotOption,
	type Pass,
} from '../passes';
import { chosenPieces, pieceAfter, type Sketch } from '../sketch';
import { leadingOut, playedAs, type Spot } from '../spot';
import type { Recipe } from './recipe';

/** What a move of the bass costs, by its semitones. A third is cheap, as a passing note can fill it. */
const LEAP_COSTS = [0.5, 0, 0, 1, 1, 2.5, 4];

/** With its root, third, fifth or seventh in the bass. The last two must pass, not be leapt to. */
const INVERSION_COSTS = [0, 1, 1.5, 1.8];

/** Over its third, a minor chord is easily heard as its relative major. */
const MINOR_PRICE = 0.6;

interface Inversion extends SpotOption {
	/** Which of the chord's notes is in the bass, from 0. */
	readonly turn: number;
}

function inversions(spot: Spot, turns: number): Inversion[] {
	const { chord, key, previous, next } = spot;
	// Em/G beside G is hardly a change of chord.
	const blurs =
		isBuiltOn(chord, 'm') &&
		[previous, next].some((other) => other?.root === chordPitchClasses(chord)[1]);
	const standsFirm = blurs || spot.opens || (spot.closes && chord.root === key.root);
	const canTurn = chord.bass === null && isBuiltOn(chord, 'maj', 'm') && !standsFirm;
	// Only a plain major chord keeps its name over its fifth, and none can close there.
	const most = spot.closes ? 2 : ({ maj: 3, add9: 3, 7: 4 }[chord.quality] ?? 2);
	return chordPitchClasses(chord)
		.slice(0, canTurn ? Math.min(turns + 1, most) : 1)
		.map((note, turn) => ({ spot, chord: turn ? withBass(chord, note) : chord, turn }));
}

function moveCost(from: Chord | null, to: Chord | null, turnFrom: number, turnTo: number): number {
	if (!from || !to) return Math.max(turnFrom, turnTo) * 1.5;
	const leap = bassLeap(from, to);
	const falls = leap <= WHOLE_TONE && motion(bassOf(from), bassOf(to)) < 0;
	if (turnFrom === 3 && !falls) return Infinity;
	if (leap <= WHOLE_TONE) return LEAP_COSTS[leap];
	return LEAP_COSTS[leap] + (turnFrom > 1 || turnTo > 1 ? 3 : turnFrom);
}

/** Inverts chords where the bass gains more by it than `price` times the inversion's cost. */
function inverted(turns: number, price: number): Pass {
	return alongALine(
		(spot) => inversions(spot, turns),
		(from, { spot, chord, turn }) =>
			INVERSION_COSTS[turn] * (price + (isBuiltOn(chord, 'm') ? MINOR_PRICE : 0)) +
			moveCost(from?.chord ?? spot.previous, chord, from?.turn ?? 0, turn) +
			(spot.endsPhrase ? moveCost(chord, spot.next, turn, 0) : 0),
	);
}

/** The chord's end goes over a note that steps to the next bass: one in between, or its own third. */
const passingBass =
	(least?: number): Rewrite =>
	(spot) => {
		const { chord, next, key } = spot;
		if (
			!next ||
			bassLeap(chord, next) <= WHOLE_TONE ||
			!isBuiltOn(chord, 'maj', 'm', '5', 'sus2')
		)
			return [];
		const own = chordPitchClasses(withBass(chord, null));
		const way = Math.sign(motion(bassOf(chord), bassOf(next)));
		const grinds = (note: number): boolean =>
			own.some(
				(other, index) =>
					motion(other, note) === 1 || (index > 1 && motion(note, other) === 1),
			);
		const passing = [1, WHOLE_TONE]
			.map((step) => modulo(bassOf(next) - way * step, 12))
			.filter(
				(note) =>
					own.includes(note) ||
					(chord.bass === null &&
						inScale(note, key) &&
						!grinds(note) &&
						Math.abs(motion(bassOf(chord), note)) <= WHOLE_TONE),
			);
		return leadingOut(
			spot,
			passing.map((note) => withBass(chord, note)),
			least,
		);
	};

/** The tonic stays in the bass under any chord that does not grind against it, up to the close. */
const pedal: Rewrite = (spot) => {
	const { chord, key, previous } = spot;
	const notes = chordPitchClasses(chord);
	const isHeld = !!previous && bassOf(previous) === key.root && chord.root !== key.root;
	const floats = isDiatonic(chord, key) && !spot.endsPhrase;
	const isAtEase = (notes.includes(key.root) || floats) && !notes.includes((key.root + 1) % 12);
	return isHeld && isAtEase && isBuiltOn(chord, 'maj', 'm') && chord.bass === null && !spot.opens
		? [playedAs(spot, withBass(chord, key.root))]
		: [];
};

function leapCost(sketch: Sketch): number {
	return chosenPieces(sketch).reduce((sum, piece) => {
		const next = pieceAfter(sketch, piece) ?? piece;
		return sum + Math.max(0, bassLeap(piece.chord, next.chord) - 1.5);
	}, 0);
}

/** The leap off a pedal can be more than all the steps that it saved. */
const pedalPoint = onlyIf(everywhere(pedal), (after, before) => leapCost(after) < leapCost(before));

export const SMOOTHER: Recipe = {
	excuse: 'The bass is as smooth as it can be',
	variants: [
		[
			[inverted(1, 1), 'The bass leaps less'],
			[oncePerPhrase(passingBass()), 'The bass moves by step'],
		],
		[
			[inverted(3, 0.4), 'The bass hardly leaps'],
			[everywhere(passingBass(2)), 'The bass keeps walking'],
		],
		[[pedalPoint, 'The bass holds one note']],
	],
};
