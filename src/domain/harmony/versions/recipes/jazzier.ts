import { isDiatonic, rootInterval, withBass, type Chord } from '../../../theory/chord';
import {
	hasSeventh,
	impliedTriad,
	isBuiltOn,
	withQuality,
	withSeventh,
	withTones,
} from '../../../theory/chord-shape';
import { inScale } from '../../../theory/key';
import { hasTones, isDominantSeventh, TONE } from '../../../theory/quality';
import { chordRole } from '../../../theory/role';
import { exposedNotes } from '../../melody-fit';
import { everywhere, justOnce, oncePerPhrase, type Rewrite, type Pass } from '../passes';
import { DOWN_A_FIFTH } from '../piece';
import { playedAs, type Spot } from '../spot';
import { chordsOf } from '../variant';
import { addedNotes, carriesALine } from './added-notes';
import { dominantInto, passingDiminished, quickApproach, tritoneSub } from './approaches';
import { isBlues, jazzCadence, quickChange, sharpFour } from './blues';
import type { Recipe, Stage } from './recipe';
import { turnaround, twoBeforeFive, twoFiveInto } from './two-fives';

function seventhsFor(spot: Spot): Chord[] {
	const { key, next, sketch } = spot;
	const chord = isBuiltOn(spot.chord, '5', 'sus2')
		? withBass(impliedTriad(spot.chord, key), spot.chord.bass)
		: spot.chord;
	const degree = rootInterval(key, chord);
	const falls = spot.target !== null && !!next && rootInterval(chord, next) === DOWN_A_FIFTH;
	const isBluesy = (degree === TONE.root || degree === TONE.fourth) && isBlues(sketch);
	if (isBuiltOn(chord, 'maj', 'aug') && (falls || isBluesy))
		return withTones(chord, [TONE.minorSeventh]);
	if (isBuiltOn(chord, 'aug')) return [];
	if (isBuiltOn(chord, 'dim') && !isDiatonic(chord, key)) return [withQuality(chord, 'dim7')];

	const sevenths = withSeventh(chord, key).filter(({ quality }) => quality !== 'maj7sus4');
	const sixths = withTones(chord, [TONE.sixth]).filter(
		(sixth) =>
			isBuiltOn(sixth, 'maj', 'm') &&
			(inScale(chord.root + TONE.sixth, key) || degree === TONE.root),
	);
	// A major seventh would sit a semitone under a melody that holds the root.
	const crowdsMelody =
		sevenths.some(({ quality }) => hasTones(quality, TONE.majorSeventh)) &&
		exposedNotes(sketch.song, spot).includes(chord.root);
	const isUneasy = sevenths.some(({ quality }) => quality === 'mMaj7');
	// Outside the key, a dominant seventh would promise a chord that does not come.
	if (
		sevenths.some(
			(each) => isDominantSeventh(each.quality) && chordRole(each, key) === 'outside',
		)
	)
		return withTones(chord, [TONE.sixth]);
	if (isUneasy) return [...sixths, withQuality(chord, 'm7')];
	return crowdsMelody ? sixths : [...sevenths, ...sixths];
}

const seventh: Rewrite = (spot) =>
	hasSeventh(spot.chord) || hasTones(spot.chord.quality, TONE.sixth) || carriesALine(spot)
		? []
		: seventhsFor(spot).map((chord) => playedAs(spot, chord));

const alteredIntoMinor: Rewrite = (spot) => {
	const { chord, next } = spot;
	const falls = next && isBuiltOn(next, 'm') && rootInterval(chord, next) === DOWN_A_FIFTH;
	const qualities = falls && chord.quality === '7' && spot.bars <= 2 ? ['7b9', '7b13'] : [];
	return qualities.map((quality) => playedAs(spot, withQuality(chord, quality)));
};

/** Runs a pass only if those before it have added no chord. */
function ifNoneAdded(pass: Pass): Pass {
	return function* (sketch) {
		const { song, pieces } = sketch;
		const hasAdded = chordsOf(song, pieces.flat()).length > song.chords.length;
		yield;
		return !hasAdded && (yield* pass(sketch));
	};
}

const GROUNDWORK: readonly Stage[] = [
	[everywhere(seventh), 'With sevenths'],
	[everywhere(quickChange, jazzCadence)],
];

export const JAZZIER: Recipe = {
	excuse: 'No room for more chords',
	variants: [
		[
			...GROUNDWORK,
			[everywhere(twoBeforeFive, sharpFour), 'A few chords lead in'],
			[oncePerPhrase(turnaround, dominantInto), 'A few chords lead in'],
			[ifNoneAdded(justOnce(passingDiminished, quickApproach)), 'A few chords lead in'],
		],
		[
			...GROUNDWORK,
			[everywhere(turnaround, twoFiveInto, twoBeforeFive), 'New chords lead in'],
			[oncePerPhrase(sharpFour, passingDiminished), 'New chords lead in'],
			[everywhere(dominantInto), 'New chords lead in'],
			[ifNoneAdded(everywhere(quickApproach)), 'New chords lead in'],
			[everywhere(alteredIntoMinor)],
		],
		[
			...GROUNDWORK,
			[everywhere(turnaround, twoFiveInto, twoBeforeFive), 'Lush, with detours'],
			[everywhere(sharpFour, dominantInto, passingDiminished), 'Lush, with detours'],
			[ifNoneAdded(oncePerPhrase(quickApproach)), 'Lush, with detours'],
			[oncePerPhrase(tritoneSub), 'Chords slide in'],
			[everywhere(alteredIntoMinor)],
			[addedNotes(5)],
		],
	],
};
