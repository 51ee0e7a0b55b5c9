import { MAX_BARS } from '../../song/song';
import { METERS } from '../../theory/meter';
import type { Pattern } from './pattern';
import { patternById } from './pattern-library';

const LONGER_THAN_ANY_SONG = 2 * MAX_BARS * METERS['4/4'].barBeats;

/** One endless chord step, struck again at every change. Only temporary songs use it. */
export const HELD_PATTERN: Pattern = {
	id: 'held-chords',
	name: 'Held chords',
	genre: 'none',
	part: 'harmony',
	timeSig: '4/4',
	instrument: 'piano',
	swing: null,
	lengthBeats: LONGER_THAN_ANY_SONG,
	steps: [{ kind: 'chord', beatOffset: 0, lengthBeats: LONGER_THAN_ANY_SONG, velocity: 84 }],
};

/** The pattern behind an id in a stored or a temporary song. */
export function playedPattern(id: string): Pattern {
	return id === HELD_PATTERN.id ? HELD_PATTERN : patternById(id);
}
