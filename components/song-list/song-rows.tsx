import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LongList } from '@/components/ui/long-list';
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

const idOf = (entry: LibraryEntry): string => entry.id;

/** A song that was made, copied or edited goes to the top, and the view goes with it. */
export function SongRows({ entries, ...row }: SongRowsProps): ReactNode {
	return (
		<LongList
			items={entries}
			idOf={idOf}
			renderRow={(entry) => <SongRow entry={entry} {...row} />}
			showsTopFor={entries[0].id}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({ content: { paddingBottom: NEW_SONG_BUTTON_ROOM } });
