import type { AudioContext, AudioNode } from 'react-native-audio-api';
import type { Seconds } from '@domain/units';
import type { Choice } from './sample';
import type { DecodedSample } from './sample-cache';

interface Strike extends Choice<DecodedSample> {
	readonly gain: number;
	readonly time: Seconds;
}

export interface Voice {
	readonly startsAt: Seconds;
	/** Infinity until a fade is asked for. */
	fadesAt(): Seconds;
	endsAt(): Seconds;
	/** Fades to silence, unless the voice would be silent sooner anyway. */
	fadeOut(time: Seconds, length: Seconds): void;
	/** Keeps a voice that has not started from ever sounding. */
	cancel(): void;
}

/**
 * Plays one sample through its own gain. Nothing is ever disconnected: on a phone that leaks the
 * voice, while `stop` alone frees it.
 */
export function startVoice(context: AudioContext, output: AudioNode, strike: Strike): Voice {
	const { buffer, loopStart } = strike.sample;
	const startsAt = Math.max(strike.time, context.currentTime);
	let endsAt = loopStart === undefined ? startsAt + buffer.duration / strike.rate : Infinity;
	let fade = { from: Infinity, level: strike.gain * strike.sample.gain };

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
	source.start(Math.max(0, strike.time));

	return {
		startsAt,
		fadesAt: () => fade.from,
		endsAt: () => endsAt,
		fadeOut(time, length) {
			const from = Math.max(time, startsAt, context.currentTime);
			if (from + length >= endsAt) return;
			// An earlier fade left in place would bring the note back.
			gain.cancelScheduledValues(from);
			let { level } = fade;
			if (from > fade.from) {
				level *= (endsAt - from) / (endsAt - fade.from);
				gain.linearRampToValueAtTime(level, from);
			}
			fade = { from, level };
			endsAt = from + length;
			gain.setValueAtTime(level, from);
			gain.linearRampToValueAtTime(0, endsAt);
			source.stop(endsAt);
		},
		cancel() {
			endsAt = 0;
			source.stop();
		},
	};
}
