import bundled from '../../../assets/data/qualities.json';
import type { Semitones } from '../units';

export interface Quality {
	readonly name: string;
	/** Ascending from the root, with tensions above the octave: a #5 is 8 and a b13 is 20. */
	readonly intervals: readonly Semitones[];
	readonly description: string;
}

/** The notes that a chord can hold, as semitones above its root. */
export const TONE = {
	root: 0,
	second: 2,
	minorThird: 3,
	majorThird: 4,
	fourth: 5,
	flatFifth: 6,
	fifth: 7,
	sharpFifth: 8,
	sixth: 9,
	minorSeventh: 10,
	majorSeventh: 11,
	flatNinth: 13,
	ninth: 14,
	sharpNinth: 15,
	eleventh: 17,
	sharpEleventh: 18,
	flatThirteenth: 20,
	thirteenth: 21,
} as const;

/** Commonest first, which is the order of every list. */
export const QUALITIES: readonly Quality[] = bundled;

const BY_NAME = new Map(QUALITIES.map((quality) => [quality.name, quality]));

export function isQuality(name: string): boolean {
	return BY_NAME.has(name);
}

export function qualityOf(name: string): Quality {
	const quality = BY_NAME.get(name);
	if (quality === undefined) throw new RangeError(`Unknown chord quality: ${name}`);
	return quality;
}

export function qualityWith(intervals: readonly Semitones[]): Quality | undefined {
	return QUALITIES.find(
		(quality) =>
			quality.intervals.length === intervals.length &&
			quality.intervals.every((interval) => intervals.includes(interval)),
	);
}

export function hasTones(quality: string, ...tones: Semitones[]): boolean {
	const { intervals } = qualityOf(quality);
	return tones.every((tone) => intervals.includes(tone));
}

export function isTension(interval: Semitones): boolean {
	return interval > 12;
}

/** Built on a diminished triad, as dim, dim7 and m7b5 are. */
export function isDiminished(quality: string): boolean {
	return hasTones(quality, TONE.minorThird, TONE.flatFifth);
}

export function isDominantSeventh(quality: string): boolean {
	return hasTones(quality, TONE.majorThird, TONE.minorSeventh);
}

/** The intervals that are played: a dominant 11 leaves out its third, which the 11 would rub. */
export function soundedIntervals(quality: string): readonly Semitones[] {
	const { intervals } = qualityOf(quality);
	return isDominantSeventh(quality) && hasTones(quality, TONE.eleventh)
		? intervals.filter((interval) => interval !== TONE.majorThird)
		: intervals;
}

/**
 * The intervals that a listener must hear to tell this quality from the others: all that are
 * played but the root, a plain fifth and the 9 that an 11 or 13 chord only implies.
 */
export function definingIntervals(quality: string): readonly Semitones[] {
	const impliesNinth = hasTones(quality, TONE.eleventh) || hasTones(quality, TONE.thirteenth);
	const optional: Semitones[] = [TONE.root, TONE.fifth, ...(impliesNinth ? [TONE.ninth] : [])];
	return soundedIntervals(quality).filter((interval) => !optional.includes(interval));
}
