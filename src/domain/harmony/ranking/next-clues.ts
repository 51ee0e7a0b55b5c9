import { chordPitchClasses, type Chord } from '../../theory/chord';
import { sameTriad } from '../../theory/chord-shape';
import { lineChords, linesAfter } from '../lines';
import type { LeadUp } from '../place';
import type { Share } from './counts';
import { FACTS, leapShare, moveShare, chordInKey, positionOdds, type ChordInKey } from './facts';
import { habitClues } from './habit-clues';
import { combineClues, type ClueFinder } from './model';

/** Only changes of triad are counted. Any share serves for staying: its own clues make up the rest. */
const STAYING_SHARE = 0.05;

/** A run of chords on one triad is one step of the progression, and its last chord leads on. */
export function changesOf(chords: readonly Chord[]): Chord[] {
	return chords.filter(
		(chord, index) => index === chords.length - 1 || !sameTriad(chord, chords[index + 1]),
	);
}

/** Prepares the chords so far once, and returns what measures each triad that could follow. */
export function nextClues(share: Share, leadUp: LeadUp): ClueFinder {
	const chords = changesOf(leadUp.before);
	const history = chords.map((chord) => chordInKey(chord, leadUp.key));
	return combineClues(
		countedClues(share, leadUp, history),
		habitClues(leadUp, chords, history),
		lineClues(leadUp),
	);
}

/** How often real songs make this move. */
function countedClues(share: Share, { key, position }: LeadUp, history: ChordInKey[]): ClueFinder {
	const [last, earlier] = [history.at(-1), history.at(-2)];
	return (candidate) => {
		const proposed = chordInKey(candidate, key);
		const counted = (value = 1): number =>
			Math.log(proposed.degree === last?.degree ? STAYING_SHARE : value);
		const anywhere = moveShare(share, proposed);
		const move = last ? share(FACTS.move(last, proposed), anywhere) : anywhere;
		const secondMove =
			last && earlier ? share(FACTS.secondMove(earlier, last, proposed), move) : move;
		const leap = leapShare(share, proposed, last);
		const secondLeap =
			last && earlier ? share(FACTS.secondLeap(earlier, last, proposed), leap) : leap;
		const there = positionOdds(share, proposed, last ? position : 'opening');
		return {
			common: Math.log(anywhere),
			opens: last ? 0 : Math.log(anywhere) + there,
			position: last && position !== 'ending' ? there : 0,
			ends: position === 'ending' ? there : 0,
			exactMove: counted(last && share(FACTS.exactMove(last, proposed), move)),
			secondMove: counted(secondMove),
			thirdMove: counted(share(FACTS.thirdMove(history, proposed), secondMove)),
			moveAfterNext: counted(
				earlier && share(FACTS.moveAfterNext(earlier, proposed), anywhere),
			),
			leap: counted(leap),
			formLeap: counted(last && share(FACTS.formLeap(last, proposed), leap)),
			secondLeap: counted(secondLeap),
			thirdLeap: counted(last && share(FACTS.thirdLeap(history, proposed), secondLeap)),
			moveToNew: history.some(({ degree }) => degree === proposed.degree)
				? 0
				: Math.log(secondMove),
		};
	};
}

/** Whether the candidate could carry on a line that has begun. */
export function lineClues({ before }: LeadUp): ClueFinder {
	const { bassGoals, isWalking, isLed, innerGoal } = linesAfter(before);
	const last = before.at(-1);
	const canStay = lineChords(before).length > 0;
	return (candidate) => {
		const notes = chordPitchClasses(candidate);
		const stays = !!last && sameTriad(last, candidate);
		const rootSteps = !stays && bassGoals.includes(candidate.root);
		return {
			rootWalksOn: Number(isWalking && rootSteps),
			rootFollowsBass: Number(isLed && rootSteps),
			thirdFollowsBass: Number(isLed && !stays && bassGoals.includes(notes[1])),
			fifthFollowsBass: Number(isLed && !stays && bassGoals.includes(notes[2])),
			takesInnerLine: Number(innerGoal !== null && notes.includes(innerGoal)),
			staysForBass: Number(stays && canStay && innerGoal === null),
			staysForInnerLine: Number(stays && canStay && innerGoal !== null),
		};
	};
}
