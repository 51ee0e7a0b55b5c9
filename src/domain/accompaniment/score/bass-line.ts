// Which octave the bass takes each chord in.
import { loopSpan } from '../../song/loop';
import type { Song } from '../../song/song';
import { chordsIn } from '../../song/spans';
import { TONE } from '../../theory/quality';
import type { Pitch, Semitones } from '../../units';
import { bassPitch, nearestTo, type Register } from './registers';

/** G1 to E3. */
const WALKING_REGISTER: Register = { lowest: 31, highest: 52 };
/** A walk starts in octave 2 if it can. */
const SHIFTS: readonly Semitones[] = [0, 12, -12];

/** A run of chords whose bass notes move by step, as it would lie if it started in octave 2. */
interface Walk {
	lowest: Pitch;
	highest: Pitch;
	shift: Semitones;
}

interface WalkedNote {
	readonly walk: Walk;
	readonly pitch: Pitch;
}

function fits(lowest: Pitch, highest: Pitch, shift: Semitones): boolean {
	return lowest + shift >= WALKING_REGISTER.lowest && highest + shift <= WALKING_REGISTER.highest;
}

function isStep(move: Semitones): boolean {
	return Math.abs(move) <= TONE.second;
}

/** Takes a walk on to a note, if that is a step away and some octave still has room for it all. */
function walkOn({ walk, pitch: from }: WalkedNote, note: Pitch): WalkedNote | null {
	const pitch = nearestTo(from, note);
	if (!isStep(pitch - from)) return null;
	const [lowest, highest] = [Math.min(walk.lowest, pitch), Math.max(walk.highest, pitch)];
	const shift = SHIFTS.find((each) => fits(lowest, highest, each));
	if (shift === undefined) return null;
	return { walk: Object.assign(walk, { lowest, highest, shift }), pitch };
}

/** Moves the walk at one end of the loop, if that makes a step of the way round. */
function joinByStep(last: WalkedNote, first: WalkedNote): void {
	if (last.walk === first.walk) return;
	for (const [{ walk, pitch }, other] of [
		[last, first],
		[first, last],
	]) {
		const meets = (shift: Semitones): boolean =>
			fits(walk.lowest, walk.highest, shift) &&
			isStep(pitch + shift - other.pitch - other.walk.shift);
		walk.shift = SHIFTS.find(meets) ?? walk.shift;
	}
}

/**
 * Each chord's root or slash note. It lies in octave 2, except that a step stays a step: C, G/B, Am
 * is C2, B1, A1. The whole song decides it, so playback can start anywhere.
 */
export function bassLine(song: Song): Pitch[] {
	let last: WalkedNote | null = null;
	const notes = song.chords.map((chord) => {
		const pitch = bassPitch(chord);
		last = last && walkOn(last, pitch);
		return (last ??= { walk: { lowest: pitch, highest: pitch, shift: 0 }, pitch });
	});
	const looped = song.loopOn ? chordsIn(song, loopSpan(song)) : [];
	if (looped.length > 0) {
		const first = song.chords.indexOf(looped[0]);
		joinByStep(notes[first + looped.length - 1], notes[first]);
	}
	return notes.map(({ walk, pitch }) => pitch + walk.shift);
}
