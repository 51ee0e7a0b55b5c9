import { bassOf, chordPitchClasses, isDiatonic, sameChord } from '../../theory/chord';
import { notesOutside, richShare, sameTriad } from '../../theory/chord-shape';
import { isDominantSeventh } from '../../theory/quality';
import { fiveAfter } from '../answers';
import { linesAfter } from '../lines';
import type { LeadUp } from '../place';
import type { Share } from './counts';
import { FACTS, formShare, chordInKey } from './facts';
import { combineClues, type ClueFinder } from './model';

/** Measures the ways to play the next triad: plain, with added notes, or over another bass. */
export function formClues(share: Share, leadUp: LeadUp): ClueFinder {
	return combineClues(usageClues(share, leadUp), carryingClues(leadUp));
}

/** Whether a chord carries on a line that has begun. */
export function carryingClues({ before }: LeadUp): ClueFinder {
	const { bassGoals, isWalking, isLed, innerGoal } = linesAfter(before);
	return (candidate) => {
		const steps = bassGoals.includes(bassOf(candidate));
		return {
			walksOn: Number(isWalking && steps),
			followsBass: Number(isLed && steps),
			takesInnerLine: Number(
				innerGoal !== null && chordPitchClasses(candidate).includes(innerGoal),
			),
		};
	};
}

function usageClues(share: Share, { key, before }: LeadUp): ClueFinder {
	const last = before.at(-1);
	const lastPlaced = last && chordInKey(last, key);
	const richness = richShare(before);
	const heardNotes = new Set(before.flatMap(chordPitchClasses));
	const sequels = before.slice(1).filter((_, at) => last && sameChord(before[at], last));
	const five = last && fiveAfter(last, key);
	const hasSlash = before.some(({ bass }) => bass !== null);

	return (candidate) => {
		const proposed = chordInKey(candidate, key);
		const form = formShare(share, proposed);
		const played = before.filter((chord) => sameTriad(chord, candidate));
		const isPlayed = played.some((chord) => sameChord(chord, candidate));
		const isFive = candidate.root === five?.root && isDominantSeventh(candidate.quality);
		const isSlash = candidate.bass !== null;
		const rich = richShare([candidate]);
		const isOwn = isDiatonic(candidate, key);
		// A seventh on V is no sign that the song would play one on I, but a blues's I7 is.
		const alike = before.filter(
			(chord) => chord.quality === candidate.quality && (isOwn || !isDiatonic(chord, key)),
		);
		return {
			form: Math.log(form),
			formAfter: Math.log(
				lastPlaced ? share(FACTS.formAfter(lastPlaced, proposed), form) : form,
			),
			played: Number(isPlayed),
			playedAfterNew: Number(isPlayed && sequels.length === 0),
			playedLast: Number(played.slice(-1).some((chord) => sameChord(chord, candidate))),
			playedHere: Number(sequels.some((chord) => sameChord(chord, candidate))),
			twoFive: Number(isFive),
			twoFiveAway: Number(isFive && !!last && !isDiatonic(last, key)),
			usualQuality: alike.length / Math.max(1, before.length),
			knownQuality: Number(alike.length > 0),
			rich,
			richAmongRich: richness * rich,
			strangeNotes: notesOutside(candidate, key).filter((note) => !heardNotes.has(note))
				.length,
			slash: Number(isSlash),
			slashAmongSlashes: Number(isSlash && hasSlash),
			holdsPedal: Number(isSlash && candidate.bass === last?.bass),
		};
	};
}
