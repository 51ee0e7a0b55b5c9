import { METERS, type TimeSig } from '../theory/meter';
import type { Beats } from '../units';
import { counted } from '../wording';

/** The lengths that chords usually have in each time signature. */
export const USUAL_LENGTHS: Readonly<Record<TimeSig, readonly Beats[]>> = {
	'4/4': [1, 2, 4, 8],
	'3/4': [1, 2, 3, 6],
	'6/8': [1.5, 3, 6, 12],
};

function describePartOfBar(beats: Beats, timeSig: TimeSig): string {
	if (timeSig === '6/8') return counted(beats * 2, 'eighth');
	if (Number.isInteger(beats)) return counted(beats, 'beat');
	return beats < 1 ? '½ beat' : `${Math.floor(beats)}½ beats`;
}

/** "1 bar, 2½ beats"; 6/8 reads in bars and eighths. */
export function describeLength(beats: Beats, timeSig: TimeSig): string {
	const { barBeats } = METERS[timeSig];
	const bars = Math.floor(beats / barBeats);
	const rest = beats % barBeats;
	return [bars > 0 && counted(bars, 'bar'), rest > 0 && describePartOfBar(rest, timeSig)]
		.filter(Boolean)
		.join(', ');
}
