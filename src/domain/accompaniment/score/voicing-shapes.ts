import { definingIntervals, hasTones, soundedIntervals, TONE } from '../../theory/quality';
import type { Semitones } from '../../units';

/** A chord's notes from the bottom up, as semitones from some octave of its root. */
export type VoicingShape = readonly Semitones[];

const MOST_VOICES = 4;

/** A large chord drops its root, then a plain fifth, then implied tensions. */
function voicedIntervals(quality: string): Semitones[] {
	const sounded = soundedIntervals(quality);
	const defining = definingIntervals(quality);
	const surplus = Math.max(0, sounded.length - MOST_VOICES);
	const dropped = sounded.filter((interval) => !defining.includes(interval)).slice(0, surplus);
	// A plain fifth would only rub against the b13.
	if (surplus > 0 && hasTones(quality, TONE.flatThirteenth)) dropped.push(TONE.fifth);
	return sounded.filter((interval) => !dropped.includes(interval));
}

function closeShapes(intervals: readonly Semitones[]): VoicingShape[] {
	const notes = [...new Set(intervals.map((interval) => interval % 12))].sort((a, b) => a - b);
	return notes.map((_, bottom) => [
		...notes.slice(bottom),
		...notes.slice(0, bottom).map((note) => note + 12),
	]);
}

/** "Drop 2": the second note from the top goes to the bottom. */
function opened(close: VoicingShape): VoicingShape {
	const dropped = close[close.length - 2];
	return [dropped, ...close.filter((note) => note !== dropped).map((note) => note + 12)];
}

function hasOuterSemitone(shape: VoicingShape): boolean {
	const top = shape.length - 1;
	return shape[1] - shape[0] === 1 || shape[top] - shape[top - 1] === 1;
}

function hasSharpNinthBelowThird(quality: string, shape: VoicingShape): boolean {
	const place = (tone: Semitones): number => shape.findIndex((note) => note % 12 === tone % 12);
	return hasTones(quality, TONE.sharpNinth) && place(TONE.sharpNinth) < place(TONE.majorThird);
}

/**
 * Every close and open way to play a quality. Over a slash bass the root stays in, because nobody
 * else plays it: without its C, Cmaj9/E would be Em7.
 */
export function shapesOf(quality: string, overSlashBass: boolean): VoicingShape[] {
	const close = closeShapes([...voicedIntervals(quality), ...(overSlashBass ? [TONE.root] : [])]);
	return [...close, ...close.map(opened)].filter(
		(shape) => !hasOuterSemitone(shape) && !hasSharpNinthBelowThird(quality, shape),
	);
}
