import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import type { OpenProps, SongProps } from './destinations';

const OFFER = { kind: 'outlined', grow: true } as const;

/** The ways for a song to grow. A song with sections gets its melody from a section's sheet. */
export function NextSteps({ song, onOpen }: SongProps & OpenProps): ReactNode {
	const { noteEditor, sectionAdder } = useServices();
	const isPlainLoop = song.sections.length === 0;

	function addSection(): void {
		sectionAdder.offer();
		onOpen('addSection');
	}

	return (
		<View style={styles.row}>
			<Button {...OFFER} icon={Plus} label="Add a section" onPress={addSection} />
			{isPlainLoop && song.chords.length > 0 && (
				<Button
					{...OFFER}
					icon={WandSparkles}
					label="Make it a song"
					onPress={sectionAdder.addForm}
				/>
			)}
			{isPlainLoop && song.notes.length === 0 && (
				<Button
					{...OFFER}
					icon={Music}
					label="Add a melody"
					onPress={() => noteEditor.open(0)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		paddingHorizontal: GUTTER + 2,
		paddingTop: 4,
		paddingBottom: 12,
		flexDirection: 'row',
		flexWrap: 'wrap',
		gap: 8,
	},
});
