import { clamp } from '../../numbers';
import type { Pattern, PatternStep } from '../patterns/pattern';

const MAX_VELOCITY = 127;

export function hardestOf(steps: readonly PatternStep[]): number {
	return Math.max(...steps.map((step) => step.velocity));
}

/** The same step, struck harder or softer. */
export function scaleVelocity<S extends PatternStep>(step: S, factor: number): S {
	return { ...step, velocity: clamp(Math.round(step.velocity * factor), 1, MAX_VELOCITY) };
}

function withEveryField(step: PatternStep): PatternStep {
	const { kind, beatOffset, lengthBeats, velocity } = step;
	const { note, n, octave, push, strum, weight }: Record<string, unknown> = { ...step };
	return {
		kind,
		beatOffset,
		lengthBeats,
		velocity,
		note,
		n,
		octave,
		push,
		strum,
		weight,
	} as PatternStep;
}

/** Every result has the same fields in the same order, which JavaScript engines read much faster. */
export function withSteps(
	pattern: Pattern,
	unordered: readonly PatternStep[],
	lengthBeats = pattern.lengthBeats,
): Pattern {
	const { id, name, genre, part, timeSig, instrument, swing, power } = pattern;
	const steps = unordered.map(withEveryField).sort((a, b) => a.beatOffset - b.beatOffset);
	return { id, name, genre, part, timeSig, instrument, swing, power, lengthBeats, steps };
}

/** An accent and a normal stroke are both firm. A soft one beside a normal one is not. */
export function isFirm(step: PatternStep, among: readonly PatternStep[]): boolean {
	return step.velocity >= 0.83 * hardestOf(among);
}
