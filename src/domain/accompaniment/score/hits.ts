// When a pitched part plays: its pattern's steps, fitted to the chord changes.
import { memoiseWeakly } from '../../memoise';
import { endOf, MIN_CHORD_BEATS } from '../../song/song';
import type { Beats } from '../../units';
import type { Pattern, PitchedStep } from '../patterns/pattern';
import { withSteps } from '../patterns/pattern-edits';
import { placeSteps, type PlacedStep } from './placed-steps';
import type { PitchedPart, Segment, SegmentInContext } from './segments';

export type Hit = PlacedStep<PitchedStep>;

/** How long before a change a step may be pushed. */
export const PUSH_REACH: Beats = 1;
const SHORTEST_TIE: Beats = 0.5;
const SHORTEST_RESTRIKE: Beats = 1;
const RESTRIKE_CLEARANCE: Beats = 0.5;

function between({ step, pattern }: Hit, startBeat: Beats, endBeat: Beats): Hit {
	return { startBeat, lengthBeats: endBeat - startBeat, step, pattern };
}

const pushesOf = memoiseWeakly((pattern: Pattern): Pattern | null => {
	const pushes = (pattern.steps as readonly PitchedStep[]).filter((step) => step.push);
	return pushes.length > 0 ? withSteps(pattern, pushes) : null;
});

/** The steps that would play the coming chord. They leave this one time to be heard. */
function pushesOutOf(segment: Segment, part: PitchedPart): Hit[] {
	const pushes = segment[part] && pushesOf(segment[part]);
	if (!pushes) return [];
	const change = endOf(segment);
	const from = Math.max(change - PUSH_REACH, segment.startBeat + MIN_CHORD_BEATS);
	return placeSteps<PitchedStep>(pushes, segment.origin, from, change);
}

/** Pushes over the loop's wrap are placed just before the loop's start. */
function pushesInto(change: Beats, previous: Segment, part: PitchedPart): Hit[] {
	const jump = change - endOf(previous);
	return pushesOutOf(previous, part).map((push) =>
		between(push, push.startBeat + jump, endOf(push) + jump),
	);
}

/** Whether a pushed step already plays what a step on the change would. */
function standsInFor(push: Hit, { step, pattern }: Hit): boolean {
	return (
		pattern.id === push.pattern.id && (pattern.part === 'bass' || step.kind === push.step.kind)
	);
}

/** Holds the last pushes over the change, in place of the steps that they anticipate. */
function tieOver(pushes: readonly Hit[], change: Beats, steps: readonly Hit[]): Hit[] {
	const lastBeat = pushes[pushes.length - 1].startBeat;
	const nextBeat = steps.find((hit) => hit.startBeat > change)?.startBeat ?? Infinity;
	const tied: Hit[] = [];
	let later = steps;
	for (const push of pushes) {
		let tieEnd = endOf(push);
		if (push.startBeat === lastBeat) {
			const replaced = steps.filter(
				(hit) => hit.startBeat === change && standsInFor(push, hit),
			);
			later = later.filter((hit) => !replaced.includes(hit));
			tieEnd =
				replaced.length > 0
					? endOf(replaced[0])
					: Math.min(change + SHORTEST_TIE, nextBeat);
		}
		tied.push(between(push, push.startBeat, Math.max(endOf(push), tieEnd)));
	}
	return tied.concat(later);
}

/** What is left of the bass and `chord` steps that the change cuts, where enough is left. */
function restrikes(pattern: Pattern, { origin, startBeat: change }: Segment): Hit[] {
	return placeSteps<PitchedStep>(pattern, origin, change - pattern.lengthBeats, change)
		.filter((hit) => pattern.part === 'bass' || hit.step.kind === 'chord')
		.filter((hit) => endOf(hit) - change >= SHORTEST_RESTRIKE)
		.map((hit) => between(hit, change, endOf(hit)));
}

/** The plainest way for a pattern to state a chord. */
function plainSteps(pattern: Pattern): readonly PitchedStep[] {
	const steps = pattern.steps as readonly PitchedStep[];
	const { beatOffset, lengthBeats, velocity } = steps[0];
	if (pattern.part === 'bass') return [{ kind: 'root', beatOffset, lengthBeats, velocity }];
	if (pattern.power) return steps.filter((step) => step.beatOffset === beatOffset);
	return [{ kind: 'chord', beatOffset, lengthBeats, velocity }];
}

/** What a chord that nothing pushed into needs at its start, ahead of its own steps. */
function openingHits(pattern: Pattern, segment: Segment, steps: readonly Hit[]): Hit[] {
	const { startBeat, barBeats } = segment;
	const wait = steps.length > 0 ? steps[0].startBeat - startBeat : Infinity;
	if (wait <= RESTRIKE_CLEARANCE) return [];
	const struckAgain = restrikes(pattern, segment);
	if (struckAgain.length > 0 || wait < barBeats) return struckAgain;
	return plainSteps(pattern).map((step) => ({ startBeat, lengthBeats: barBeats, step, pattern }));
}

/** Where a part leaves a segment's chord: at its end, or earlier on a push. */
export function partEnd(part: PitchedPart, { segment, next }: SegmentInContext): Beats {
	const pushes = next?.[part] && !next.isLastChord ? pushesOutOf(segment, part) : [];
	return pushes.at(0)?.startBeat ?? endOf(segment);
}

/** The hits that play a segment's chord, in time order. Pushed ones start before the segment. */
export function hitsOf(part: PitchedPart, context: SegmentInContext): Hit[] {
	const { previous, segment } = context;
	const pattern = segment[part];
	if (!pattern) return [];
	const start = segment.startBeat;
	const end = partEnd(part, context);
	const steps = placeSteps<PitchedStep>(pattern, segment.origin, start, end);
	const pushes = previous && !segment.isLastChord ? pushesInto(start, previous, part) : [];
	const hits =
		pushes.length > 0
			? tieOver(pushes, start, steps)
			: openingHits(pattern, segment, steps).concat(steps);
	for (let index = 0; index < hits.length; index++) {
		const hit = hits[index];
		if (endOf(hit) > end) hits[index] = between(hit, hit.startBeat, end);
	}
	return hits;
}
