import type { Span } from '../../song/song';
import type { Beats, Pitch } from '../../units';
import type { Pattern, PatternStep } from '../patterns/pattern';
import type { PlayedNote } from '../played-note';

/** A pattern's step at a place in the song. */
export interface PlacedStep<S extends PatternStep> extends Span {
	readonly step: S;
	readonly pattern: Pattern;
}

/**
 * The steps that start in a half-open range. Every part repeats its pattern from one origin, so
 * their two-bar figures stay in step wherever each of them joins.
 */
export function placeSteps<S extends PatternStep>(
	pattern: Pattern,
	origin: Beats,
	fromBeat: Beats,
	toBeat: Beats,
): PlacedStep<S>[] {
	const placed: PlacedStep<S>[] = [];
	const period = pattern.lengthBeats;
	const first = origin + Math.floor((fromBeat - origin) / period) * period;
	for (let round = first; round < toBeat; round += period) {
		for (const step of pattern.steps as readonly S[]) {
			const startBeat = round + step.beatOffset;
			if (startBeat >= toBeat) break;
			if (startBeat >= fromBeat) {
				placed.push({ startBeat, lengthBeats: step.lengthBeats, step, pattern });
			}
		}
	}
	return placed;
}

/** The note of a step. A delayed note still ends with its step. */
export function noteOf(
	placed: PlacedStep<PatternStep>,
	pitch: Pitch,
	delay: Beats = 0,
): PlayedNote {
	return {
		track: placed.pattern.part,
		instrument: placed.pattern.instrument,
		pitch,
		velocity: placed.step.velocity,
		startBeat: placed.startBeat + delay,
		lengthBeats: placed.lengthBeats - delay,
	};
}
