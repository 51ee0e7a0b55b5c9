import { sameTriad } from '../../theory/chord-shape';
import type { Song } from '../song';
import { progressionOutline, type Progression } from './progression';
import { PROGRESSIONS } from './progression-library';

/** The famous progression that a song was made from, for as long as it has all of its chords. */
export function sourceProgression({
	sourceProgressionId,
	keyRoot,
	chords,
}: Song): Progression | null {
	const source = PROGRESSIONS.find(({ id }) => id === sourceProgressionId);
	if (!source) return null;
	const isHeld = progressionOutline(source, keyRoot).every((wanted) =>
		chords.some((chord) => sameTriad(chord, wanted)),
	);
	return isHeld ? source : null;
}
