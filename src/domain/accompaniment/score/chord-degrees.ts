import { memoise } from '../../memoise';
import { isDiminished, isTension, soundedIntervals, TONE } from '../../theory/quality';
import type { Semitones } from '../../units';

/** What a pattern's named degrees mean on one chord quality. */
interface ChordDegrees {
	readonly fifth: Semitones;
	readonly sixth: Semitones;
	readonly seventh: Semitones;
	/** The chord without its tensions. */
	readonly core: readonly Semitones[];
}

export const degreesOf = memoise((quality: string): ChordDegrees => {
	const intervals = soundedIntervals(quality);
	const has = (tone: Semitones): boolean => intervals.includes(tone);
	const sevenths = isDiminished(quality) ? [TONE.sixth, TONE.majorSeventh] : [TONE.majorSeventh];
	return {
		fifth: [TONE.flatFifth, TONE.sharpFifth].find(has) ?? TONE.fifth,
		sixth: has(TONE.sharpFifth) || has(TONE.flatThirteenth) ? TONE.sharpFifth : TONE.sixth,
		seventh: sevenths.find(has) ?? TONE.minorSeventh,
		core: intervals.filter((interval) => !isTension(interval)),
	};
});
