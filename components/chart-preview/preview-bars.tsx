import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChordTile } from '@/components/chord/chord-tile';
import { Text } from '@/components/ui/text';
import { RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { range } from '@domain/numbers';
import { describeLength } from '@domain/song/chord-lengths';
import type { ChordSheet } from '@domain/song/sheet/read-sheet';
import type { Chord } from '@domain/theory/chord';
import { METERS } from '@domain/theory/meter';
import type { ChartBar } from '@domain/theory/typing/bar-timing';
import { MOST_TILES } from './preview-rows';

interface PreviewBarsProps {
	readonly bars: readonly ChartBar[];
	readonly barsAcross: number;
	readonly sheet: ChordSheet;
	readonly onHear: (chord: Chord) => void;
}

/** Each chord is as wide as it is long, and says its length unless that is one bar. */
export function PreviewBars({
	bars,
	barsAcross,
	sheet: { key, timeSig },
	onHear,
}: PreviewBarsProps): ReactNode {
	const styles = useStyles();
	const { barBeats } = METERS[timeSig];
	const unfilled = range(bars.length, barsAcross);
	return (
		<View style={styles.row}>
			{bars.flat().map(({ chord, beats, isHeld }, place) => {
				const length = beats === barBeats ? undefined : describeLength(beats, timeSig);
				const style = [styles.cell, { flexGrow: beats }];
				return chord ? (
					<ChordTile
						key={place}
						chord={chord}
						songKey={key}
						caption={isHeld ? `+ ${describeLength(beats, timeSig)}` : length}
						columns={Math.min(MOST_TILES, (barsAcross * barBeats) / beats)}
						onPress={onHear}
						style={style}
					/>
				) : (
					<View key={place} style={[style, styles.rest]}>
						<Text variant="titleSmall" style={styles.centred}>
							No chord
						</Text>
						{length && <Text variant="bodySmall">{length}</Text>}
					</View>
				);
			})}
			{unfilled.map((place) => (
				<View key={place} style={[styles.cell, { flexGrow: barBeats }]} />
			))}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingBottom: 4 },
	cell: { flexBasis: 0, minWidth: TOUCH_TARGET + 4 },
	centred: { textAlign: 'center' },
	rest: {
		minHeight: 52,
		borderRadius: RADIUS.medium,
		alignItems: 'center',
		justifyContent: 'center',
		backgroundColor: colors.surfaceContainerHighest,
	},
}));
