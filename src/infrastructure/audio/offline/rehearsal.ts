import type { RenderJob } from '@application/ports/audio-engine';
import type { Seconds } from '@domain/units';
import { createNotePlayer } from '../note-player';
import type { SampleCache } from '../sample-cache';
import { createSampler } from '../sampler';
import { createCue, cueEnd, handOver, handoverTime, voiceOf, type Cue } from './cue';

const TICK: Seconds = 0.1;

/**
 * Plays a render job in silence, on a clock that runs only as far as is needed, and gives its
 * voices in time order. Each is given once it has ended, when no later note can cut it short.
 */
export function* rehearse(job: RenderJob, cache: SampleCache): Generator<Cue> {
	const waiting: Cue[] = [];
	let time = 0;
	const now = (): Seconds => time;
	const sampler = createSampler(now, (note, strike) => {
		const cue = createCue(note, strike);
		waiting.push(cue);
		return voiceOf(cue);
	});
	const tick = job.begin(createNotePlayer(cache, now, () => sampler));

	while (time < job.seconds || waiting.length > 0) {
		const [cue] = waiting;
		if (cue && handoverTime(cue) <= time) {
			const [before, after] = handOver(cue, handoverTime(cue));
			waiting[0] = after;
			waiting.sort((a, b) => a.strike.time - b.strike.time);
			yield before;
		} else if (cue && cueEnd(cue) <= time) {
			waiting.shift();
			yield cue;
		} else {
			time += TICK;
			tick();
		}
	}
}
