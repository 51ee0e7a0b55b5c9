import { frames, peak } from '@domain/audio/waveform';
import { clamp } from '@domain/numbers';
import type { Pitch, Seconds } from '@domain/units';
import type { Recipe } from './recipes';
import { between, correlation, onsetFrame } from './signal';

const CROSSFADE = frames(0.3);
const LOOP_SEARCH = frames(0.4);
const INAUDIBLE = 10 ** (-50 / 20);
const FADE_OUT_SHARE = 0.3;
const COMPRESSOR = { ratio: 1.6, window: frames(0.08), maxGain: 3 };

function trimStart(audio: Float32Array, recipe: Recipe): Float32Array {
	const onset = onsetFrame(between(audio, 0, 1), recipe.onset);
	const fade = Math.min(onset, frames(recipe.fadeIn));
	return audio
		.subarray(onset - fade)
		.map((value, index) => (index < fade ? (value * index) / fade : value));
}

function compress(audio: Float32Array): Float32Array {
	const exponent = (1 - 1 / COMPRESSOR.ratio) / 2;
	let power = Number.EPSILON;
	let loudest = power;
	return audio.map((value) => {
		power += (value ** 2 - power) / COMPRESSOR.window;
		loudest = Math.max(loudest, power);
		return value * Math.min(COMPRESSOR.maxGain, (loudest / power) ** exponent);
	});
}

function fadeOut(audio: Float32Array, longest: Seconds): Float32Array {
	const floor = peak(audio) * INAUDIBLE;
	const audible = audio.findLastIndex((value) => Math.abs(value) > floor);
	const length = Math.min(frames(longest), audible);
	return audio.subarray(0, length).map((value, index) => {
		const left = Math.min(1, (length - 1 - index) / (length * FADE_OUT_SHARE));
		return value * Math.sin((left * Math.PI) / 2);
	});
}

/** The end whose run-up is most like the run-up to the loop's start. */
function bestLoopEnd(audio: Float32Array, runUp: Float32Array, latest: number): number {
	let best = { end: latest, difference: Infinity };
	for (let end = latest - LOOP_SEARCH; end <= latest; end++) {
		let difference = 0;
		for (let index = 0; index < CROSSFADE; index += 7) {
			difference += (audio[end - CROSSFADE + index] - runUp[index]) ** 2;
		}
		if (difference < best.difference) best = { end, difference };
	}
	return best.end;
}

/** Fades the end into the run-up to the loop's start, at a steady level, so the join is silent. */
function bakeLoop(audio: Float32Array, start: Seconds, longest: Seconds): Float32Array {
	const runUp = audio.subarray(frames(start) - CROSSFADE, frames(start));
	const looped = audio.slice(0, bestLoopEnd(audio, runUp, frames(longest)));
	const tail = looped.subarray(-CROSSFADE);
	const likeness = correlation(tail, runUp);
	tail.forEach((value, index) => {
		const rise = (index + 1) / CROSSFADE;
		const fall = 1 - rise;
		const level = Math.sqrt(rise ** 2 + fall ** 2 + 2 * likeness * rise * fall);
		tail[index] = (value * fall + runUp[index] * rise) / level;
	});
	return looped;
}

/** High notes die away sooner: from G4 up, a sample shrinks to half its length in 18 semitones. */
function ringShare(pitch: Pitch): number {
	return clamp(1 - (pitch - 67) / 36, 0.4, 1);
}

export function shapeSample(recording: Float32Array, recipe: Recipe, pitch: Pitch): Float32Array {
	const audio = trimStart(recording, recipe);
	if (recipe.loopStart) return bakeLoop(audio, recipe.loopStart, recipe.seconds);
	const longest = recipe.seconds * (recipe.drums ? 1 : ringShare(pitch));
	return fadeOut(recipe.compressed ? compress(audio) : audio, longest);
}
