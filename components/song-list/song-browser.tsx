import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { searchEntries, type LibraryEntry } from '@domain/song/library-entry';
import type { Timestamp } from '@domain/units';
import { ListDock } from './list-dock';
import { SongActions } from './song-actions';
import { SongRows } from './song-rows';

export interface SongBrowserProps {
	readonly entries: readonly LibraryEntry[];
	readonly now: Timestamp;
	/** Null while the search field is closed. */
	readonly query: string | null;
	readonly onQuery: (query: string | null) => void;
	/** Called once a song is open in the editor. */
	readonly onOpened: () => void;
	readonly onNewSong: () => void;
}

/** A library that has songs: the search field, the rows and their menu. */
export function SongBrowser({
	entries,
	now,
	query,
	onQuery,
	onOpened,
	onNewSong,
}: SongBrowserProps): ReactNode {
	const { library, songPreview } = useServices();
	const [menu, setMenu] = useState({ id: '', open: false });
	const found = searchEntries(entries, query ?? '');
	const menuEntry = entries.find(({ id }) => id === menu.id);

	const showMenu = (id: string): void => setMenu({ id, open: true });

	async function open(id: string): Promise<void> {
		Keyboard.dismiss();
		// The menu of a song that will not open says why.
		if (await library.open(id)) onOpened();
		else showMenu(id);
	}

	function startNewSong(): void {
		songPreview.stop();
		onQuery(null);
		onNewSong();
	}

	return (
		<>
			{query !== null && (
				<SearchField
					autoFocus
					label="Search songs"
					value={query}
					onChangeText={onQuery}
					style={styles.search}
				/>
			)}
			{found.length > 0 ? (
				<SongRows entries={found} now={now} onOpen={open} onMenu={showMenu} />
			) : (
				<EmptyState
					icon={SearchX}
					title="No matching songs"
					message="No title has those words. Check the spelling, or try fewer."
				>
					<Button label="Show all songs" kind="neutral" onPress={() => onQuery(null)} />
				</EmptyState>
			)}
			<ListDock onNewSong={startNewSong} onOpen={open} />
			{menuEntry && (
				<SongActions
					entry={menuEntry}
					open={menu.open}
					onClose={() => setMenu({ ...menu, open: false })}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({ search: { marginHorizontal: GUTTER, marginBottom: 6 } });
