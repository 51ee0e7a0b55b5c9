import { useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { pitchRangeOf } from '@/components/chord/lane-geometry';
import { useContentWidth } from '@/components/ui/app-size';
import { useEditorState } from '@/hooks/use-editor';
import { useSteady } from '@/hooks/use-steady';
import { bandSections } from '@domain/accompaniment/band-sections';
import { blockAt } from '@domain/song/blocks';
import { loopBars } from '@domain/song/loop';
import { keyOf, type Song } from '@domain/song/song';
import type { Beats } from '@domain/units';
import { MELODY_LANE_HEIGHTS, type BarsPerRow } from './row-layout';
import type { RowActions, RowView } from './timeline-row';

/** Each part keeps its identity until it changes, so an edit redraws only the blocks that it touched. */
export function useRowView(
	song: Song,
	barsPerRow: BarsPerRow,
	playhead: SharedValue<Beats>,
	actions: RowActions,
): RowView {
	const selectedBeat = useEditorState((state) => state.selectedBeat);
	const { notes, bars, assignments } = song;
	return useSteady({
		...actions,
		song,
		playhead,
		songKey: useSteady(keyOf(song)),
		barWidth: useContentWidth() / barsPerRow,
		laneHeight: MELODY_LANE_HEIGHTS[barsPerRow],
		pitches: useSteady(useMemo(() => pitchRangeOf(notes), [notes])),
		loop: useSteady(song.loopOn ? loopBars(song) : null),
		sections: useMemo(() => bandSections({ bars, assignments }), [bars, assignments]),
		selectedStart: selectedBeat === null ? null : blockAt(song, selectedBeat).startBeat,
		selectedNoteId: useEditorState((state) => state.selectedNoteId),
	});
}
