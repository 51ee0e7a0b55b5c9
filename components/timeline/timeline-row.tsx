import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarRuler } from '@/components/lead-sheet/bar-ruler';
import { ChordLane } from '@/components/lead-sheet/chord-lane';
import type { Row } from '@/components/lead-sheet/song-layout';
import { useEditorState } from '@/hooks/use-editor';
import { useSameWhileEqual } from '@/hooks/use-same-while-equal';
import type { TimelineActions } from '@/hooks/use-timeline-actions';
import { endOf, keyOf, type Song } from '@domain/song/song';
import { PianoRoll } from './piano-roll';
import { RowHeading } from './row-heading';

export interface RowProps {
	readonly song: Song;
	readonly actions: TimelineActions;
}

interface TimelineRowProps extends RowProps {
	readonly row: Row;
	/** False leaves out the bar numbers and the melody. */
	readonly whole: boolean;
}

export function TimelineRow({ song, row: laidOut, whole, actions }: TimelineRowProps): ReactNode {
	const row = useSameWhileEqual(laidOut);
	// Each lane is given only what it shows, so an edit redraws only the lanes that it changed.
	const { timeSig, bars, notes, levels, assignments, keyRoot, scaleType } = song;
	const { loopOn, loopStartBeat, loopEndBeat } = song;
	const selected = useEditorState(({ selectedBeat: beat }) =>
		row.parts.findIndex(
			({ block }) => beat !== null && beat >= block.startBeat && beat < endOf(block),
		),
	);
	return (
		<>
			{row.heading && (
				<RowHeading
					song={song}
					top={row.top}
					onPress={actions.onPressHeading}
					{...row.heading}
				/>
			)}
			<View style={[styles.row, { top: row.rulerTop, height: row.bottom - row.rulerTop }]}>
				{whole && (
					<BarRuler
						song={{ timeSig, bars, assignments, loopOn, loopStartBeat, loopEndBeat }}
						row={row}
						onSeek={actions.onSeek}
					/>
				)}
				<ChordLane
					songKey={keyOf({ keyRoot, scaleType })}
					row={row}
					selected={selected}
					onPress={actions.onPressBlock}
				/>
				{whole && row.hasMelody && (
					<PianoRoll
						song={{ timeSig, bars, notes, levels }}
						row={row}
						onOpen={actions.onOpenNotes}
					/>
				)}
			</View>
		</>
	);
}

const styles = StyleSheet.create({ row: { position: 'absolute', left: 0, right: 0 } });
