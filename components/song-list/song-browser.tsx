import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { searchByTitle, type LibraryEntry } from '@domain/song/library-entry';
import type { Timestamp } from '@domain/units';
import { NewSongButton } from './new-song-button';
import { SongActions } from './song-actions';
import { SongRows } from './song-rows';

export interface SongBrowserProps {
	readonly entries: readonly LibraryEntry[];
	readonly now: Timestamp;
	/** Called once a song is open in the editor. */
	readonly onOpened: () => void;
	readonly onNewSong: () => void;
}

/** A library that has songs: the search field, the rows and their menu. */
export function SongBrowser({ entries, now, onOpened, onNewSong }: SongBrowserProps): ReactNode {
	const { library } = useServices();
	const [query, setQuery] = useState('');
	const [menu, setMenu] = useState({ id: '', open: false });
	const found = useMemo(() => searchByTitle(entries, query), [entries, query]);
	const menuEntry = entries.find(({ id }) => id === menu.id);

	const showMenu = useLatestCallback((id: string) => setMenu({ id, open: true }));

	const open = useLatestCallback(async (id: string) => {
		Keyboard.dismiss();
		// The menu of a song that will not open says why.
		if (await library.open(id)) onOpened();
		else showMenu(id);
	});

	function startNewSong(): void {
		setQuery('');
		onNewSong();
	}

	return (
		<>
			<SearchField
				label="Search songs"
				value={query}
				onChangeText={setQuery}
				style={styles.search}
			/>
			{found.length > 0 ? (
				<SongRows entries={found} now={now} onOpen={open} onMenu={showMenu} />
			) : (
				<EmptyState
					icon={SearchX}
					title="No matching songs"
					message="No title has those words. Check the spelling, or try fewer."
				>
					<Button label="Show all songs" kind="tonal" onPress={() => setQuery('')} />
				</EmptyState>
			)}
			<NewSongButton floating onPress={startNewSong} />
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
