import { endOf, type MelodyNote, type Span } from '@domain/song/song';
import type { Beats, Pitch } from '@domain/units';

export type DrawnNote = Pick<MelodyNote, 'startBeat' | 'lengthBeats' | 'pitch'>;

interface PitchRange {
	readonly lowest: Pitch;
	readonly highest: Pitch;
}

/** A stretch of time and a range of pitches, drawn in a box. */
export interface Lane extends PitchRange {
	readonly span: Span;
	readonly width: number;
	readonly height: number;
	/** Where each beat lies, if they are not evenly spread. */
	readonly xOf?: (beat: Beats) => number;
}

export const NOTE_THICKNESS = 6;
const MARGIN = 9;
const NARROWEST_RANGE = 12;

/** The range that holds these notes, widened to an octave so that small steps look small. */
export function pitchRangeOf(notes: readonly DrawnNote[]): PitchRange {
	let lowest = notes[0]?.pitch ?? 60;
	let highest = lowest;
	for (const { pitch } of notes) {
		if (pitch < lowest) lowest = pitch;
		if (pitch > highest) highest = pitch;
	}
	const spare = Math.max(0, NARROWEST_RANGE - (highest - lowest)) / 2;
	return { lowest: lowest - spare, highest: highest + spare };
}

export function beatX(
	{ span, width, xOf }: Pick<Lane, 'span' | 'width' | 'xOf'>,
	beat: Beats,
): number {
	return xOf?.(beat) ?? ((beat - span.startBeat) / span.lengthBeats) * width;
}

export function noteLine(lane: Lane, note: DrawnNote): { left: number; right: number; y: number } {
	const rise = (note.pitch - lane.lowest) / (lane.highest - lane.lowest);
	const cap = NOTE_THICKNESS / 2;
	const left = Math.max(0, beatX(lane, note.startBeat)) + cap;
	return {
		left,
		right: Math.max(left + 0.1, Math.min(lane.width, beatX(lane, endOf(note))) - cap - 1),
		y: lane.height - MARGIN - rise * (lane.height - 2 * MARGIN),
	};
}

/** Notes are far smaller than a finger, so a touch goes to the nearest. */
export function nearestNote<T extends DrawnNote>(
	lane: Lane,
	notes: readonly T[],
	x: number,
	y: number,
): T | undefined {
	const distances = notes.map((note) => {
		const line = noteLine(lane, note);
		return Math.hypot(Math.max(line.left - x, 0, x - line.right), line.y - y);
	});
	return notes[distances.indexOf(Math.min(...distances))];
}
