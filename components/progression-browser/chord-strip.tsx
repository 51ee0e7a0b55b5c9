import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SelectionRing } from '@/components/ui/selection-ring';
import { Text } from '@/components/ui/text';
import { PROGRESSION_SOURCE } from '@/hooks/use-progression-preview';
import { usePlayPosition } from '@/hooks/use-transport';
import { RADIUS } from '@/lib/theme/shapes';
import { useTheme } from '@/lib/theme/theme';
import { FONTS } from '@/lib/theme/typography';
import type { Treatment } from '@domain/accompaniment/progression-song';
import { outlineIndexAt, progressionKey, progressionOutline } from '@domain/song/progression';
import { chordRole } from '@domain/theory/role';
import { spokenChord } from '@domain/theory/speech';
import { chordSymbol } from '@domain/theory/spelling';

interface ChordStripProps {
	readonly treatment: Treatment;
	/** Shows this many chords at a time, turning the page as they play. */
	readonly pageSize?: number;
}

/** A progression's chords in the chosen key, with a ring round the one that is sounding. */
export function ChordStrip({ treatment, pageSize }: ChordStripProps): ReactNode {
	const { roles } = useTheme();
	const { progression, keyRoot } = treatment;
	const key = progressionKey(progression, keyRoot);
	const chords = progressionOutline(progression, keyRoot);
	const sounding = usePlayPosition(PROGRESSION_SOURCE, (beat) =>
		beat === null ? null : outlineIndexAt(progression, beat),
	);

	const count = Math.min(pageSize ?? Infinity, chords.length);
	const first = Math.min(Math.floor((sounding ?? 0) / count) * count, chords.length - count);
	const spoken =
		sounding === null
			? `Chords: ${chords.map((chord) => spokenChord(chord, key)).join(', ')}`
			: `Now playing ${spokenChord(chords[sounding], key)}`;

	return (
		<View accessible role="img" aria-label={spoken} style={styles.strip}>
			{chords.slice(first, first + count).map((chord, place) => {
				const ink = roles[chordRole(chord, key)];
				return (
					<View key={place} style={[styles.chord, { backgroundColor: ink.container }]}>
						<Text variant="labelLarge" style={[styles.symbol, { color: ink.text }]}>
							{chordSymbol(chord, key)}
						</Text>
						{first + place === sounding && <SelectionRing radius={RADIUS.small} />}
					</View>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
	chord: {
		flexGrow: 1,
		minWidth: 44,
		paddingHorizontal: 6,
		paddingVertical: 7,
		borderRadius: RADIUS.small,
		alignItems: 'center',
	},
	symbol: { fontFamily: FONTS.bold },
});
