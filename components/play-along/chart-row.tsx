import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarRuler } from '@/components/lead-sheet/bar-ruler';
import { ChordLane } from '@/components/lead-sheet/chord-lane';
import {
	CHORD_LANE_HEIGHT,
	RULER_HEIGHT,
	WORDS_GAP,
	type Row,
} from '@/components/lead-sheet/song-layout';
import { HeadingLine } from '@/components/ui/heading-line';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';
import { sectionLabel } from '@domain/song/sections/sections';
import { barBeats, keyOf, type Song } from '@domain/song/song';

interface ChartRowProps {
	readonly song: Song;
	readonly row: Row;
}

/** Larger than any body text, to be read at arm's length. */
export const WORDS_FONT = { fontSize: 19, lineHeight: 26 };

export function ChartRow({ song, row }: ChartRowProps): ReactNode {
	const { goTo } = useServices().musicStand;
	const { heading, words, top, rulerTop, bottom } = row;
	return (
		<>
			{heading && (
				<View style={[styles.across, styles.heading, { top, height: rulerTop - top }]}>
					<HeadingLine
						name={heading.section ? sectionLabel(song, heading.section) : song.title}
					/>
				</View>
			)}
			<View style={[styles.across, { top: rulerTop, height: bottom - rulerTop }]}>
				<BarRuler song={song} row={row} onSeek={(bar) => goTo(bar * barBeats(song))} />
				<ChordLane readOnly songKey={keyOf(song)} row={row} onPress={goTo} />
				{words.lines > 0 && <Text style={styles.words}>{words.text}</Text>}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	across: { position: 'absolute', left: 0, right: 0 },
	heading: { paddingHorizontal: 2, justifyContent: 'flex-end' },
	words: {
		...WORDS_FONT,
		marginTop: RULER_HEIGHT + CHORD_LANE_HEIGHT + WORDS_GAP,
		paddingLeft: 2,
	},
});
