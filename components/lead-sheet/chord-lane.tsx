import type { ReactNode } from 'react';
import { chordFace } from '@/components/chord/chord-face';
import { barAt, endOf } from '@domain/song/song';
import type { Key } from '@domain/theory/key';
import { ChordBlock, type ChordBlockProps } from './chord-block';
import { stretchesOf, type Row } from './song-layout';
import { xOfBeat } from './stretches';

interface ChordLaneProps extends Pick<ChordBlockProps, 'readOnly' | 'onPress'> {
	readonly songKey: Key;
	readonly row: Row;
	/** A place among the row's blocks. */
	readonly selected?: number;
}

export function ChordLane({ songKey, row, selected, ...shared }: ChordLaneProps): ReactNode {
	return row.parts.map((part, place) => (
		<ChordBlock
			key={place}
			face={part.block.chord && chordFace(part.block.chord, songKey)}
			startBeat={part.startBeat}
			barNumber={barAt(row, part.startBeat) + 1}
			left={xOfBeat(stretchesOf(row), part.startBeat)}
			right={xOfBeat(stretchesOf(row), endOf(part))}
			selected={place === selected}
			{...shared}
		/>
	));
}
