import { memoiseWeakly } from '../../memoise';
import type { Energy, Part } from '../../song/song';
import type { Pattern, PatternStep } from '../patterns/pattern';
import { bigDrums, softDrums } from './drum-energy';
import { scaleVelocity, withSteps } from '../patterns/pattern-edits';
import { bigHarmony, softBass, softHarmony } from './pitched-energy';

/** A part with no rule plays the same notes. */
type Rules = Partial<Record<Part, (pattern: Pattern) => readonly PatternStep[]>>;

/** How hard the band strikes, against the pattern as it is written. */
export const FORCE: Readonly<Record<Energy, number>> = { soft: 0.84, steady: 1, big: 1.1 };

function playedBy(rules: Rules, force: number): (pattern: Pattern) => Pattern {
	return memoiseWeakly((pattern: Pattern) => {
		const steps = rules[pattern.part]?.(pattern) ?? pattern.steps;
		return withSteps(
			pattern,
			steps.map((step) => scaleVelocity(step, force)),
		);
	});
}

const PLAYED = {
	soft: playedBy({ drums: softDrums, bass: softBass, harmony: softHarmony }, FORCE.soft),
	steady: playedBy({}, FORCE.steady),
	big: playedBy({ drums: bigDrums, harmony: bigHarmony }, FORCE.big),
};

/** A pattern as the band plays it in a section. Steady is as it is written. */
export function atEnergy(pattern: Pattern, energy: Energy): Pattern {
	return PLAYED[energy](pattern);
}
