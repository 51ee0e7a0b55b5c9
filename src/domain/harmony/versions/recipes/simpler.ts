import { barBeats, endOf } from '../../../song/song';
import { sameChord, type Chord } from '../../../theory/chord';
import {
	hasSeventh,
	impliedTriad,
	isBuiltOn,
	plainTriad,
	withQuality,
	withTones,
} from '../../../theory/chord-shape';
import { triadOn } from '../../../theory/diatonic';
import { isDominantSeventh, isTension, qualityOf } from '../../../theory/quality';
import { chordRole } from '../../../theory/role';
import { everywhere, type Rewrite } from '../passes';
import { pieceAt } from '../piece';
import { playedAs, type Spot } from '../spot';
import type { Recipe, Stage } from './recipe';

function asPlainer(spot: Spot, chords: readonly Chord[]): ReturnType<Rewrite> {
	return chords
		.filter((chord) => !sameChord(chord, spot.chord))
		.map((chord) => playedAs(spot, chord));
}

/** A chord that shares its bar gives its time to the one before it, or else to the one after. */
const dropped: Rewrite = (spot) => {
	const beats = barBeats(spot.sketch.song);
	const sharesWith = [
		spot.startBeat % beats > 0 && spot.previous,
		endOf(spot) % beats > 0 && spot.next,
	];
	// Where the neighbour has already become this chord, it stays, and must still lead on.
	const targetAs = (chord: Chord): Spot['target'] =>
		sameChord(chord, spot.chord) ? spot.target : null;
	return spot.bars < 1
		? sharesWith.flatMap((chord) => (chord ? [[pieceAt(spot, chord, targetAs(chord))]] : []))
		: [];
};

/** A short chord that only leads from one to another: from outside the key, or on a moving bass. */
const withoutPassing: Rewrite = (spot) => {
	const { chord, previous, next, key, target } = spot;
	const leadsIn = target !== null && chordRole(chord, key) === 'outside';
	const movesOn = previous?.root === chord.root && !isBuiltOn(previous, 'sus4', 'sus2');
	const isTwo =
		!!next &&
		spot.bars < 1 &&
		isBuiltOn(chord, 'm', 'dim') &&
		target === next.root &&
		!spot.opens;
	// A diminished chord, or a whole bar of ii-V, from outside the key goes back to the chord before it.
	if (leadsIn && (isTwo || ['dim', 'dim7'].includes(chord.quality)) && previous)
		return sameChord(previous, chord) ? [] : [[pieceAt(spot, previous)]];
	const isLate = spot.startBeat % barBeats(spot.sketch.song) > 0;
	return (isLate ? leadsIn || movesOn || chord.bass !== null : leadsIn && hasSeventh(chord))
		? dropped(spot)
		: [];
};

const withoutTensions: Rewrite = (spot) => {
	const { chord } = spot;
	if (isDominantSeventh(chord.quality)) return asPlainer(spot, [withQuality(chord, '7')]);
	return asPlainer(
		spot,
		withTones(chord, [], qualityOf(chord.quality).intervals.filter(isTension)),
	);
};

const asTriad: Rewrite = (spot) => {
	const { chord, key } = spot;
	return asPlainer(spot, [
		isBuiltOn(chord, 'dim', '5') ? plainTriad(chord) : impliedTriad(chord, key),
	]);
};

const intoTheKey: Rewrite = (spot) => {
	const own = triadOn(spot.chord.root, spot.key);
	const isOutside = chordRole(spot.chord, spot.key) === 'outside';
	return own && isOutside && isBuiltOn(own, 'maj', 'm') ? [[pieceAt(spot, own)]] : [];
};

/** The chord that pulls home outlasts the one that prepares it. */
const oneInABar: Rewrite = (spot) => {
	const pulls = (chord: Chord | null): boolean =>
		!!chord && chordRole(chord, spot.key) === 'pull';
	const isLate = spot.startBeat % barBeats(spot.sketch.song) > 0;
	const prepares = pulls(spot.next) && chordRole(spot.chord, spot.key) === 'away';
	const cadences = pulls(spot.chord) && spot.target !== null;
	return (isLate ? !cadences : prepares) ? dropped(spot) : [];
};

const NO_PASSING: Stage = [everywhere(withoutPassing), 'No passing chords'];
const TRIADS: Stage = [everywhere(asTriad), 'Plain, direct chords'];

export const SIMPLER: Recipe = {
	excuse: 'These chords are simple already',
	variants: [
		[[everywhere(withoutTensions), 'Fewer extra notes'], NO_PASSING],
		[NO_PASSING, TRIADS],
		[
			NO_PASSING,
			TRIADS,
			[everywhere(intoTheKey), 'Back in the key'],
			[everywhere(oneInABar), 'Fewer changes'],
		],
	],
};
