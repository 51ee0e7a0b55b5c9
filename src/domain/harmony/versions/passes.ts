import type { BarRange } from '../../song/song';
import { sameChord, type Chord } from '../../theory/chord';
import type { Work } from '../../work';
import { bestPath } from '../best-path';
import type { Piece } from './piece';
import { copyOf, soundingAt, type Sketch } from './sketch';
import { asItIsNow, playedAs, spotsIn, type Spot } from './spot';
import { suitsEveryTwin, writePieces } from './write';

/** An arranger's device: the ways in which it could rewrite a spot, the best first. */
export type Rewrite = (spot: Spot) => Piece[][];

/** One trip through the sketch. It says whether it changed anything. */
export type Pass = (sketch: Sketch) => Work<boolean>;

/** An earlier change may have altered the spot's neighbours, or reached it through a twin bar. */
function tryMove(move: Rewrite, spot: Spot): boolean {
	const now = asItIsNow(spot);
	return now !== null && move(now).some((change) => writePieces(spot.sketch, change));
}

/** From the end, since a change does most on the way into a cadence. */
function tryOnce(move: Rewrite, sketch: Sketch, phrase: BarRange): boolean {
	return spotsIn(sketch, phrase)
		.reverse()
		.some((spot) => tryMove(move, spot));
}

/** At each spot, the first of the moves that can be made. */
export function everywhere(...moves: Rewrite[]): Pass {
	return function* (sketch) {
		let changed = false;
		for (const phrase of sketch.phrases) {
			for (const spot of spotsIn(sketch, phrase)) {
				changed = moves.some((move) => tryMove(move, spot)) || changed;
				yield;
			}
		}
		return changed;
	};
}

export function oncePerPhrase(...moves: Rewrite[]): Pass {
	return function* (sketch) {
		let changed = false;
		for (const phrase of sketch.phrases) {
			changed = moves.some((move) => tryOnce(move, sketch, phrase)) || changed;
			yield;
		}
		return changed;
	};
}

export function justOnce(...moves: Rewrite[]): Pass {
	return function* (sketch) {
		for (const move of moves) {
			for (const phrase of [...sketch.phrases].reverse()) {
				if (tryOnce(move, sketch, phrase)) return true;
				yield;
			}
		}
		return false;
	};
}

/** Takes the pass back unless what it has made of the chosen bars is good. */
export function onlyIf(pass: Pass, isGood: (after: Sketch, before: Sketch) => boolean): Pass {
	return function* (sketch) {
		const before = copyOf(sketch);
		if ((yield* pass(sketch)) && isGood(sketch, before)) return true;
		sketch.pieces.splice(0, sketch.pieces.length, ...before.pieces);
		return false;
	};
}

export interface SpotOption {
	readonly spot: Spot;
	readonly chord: Chord;
}

/** Chooses a phrase's chords together, for a line that runs through them all. */
export function alongALine<T extends SpotOption>(
	optionsAt: (spot: Spot) => T[],
	costOf: (from: T | null, to: T) => number,
): Pass {
	const isKept = ({ spot, chord }: SpotOption): boolean => sameChord(spot.chord, chord);
	return function* (sketch) {
		const untouched = copyOf(sketch);
		let changed = false;
		for (const phrase of sketch.phrases) {
			const options = spotsIn(sketch, phrase).map((spot) => {
				const isSettled =
					soundingAt(untouched, spot.startBeat) !== soundingAt(sketch, spot.startBeat);
				return optionsAt(spot).filter(
					(option) =>
						isKept(option) ||
						(!isSettled && suitsEveryTwin(sketch, playedAs(spot, option.chord))),
				);
			});
			for (const option of bestPath(options, costOf)) {
				if (
					!isKept(option) &&
					tryMove((spot) => [playedAs(spot, option.chord)], option.spot)
				)
					changed = true;
				yield;
			}
		}
		return changed;
	};
}
