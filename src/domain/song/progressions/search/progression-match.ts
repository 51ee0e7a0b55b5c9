import type { PitchClass } from '../../../units';
import type { Progression, FamousRecording } from '../progression';

export interface ProgressionMatch {
	readonly progression: Progression;
	/** The song that the query named, where that is why the progression matches. */
	readonly recording?: FamousRecording;
	/** The key that the query named, or in which the progression has the typed chords. */
	readonly keyRoot?: PitchClass;
}

export interface RankedMatch extends ProgressionMatch {
	/** Low comes first; Infinity is no match. */
	readonly rank: number;
}

/** Merges rankings of the whole library: each progression at its best, the better known among equals. */
export function inOrder(...rankings: readonly RankedMatch[][]): RankedMatch[] {
	return rankings
		.reduce((best, others) =>
			best.map((match, at) => (others[at].rank < match.rank ? others[at] : match)),
		)
		.map((match, fame) => ({ match, fame }))
		.filter(({ match }) => match.rank < Infinity)
		.sort((a, b) => a.match.rank - b.match.rank || a.fame - b.fame)
		.map(({ match }) => match);
}
