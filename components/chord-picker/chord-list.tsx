import {
	useDeferredValue,
	useEffect,
	useMemo,
	useRef,
	type ReactElement,
	type ReactNode,
} from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { range } from '@domain/numbers';
import { sameChord, type Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { TileRow, type Row } from './tile-row';

/** Wraps into as many rows as its tiles need, and with none it is left out. */
export interface Section extends Row {
	readonly title: string;
}

export interface ChordListProps {
	readonly songKey: Key;
	/** The first of these that is in the list is ringed. */
	readonly chosen: readonly (Chord | null)[];
	readonly onPress: (chord: Chord) => void;
}

interface SectionsProps extends ChordListProps {
	readonly sections: readonly Section[];
	readonly header?: ReactElement;
}

function rowsOf({ title, aside, columns, tiles }: Section): Row[] {
	return range(0, Math.ceil(tiles.length / columns)).map((index) => ({
		title: index === 0 ? title : undefined,
		aside,
		columns,
		tiles: tiles.slice(index * columns, (index + 1) * columns),
	}));
}

function placeIn({ tiles }: Row, wanted: Chord | null | undefined): number {
	return wanted ? tiles.findIndex(({ chord }) => chord && sameChord(chord, wanted)) : -1;
}

/** Sections of chord tiles. Rows are drawn in slices, so that the band plays on undisturbed. */
export function ChordList({
	sections,
	header,
	songKey,
	chosen,
	onPress,
}: SectionsProps): ReactNode {
	const list = useRef<FlatList<Row>>(null);
	const rows = useDeferredValue(useMemo(() => sections.flatMap(rowsOf), [sections]));
	const ringed = chosen.find((chord) => rows.some((row) => placeIn(row, chord) >= 0));

	useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [rows]);

	return (
		<FlatList
			ref={list}
			testID="chord-list"
			data={rows}
			renderItem={({ item }) => (
				<TileRow
					row={item}
					songKey={songKey}
					chosen={placeIn(item, ringed)}
					onPress={onPress}
				/>
			)}
			ListHeaderComponent={header}
			initialNumToRender={5}
			maxToRenderPerBatch={2}
			updateCellsBatchingPeriod={16}
			windowSize={5}
			keyboardShouldPersistTaps="handled"
			style={styles.list}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({ list: { flex: 1 }, content: { paddingBottom: 12 } });
