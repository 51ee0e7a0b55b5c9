import { memoise } from '../../memoise';
import { chordId, sameChord, type Chord } from '../../theory/chord';
import { isBuiltOn } from '../../theory/chord-shape';
import type { Key } from '../../theory/key';
import { chordRole } from '../../theory/role';
import { sharesIn } from '../ranking/counts';
import { moveShare, chordInKey } from '../ranking/facts';
import { BUNDLED_MODEL } from '../ranking/model';
import type { Taste } from './harmonize';

/** In the units of a chord's chance. No corpus holds second choices, so these are not fitted. */
const GAINS = { chance: 0.5, support: 0.35, minor: 0.1, used: -0.14, outside: -1 };
const COSTS = { holding: 0.2, rarity: 0.05 };

/**
 * For the second and third harmonizations: less obvious chords of the key that still hold the
 * melody's notes, in moves that real songs make. The second leans to minor chords.
 */
export function tasteAfter(tried: readonly Chord[][], key: Key): Taste {
	const share = sharesIn(BUNDLED_MODEL.counts, 0.5);
	const isOutside = memoise((chord: Chord) => chordRole(chord, key) === 'outside');
	const rarity = memoise(
		([from, to]: Chord[]) =>
			-Math.log(moveShare(share, chordInKey(to, key), chordInKey(from, key))),
		(move) => String(move.map(chordId)),
	);
	return {
		gainOf: ({ slot, chord, chance, support }) =>
			GAINS.chance * Math.sqrt(chance) +
			GAINS.support * support +
			GAINS.minor * Number(tried.length === 1 && isBuiltOn(chord, 'm')) +
			GAINS.used * tried.filter((triads) => sameChord(triads[slot], chord)).length +
			GAINS.outside * Number(isOutside(chord) && !sameChord(tried[0][slot], chord)),
		costOf: (from, to) => (from === to ? COSTS.holding : COSTS.rarity * rarity([from, to])),
	};
}
