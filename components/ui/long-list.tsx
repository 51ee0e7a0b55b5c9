import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
	useEffect,
	useLayoutEffect,
	useRef,
	useState,
	type ReactElement,
	type ReactNode,
} from 'react';
import { createStore, useStore } from 'zustand';

interface LongListProps<Item> extends Pick<
	FlashListProps<Item>,
	'contentContainerStyle' | 'keyboardDismissMode'
> {
	readonly items: readonly Item[];
	readonly idOf: (item: Item) => string;
	readonly renderRow: (item: Item) => ReactElement;
	/** The list goes back to its top whenever this changes. */
	readonly showsTopFor: unknown;
}

const FOLLOW_NO_ROW = { disabled: true };

/**
 * Draws only the rows in view. FlashList is used through this alone, because in two ways it draws
 * rows whose items are gone. It notes new items even in a render that React then abandons, so they
 * reach it through a store, whose renders always finish. And it keeps spare rows that point past the
 * end of a list that has shrunk, so it may keep none.
 */
export function LongList<Item>({
	items,
	idOf,
	renderRow,
	showsTopFor,
	...props
}: LongListProps<Item>): ReactNode {
	const list = useRef<FlashListRef<Item>>(null);
	const [shown] = useState(() => createStore(() => items));
	useLayoutEffect(() => shown.setState(items, true), [shown, items]);
	useEffect(() => list.current?.scrollToTop({ animated: false }), [showsTopFor]);

	return (
		<FlashList
			ref={list}
			data={useStore(shown)}
			keyExtractor={idOf}
			renderItem={({ item }) => (item === undefined ? null : renderRow(item))}
			maxItemsInRecyclePool={0}
			maintainVisibleContentPosition={FOLLOW_NO_ROW}
			keyboardShouldPersistTaps="handled"
			{...props}
		/>
	);
}
