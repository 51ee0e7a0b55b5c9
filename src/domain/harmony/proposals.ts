import { soundsSame, type Chord } from '../theory/chord';
import type { Place } from './place';
import { APPROACH_RULES, LEAD_IN_RULES } from './rules/approach-rules';
import { LINE_RULES } from './rules/line-rules';
import { OPEN_RULES } from './rules/open-rules';
import { RESHAPE_RULES, SUSPENSION_RULES } from './rules/reshape-rules';
import type { Rule } from './rules/rule';
import { SIMPLER_RULES } from './rules/simpler-rules';
import { SWAP_RULES } from './rules/swap-rules';
import { COLOUR_RULES, TENSION_RULES } from './rules/tension-rules';

/** The most specific first, since a chord takes the label of the first rule that proposes it. */
export const RULES: readonly Rule[] = [
	...TENSION_RULES,
	...APPROACH_RULES,
	...COLOUR_RULES,
	...SWAP_RULES,
	...SUSPENSION_RULES,
	...LINE_RULES,
	...SIMPLER_RULES,
	...RESHAPE_RULES,
	...LEAD_IN_RULES,
	...OPEN_RULES,
];

export interface Proposal {
	readonly chord: Chord;
	/** Every rule that arrives at this sound; the first one names it. */
	readonly rules: readonly Rule[];
}

/** What the rules offer for a place: each sound once, and never the chord's own. */
export function proposalsFor(place: Place, rules: readonly Rule[] = RULES): Proposal[] {
	const proposals: { chord: Chord; rules: Rule[] }[] = [];
	for (const rule of rules) {
		for (const chord of rule.propose(place)) {
			if (soundsSame(chord, place.chord)) continue;
			const twin = proposals.find((proposal) => soundsSame(proposal.chord, chord));
			if (twin) twin.rules.push(rule);
			else proposals.push({ chord, rules: [rule] });
		}
	}
	return proposals;
}
