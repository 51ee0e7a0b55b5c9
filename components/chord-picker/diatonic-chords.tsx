import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { fittingChords } from '@domain/harmony/fitting-chords';
import { memoise } from '@domain/memoise';
import { neighbours } from '@domain/song/blocks';
import { keyOf, type Song, type Span } from '@domain/song/song';
import type { Chord } from '@domain/theory/chord';
import { diatonicSevenths, diatonicTriads } from '@domain/theory/diatonic';
import { keyId, keyName, type Key } from '@domain/theory/key';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { listStyles, type ChordListProps } from './chord-list';
import { GroupLine } from './group-line';
import { TileRow } from './tile-row';
import { ringedPlaces, rowsOf, type RowOfTiles } from './tile-rows';

interface DiatonicChordsProps extends ChordListProps {
	readonly song: Song;
	readonly block: Span;
}

function fitsTitle(song: Song, block: Span): string {
	const { previous, next } = neighbours(song, block);
	const [before, after] = [previous, next].map(
		(chord) => chord && chordSymbol(chord, keyOf(song)),
	);
	if (before && after && previous !== next) return `Fits between ${before} and ${after}`;
	if (before) return `Fits after ${before}`;
	return after ? `Fits before ${after}` : 'Good to start with';
}

function titledRows(title: string, chords: readonly Chord[]): RowOfTiles[] {
	return rowsOf({ title, columns: 4, tiles: chords.map((chord) => ({ chord })) });
}

/** They are ranked while the sheet rises, not before it can. */
function useFittingRows(song: Song, block: Span): RowOfTiles[] {
	const rankedSong = useDeferredValue(song);
	const rankedBlock = useDeferredValue(block);
	return titledRows(fitsTitle(rankedSong, rankedBlock), fittingChords(rankedSong, rankedBlock));
}

const rowsOfKey = memoise(
	(key: Key): RowOfTiles[] => [
		...titledRows(`The seven chords of ${keyName(key)}`, diatonicTriads(key)),
		...titledRows('Sevenths: the same, but richer', diatonicSevenths(key)),
	],
	keyId,
);

/** Five rows that stay drawn, so that opening the Picker redraws only the ring and the first row. */
export function DiatonicChords({
	song,
	block,
	songKey,
	chosen,
	onPress,
}: DiatonicChordsProps): ReactNode {
	const rows = [...useFittingRows(song, block), ...rowsOfKey(songKey)];
	const ringed = ringedPlaces(rows, chosen);
	return (
		<ScrollView
			testID="chord-list"
			style={listStyles.list}
			contentContainerStyle={listStyles.content}
		>
			<GroupLine>The key’s own chords. They all go together.</GroupLine>
			{rows.map((row, index) => (
				<TileRow
					key={rows.length - index}
					row={row}
					songKey={songKey}
					chosen={ringed[index]}
					onPress={onPress}
				/>
			))}
		</ScrollView>
	);
}
