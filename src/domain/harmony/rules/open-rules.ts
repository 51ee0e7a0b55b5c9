// Rules that offer every chord of a scale, and leave the choice to the ranking.
import { isDiatonic, sameChord, type Chord } from '../../theory/chord';
import { diatonicTriads } from '../../theory/diatonic';
import { isBuiltOn } from '../chord-shape';
import { parallelKeys } from '../mode';
import type { Place } from '../place';
import type { Rule } from './rule';
import { chordsOf, describeBorrowed } from './swap-rules';

function movesOnBothSides({ previous, next }: Place, chord: Chord): boolean {
	return [previous, next].every((neighbour) => !neighbour || !sameChord(neighbour, chord));
}

export const OPEN_RULES: readonly Rule[] = [
	{
		label: 'in the key',
		feel: 'softer',
		propose: (place) => chordsOf(place.key).filter((chord) => movesOnBothSides(place, chord)),
		describe: () => 'A different path',
	},
	{
		label: 'borrowed',
		feel: 'bolder',
		propose: (place) =>
			parallelKeys(place.key)
				.flatMap((parallel) => diatonicTriads(parallel))
				.filter((chord) => isBuiltOn(chord, 'maj', 'm') && !isDiatonic(chord, place.key))
				.filter((chord) => movesOnBothSides(place, chord)),
		describe: describeBorrowed,
	},
];
