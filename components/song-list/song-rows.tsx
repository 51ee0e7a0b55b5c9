import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LibraryEntry } from '@domain/song/library-entry';
import type { Timestamp } from '@domain/units';
import { NEW_SONG_BUTTON_ROOM } from './new-song-button';
import { SongRow } from './song-row';

interface SongRowsProps {
	readonly entries: readonly LibraryEntry[];
	readonly now: Timestamp;
	readonly onOpen: (id: string) => void;
	readonly onMenu: (id: string) => void;
}

const FOLLOW_NO_ROW = { disabled: true };

const idOf = (entry: LibraryEntry): string => entry.id;

export function SongRows({ entries, ...row }: SongRowsProps): ReactNode {
	const list = useRef<FlashListRef<LibraryEntry>>(null);
	const firstId = entries[0].id;

	// A song that was made, copied or edited goes to the top, and the view goes with it.
	useEffect(() => {
		list.current?.scrollToTop({ animated: false });
	}, [firstId]);

	return (
		<FlashList
			ref={list}
			data={entries}
			keyExtractor={idOf}
			renderItem={({ item }) => <SongRow entry={item} {...row} />}
			maintainVisibleContentPosition={FOLLOW_NO_ROW}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({ content: { paddingBottom: NEW_SONG_BUTTON_ROOM } });
