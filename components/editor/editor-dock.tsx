import Drum from 'lucide-react-native/icons/drum';
import Ear from 'lucide-react-native/icons/ear';
import Piano from 'lucide-react-native/icons/piano';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCrowded } from '@/components/ui/app-size';
import { TileButton } from '@/components/ui/tile-button';
import { GUTTER } from '@/lib/theme/shapes';
import type { OpenProps } from './destinations';

/** The three ways onward from the Editor. None is tinted, which would read as the selected tab. */
export function EditorDock({ onOpen }: OpenProps): ReactNode {
	return (
		<View style={styles.dock}>
			<TileButton icon={Drum} label="Pattern" onPress={() => onOpen('patterns')} />
			<TileButton
				icon={Ear}
				label="Reharmonize"
				flex={useIsCrowded() ? 1.4 : 1}
				onPress={() => onOpen('earharmony')}
			/>
			<TileButton icon={Piano} label="Record" onPress={() => onOpen('record')} />
		</View>
	);
}

const styles = StyleSheet.create({
	dock: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
});
