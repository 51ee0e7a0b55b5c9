import type { Span } from '../../song/song';
import type { Beats, Pitch } from '../../units';
import type { Pattern, Step } from '../patterns/pattern';
import type { PlayedNote } from '../played-note';

/** A pattern's step at a place in the song. */
export interface PlacedStep<S extends Step> extends Span {
	readonly step: S;
	readonly pattern: Pattern;
}

/**
 * The steps that start in a half-open range. Every pattern repeats from the song's first beat, so
 * the two-bar figures of different parts stay in step wherever each of them joins.
 */
export function placeSteps<S extends Step>(
	pattern: Pattern,
	fromBeat: Beats,
	toBeat: Beats,
): PlacedStep<S>[] {
	const placed: PlacedStep<S>[] = [];
	const period = pattern.lengthBeats;
	for (let origin = Math.floor(fromBeat / period) * period; origin < toBeat; origin += period) {
		for (const step of pattern.steps as readonly S[]) {
			const startBeat = origin + step.beatOffset;
			if (startBeat >= fromBeat && startBeat < toBeat) {
				placed.push({ startBeat, lengthBeats: step.lengthBeats, step, pattern });
			}
		}
	}
	return placed;
}

/** The note of a step. A delayed note still ends with its step. */
export function noteOf(placed: PlacedStep<Step>, pitch: Pitch, delay: Beats = 0): PlayedNote {
	return {
		track: placed.pattern.part,
		instrument: placed.pattern.instrument,
		pitch,
		velocity: placed.step.velocity,
		startBeat: placed.startBeat + delay,
		lengthBeats: placed.lengthBeats - delay,
	};
}
