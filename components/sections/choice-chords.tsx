import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { chordFace } from '@/components/chord/chord-face';
import { ChordSymbol } from '@/components/chord/chord-symbol';
import { Grid } from '@/components/ui/grid';
import { SelectionRing } from '@/components/ui/selection-ring';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/lib/theme/shapes';
import { useTheme } from '@/lib/theme/theme';
import type { Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';

interface ChoiceChordsProps {
	/** The chords of each bar. */
	readonly bars: readonly (readonly Chord[])[];
	readonly songKey: Key;
	readonly width: number;
	readonly soundingBar: number | null;
}

const GAP = 4;
const MOST_ROWS = 2;
/** A bar whose symbols have more letters than this needs half the row to be read. */
const CROWDED_LETTERS = 8;

/** The first rows of a progression, a cell for each bar. */
export function ChoiceChords({ bars, songKey, width, soundingBar }: ChoiceChordsProps): ReactNode {
	const { colors, roles } = useTheme();
	const letters = bars.map(
		(bar) => bar.map((chord) => chordFace(chord, songKey).symbol).join(' ').length,
	);
	const columns = Math.max(...letters) > CROWDED_LETTERS ? 2 : 4;
	const shown = bars.slice(0, 4 * MOST_ROWS);
	return (
		<View>
			<Grid columns={columns} gap={GAP}>
				{shown.map((chords, bar) => (
					<View key={bar} style={styles.bar}>
						{chords.map((chord, place) => {
							const { container, text } = roles[chordFace(chord, songKey).role];
							return (
								<View
									key={place}
									style={[styles.tile, { backgroundColor: container }]}
								>
									<ChordSymbol
										symbol={chordFace(chord, songKey).symbol}
										color={text}
										width={width / columns / chords.length - GAP}
										size={16}
									/>
								</View>
							);
						})}
						{chords.length === 0 && (
							<View
								style={[styles.tile, styles.rest, { borderColor: colors.outline }]}
							/>
						)}
						{bar === soundingBar && <SelectionRing radius={RADIUS.small} />}
					</View>
				))}
			</Grid>
			{bars.length > shown.length && (
				<Text variant="bodySmall" color="onSurfaceVariant" style={styles.more}>
					{`The first ${shown.length} of ${bars.length} bars`}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: 'row', gap: 2 },
	tile: {
		flex: 1,
		minHeight: 36,
		borderRadius: RADIUS.small,
		alignItems: 'center',
		justifyContent: 'center',
	},
	rest: { borderWidth: 1, borderStyle: 'dashed' },
	more: { paddingTop: 6 },
});
