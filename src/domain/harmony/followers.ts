import { isDiatonic, type Chord } from '../theory/chord';
import { inScale, type Key } from '../theory/key';
import { isDominantSeventh, TONE } from '../theory/quality';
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

	return bestFirst(
		triadsAfter(leadUp).flatMap((chord) => {
			const score = weigh(ofTriad(chord), weights.next, jazz) + modeLean(chord, leadUp.key);
			return leadUp.before.length > 0 &&
				chord.quality === 'maj' &&
				isDiatonic(chord, leadUp.key)
				? byJob({ chord, score }, rankedForms(chord), leadUp.key)
				: { chord, score, forms: () => rankedForms(chord).map((form) => form.chord) };
		}),
	);
}

/** A seventh from outside the key gives a triad another job, so the two compete on their own. */
function byJob(triad: Scored, forms: readonly Scored[], key: Key): Follower[] {
	const pullsAway = ({ chord }: Scored): boolean =>
		isDominantSeventh(chord.quality) && !inScale(chord.root + TONE.minorSeventh, key);
	const oddsOf = (some: readonly Scored[]): number =>
		some.reduce((sum, { score }) => sum + Math.exp(score), 0);
	const usual = forms.filter((form) => pullsAway(form) === pullsAway(forms[0]));
	return [usual, forms.filter((form) => !usual.includes(form))]
		.filter((job) => job.length > 0)
		.map((job) => ({
			chord: triad.chord,
			score: triad.score + (job === usual ? 0 : Math.log(oddsOf(job) / oddsOf(forms))),
			forms: () => job.map(({ chord }) => chord),
		}));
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
