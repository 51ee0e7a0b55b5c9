import type { Semitones } from '../units';
import { QUALITIES, TONE, type Quality } from './quality';

const THIRDS: readonly Semitones[] = [TONE.minorThird, TONE.majorThird, TONE.fourth];
const SEVENTHS: readonly Semitones[] = [TONE.minorSeventh, TONE.majorSeventh];
/** Players add these without being asked. */
const MILD_TONES: readonly Semitones[] = [TONE.fifth, TONE.ninth];

/** The quality that sounds most like these intervals. On a tie, the earlier candidate wins. */
export function nearestQuality(
	intervals: readonly Semitones[],
	candidates: readonly Quality[] = QUALITIES,
): Quality {
	const distances = candidates.map((quality) => distance(intervals, quality));
	return candidates[distances.indexOf(Math.min(...distances))];
}

/** The same notes, in whatever octaves. */
export function hasSameNotes(intervals: readonly Semitones[], quality: Quality): boolean {
	return distance(intervals, quality) === 0;
}

/** The intervals whose note, in any octave, is not among the others. */
export function notesNotIn(
	intervals: readonly Semitones[],
	others: readonly Semitones[],
): Semitones[] {
	return intervals.filter((interval) => !others.some((other) => other % 12 === interval % 12));
}

function distance(wanted: readonly Semitones[], { intervals }: Quality): number {
	const lost = notesNotIn(wanted, intervals).map(costOfLosing);
	const gained = notesNotIn(intervals, wanted).map((interval) =>
		MILD_TONES.includes(interval) ? 1 : 3,
	);
	return [...lost, ...gained].reduce((sum, cost) => sum + cost, 0);
}

function costOfLosing(interval: Semitones): number {
	if (THIRDS.includes(interval)) return 6;
	return SEVENTHS.includes(interval) ? 4 : 2;
}
