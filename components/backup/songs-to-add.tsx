import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from '@/components/ui/cover/cover';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/lib/theme/shapes';
import { describeKeyAndTempo } from '@domain/song/describe-song';
import type { SongSummary } from '@domain/song/library-entry';
import { keyOf } from '@domain/song/song';

/** With these, the button below stays in view on a small phone. */
const MOST_SHOWN = 3;

export function SongsToAdd({ songs }: { readonly songs: readonly SongSummary[] }): ReactNode {
	return (
		<View style={styles.rows}>
			{songs.slice(0, MOST_SHOWN).map((song, index) => (
				<ListRow
					key={index}
					title={song.title}
					subtitle={describeKeyAndTempo(keyOf(song), song.tempo)}
					lines={1}
					leading={<Cover id={song.id} chords={song.mainChords} size={44} />}
				/>
			))}
			{songs.length > MOST_SHOWN && (
				<Text variant="labelLarge" color="onSurfaceVariant" style={styles.more}>
					{`and ${songs.length - MOST_SHOWN} more`}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	rows: { marginHorizontal: -GUTTER },
	more: { paddingHorizontal: GUTTER, paddingTop: 4 },
});
