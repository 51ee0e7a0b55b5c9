import { loopBars } from '../../song/loop';
import type { Energy, Section, Song } from '../../song/song';
import type { Pattern } from '../patterns/pattern';
import { patternById } from '../patterns/pattern-library';
import type { BarPlan } from './bar-plans';
import { chooseFill } from './fills';

/** Where the drummer leads from one section into another. Both are kept by bar. */
interface Turns {
	readonly fills: ReadonlyMap<number, Pattern>;
	/** The energy of the section whose first beat is marked there. */
	readonly landings: ReadonlyMap<number, Energy>;
}

/** A loop's last bar leads to its first, which is a turn only if another section starts there. */
export function turnsOf(song: Song, plans: readonly BarPlan[]): Turns {
	const fills = new Map<number, Pattern>();
	const landings = new Map<number, Energy>();
	const counts = { soft: 0, steady: 0, big: 0 };

	function turn(bar: number, { fromBar, energy }: Section, neighbours: Pattern[]): Pattern[] {
		const { band, isLastChord } = plans[bar];
		landings.set(fromBar, energy);
		if (band.drums === null || isLastChord) return neighbours;
		const fill = chooseFill(patternById(band.drums), energy, counts[energy]++, neighbours);
		fills.set(bar, fill);
		return [fill];
	}

	let last: Pattern[] = [];
	for (const section of song.sections.slice(1)) last = turn(section.fromBar - 1, section, last);

	if (song.loopOn) {
		const { fromBar, toBar } = loopBars(song);
		fills.delete(toBar - 1);
		const inLoop = [...fills].filter(([bar]) => bar >= fromBar && bar < toBar);
		const ends = [...inLoop.slice(0, 1), ...inLoop.slice(-1)].map(([, fill]) => fill);
		const first = song.sections.find((section) => section.fromBar === fromBar);
		if (first && first.toBar < toBar) turn(toBar - 1, first, ends);
	}
	return { fills, landings };
}
