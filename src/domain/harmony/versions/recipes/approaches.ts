// The ways in which a jazz player leads into the next chord.
import { barBeats } from '../../../song/song';
import { bassOf, chordOn, isDiatonic, rootInterval, type Chord } from '../../../theory/chord';
import { hasSeventh, isBuiltOn } from '../../../theory/chord-shape';
import { isDominantSeventh, TONE } from '../../../theory/quality';
import type { Beats } from '../../../units';
import { bassLeap, motion, WHOLE_TONE } from '../../lines';
import type { Rewrite } from '../passes';
import { DOWN_A_FIFTH, isTwoOf, pieceAt } from '../piece';
import { pieceAfter } from '../sketch';
import { leadingOut, type Spot } from '../spot';
import { isBlues } from './blues';

/** A chord this long can spare its last beat. */
const SHORT_CHORD: Beats = 2;

/** The next chord, if one can arrive on it and nothing leads there yet: no pull, and no bass line. */
export function openGoal(spot: Spot): Chord | null {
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

export const dominantInto: Rewrite = (spot) => {
	const goal = openGoal(spot);
	if (!goal || isTwoOf(spot.chord, goal)) return [];
	return leadingOut(spot, [chordOn(goal.root + TONE.fifth, '7')]);
};

/** Where the bass rises by a tone. */
export const passingDiminished: Rewrite = (spot) => {
	const goal = openGoal(spot);
	const rises = goal && motion(bassOf(spot.chord), goal.root) === WHOLE_TONE;
	return rises ? leadingOut(spot, [chordOn(goal.root - 1, 'dim7')]) : [];
};

/** For chords too short to halve: on the last beat, a dominant a semitone or a fifth above the next. */
export const quickApproach: Rewrite = (spot) => {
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

/** A dominant that falls a fifth slides down a semitone instead: a long one, only at its end. */
export const tritoneSub: Rewrite = (spot) => {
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
