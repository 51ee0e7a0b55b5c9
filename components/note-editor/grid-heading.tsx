import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/lib/theme/shapes';
import { sectionAt, sectionLabel } from '@domain/song/sections/sections';
import type { Song } from '@domain/song/song';
import { MelodyMenu } from './melody-menu';

interface GridHeadingProps {
	readonly song: Song;
	readonly bar: number;
}

/** The section in view, a hint, and a menu for the melody as a whole. */
export function GridHeading({ song, bar }: GridHeadingProps): ReactNode {
	const section = sectionAt(song, bar);
	return (
		<View style={styles.heading}>
			<Text role="heading" variant="titleMedium" numberOfLines={1} style={styles.name}>
				{section ? sectionLabel(song, section) : 'Melody'}
			</Text>
			<Text
				variant="bodySmall"
				color="onSurfaceVariant"
				numberOfLines={2}
				style={styles.hint}
			>
				Coloured rows fit the chord
			</Text>
			<MelodyMenu song={song} />
		</View>
	);
}

const styles = StyleSheet.create({
	heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 8 },
	name: { maxWidth: '35%', marginRight: 8 },
	hint: { flex: 1 },
});
