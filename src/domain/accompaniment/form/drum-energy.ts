// How a drummer plays the same groove softer or bigger.
import { range } from '../../numbers';
import { METERS } from '../../theory/meter';
import type { Beats, Pitch } from '../../units';
import { DRUM_NOTES } from '../instrument';
import type { DrumStep, Pattern } from '../patterns/pattern';
import { hardestOf, isFirm, scaleVelocity } from '../patterns/pattern-edits';

const { kick, rim, snare, clap, floorTom, lowTom, highTom, tambourine, cowbell, maracas } =
	DRUM_NOTES;
const { highBongo, cabasa, hat, pedalHat, openHat, crash, ride, rideBell } = DRUM_NOTES;

const BACKBEATS: readonly Pitch[] = [snare, clap, rim];
/** Played softly, these keep only their firm strokes and those on the pulse. */
const SIMPLIFIED: readonly Pitch[] = [kick, floorTom, lowTom, highTom, highBongo, cabasa];
const SOFTER: Readonly<Record<Pitch, Pitch>> = {
	[snare]: rim,
	[clap]: rim,
	[openHat]: hat,
	[ride]: hat,
	[rideBell]: hat,
	[crash]: hat,
	[tambourine]: maracas,
	[cowbell]: maracas,
};

/** Shares of the hardest stroke: a ghost note is under the first, and an added ride at the second. */
const GHOST_BELOW = 0.6;
const ADDED_RIDE = 0.8;
/** A drum that takes over from another, or doubles it, is struck this much as hard. */
const STAND_IN = 0.85;

export function stroke(note: Pitch, beatOffset: Beats, velocity: number): DrumStep {
	return { beatOffset, kind: 'drum', note, lengthBeats: 0.25, velocity: Math.round(velocity) };
}

function isOnPulse({ timeSig }: Pattern, { beatOffset }: DrumStep): boolean {
	return beatOffset % METERS[timeSig].pulseBeats === 0;
}

function strokesOn({ steps }: Pattern, drums: readonly Pitch[]): DrumStep[] {
	return (steps as readonly DrumStep[]).filter(({ note }) => drums.includes(note));
}

/** Of strokes that have come to fall on one drum at once, the hardest stays. None overlaps the next. */
function playable(steps: readonly DrumStep[]): DrumStep[] {
	const ordered = [...steps].sort(
		(a, b) => a.beatOffset - b.beatOffset || a.velocity - b.velocity,
	);
	return ordered.flatMap((step, index) => {
		const next = ordered.slice(index + 1).find(({ note }) => note === step.note);
		const room = next ? next.beatOffset - step.beatOffset : Infinity;
		return room > 0 ? { ...step, lengthBeats: Math.min(step.lengthBeats, room) } : [];
	});
}

/** The rim for the snare and a closed hi-hat for the cymbals, without the strokes in between. */
export function softDrums(pattern: Pattern): DrumStep[] {
	const steps = pattern.steps as readonly DrumStep[];
	const [backbeats, simplified] = [strokesOn(pattern, BACKBEATS), strokesOn(pattern, SIMPLIFIED)];
	function stays(step: DrumStep): boolean {
		if (step.velocity < GHOST_BELOW * hardestOf(steps)) return false;
		if (backbeats.includes(step)) return isFirm(step, backbeats);
		return !simplified.includes(step) || isOnPulse(pattern, step) || isFirm(step, simplified);
	}
	return playable(
		steps.filter(stays).map((step) => ({ ...step, note: SOFTER[step.note] ?? step.note })),
	);
}

/**
 * The ride keeps time, on its bell in a straight groove that had it already. A backbeat goes to the
 * snare and gains a tambourine; a groove without one gets the snare on its foot's hi-hat.
 */
export function bigDrums(pattern: Pattern): DrumStep[] {
	const steps = pattern.steps as readonly DrumStep[];
	const hardest = hardestOf(steps);
	const accents = strokesOn(pattern, BACKBEATS).filter((step) => isFirm(step, steps));
	// A figure that leaves the pulse is a clave, which belongs on the rim.
	const backbeat = accents.every((step) => isOnPulse(pattern, step)) ? accents : [];

	const played = steps.flatMap((step): DrumStep[] => {
		const on = (note: Pitch): DrumStep => ({ ...scaleVelocity(step, STAND_IN), note });
		if (backbeat.includes(step)) return [step.note === rim ? on(snare) : step, on(tambourine)];
		if (step.note === pedalHat && accents.length === 0) return [step, on(snare)];
		const isEighth = pattern.swing === 'eighths' || step.beatOffset % 0.5 === 0;
		if (step.note === hat && isEighth) return [{ ...step, note: ride }];
		const takesBell = step.note === ride && !pattern.swing && isOnPulse(pattern, step);
		return [takesBell ? on(rideBell) : step];
	});

	const { pulseBeats } = METERS[pattern.timeSig];
	const ridden = played.filter(({ note }) => note === ride || note === rideBell);
	const added = range(0, pattern.lengthBeats / pulseBeats)
		.map((pulse) => stroke(ride, pulse * pulseBeats, ADDED_RIDE * hardest))
		.filter(({ beatOffset }) => !ridden.some((step) => step.beatOffset === beatOffset));
	return playable([...played, ...added]);
}
