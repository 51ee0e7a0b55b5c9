import type { Chord } from '../../theory/chord';
import type { Place } from '../place';

export const FEELS = ['richer', 'softer', 'bolder'] as const;
export type Feel = (typeof FEELS)[number];

/** The first list always holds a chord for each seat whose rules propose one. */
export type Seat =
	'function' | 'relative' | 'ninth' | 'dominant' | 'tritone' | 'suspension' | 'borrowed' | 'line';

export interface Rule {
	/** The musician's name for the change. */
	readonly label: string;
	readonly feel: Feel;
	/** A textbook rule: its feel's list holds all its chords, however rare they are in hits. */
	readonly isClassic?: boolean;
	readonly seat?: Seat;
	/** Its chords aim at the next one, so they can take just the second half of a block. */
	readonly leadsOn?: boolean;
	/** May repeat the chord itself or another rule's; those are dropped later. */
	propose(place: Place): readonly Chord[];
	/** How the change feels, in a few plain words. */
	describe(place: Place, proposed: Chord): string;
}
