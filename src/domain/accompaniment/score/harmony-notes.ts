import { byStart } from '../../song/spans';
import { snapToTick } from '../../song/ticks';
import { inOctave } from '../../theory/octave';
import { definingIntervals, TONE } from '../../theory/quality';
import type { Beats, Pitch } from '../../units';
import type { PitchedStep } from '../patterns/pattern';
import { endingAt, withoutOverlaps, type PlayedNote } from '../played-note';
import { degreesOf } from './chord-degrees';
import { hitsOf, partEnd, type Hit } from './hits';
import { noteOf } from './placed-steps';
import { bassPitch, foldInto, HARMONY_REGISTER, type Register } from './registers';
import type { Segment, SegmentInContext } from './segments';
import type { Voicing } from './voicing';
import { softAndBigVoicings } from './voicing-weights';

/** From one string to the next: 10 ticks, or 12 ms at 100 BPM. */
const STRUM_GAP: Beats = 1 / 48;
const SOFTLY = 0.7;

/** Counts from the bottom, and carries on above the top through the same notes. */
function voicingTone(voicing: Voicing, n: number): Pitch {
	if (n < voicing.length) return voicing[n];
	const below = voicingTone(voicing, n - 1);
	return Math.min(...voicing.map((pitch) => below + 12 - ((below - pitch) % 12)));
}

/** In the order that they are struck. */
function unshiftedPitches(step: PitchedStep, { chord, voicing }: Segment): readonly Pitch[] {
	if (step.kind === 'chord') {
		const pitches = step.weight ? softAndBigVoicings(voicing, chord)[step.weight] : voicing;
		return step.strum === 'up' ? [...pitches].reverse() : pitches;
	}
	if (step.kind === 'chordTone') return [voicingTone(voicing, step.n)];
	const root = inOctave(chord.root, chord.voicingOctave);
	return [step.kind === 'root' ? root : root + degreesOf(chord.quality).fifth];
}

/** A short hit is strummed faster, so that it is over by halfway. */
function strumGap(hit: Hit, strings: number): Beats {
	return snapToTick(Math.min(STRUM_GAP, hit.lengthBeats / (2 * strings)));
}

/** With the bass Off, its own octave is left to whoever plays along. */
function bottomOf({ chord, isBassOff }: Segment): Pitch {
	return bassPitch(chord) + (isBassOff ? 12 : 0);
}

/** A low root would undo a slash bass from below, or growl just above it: C3 over the B2 of C/B. */
function registerOf({ kind }: PitchedStep, segment: Segment): Register {
	if (segment.chord.bass === null || (kind !== 'root' && kind !== 'fifth'))
		return HARMONY_REGISTER;
	return { ...HARMONY_REGISTER, lowest: bottomOf(segment) + TONE.minorThird };
}

function patternNotes(hits: readonly Hit[], segment: Segment): PlayedNote[] {
	const notes: PlayedNote[] = [];
	for (const hit of hits) {
		const { step } = hit;
		const pitches = unshiftedPitches(step, segment);
		const isStrummed = step.kind === 'chord' && step.strum !== undefined;
		const gap = isStrummed ? strumGap(hit, pitches.length) : 0;
		const shift = 12 * (step.octave ?? 0);
		const register = registerOf(step, segment);
		for (let order = 0; order < pitches.length; order++) {
			notes.push(noteOf(hit, foldInto(register, pitches[order] + shift), order * gap));
		}
	}
	return notes;
}

/** The notes that tell the chord from others, where its first bar of steps would miss them. */
function missedNotes(first: Hit, segment: Segment, played: readonly PlayedNote[]): PlayedNote[] {
	const { chord, voicing, startBeat, barBeats } = segment;
	const defining = definingIntervals(chord.quality).map((step) => (chord.root + step) % 12);
	const isHeard = (pitch: Pitch): boolean =>
		played.some(
			(note) => note.startBeat < startBeat + barBeats && note.pitch % 12 === pitch % 12,
		);
	const softly = { velocity: Math.ceil(first.step.velocity * SOFTLY) };
	return voicing
		.filter((pitch) => defining.includes(pitch % 12) && !isHeard(pitch))
		.map((pitch) => Object.assign(noteOf(first, pitch), softly));
}

/** The chord's bass note, struck with the first hit in each bar of the chord and held. */
function standInBass(hits: readonly Hit[], context: SegmentInContext): PlayedNote[] {
	const { startBeat, barBeats } = context.segment;
	const barOf = (hit: Hit): number =>
		Math.floor(Math.max(0, hit.startBeat - startBeat) / barBeats);
	return hits
		.filter((hit, index) => index === 0 || barOf(hit) > barOf(hits[index - 1]))
		.map((hit, index, firsts) => {
			const end = firsts.at(index + 1)?.startBeat ?? partEnd('harmony', context);
			return endingAt(noteOf(hit, bottomOf(context.segment)), end);
		});
}

export function harmonyNotes(context: SegmentInContext): PlayedNote[] {
	const { segment } = context;
	if (!segment.harmony) return [];
	const hits = hitsOf('harmony', context);
	const notes = patternNotes(hits, segment);
	const isWhole = segment.harmony.power || hits[0].step.kind === 'chord';
	if (!isWhole) notes.push(...missedNotes(hits[0], segment, notes));
	if (!segment.bass || segment.isBassOff) notes.push(...standInBass(hits, context));
	return withoutOverlaps(notes.sort(byStart));
}
