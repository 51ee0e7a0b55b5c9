import { useMemo } from 'react';
import { pitchRangeOf, type PitchRange } from '@/components/chord/lane-geometry';
import { useContentWidth } from '@/components/ui/app-size';
import { useSteady } from '@/hooks/use-steady';
import { bandSections, type BandSection } from '@domain/song/band-sections';
import { loopBars } from '@domain/song/loop';
import { keyOf, type BarRange, type Song } from '@domain/song/song';
import type { Key } from '@domain/theory/key';
import type { BarsPerRow } from './row-layout';

/** What every row shares. */
export interface RowView {
	readonly song: Song;
	readonly songKey: Key;
	readonly barsPerRow: BarsPerRow;
	readonly barWidth: number;
	readonly pitches: PitchRange;
	/** Null while the loop is off. */
	readonly loop: BarRange | null;
	readonly sections: readonly BandSection[];
}

/** Each part keeps its identity until it changes, so an edit redraws only the blocks that it touched. */
export function useRowView(song: Song, barsPerRow: BarsPerRow): RowView {
	const { notes, bars, assignments } = song;
	return {
		song,
		barsPerRow,
		songKey: useSteady(keyOf(song)),
		barWidth: useContentWidth() / barsPerRow,
		pitches: useSteady(useMemo(() => pitchRangeOf(notes), [notes])),
		loop: useSteady(song.loopOn ? loopBars(song) : null),
		sections: useMemo(() => bandSections({ bars, assignments }), [bars, assignments]),
	};
}
