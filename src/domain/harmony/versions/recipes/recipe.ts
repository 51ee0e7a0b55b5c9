import type { Key } from '../../../theory/key';
import type { Pass } from '../passes';

/** A pass, and what to tell the user if it is the last one with words that changed anything. */
export type Stage = readonly [pass: Pass, words?: string];

/** A way to restyle a song's chords. */
export interface Recipe {
	/** What it says when it has nothing to change. */
	readonly excuse: string;
	/** The stages of each variant, from gentle to bold. */
	readonly variants: readonly (readonly Stage[])[];
	/** Unless it says otherwise, a recipe is offered in every key. */
	suits?(key: Key): boolean;
}
