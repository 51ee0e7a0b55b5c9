import { useRef } from 'react';
import { PREVIEW_ROOT } from '@domain/song/progressions/progression';
import type { ProgressionMatch } from '@domain/song/progressions/search/progression-match';
import type { PitchClass } from '@domain/units';

interface KeptKey {
	/** The key in which to play a touched row. */
	rootFor(match: ProgressionMatch): PitchClass;
	keep(root: PitchClass): void;
}

/** The key that was last typed or chosen holds for every progression, until the Browser is left. */
export function useKeptKey(): KeptKey {
	const kept = useRef(PREVIEW_ROOT);
	const lastTyped = useRef<PitchClass>(undefined);
	return {
		rootFor: ({ keyRoot }) => {
			// A key that was chosen after typing this one wins over it.
			if (keyRoot !== lastTyped.current) kept.current = keyRoot ?? kept.current;
			lastTyped.current = keyRoot;
			return kept.current;
		},
		keep: (root) => {
			kept.current = root;
		},
	};
}
