import type { Beats, Bpm, Seconds } from '@domain/units';

/** A stretch of steady time. Each tempo change and each wrap of the loop begins a new one. */
interface Stretch {
	readonly time: Seconds;
	readonly beat: Beats;
	readonly tempo: Bpm;
	/** The beats that wraps have taken off so far. */
	readonly wrapped: Beats;
	readonly lastWrap?: { readonly fromBeat: Beats; readonly toBeat: Beats };
}

/**
 * Maps the song's beats to the audio clock. Times come from the start of a stretch, never from
 * summed steps, so nothing drifts. Beats that are passed in belong to the latest stretch.
 */
export interface BeatClock {
	tempo(): Bpm;
	timeOf(beat: Beats): Seconds;
	/** The beat as if the loop were written out: it only ever grows. */
	unwrap(beat: Beats): Beats;
	timeOfUnwrapped(beat: Beats): Seconds;
	beatAt(time: Seconds): Beats;
	/** That beat rounded down to an exact binary fraction: a cut there loses or doubles no note. */
	stepAt(time: Seconds): Beats;
	unwrappedAt(time: Seconds): Beats;
	changeTempo(beat: Beats, tempo: Bpm): void;
	wrap(fromBeat: Beats, toBeat: Beats): void;
	lastWrapWas(fromBeat: Beats, toBeat: Beats): boolean;
	/** Drops the tempo changes and wraps after a time, and gives the beat to go on from. */
	rewindTo(time: Seconds): Beats;
}

/** Longer than a top-up and a recording delay together, the furthest that anyone looks back. */
const MEMORY: Seconds = 4;

const STEPS_A_BEAT = 256;

export function createBeatClock(start: Pick<Stretch, 'time' | 'beat' | 'tempo'>): BeatClock {
	const stretches: Stretch[] = [{ ...start, wrapped: 0 }];
	const latest = (): Stretch => stretches[stretches.length - 1];

	function indexAt(time: Seconds): number {
		let index = stretches.length - 1;
		while (index > 0 && stretches[index].time > time) index--;
		return index;
	}

	function timeOf(beat: Beats): Seconds {
		const stretch = latest();
		return stretch.time + ((beat - stretch.beat) * 60) / stretch.tempo;
	}

	function beatAt(time: Seconds): Beats {
		const stretch = stretches[indexAt(time)];
		return stretch.beat + ((time - stretch.time) * stretch.tempo) / 60;
	}

	function stepAt(time: Seconds): Beats {
		return Math.floor(beatAt(time) * STEPS_A_BEAT) / STEPS_A_BEAT;
	}

	function beginStretch(atBeat: Beats, change: Partial<Stretch>): void {
		const time = timeOf(atBeat);
		stretches.push({ ...latest(), time, beat: atBeat, ...change });
		stretches.splice(0, indexAt(time - MEMORY));
	}

	return {
		tempo: () => latest().tempo,
		timeOf,
		unwrap: (beat) => beat + latest().wrapped,
		timeOfUnwrapped: (beat) => timeOf(beat - latest().wrapped),
		beatAt,
		stepAt,
		unwrappedAt: (time) => beatAt(time) + stretches[indexAt(time)].wrapped,
		changeTempo: (beat, tempo) => beginStretch(beat, { tempo }),
		wrap: (fromBeat, toBeat) =>
			beginStretch(fromBeat, {
				beat: toBeat,
				wrapped: latest().wrapped + fromBeat - toBeat,
				lastWrap: { fromBeat, toBeat },
			}),
		lastWrapWas: (fromBeat, toBeat) => {
			const { lastWrap } = latest();
			return lastWrap?.fromBeat === fromBeat && lastWrap.toBeat === toBeat;
		},
		rewindTo: (time) => {
			stretches.length = indexAt(time) + 1;
			return Math.max(latest().beat, stepAt(time));
		},
	};
}
