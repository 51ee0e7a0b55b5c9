import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChordTile } from '@/components/chord/chord-tile';
import { Grid } from '@/components/ui/grid';
import { IconButton } from '@/components/ui/icon-button';
import { SectionTitle } from '@/components/ui/section-title';
import { useServices } from '@/hooks/use-services';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { nextChords } from '@domain/harmony/next-chords';
import { insertBars } from '@domain/song/edits/bar-edits';
import { keyOf } from '@domain/song/song';
import type { Chord } from '@domain/theory/chord';
import type { SongProps } from './destinations';

interface NextChordsProps extends SongProps {
	readonly onAdded: () => void;
}

/** Four chords that could follow the song's last, and the button that adds an empty bar. */
export function NextChords({ song: latest, onAdded }: NextChordsProps): ReactNode {
	const { editor, audibleEdits } = useServices();
	// Ranking can take a whole frame, so an edit is drawn first.
	const song = useDeferredValue(latest);
	const { keyRoot, scaleType } = song;
	const songKey = keyOf({ keyRoot, scaleType });

	function add(chord: Chord): void {
		if (audibleEdits.appendChord(chord)) onAdded();
	}

	function addBar(): void {
		if (editor.apply((current, newId) => insertBars(current, current.bars, 1, newId)))
			onAdded();
	}

	return (
		<View role="group" aria-label="What comes next?" style={styles.section}>
			<SectionTitle>
				{song.chords.length > 0 ? 'What comes next?' : 'Start with one of these'}
			</SectionTitle>
			<Grid columns={5}>
				{nextChords(song).map((chord, place) => (
					<ChordTile
						key={place}
						suggested
						columns={5}
						chord={chord}
						songKey={songKey}
						onPress={add}
					/>
				))}
				<IconButton
					icon={Plus}
					label="Add a bar"
					repeats
					kind="neutral"
					style={styles.addBar}
					onPress={addBar}
				/>
			</Grid>
		</View>
	);
}

const styles = StyleSheet.create({
	section: { paddingHorizontal: GUTTER + 2, paddingTop: 20, paddingBottom: 12, gap: 8 },
	addBar: { width: '100%', flexGrow: 1, borderRadius: RADIUS.medium },
});
