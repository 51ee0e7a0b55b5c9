import { range } from '@domain/numbers';
import type { BarRange, Song } from '@domain/song/song';

const MOST_PLAIN_PARTS = 8;

export interface OverviewPart extends BarRange {
	/** Ways to name it, the longest first. */
	readonly names: readonly string[];
}

function shortenings(name: string): string[] {
	const letters = [...name];
	return [name, ...(name === 'Ending' ? ['End'] : []), name.split(/[\s-]/)[0], letters[0]];
}

/** What the overview strip shows: the sections, or in a song with none, even runs of bars. */
export function overviewParts({ sections, bars }: Pick<Song, 'sections' | 'bars'>): OverviewPart[] {
	if (sections.length > 0)
		return sections.map(({ fromBar, toBar, name }) => ({
			fromBar,
			toBar,
			names: shortenings(name),
		}));
	const length = 2 ** Math.max(0, Math.ceil(Math.log2(bars / MOST_PLAIN_PARTS)));
	return range(0, Math.ceil(bars / length)).map((index) => ({
		fromBar: index * length,
		toBar: Math.min(bars, (index + 1) * length),
		names: [`${index * length + 1}`],
	}));
}
