import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { beatX, nearestNote, type Lane, type PitchRange } from '@/components/chord/lane-geometry';
import { GUTTER } from '@/lib/theme/shapes';
import type { BandSection } from '@domain/accompaniment/band-sections';
import { blocksIn } from '@domain/song/blocks';
import {
	barAt,
	barBeats,
	endOf,
	spanOfBars,
	type BarRange,
	type MelodyNote,
	type Song,
} from '@domain/song/song';
import { notesIn } from '@domain/song/spans';
import type { Key } from '@domain/theory/key';
import type { Beats } from '@domain/units';
import { BarRuler } from './bar-ruler';
import { ChordBlock } from './chord-block';
import { PianoRoll } from './piano-roll';
import { Playhead } from './playhead';
import { CHORD_LANE_HEIGHT } from './row-layout';
import { useRowGestures } from './use-row-gestures';

export interface RowActions {
	readonly onSeek: (bar: number) => void;
	readonly onPressBlock: (beat: Beats) => void;
	readonly onHoldBlock: (beat: Beats) => void;
	readonly onPressNote: (note: MelodyNote) => void;
}

/** What every row shares. */
export interface RowView extends RowActions {
	readonly song: Song;
	readonly songKey: Key;
	readonly barWidth: number;
	readonly laneHeight: number;
	readonly pitches: PitchRange;
	readonly loop: BarRange | null;
	readonly sections: readonly BandSection[];
	readonly selectedStart: Beats | null;
	readonly selectedNoteId: string | null;
	readonly playhead: SharedValue<Beats>;
}

export function TimelineRow({
	row,
	view,
}: {
	readonly row: BarRange;
	readonly view: RowView;
}): ReactNode {
	const { song, barWidth, laneHeight, pitches } = view;
	const { timeSig, notes: songNotes } = song;
	const lane = useMemo(
		(): Lane => ({
			...pitches,
			span: spanOfBars({ timeSig }, row),
			width: (row.toBar - row.fromBar) * barWidth,
			height: laneHeight,
		}),
		[pitches, timeSig, row, barWidth, laneHeight],
	);
	const { span, width } = lane;
	const notes = useMemo(() => notesIn({ notes: songNotes }, span), [songNotes, span]);
	const { gesture, pressBlock } = useRowGestures({
		onPressBlock: view.onPressBlock,
		onHoldChordLane: (x) => view.onHoldBlock(span.startBeat + (x / width) * span.lengthBeats),
		onPressMelodyLane: (x, y) => {
			const note = nearestNote(lane, notes, x, y);
			if (note) view.onPressNote(note);
		},
	});

	return (
		<GestureDetector gesture={gesture} touchAction="pan-y">
			<View collapsable={false} style={[styles.row, { width }]}>
				<BarRuler
					row={row}
					barWidth={barWidth}
					loop={view.loop}
					sections={view.sections}
					onSeek={view.onSeek}
				/>
				<View style={styles.chords}>
					{blocksIn(song, span).map((block, column) => {
						const from = Math.max(block.startBeat, span.startBeat);
						return (
							<ChordBlock
								key={column}
								chord={block.chord}
								songKey={view.songKey}
								startBeat={block.startBeat}
								barNumber={barAt(song, from) + 1}
								width={
									Math.min(width, beatX(lane, endOf(block))) - beatX(lane, from)
								}
								x={beatX(lane, from)}
								selected={block.startBeat === view.selectedStart}
								onPress={pressBlock}
							/>
						);
					})}
				</View>
				<PianoRoll
					row={row}
					lane={lane}
					barBeats={barBeats(song)}
					notes={notes}
					selected={notes.find(({ id }) => id === view.selectedNoteId)}
					inviting={row.fromBar === 0 && songNotes.length === 0}
					onPressNote={view.onPressNote}
				/>
				<Playhead beat={view.playhead} width={width} {...span} />
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	row: { marginLeft: GUTTER },
	chords: { height: CHORD_LANE_HEIGHT, flexDirection: 'row' },
});
