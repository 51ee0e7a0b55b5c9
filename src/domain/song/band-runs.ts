import { range } from '../numbers';
import { bandsIn, bandsOf, sameBand } from './band';
import { PARTS, type Band, type BarRange, type Song } from './song';

interface BandRun extends BarRange {
	readonly band: Band;
}

/** The song cut wherever its band changes. */
export function bandRuns(song: Pick<Song, 'bars' | 'assignments'>): BandRun[] {
	const bands = bandsOf(song);
	const starts = range(0, song.bars).filter(
		(bar) => bar === 0 || !sameBand(bands[bar], bands[bar - 1]),
	);
	return starts.map((fromBar, index) => ({
		fromBar,
		toBar: starts[index + 1] ?? song.bars,
		band: bands[fromBar],
	}));
}

/** The parts that stay the same through these bars. One that changes is left out. */
export function unchangingParts(song: Song, bars: BarRange): Partial<Band> {
	const [first, ...later] = bandsIn(song, bars);
	const unchanging = PARTS.filter((part) => later.every((band) => band[part] === first[part]));
	return Object.fromEntries(unchanging.map((part) => [part, first[part]]));
}
