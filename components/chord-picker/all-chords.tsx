import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Grid } from '@/components/ui/grid';
import { GUTTER } from '@/lib/theme/shapes';
import { chordsOnRoot, chromaticNotes } from '@domain/theory/catalogue/catalogue';
import { chordOn } from '@domain/theory/chord';
import { inScale } from '@domain/theory/key';
import { spokenNote } from '@domain/theory/naming/speech';
import { noteName } from '@domain/theory/naming/spelling';
import type { PitchClass } from '@domain/units';
import { ChordList, type ChordListProps } from './chord-list';
import { GroupLine } from './group-line';

interface AllChordsProps extends ChordListProps {
	readonly root: PitchClass;
	readonly quality: string;
}

/** The free grid. Touching a root keeps the quality, and touching a quality keeps the root. */
export function AllChords({ root, quality, ...list }: AllChordsProps): ReactNode {
	const { songKey, onPress } = list;
	const groups = [
		{
			title: `Every chord on ${noteName(root, songKey)}, commonest first`,
			columns: 3,
			tiles: chordsOnRoot(root).map((chord) => ({ chord })),
		},
	];
	const roots = (
		<>
			<GroupLine>Any chord: choose a note, then a kind.</GroupLine>
			<View style={styles.roots}>
				<Grid columns={6} gap={4}>
					{chromaticNotes(songKey).map((note) => (
						<Chip
							key={note}
							label={noteName(note, songKey)}
							aria-label={`Root ${spokenNote(noteName(note, songKey))}`}
							outside={!inScale(note, songKey)}
							selected={note === root}
							onPress={() => onPress(chordOn(note, quality))}
						/>
					))}
				</Grid>
			</View>
		</>
	);
	return <ChordList header={roots} groups={groups} {...list} />;
}

const styles = StyleSheet.create({ roots: { paddingHorizontal: GUTTER, paddingTop: 4 } });
