import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { chordId, type Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { TileRow } from './tile-row';
import { ringedPlaces, rowsOf, type RowOfTiles, type TileGroup } from './tile-rows';

export interface ChordListProps {
	readonly songKey: Key;
	/** The first of these that is in the list is ringed. */
	readonly chosen: readonly (Chord | null)[];
	readonly onPress: (chord: Chord) => void;
}

interface GroupsProps extends ChordListProps {
	readonly groups: readonly TileGroup[];
	readonly header?: ReactElement;
}

/** Groups of chord tiles. Rows are drawn in slices, so that the band plays on undisturbed. */
export function ChordList({ groups, header, songKey, chosen, onPress }: GroupsProps): ReactNode {
	const list = useRef<FlatList<RowOfTiles>>(null);
	const rows = useDeferredValue(groups.flatMap(rowsOf));
	const ringed = ringedPlaces(rows, chosen);

	// A list that starts with another chord is another list, and is read from its top.
	const first = rows[0] && chordId(rows[0].tiles[0].chord);
	useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [first]);

	return (
		<FlatList
			ref={list}
			testID="chord-list"
			data={rows}
			renderItem={({ item, index }) => (
				<TileRow row={item} songKey={songKey} chosen={ringed[index]} onPress={onPress} />
			)}
			ListHeaderComponent={header}
			initialNumToRender={5}
			maxToRenderPerBatch={2}
			updateCellsBatchingPeriod={16}
			windowSize={5}
			keyboardShouldPersistTaps="handled"
			style={listStyles.list}
			contentContainerStyle={listStyles.content}
		/>
	);
}

export const listStyles = StyleSheet.create({ list: { flex: 1 }, content: { paddingBottom: 12 } });
