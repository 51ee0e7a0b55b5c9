import type { Chord } from '../../theory/chord';
import type { Mood } from '../moods';
import type { Place } from '../place';

/** The first list always holds a chord for each technique whose rules propose one. */
export type Technique =
	'function' | 'relative' | 'ninth' | 'dominant' | 'tritone' | 'suspension' | 'borrowed' | 'line';

export interface Rule {
	/** The musician's name for the change. */
	readonly label: string;
	/** Without one, a chord's mood comes from how it stands to the one that it replaces. */
	readonly mood?: Mood;
	/** A textbook rule: its mood's list holds all its chords, however rare they are in hits. */
	readonly isClassic?: boolean;
	readonly technique?: Technique;
	/** May repeat the chord itself or another rule's; those are dropped later. */
	propose(place: Place): readonly Chord[];
	/** How the change feels, in a few plain words. */
	describe(place: Place, proposed: Chord): string;
}
