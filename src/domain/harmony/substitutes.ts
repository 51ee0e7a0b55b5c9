import { chordId, soundsSame, withBass, type Chord } from '../theory/chord';
import { lineScorer } from './followers';
import { rubbingNotes } from './melody-fit';
import { modeLean } from './mode';
import { moodsOf, type Mood } from './moods';
import type { Place } from './place';
import { proposalsFor, type Proposal } from './proposals';
import { sharesIn } from './ranking/counts';
import { BUNDLED_MODEL, weigh, type Model } from './ranking/model';
import { bestFirst, movedLast, repeatsLast, type Scored } from './ranking/order';
import { substituteClues } from './ranking/substitute-clues';
import type { Rule, Technique } from './rules/rule';
import { jazzAt } from './style';

const LIST_LENGTH = 12;

export interface Substitute {
	readonly chord: Chord;
	/** The rule's name, such as "tritone sub". */
	readonly label: string;
	/** How it feels, in plain words. */
	readonly words: string;
	/** It rubs against a long or accented melody note. */
	readonly clash: boolean;
}

interface RankedSubstitute extends Proposal, Scored {
	readonly clash: boolean;
}

/** Likeliest first, leaving the melody aside. A copy of a neighbour changes least and goes last. */
export function rank(
	place: Place,
	proposals: readonly Proposal[],
	model: Model = BUNDLED_MODEL,
): RankedSubstitute[] {
	const jazz = jazzAt(model.counts, place);
	const cluesOf = substituteClues(sharesIn(model.counts, jazz), place);
	const lineScore = lineScorer(place, model, jazz);
	const isCopy = (chord: Chord): boolean =>
		[place.previous, place.next].some((neighbour) => neighbour && soundsSame(neighbour, chord));
	const scored = proposals.map(({ chord, rules }) => ({
		chord,
		rules,
		score:
			weigh(cluesOf(chord), model.weights.substitute, jazz) +
			lineScore(chord) +
			modeLean(chord, place.key),
		clash: rubbingNotes(chord, place.melody, place.key).length > 0,
	}));
	return movedLast(bestFirst(scored), ({ chord }) => isCopy(chord));
}

/** The first list: one chord for each technique, and the best of the others, each over one bass. */
export function substitutes(place: Place, model: Model = BUNDLED_MODEL): Substitute[] {
	const ranked = repeatsLast(rank(place, proposalsFor(place), model), ({ chord }) =>
		chordId(withBass(chord, null)),
	);
	return shortlist(place, ranked, oneOfEachTechnique(ranked));
}

/** The list for one mood: all that its classic rules propose, and the best of the others. */
export function substitutesByMood(place: Place, mood: Mood): Substitute[] {
	const proposals = proposalsFor(place).filter(({ chord, rules }) =>
		moodsOf(place, chord, rules[0].mood).includes(mood),
	);
	const ranked = rank(place, proposals);
	const classics = ranked.filter(({ rules }) => rules.some((rule) => rule.isClassic));
	return shortlist(place, ranked, classics);
}

/** Each is shown by the best chord that carries its rule's label, else by the best that it proposed. */
function oneOfEachTechnique(ranked: readonly RankedSubstitute[]): RankedSubstitute[] {
	const shown = new Map<Technique, RankedSubstitute>();
	const offer = ({ technique }: Rule, candidate: RankedSubstitute): void => {
		if (technique && !shown.has(technique)) shown.set(technique, candidate);
	};
	for (const candidate of ranked) offer(candidate.rules[0], candidate);
	for (const candidate of ranked) candidate.rules.forEach((rule) => offer(rule, candidate));
	return [...shown.values()];
}

function shortlist(
	place: Place,
	ranked: readonly RankedSubstitute[],
	kept: readonly RankedSubstitute[],
): Substitute[] {
	const ordered = movedLast(ranked, ({ clash }) => clash);
	const chosen = [...new Set([...kept, ...ordered])].slice(0, LIST_LENGTH);
	return ordered
		.filter((candidate) => chosen.includes(candidate))
		.map(({ chord, rules, clash }) => ({
			chord,
			label: rules[0].label,
			words: rules[0].describe(place, chord),
			clash,
		}));
}
