import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ListMusic from 'lucide-react-native/icons/list-music';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BarsPicture } from '@/components/new-song/bars-picture';
import { StartCard } from '@/components/new-song/start-card';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { GUTTER } from '@/lib/theme/shapes';
import { PROGRESSIONS } from '@domain/song/progressions/progression-library';
import type { ScreenProps } from '../navigation/routes';

export function NewSongScreen({ navigation }: ScreenProps<'NewSong'>): ReactNode {
	return (
		<Screen title="New Song" onBack={navigation.goBack}>
			<ScrollView contentContainerStyle={styles.cards}>
				<StartCard
					icon={ListMusic}
					title="From famous progression"
					detail={`Choose from ${PROGRESSIONS.length} well-loved sets of chords, and hear a band play them straight away.`}
					picture={<BarsPicture filled={4} />}
					onPress={() => navigation.navigate('Progressions')}
				/>
				<StartCard
					icon={PencilLine}
					title="Build my own"
					detail="Choose a key and a mood, then add chords by ear, with suggestions as you go."
					picture={<BarsPicture filled={1} />}
					onPress={() => navigation.navigate('BuildSong')}
				/>
				<Button
					kind="text"
					icon={ClipboardPaste}
					label="Paste a chord sheet"
					onPress={() => navigation.navigate('PasteSheet')}
				/>
			</ScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({ cards: { padding: GUTTER, paddingTop: 4, gap: GUTTER } });
