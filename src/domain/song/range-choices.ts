import { capitalised } from '../wording';
import { describeBars, sameBars } from './bar-range';
import { loopBars } from './loop';
import { sectionAt, sectionLabel } from './sections/sections';
import { allBars, type BarRange, type Song } from './song';

const WHOLE_SONG = 'Whole song';

export interface RangeChoice extends BarRange {
	readonly label: string;
}

/** "Loop, bars 3–4" */
export function namedRange(name: string, { fromBar, toBar }: BarRange): RangeChoice {
	return { fromBar, toBar, label: `${name}, ${describeBars({ fromBar, toBar })}` };
}

export function loopChoice(song: Song): RangeChoice {
	return namedRange('Loop', loopBars(song));
}

/** The sections, then the whole song, then those of the others that are neither. */
export function rangeChoices(song: Song, others: readonly RangeChoice[] = []): RangeChoice[] {
	const own = [...song.sections, allBars(song)].map(({ fromBar, toBar }) => ({
		fromBar,
		toBar,
		label: describeRange(song, { fromBar, toBar }),
	}));
	return [...own, ...others].filter(
		(choice, index, all) => all.findIndex((first) => sameBars(first, choice)) === index,
	);
}

/** The range to offer first: the section that holds a bar, or all of a song that has none. */
export function defaultBars(song: Song, bar: number): BarRange {
	const { fromBar, toBar } = sectionAt(song, bar) ?? allBars(song);
	return { fromBar, toBar };
}

/** "Whole song", "Chorus 2" or "Bars 3–6". */
export function describeRange(song: Song, bars: BarRange): string {
	if (sameBars(bars, allBars(song))) return WHOLE_SONG;
	const section = song.sections.find((candidate) => sameBars(candidate, bars));
	return section ? sectionLabel(song, section) : capitalised(describeBars(bars));
}
