import { useIsFocused } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SongList } from '@/components/song-list/song-list';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SongBanners } from '@/components/ui/song-banners';
import { useBackPress } from '@/hooks/use-back-press';
import { useLibrary } from '@/hooks/use-library';
import { GUTTER } from '@/lib/theme/shapes';
import type { ScreenProps } from '../navigation/routes';

export function SongListScreen({ navigation }: ScreenProps<'SongList'>): ReactNode {
	const isFocused = useIsFocused();
	const hasSongs = useLibrary(({ entries }) => entries.length > 0);
	const [query, setQuery] = useState<string | null>(null);
	const isSearching = query !== null;
	if (isSearching && !hasSongs) setQuery(null);
	useBackPress(isSearching && isFocused, () => setQuery(null));
	return (
		<Screen
			hasOwnStop
			title="Songs"
			icon={AudioLines}
			actions={
				<>
					{hasSongs && (
						<IconButton
							icon={Search}
							kind={isSearching ? 'accent' : 'plain'}
							selected={isSearching}
							label="Search"
							onPress={() => setQuery(isSearching ? null : '')}
						/>
					)}
					<IconButton
						icon={Settings}
						label="Settings"
						onPress={() => navigation.navigate('Settings')}
					/>
				</>
			}
		>
			<SongBanners style={styles.banner} />
			<SongList
				covered={!isFocused}
				query={query}
				onQuery={setQuery}
				onOpened={() => navigation.navigate('Editor')}
				onNewSong={() => navigation.navigate('NewSong')}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({ banner: { marginHorizontal: GUTTER, marginBottom: 12 } });
