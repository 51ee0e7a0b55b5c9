import { barBeats, endOf } from '../../../song/song';
import { chordOn, chordPitchClasses, rootInterval, type Chord } from '../../../theory/chord';
import { isBuiltOn } from '../../../theory/chord-shape';
import { inScale, type Key } from '../../../theory/key';
import { isDominantSeventh, TONE } from '../../../theory/quality';
import { bassLeap } from '../../lines';
import type { Rewrite } from '../passes';
import { DOWN_A_FIFTH, isTwoOf, pieceAt } from '../piece';
import { cutInTwo, lastBar } from '../spot';
import { openGoal } from './approaches';

/** The ii of a dominant: half-diminished on the way to a minor chord, unless the key says no. */
function twoOf(five: Chord, goal: Chord | null, key: Key): Chord {
	const root = five.root + TONE.fifth;
	const resolvesToMinor =
		!!goal && isBuiltOn(goal, 'm') && rootInterval(five, goal) === DOWN_A_FIFTH;
	const keyFlattens = inScale(root + TONE.flatFifth, key) && !inScale(root + TONE.fifth, key);
	return chordOn(root, resolvesToMinor || keyFlattens ? 'm7b5' : 'm7');
}

/** A dominant that lasts a bar or more gives its first half to its ii. */
export const twoBeforeFive: Rewrite = (spot) => {
	const { chord, previous, next, key } = spot;
	const isFive = rootInterval(key, chord) === TONE.fifth;
	const falls = !!next && rootInterval(chord, next) === DOWN_A_FIFTH;
	if (!isDominantSeventh(chord.quality) || chord.bass !== null || !(isFive || falls)) return [];
	// A blues's home is a dominant too, and must be heard as home first.
	const isHome = chord.root === key.root && previous?.root !== key.root;
	const firstBars = {
		startBeat: spot.startBeat,
		lengthBeats: spot.lengthBeats * Math.min(1, 2 / spot.bars),
	};
	const span = isHome ? lastBar(spot) : firstBars;
	const startsSpot = span.startBeat === spot.startBeat;
	const isPrepared =
		isTwoOf(previous, chord) ||
		(spot.bars < 2 && previous?.root === (chord.root + TONE.fifth) % 12);
	const cut = cutInTwo(spot, span);
	if (!cut || (startsSpot && (isHome || spot.opens || isPrepared))) return [];
	return [[pieceAt(cut[0], twoOf(chord, next, key), chord.root)]];
};

/** The last bar of a held chord, or a bar whose chord the ii can stand for, becomes a ii-V. */
export const twoFiveInto: Rewrite = (spot) => {
	const { chord, key } = spot;
	const goal = openGoal(spot);
	const cut = cutInTwo(spot, lastBar(spot));
	if (!goal || !cut || isTwoOf(chord, goal)) return [];
	const five = chordOn(goal.root + TONE.fifth, '7');
	const two = twoOf(five, goal, key);
	const shared = chordPitchClasses(two).filter((note) => chordPitchClasses(chord).includes(note));
	const standsFor =
		shared.length > 2 &&
		bassLeap(chord, two) !== 1 &&
		chord.root !== key.root &&
		!spot.opens &&
		!spot.closes;
	if (spot.bars < 2 && (!standsFor || spot.previous?.root === two.root)) return [];
	const first =
		two.root === chord.root && spot.bars < 2 && isBuiltOn(chord, 'm', 'dim') ? chord : two;
	return [[pieceAt(cut[0], first, five.root), pieceAt(cut[1], five, goal.root)]];
};

/** A held tonic goes round by ii V, or just V, to the next phrase's tonic or to its own last bar. */
export const turnaround: Rewrite = (spot) => {
	const { chord, key, next, sketch } = spot;
	const beats = barBeats(sketch.song);
	const comesAgain = next?.root === chord.root;
	const end = comesAgain ? endOf(spot) : endOf(spot) - beats;
	const room = (end - spot.startBeat) / beats;
	const isWanted = (comesAgain || (!next && spot.closes)) && room >= (spot.closes ? 1 : 2);
	if (!isWanted || chord.root !== key.root || !isBuiltOn(chord, 'maj', 'm') || end % beats !== 0)
		return [];
	const five = chordOn(chord.root + TONE.fifth, '7');
	const cut = cutInTwo(spot, { startBeat: end - beats, lengthBeats: beats });
	if (!cut) return [];
	const two = pieceAt(cut[0], twoOf(five, chord, key), five.root);
	return [[...(room >= 2 ? [two] : []), pieceAt(cut[1], five, chord.root)]];
};
