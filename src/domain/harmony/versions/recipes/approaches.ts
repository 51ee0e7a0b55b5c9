// The ways in which a jazz player leads into the next chord.
import { barBeats, endOf } from '../../../song/song';
import {
	bassOf,
	chordOn,
	chordPitchClasses,
	isDiatonic,
	rootInterval,
	type Chord,
} from '../../../theory/chord';
import { hasSeventh, isBuiltOn } from '../../../theory/chord-shape';
import { inScale, type Key } from '../../../theory/key';
import { isDominantSeventh, TONE } from '../../../theory/quality';
import type { Beats } from '../../../units';
import { bassLeap, motion, WHOLE_TONE } from '../../lines';
import type { Move } from '../passes';
import { DOWN_A_FIFTH, isTwoOf, pieceAt } from '../piece';
import { pieceAfter } from '../sketch';
import { cutInTwo, lastBar, leadingOut, type Spot } from '../spot';
import { isBlues } from './blues';

/** A chord this long can spare its last beat. */
const SHORT_CHORD: Beats = 2;

/** The next chord, if one can arrive on it and nothing leads there yet: no pull, and no bass line. */
function openGoal(spot: Spot): Chord | null {
	const { chord, next, target, key, sketch } = spot;
	if (!next || target !== null || !canArrive(spot, next) || isBuiltOn(chord, 'sus4')) return null;
	// A chord from outside the key that only leads on is not led to in its turn.
	const isDetour =
		!isDiatonic(next, key) && isBuiltOn(next, 'm') && pieceAfter(sketch, spot)?.target !== null;
	const isAmen =
		rootInterval(key, chord) === TONE.fourth && next.root === key.root && isBlues(sketch);
	return isDetour || isAmen ? null : next;
}

function canArrive({ chord }: Spot, next: Chord): boolean {
	const isWalkedTo = chord.bass !== null && bassLeap(chord, next) <= WHOLE_TONE;
	return (
		next.root !== chord.root &&
		next.bass === null &&
		(isBuiltOn(next, 'maj', 'm') || (isBuiltOn(next, 'sus4') && hasSeventh(next))) &&
		!isWalkedTo
	);
}

/** The ii of a dominant: half-diminished on the way to a minor chord, unless the key says no. */
function twoOf(five: Chord, goal: Chord | null, key: Key): Chord {
	const root = five.root + TONE.fifth;
	const resolvesToMinor =
		!!goal && isBuiltOn(goal, 'm') && rootInterval(five, goal) === DOWN_A_FIFTH;
	const keyFlattens = inScale(root + TONE.flatFifth, key) && !inScale(root + TONE.fifth, key);
	return chordOn(root, resolvesToMinor || keyFlattens ? 'm7b5' : 'm7');
}

/** A dominant that lasts a bar or more gives its first half to its ii. */
export const twoBeforeFive: Move = (spot) => {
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
export const twoFiveInto: Move = (spot) => {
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

export const dominantInto: Move = (spot) => {
	const goal = openGoal(spot);
	if (!goal || isTwoOf(spot.chord, goal)) return [];
	return leadingOut(spot, [chordOn(goal.root + TONE.fifth, '7')]);
};

/** Where the bass rises by a tone. */
export const passingDiminished: Move = (spot) => {
	const goal = openGoal(spot);
	const rises = goal && motion(bassOf(spot.chord), goal.root) === WHOLE_TONE;
	return rises ? leadingOut(spot, [chordOn(goal.root - 1, 'dim7')]) : [];
};

/** For chords too short to halve: on the last beat, a dominant a semitone or a fifth above the next. */
export const quickApproach: Move = (spot) => {
	const { chord, next } = spot;
	const pullsAlready =
		spot.target !== null &&
		(!isTwoOf(chord, next ?? chord) || spot.previous?.root === chord.root);
	if (!next || !canArrive(spot, next) || pullsAlready) return [];
	const dominants = [1, TONE.fifth]
		.map((above) => chordOn(next.root + above, '7'))
		.filter(({ root }) => root !== chord.root);
	return leadingOut(spot, dominants, SHORT_CHORD);
};

/** A chord that is held and then comes again goes round I vi ii V, or just ii V, to itself. */
export const turnaround: Move = (spot) => {
	const { chord, key, next, sketch } = spot;
	const beats = barBeats(sketch.song);
	const comesAgain =
		next?.root === chord.root &&
		endOf(spot) < endOf(sketch.song.chords[sketch.song.chords.length - 1]);
	const end = comesAgain ? endOf(spot) : endOf(spot) - beats;
	const room = (end - spot.startBeat) / beats;
	const isWanted = comesAgain ? room >= 2 : spot.closes && room >= 1;
	if (!isWanted || chord.root !== key.root || !isBuiltOn(chord, 'maj', 'm') || end % beats !== 0)
		return [];
	const five = chordOn(chord.root + TONE.fifth, '7');
	const cut = cutInTwo(spot, { startBeat: end - beats, lengthBeats: beats });
	if (!cut) return [];
	const two = pieceAt(cut[0], twoOf(five, chord, key), five.root);
	return [[...(room >= 2 ? [two] : []), pieceAt(cut[1], five, chord.root)]];
};

/** A dominant that falls a fifth slides down a semitone instead: a long one, only at its end. */
export const tritoneSub: Move = (spot) => {
	const { chord, previous, next, key } = spot;
	const falls = next && next.bass === null && rootInterval(chord, next) === DOWN_A_FIFTH;
	if (!falls || !isDominantSeventh(chord.quality) || chord.bass !== null) return [];
	const subs = ['9', '7#11', '7'].map((quality) => chordOn(chord.root + TONE.flatFifth, quality));
	const isHome =
		chord.root === key.root &&
		!isTwoOf(previous, chord) &&
		spot.startBeat % barBeats(spot.sketch.song) === 0;
	const isHeld = previous?.root === chord.root && isDominantSeventh(previous.quality);
	const isWhole =
		!isHome &&
		!isHeld &&
		!spot.opens &&
		(spot.bars < 1 || (spot.bars === 1 && isTwoOf(previous, chord)));
	return isWhole ? subs.map((sub) => [pieceAt(spot, sub, next.root)]) : leadingOut(spot, subs);
};
