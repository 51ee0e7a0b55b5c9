import { range } from '../numbers';
import {
	allBars,
	oneBar,
	PARTS,
	type Band,
	type BarRange,
	type NewId,
	type Part,
	type PatternAssignment,
	type Song,
} from './song';

export const NO_BAND: Band = { drums: null, bass: null, harmony: null };

export function sameBand(a: Band, b: Band): boolean {
	return PARTS.every((part) => a[part] === b[part]);
}

/** The band of each bar of a range. */
export function bandsIn({ assignments }: Pick<Song, 'assignments'>, bars: BarRange): Band[] {
	const bands = range(bars.fromBar, bars.toBar).map(() => ({ ...NO_BAND }));
	for (const { part, patternId, fromBar, toBar } of assignments) {
		const end = Math.min(toBar, bars.toBar);
		for (let bar = Math.max(fromBar, bars.fromBar); bar < end; bar++) {
			bands[bar - bars.fromBar][part] = patternId;
		}
	}
	return bands;
}

export function bandsOf(song: Pick<Song, 'bars' | 'assignments'>): Band[] {
	return bandsIn(song, allBars(song));
}

/** Past the song's end, the last band carries on. */
export function bandAt(song: Song, bar: number): Band {
	const fromBar = Math.min(bar, song.bars - 1);
	return bandsIn(song, oneBar(fromBar))[0];
}

function assignPart(
	song: Song,
	part: Part,
	bands: readonly Band[],
	newId: NewId,
): PatternAssignment[] {
	const starts = range(0, bands.length).filter(
		(bar) => bands[bar][part] !== bands[bar - 1]?.[part],
	);
	return starts.flatMap((fromBar, index) => {
		const patternId = bands[fromBar][part];
		const toBar = starts[index + 1] ?? bands.length;
		return patternId === null
			? []
			: { id: newId(), songId: song.id, part, patternId, fromBar, toBar };
	});
}

/** Writes a band for each bar as the fewest assignments. */
export function withBands(song: Song, bands: readonly Band[], newId: NewId): Song {
	return { ...song, assignments: PARTS.flatMap((part) => assignPart(song, part, bands, newId)) };
}

export function withOneBand(song: Song, band: Band, newId: NewId): Song {
	return withBands(song, Array<Band>(song.bars).fill(band), newId);
}

/** Parts left out of `band` keep their patterns. */
export function setBand(song: Song, bars: BarRange, band: Partial<Band>, newId: NewId): Song {
	const old = bandsOf(song);
	const bands = old.map((current, bar) =>
		bar >= bars.fromBar && bar < bars.toBar ? { ...current, ...band } : current,
	);
	return bands.every((next, bar) => sameBand(next, old[bar]))
		? song
		: withBands(song, bands, newId);
}
