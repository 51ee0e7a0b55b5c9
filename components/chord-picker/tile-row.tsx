import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChordTile } from '@/components/chord/chord-tile';
import { useIsShortScreen } from '@/components/ui/app-size';
import { Grid } from '@/components/ui/grid';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/lib/theme/shapes';
import { rubbingNotes } from '@domain/harmony/melody-fit';
import type { Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { useMelodyAbove } from './melody-above';
import type { RowOfTiles } from './tile-rows';

interface TileRowProps {
	readonly row: RowOfTiles;
	readonly songKey: Key;
	/** The place of the ringed tile, or -1. */
	readonly chosen: number;
	readonly onPress: (chord: Chord) => void;
}

/** An aside takes a fifth of the row. */
const ASIDE_SQUEEZE = 5 / 4;

export function TileRow({ row, songKey, chosen, onPress }: TileRowProps): ReactNode {
	const isShort = useIsShortScreen();
	const melody = useMelodyAbove();
	const tiles = (
		<Grid columns={row.columns}>
			{row.tiles.map(({ chord, caption }, place) => (
				<ChordTile
					key={place}
					chord={chord}
					songKey={songKey}
					caption={caption}
					columns={row.columns * (row.aside ? ASIDE_SQUEEZE : 1)}
					rubs={rubbingNotes(chord, melody, songKey).length > 0}
					selected={place === chosen}
					onPress={onPress}
					style={styles.tile}
				/>
			))}
		</Grid>
	);
	if (!row.aside) {
		return (
			<View style={styles.row}>
				{row.title && (
					<SectionTitle style={isShort ? styles.tightTitle : styles.title}>
						{row.title}
					</SectionTitle>
				)}
				{tiles}
			</View>
		);
	}
	return (
		<View style={[styles.row, styles.beside]}>
			<View style={styles.aside}>
				{row.title && (
					<>
						<Text role="heading" aria-level={2} variant="titleMedium">
							{row.title}
						</Text>
						<Text variant="bodySmall" color="onSurfaceVariant">
							{row.aside}
						</Text>
					</>
				)}
			</View>
			<View style={styles.tiles}>{tiles}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { paddingHorizontal: GUTTER, paddingVertical: 3 },
	title: { paddingTop: 8, paddingBottom: 5 },
	tightTitle: { paddingBottom: 4 },
	beside: { flexDirection: 'row', alignItems: 'center' },
	aside: { flex: 1 },
	tiles: { flex: 4 },
	tile: { flexGrow: 1, paddingHorizontal: 3 },
});
