import { instrumentsOf } from '@domain/accompaniment/arrange';
import type { InstrumentId } from '@domain/accompaniment/instrument';
import type { Song } from '@domain/song/song';
import type { Seconds } from '@domain/units';
import type { Source } from './source';

/** Time to hand a note to the engine before it is due. */
export const LEAD: Seconds = 0.012;
/** An instrument's very first notes take longer to hand over than its later ones. */
const FIRST_LEAD: Seconds = 0.035;

/** How long a song's first beat waits, so that all of its notes start together. */
export type StartLead = (source: Source, song: Song) => Seconds;

export function createStartLead(): StartLead {
	const played = new Set<InstrumentId>();
	return (source, song) => {
		const unplayed = instrumentsOf(song).filter((instrument) => !played.has(instrument));
		unplayed.forEach((instrument) => played.add(instrument));
		// A lone chord has no rhythm to keep, so it starts at once, as a key does.
		if (source === 'chord') return 0;
		return unplayed.length > 0 ? FIRST_LEAD : LEAD;
	};
}
