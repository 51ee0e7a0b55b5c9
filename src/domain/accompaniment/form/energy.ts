import { memoiseWeakly } from '../../memoise';
import type { Energy, Part } from '../../song/song';
import type { Pattern, Step } from '../patterns/pattern';
import { bigDrums, softDrums } from './drum-energy';
import { scaled, withSteps } from './pattern-edits';
import { bigHarmony, softBass, softHarmony } from './pitched-energy';

type Rules = Readonly<Record<Part, (pattern: Pattern) => readonly Step[]>>;

/** How hard the band strikes, against the pattern as it is written. */
export const FORCE: Readonly<Record<Energy, number>> = { soft: 0.84, steady: 1, big: 1.08 };

function playedBy(rules: Rules, force: number): (pattern: Pattern) => Pattern {
	return memoiseWeakly((pattern: Pattern) => {
		const steps = rules[pattern.part](pattern).map((step) => scaled(step, force));
		return withSteps(pattern, steps);
	});
}

const PLAYED = {
	soft: playedBy({ drums: softDrums, bass: softBass, harmony: softHarmony }, FORCE.soft),
	big: playedBy({ drums: bigDrums, bass: ({ steps }) => steps, harmony: bigHarmony }, FORCE.big),
};

/** A pattern as the band plays it in a section. Steady is the pattern itself. */
export function atEnergy(pattern: Pattern, energy: Energy): Pattern {
	return energy === 'steady' ? pattern : PLAYED[energy](pattern);
}
