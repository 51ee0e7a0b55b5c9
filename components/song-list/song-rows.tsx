import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LongList } from '@/components/ui/long-list';
import { useSongPreview } from '@/hooks/use-song-preview';
import type { LibraryEntry } from '@domain/song/library-entry';
import type { Timestamp } from '@domain/units';
import { DOCK_ROOM } from './list-dock';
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
	const playingId = useSongPreview()?.id;
	return (
		<LongList
			items={entries}
			idOf={idOf}
			renderRow={(entry) => (
				<SongRow entry={entry} playing={entry.id === playingId} {...row} />
			)}
			showsTopFor={entries[0].id}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({ content: { paddingBottom: DOCK_ROOM } });
