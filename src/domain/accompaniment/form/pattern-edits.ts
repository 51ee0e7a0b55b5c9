import { clamp } from '../../numbers';
import type { Pattern, Step } from '../patterns/pattern';

const MAX_VELOCITY = 127;

export function hardestOf(steps: readonly Step[]): number {
	return Math.max(...steps.map((step) => step.velocity));
}

/** The same step, struck harder or softer. */
export function scaled<S extends Step>(step: S, factor: number): S {
	return { ...step, velocity: clamp(Math.round(step.velocity * factor), 1, MAX_VELOCITY) };
}

export function withSteps(pattern: Pattern, steps: readonly Step[]): Pattern {
	return { ...pattern, steps: [...steps].sort((a, b) => a.beatOffset - b.beatOffset) };
}

/** An accent and a normal stroke are both firm. A soft one beside a normal one is not. */
export function isFirm(step: Step, among: readonly Step[]): boolean {
	return step.velocity >= 0.83 * hardestOf(among);
}
