import { frames, SAMPLE_RATE } from '@domain/audio/waveform';
import type { Seconds } from '@domain/units';
import type { SampledNote } from '../sample';
import { runsOutAt, type Strike, type Voice } from '../voice';

/** A note held for longer goes on as another cue, so that no context need be as long as a drone. */
const LONGEST_HOLD: Seconds = 8;

interface Fade {
	readonly time: Seconds;
	readonly length: Seconds;
}

/** A voice that is written down, to be started on whichever context it falls to. */
export interface Cue {
	readonly note: SampledNote;
	readonly strike: Strike;
	readonly fades: Set<Fade>;
}

/** Just past a frame, so that it falls on that frame wherever its context begins. */
function onFrame(time: Seconds): Seconds {
	return (frames(time) + 0.001) / SAMPLE_RATE;
}

export function createCue(note: SampledNote, strike: Strike): Cue {
	return { note, strike: { ...strike, time: onFrame(strike.time) }, fades: new Set() };
}

export function cueEnd({ strike, fades }: Cue): Seconds {
	let end = runsOutAt(strike);
	for (const { time, length } of fades) end = Math.min(end, time + length);
	return end;
}

/** What the sampler does to this voice is written into the cue. */
export function voiceOf(cue: Cue): Voice {
	const { fades, strike } = cue;
	const fadeOut = (time: Seconds, length: Seconds): void =>
		void fades.add({ time: Math.max(strike.time, onFrame(time)), length });
	return {
		startsAt: strike.time,
		endsAt: () => cueEnd(cue),
		fadeOut,
		withdrawFade: (time) => fades.forEach((fade) => fade.time > time && fades.delete(fade)),
		cancel: () => fadeOut(strike.time, 0),
	};
}

/** When a long note is handed on: as its loop comes round, unless it is fading by then. */
export function handoverTime({ strike, fades }: Cue): Seconds {
	const { sample, rate, time, offset = 0 } = strike;
	if (sample.loopStart === undefined) return Infinity;
	// A context holds the rate in 32 bits.
	const speed = Math.fround(rate);
	const lap = (sample.buffer.duration - sample.loopStart) / speed;
	const due = time + (sample.loopStart - offset) / speed + Math.ceil(LONGEST_HOLD / lap) * lap;
	return [...fades].some((fade) => fade.time <= due) ? Infinity : due;
}

/** The cue up to its handover, and the one that goes on from there. */
export function handOver(cue: Cue, time: Seconds): [before: Cue, after: Cue] {
	const { strike } = cue;
	return [
		{ ...cue, fades: new Set([{ time, length: 0 }]) },
		{ ...cue, strike: { ...strike, time, offset: strike.sample.loopStart } },
	];
}
