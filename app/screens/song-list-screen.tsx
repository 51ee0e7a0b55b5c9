import { useIsFocused } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SongList } from '@/components/song-list/song-list';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useSaveError } from '@/hooks/use-library';
import { GUTTER } from '@/lib/theme/shapes';
import type { ScreenProps } from '../navigation/routes';

export function SongListScreen({ navigation }: ScreenProps<'SongList'>): ReactNode {
	const saveError = useSaveError();
	const isFocused = useIsFocused();
	return (
		<Screen
			title="Songs"
			icon={AudioLines}
			actions={
				<IconButton
					icon={Settings}
					label="Settings"
					onPress={() => navigation.navigate('Settings')}
				/>
			}
		>
			{saveError && <Banner message={saveError} style={styles.banner} />}
			<SongList
				covered={!isFocused}
				onOpened={() => navigation.navigate('Editor')}
				onNewSong={() => navigation.navigate('NewSong')}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({ banner: { marginHorizontal: GUTTER, marginBottom: 12 } });
