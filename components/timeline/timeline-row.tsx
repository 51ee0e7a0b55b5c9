import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { chordFace } from '@/components/chord/chord-face';
import { xOfBeat } from '@/components/ui/stretches';
import { useEditorState } from '@/hooks/use-editor';
import type { TimelineActions } from '@/hooks/use-timeline-actions';
import { barAt, endOf, keyOf, type Song } from '@domain/song/song';
import { BarRuler } from './bar-ruler';
import { ChordBlock } from './chord-block';
import { PianoRoll } from './piano-roll';
import { RowHeading } from './row-heading';
import { stretchesOf, type Row } from './song-layout';

export interface RowProps {
	readonly song: Song;
	readonly actions: TimelineActions;
}

interface TimelineRowProps extends RowProps {
	readonly row: Row;
	/** False for the Editor's first paint, which leaves out the bar numbers and the melody. */
	readonly whole: boolean;
}

export function TimelineRow({ song, row, whole, actions }: TimelineRowProps): ReactNode {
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
				{whole && <BarRuler song={song} row={row} onSeek={actions.onSeek} />}
				{row.parts.map((part, place) => (
					<ChordBlock
						key={place}
						face={part.block.chord && chordFace(part.block.chord, keyOf(song))}
						startBeat={part.startBeat}
						barNumber={barAt(song, part.startBeat) + 1}
						left={xOfBeat(stretchesOf(row), part.startBeat)}
						right={xOfBeat(stretchesOf(row), endOf(part))}
						selected={place === selected}
						onPress={actions.onPressBlock}
					/>
				))}
				{whole && row.hasMelody && (
					<PianoRoll song={song} row={row} onOpen={actions.onOpenNotes} />
				)}
			</View>
		</>
	);
}

const styles = StyleSheet.create({ row: { position: 'absolute', left: 0, right: 0 } });
