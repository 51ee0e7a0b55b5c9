// How a bassist, a pianist or a guitarist plays the same figure softer or bigger.
import { METERS } from '../../theory/meter';
import type { Beats } from '../../units';
import { snapToTick } from '../../song/ticks';
import type { Pattern, PitchedStep } from '../patterns/pattern';
import { isFirm, scaleVelocity } from '../patterns/pattern-edits';

/** Notes that fill a figure out are struck this much as hard as its own. */
const SUPPORT = 0.8;
/** A chord shorter than this is a chop, which a low note would only muddy. */
const SHORTEST_ROOTED: Beats = 0.5;

const isChord = ({ kind }: PitchedStep): boolean => kind === 'chord';
const isLow = ({ octave = 0 }: PitchedStep): boolean => octave < 0;
const endOfStep = (step: PitchedStep): Beats => snapToTick(step.beatOffset + step.lengthBeats);

/** Leaves out a line's weak strokes. A note that ran into one is held through it. */
function firmStrokes(line: readonly PitchedStep[]): PitchedStep[] {
	const kept: PitchedStep[] = [];
	for (const step of line) {
		const last = kept.at(-1);
		if (!last || step.push || isFirm(step, line)) kept.push(step);
		else if (endOfStep(last) === snapToTick(step.beatOffset))
			kept[kept.length - 1] = { ...last, lengthBeats: endOfStep(step) - last.beatOffset };
	}
	return kept;
}

/** A broken chord rises through the first half of the bar, and then only keeps the pulse. */
function settling(notes: readonly PitchedStep[], { timeSig }: Pattern): PitchedStep[] {
	const { barBeats, pulseBeats } = METERS[timeSig];
	return notes.filter(
		(step) =>
			step.beatOffset % barBeats <= barBeats / 2 ||
			step.beatOffset % pulseBeats === 0 ||
			isFirm(step, notes),
	);
}

export function softBass({ steps }: Pattern): PitchedStep[] {
	return firmStrokes(steps as readonly PitchedStep[]);
}

/** Fewer strokes, of thinner chords, with nothing doubled above them. */
export function softHarmony(pattern: Pattern): PitchedStep[] {
	const all = pattern.steps as readonly PitchedStep[];
	const undoubled = all.filter(({ octave = 0 }) => octave <= (pattern.power ? -1 : 0));
	const steps = undoubled.length > 0 ? undoubled : all;
	const line = (kind: PitchedStep['kind']): PitchedStep[] =>
		steps.filter((step) => step.kind === kind);
	return [
		...firmStrokes(line('chord')).map((step) => ({ ...step, weight: 'thin' as const })),
		...settling(line('chordTone'), pattern),
		...firmStrokes(line('root')),
		...firmStrokes(line('fifth')),
	];
}

/** A whole chord on each strong beat of a broken one, for as long as a note there is held. */
function chordsUnder(steps: readonly PitchedStep[], { timeSig }: Pattern): PitchedStep[] {
	const { barBeats, strongBeats } = METERS[timeSig];
	const longestLast = [...steps].sort((a, b) => a.lengthBeats - b.lengthBeats);
	return [...new Map(longestLast.map((step) => [step.beatOffset, step])).values()]
		.filter(({ beatOffset }) => strongBeats.includes(beatOffset % barBeats))
		.map((step) => ({ ...scaleVelocity(step, SUPPORT), kind: 'chord', octave: 0 }));
}

/** A fuller chord takes the note above it, so a line up there moves on to the next. */
function fuller(step: PitchedStep): PitchedStep {
	if (step.kind === 'chord') return { ...step, weight: 'full' };
	return step.kind === 'chordTone' && step.octave === 1 ? { ...step, n: step.n + 1 } : step;
}

/** Fuller chords over a low root. A power chord is doubled an octave up. */
export function bigHarmony(pattern: Pattern): PitchedStep[] {
	const steps = pattern.steps as readonly PitchedStep[];
	if (pattern.power) {
		const above = steps
			.filter(isLow)
			.map((step) => ({ ...scaleVelocity(step, SUPPORT), octave: 0 }));
		return [...above, ...steps];
	}
	const chords = steps.filter(isChord);
	if (chords.length === 0) return [...chordsUnder(steps, pattern), ...steps];
	const roots = (steps.some(isLow) ? [] : chords)
		.filter((step) => isFirm(step, chords) && step.lengthBeats >= SHORTEST_ROOTED)
		.map((step) => ({ ...scaleVelocity(step, SUPPORT), kind: 'root' as const, octave: -1 }));
	return [...steps.map(fuller), ...roots];
}
