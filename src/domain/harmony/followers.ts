import { sum } from '../numbers';
import { isDiatonic, sameChord, type Chord } from '../theory/chord';
import { sameTriad } from '../theory/chord-shape';
import { inScale, type Key } from '../theory/key';
import { isDominantSeventh, TONE } from '../theory/quality';
import { answerTo } from './answers';
import { modeLean } from './mode';
import { formsOf, triadsAfter } from './next-candidates';
import type { LeadUp } from './place';
import { sharesIn } from './ranking/counts';
import { carryingClues, formClues } from './ranking/form-clues';
import { BUNDLED_MODEL, weigh, type Model } from './ranking/model';
import { lineClues, nextClues } from './ranking/next-clues';
import { bestFirst, type Scored } from './ranking/order';
import { jazzAt } from './style';

/** A triad that could come next. */
export interface Follower extends Scored {
	/** The ways to play it, likeliest first. */
	forms(): Chord[];
}

/** Likeliest first. */
export function followers(leadUp: LeadUp, { counts, weights }: Model = BUNDLED_MODEL): Follower[] {
	const jazz = jazzAt(counts, leadUp);
	const share = sharesIn(counts, jazz);
	const [ofTriad, ofForm] = [nextClues(share, leadUp), formClues(share, leadUp)];
	const rankedForms = (triad: Chord): Scored[] =>
		bestFirst(
			formsOf(triad, leadUp).map((chord) => ({
				chord,
				score: weigh(ofForm(chord), weights.form, jazz),
			})),
		);

	const ranked = bestFirst(
		triadsAfter(leadUp).flatMap((chord) => {
			const score = weigh(ofTriad(chord), weights.next, jazz) + modeLean(chord, leadUp.key);
			return leadUp.before.length > 0 &&
				chord.quality === 'maj' &&
				isDiatonic(chord, leadUp.key)
				? byJob({ chord, score }, rankedForms(chord), leadUp.key)
				: { chord, score, forms: () => rankedForms(chord).map((form) => form.chord) };
		}),
	);
	return withAnswer(ranked, leadUp);
}

/** A song's habits can outweigh what its last chord asks for, so that is at least the runner-up. */
function withAnswer(ranked: Follower[], { before, key }: LeadUp): Follower[] {
	const wanted = before.length > 0 && answerTo(before[before.length - 1], key);
	const answer = ranked.find(
		({ chord, forms }) =>
			wanted && sameTriad(chord, wanted) && forms().some((form) => sameChord(form, wanted)),
	);
	if (!answer || answer === ranked[0]) return ranked;
	const [first, ...others] = ranked.filter((each) => each !== answer);
	return [first, { ...answer, score: ranked[1].score }, ...others];
}

/**
 * A seventh from outside the key gives a triad another job, so it competes on its own, unless it is
 * the usual way to play the triad, as in a blues.
 */
function byJob({ chord, score }: Scored, forms: readonly Scored[], key: Key): Follower[] {
	const oddsOf = (some: readonly Scored[]): number =>
		sum(some.map((form) => Math.exp(form.score)));
	const follower = (some: readonly Scored[], share: number): Follower => ({
		chord,
		score: score + Math.log(share),
		forms: () => some.map((form) => form.chord),
	});
	const sevenths = inScale(chord.root + TONE.minorSeventh, key)
		? []
		: forms.filter((form) => isDominantSeventh(form.chord.quality));
	if (sevenths.length === 0 || sevenths[0] === forms[0]) return [follower(forms, 1)];
	const others = forms.filter((form) => !sevenths.includes(form));
	return [follower(others, 1), follower(sevenths, oddsOf(sevenths) / oddsOf(forms))];
}

/** What a chord gains by carrying a line on. Too few swaps fall on a line to weigh this apart. */
export function lineScorer(
	leadUp: LeadUp,
	{ weights }: Model,
	jazz: number,
): (chord: Chord) => number {
	const [ofTriad, ofForm] = [lineClues(leadUp), carryingClues(leadUp)];
	return (chord) => {
		const carries = weigh(ofForm(chord), weights.form, jazz);
		return carries && carries + weigh(ofTriad(chord), weights.next, jazz);
	};
}
