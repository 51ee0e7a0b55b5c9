import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HeadingLine } from '@/components/ui/heading-line';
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
		<HeadingLine
			name={section ? sectionLabel(song, section) : 'Melody'}
			detail="Coloured rows fit the chord"
			style={styles.heading}
		>
			<MelodyMenu song={song} />
		</HeadingLine>
	);
}

const styles = StyleSheet.create({ heading: { paddingLeft: GUTTER, paddingRight: 8 } });
