import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

interface LongListProps<Item> extends Pick<
	FlatListProps<Item>,
	'contentContainerStyle' | 'keyboardDismissMode'
> {
	readonly items: readonly Item[];
	readonly idOf: (item: Item) => string;
	readonly renderRow: (item: Item) => ReactElement;
	/** The list goes back to its top whenever this changes. */
	readonly showsTopFor: unknown;
}

/** Draws only the rows near the view, a few at a time, so that the band plays on undisturbed. */
export function LongList<Item>({
	items,
	idOf,
	renderRow,
	showsTopFor,
	...props
}: LongListProps<Item>): ReactNode {
	const list = useRef<FlatList<Item>>(null);
	useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [showsTopFor]);

	return (
		<FlatList
			ref={list}
			data={items}
			keyExtractor={idOf}
			renderItem={({ item }) => renderRow(item)}
			initialNumToRender={8}
			maxToRenderPerBatch={3}
			updateCellsBatchingPeriod={16}
			windowSize={5}
			keyboardShouldPersistTaps="handled"
			{...props}
		/>
	);
}
