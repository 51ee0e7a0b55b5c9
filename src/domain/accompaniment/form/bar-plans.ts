// What the song's sections ask of the band, bar by bar.
import { bandsOf, sameBand } from '../../song/band';
import { barBeats, type Band, type Part, type Section, type Song } from '../../song/song';
import type { Beats } from '../../units';
import { playedPattern } from '../patterns/held-pattern';
import type { Pattern } from '../patterns/pattern';
import { atEnergy } from './energy';
import { isEnding, lastChord } from './last-chord';

export interface BarPlan extends Readonly<Record<Part, Pattern | null>> {
	/** The patterns as they were chosen. */
	readonly band: Band;
	/** The beat that its patterns repeat from: the start of its section, or of the song. */
	readonly origin: Beats;
	/** The last bar of an Ending. */
	readonly isLastChord: boolean;
}

function planOf(song: Song, band: Band, section?: Section, isLastChord = false): BarPlan {
	const play = isLastChord ? lastChord : atEnergy;
	const patternOf = (id: string | null): Pattern | null =>
		id === null ? null : play(playedPattern(id), section?.energy ?? 'steady');
	return {
		band,
		drums: patternOf(band.drums),
		bass: patternOf(band.bass),
		harmony: patternOf(band.harmony),
		origin: (section?.fromBar ?? 0) * barBeats(song),
		isLastChord,
	};
}

export function planBars(song: Song): BarPlan[] {
	const bands = bandsOf(song);
	const plans: BarPlan[] = [];
	function planUntil(toBar: number, section?: Section): void {
		let plan: BarPlan | undefined;
		for (const band of bands.slice(plans.length, toBar)) {
			if (!plan || !sameBand(band, plan.band)) plan = planOf(song, band, section);
			plans.push(plan);
		}
	}
	for (const section of song.sections) {
		planUntil(section.toBar, section);
		const last = section.toBar - 1;
		if (isEnding(section)) plans[last] = planOf(song, bands[last], section, true);
	}
	planUntil(song.bars);
	return plans;
}
