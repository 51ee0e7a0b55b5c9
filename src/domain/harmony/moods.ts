import { isDiatonic, type Chord } from '../theory/chord';
import { isBuiltOn, richShare } from '../theory/chord-shape';
import { bassLeap } from './lines';
import type { Place } from './place';

/** The ways in which one chord, or a whole song, can be changed. */
export const MOODS = ['Jazzier', 'Richer', 'Smoother', 'Darker', 'Brighter', 'Simpler'] as const;
export type Mood = (typeof MOODS)[number];

function brightness(chord: Chord): number {
	if (isBuiltOn(chord, 'dim')) return 0;
	return isBuiltOn(chord, 'm') ? 1 : 2;
}

function comparedMood({ chord, key }: Place, proposed: Chord): Mood {
	if (!isDiatonic(proposed, key) && isDiatonic(proposed, { ...key, scale: 'minor' }))
		return 'Darker';
	const lift = brightness(proposed) - brightness(chord);
	if (lift !== 0) return lift > 0 ? 'Brighter' : 'Darker';
	if (!isDiatonic(proposed, key)) return 'Brighter';
	return richShare([proposed]) > 0 ? 'Richer' : 'Simpler';
}

/** A chord has its rule's mood. It is smoother too if the bass has less far to go. */
export function moodsOf(place: Place, proposed: Chord, ruleMood?: Mood): Mood[] {
	const travel = (chord: Chord): number =>
		[place.previous, place.next].reduce(
			(sum, other) => sum + (other ? bassLeap(chord, other) : 0),
			0,
		);
	const glides = isDiatonic(proposed, place.key) && travel(proposed) < travel(place.chord);
	return [ruleMood ?? comparedMood(place, proposed), ...(glides ? (['Smoother'] as const) : [])];
}
