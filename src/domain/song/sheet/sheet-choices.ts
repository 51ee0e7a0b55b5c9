import type { ChordsPerBar } from '../../theory/typing/chart-bars';
import type { HabitChoices } from '../../theory/typing/habits';
import { nameFamily } from './stanzas';

/** What the user has settled of all that a sheet leaves open. */
export interface SheetChoices {
	readonly chordsPerBar?: ChordsPerBar;
	/** By `nameFamily`, so that alike sections stay alike. */
	readonly sectionChordsPerBar?: ReadonlyMap<string, ChordsPerBar>;
	readonly habits?: HabitChoices;
	readonly soundsWithCapo?: boolean;
}

export function chordsPerBarIn(choices: SheetChoices, sectionName: string): ChordsPerBar {
	return choices.sectionChordsPerBar?.get(nameFamily(sectionName)) ?? choices.chordsPerBar ?? 1;
}

/** For the sections of one name, or without a name for the whole sheet. */
export function withChordsPerBar(
	choices: SheetChoices,
	count: ChordsPerBar,
	sectionName?: string,
): SheetChoices {
	if (sectionName === undefined)
		return { ...choices, chordsPerBar: count, sectionChordsPerBar: undefined };
	return {
		...choices,
		sectionChordsPerBar: new Map(choices.sectionChordsPerBar).set(
			nameFamily(sectionName),
			count,
		),
	};
}
