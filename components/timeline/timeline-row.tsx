import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { beatX } from '@/components/chord/lane-geometry';
import type { TimelineActions } from '@/hooks/use-timeline-actions';
import { blocksIn } from '@domain/song/blocks';
import { barAt, barBeats, endOf, type MelodyNote } from '@domain/song/song';
import { notesIn } from '@domain/song/spans';
import type { Beats } from '@domain/units';
import { BarRuler } from './bar-ruler';
import { ChordBlock } from './chord-block';
import { PianoRoll } from './piano-roll';
import { barsOfRow, CHORD_LANE_HEIGHT, laneOf, rowHeight } from './row-layout';
import type { RowView } from './use-row-view';

export interface RowProps extends Omit<TimelineActions, 'onHoldBlock'> {
	readonly view: RowView;
	readonly selectedStart: Beats | undefined;
	readonly selectedNote: MelodyNote | undefined;
}

export const TimelineRow = memo(function TimelineRow({
	index,
	view,
	selectedStart,
	selectedNote,
	onSeek,
	onPressBlock,
	onPressNote,
}: RowProps & { readonly index: number }): ReactNode {
	const { song, barsPerRow, barWidth, pitches } = view;
	const { bars, timeSig, notes: melody } = song;
	const row = useMemo(() => barsOfRow(index, barsPerRow, bars), [index, barsPerRow, bars]);
	const lane = useMemo(
		() => laneOf(row, timeSig, barsPerRow, barWidth, pitches),
		[row, timeSig, barsPerRow, barWidth, pitches],
	);
	const { span, width } = lane;
	const notes = useMemo(
		() => notesIn({ notes: melody, bars, timeSig }, span),
		[melody, bars, timeSig, span],
	);

	return (
		<View style={[styles.row, { width, top: index * rowHeight(barsPerRow) }]}>
			<BarRuler
				row={row}
				barWidth={barWidth}
				loop={view.loop}
				sections={view.sections}
				onSeek={onSeek}
			/>
			<View style={styles.chords}>
				{blocksIn(song, span).map((block) => {
					const from = Math.max(block.startBeat, span.startBeat);
					const x = beatX(lane, from);
					return (
						<ChordBlock
							key={block.startBeat}
							chord={block.chord}
							songKey={view.songKey}
							startBeat={block.startBeat}
							barNumber={barAt(song, from) + 1}
							width={Math.min(width, beatX(lane, endOf(block))) - x}
							x={x}
							selected={block.startBeat === selectedStart}
							onPress={onPressBlock}
						/>
					);
				})}
			</View>
			<PianoRoll
				row={row}
				lane={lane}
				barBeats={barBeats(song)}
				notes={notes}
				selected={notes.find((note) => note === selectedNote)}
				inviting={index === 0 && melody.length === 0}
				onPressNote={onPressNote}
			/>
		</View>
	);
});

const styles = StyleSheet.create({
	row: { position: 'absolute' },
	chords: { height: CHORD_LANE_HEIGHT, flexDirection: 'row' },
});
