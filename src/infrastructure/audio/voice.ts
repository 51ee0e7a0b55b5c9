import type { AudioNode, BaseAudioContext } from 'react-native-audio-api';
import type { Seconds } from '@domain/units';
import type { TunedSample } from './sample';
import type { DecodedSample } from './sample-cache';

/** A source's `stop` can be moved but not taken back, so it is put off by this much. */
const A_DAY: Seconds = 86_400;

export interface Strike extends TunedSample<DecodedSample> {
	readonly gain: number;
	readonly time: Seconds;
	/** How far into its sample it starts. */
	readonly offset?: Seconds;
}

interface VoiceOutlet {
	readonly context: BaseAudioContext;
	/** The time at which the context's own clock reads 0. */
	readonly origin: Seconds;
	readonly output: AudioNode;
}

export interface Voice {
	readonly startsAt: Seconds;
	endsAt(): Seconds;
	/** Fades to silence, unless the voice would be silent sooner anyway. */
	fadeOut(time: Seconds, length: Seconds): void;
	/** Takes back a fade that would begin after this time. */
	withdrawFade(time: Seconds): void;
	/** Keeps a voice that has not started from ever sounding. */
	cancel(): void;
}

interface StartedVoice extends Voice {
	/** Frees a phone's copy of the sample, once the voice has ended. */
	dropSample(): void;
}

/** When a strike's sample is over. A looped one never is. */
export function runsOutAt({ sample, rate, time }: Strike, startsAt = time): Seconds {
	return sample.loopStart === undefined ? startsAt + sample.buffer.duration / rate : Infinity;
}

/**
 * Plays one sample through its own gain. Nothing is ever disconnected: on a phone that leaks the
 * voice, while `stop` alone frees it.
 */
export function startVoice({ context, origin, output }: VoiceOutlet, strike: Strike): StartedVoice {
	const { buffer, loopStart } = strike.sample;
	const startsAt = Math.max(strike.time, origin + context.currentTime);
	const fullLevel = strike.gain * strike.sample.gain;
	const unfaded = { from: Infinity, level: fullLevel, to: runsOutAt(strike, startsAt) };
	/** The latest of its fades, each of which ends sooner than the last. */
	let fade = unfaded;
	let fadesAt = Infinity;

	const source = context.createBufferSource();
	// Setting the buffer resets the loop, so it comes first.
	source.buffer = buffer;
	if (loopStart !== undefined) {
		source.loop = true;
		source.loopStart = loopStart;
		// Past the end means the very end; the exact duration can round down and lose a frame.
		source.loopEnd = Math.ceil(buffer.duration);
	}
	source.playbackRate.value = strike.rate;
	const amplifier = context.createGain();
	const { gain } = amplifier;
	gain.value = fade.level;
	source.connect(amplifier);
	amplifier.connect(output);
	source.start(Math.max(0, strike.time - origin), strike.offset);

	return {
		startsAt,
		endsAt: () => fade.to,
		fadeOut(time, length) {
			const from = Math.max(time, startsAt, origin + context.currentTime);
			if (from + length >= fade.to) return;
			// An earlier fade left in place would bring the note back.
			gain.cancelScheduledValues(from - origin);
			let { level } = fade;
			if (from > fade.from) {
				level *= (fade.to - from) / (fade.to - fade.from);
				gain.linearRampToValueAtTime(level, from - origin);
			}
			fade = { from, level, to: from + length };
			fadesAt = Math.min(fadesAt, from);
			gain.setValueAtTime(level, from - origin);
			// A ramp may be rounded to the frame before, and a cut must be exact.
			if (length > 0) gain.linearRampToValueAtTime(0, fade.to - origin);
			source.stop(fade.to - origin);
		},
		withdrawFade(time) {
			if (fade === unfaded || fadesAt <= time) return;
			gain.cancelScheduledValues(fadesAt - origin);
			source.stop(fadesAt - origin + A_DAY);
			fade = unfaded;
			fadesAt = Infinity;
		},
		cancel() {
			source.stop();
		},
		dropSample() {
			source.buffer = null;
		},
	};
}
