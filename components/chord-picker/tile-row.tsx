import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChordTile } from '@/components/chord/chord-tile';
import { Grid } from '@/components/ui/grid';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import type { Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';

export interface Tile {
	/** Null draws a rest. */
	readonly chord: Chord | null;
	readonly caption?: string;
}

export interface Row {
	/** On the first row of a section. */
	readonly title?: string;
	/** A few words under a short title, which then stands beside the tiles and not above them. */
	readonly aside?: string;
	readonly columns: number;
	readonly tiles: readonly Tile[];
}

interface TileRowProps {
	readonly row: Row;
	readonly songKey: Key;
	/** The place of the ringed tile, or -1. */
	readonly chosen: number;
	readonly onPress: (chord: Chord) => void;
}

/** An aside takes a fifth of the row. */
const ASIDE_SQUEEZE = 5 / 4;

export const TileRow = memo(function TileRow({
	row,
	songKey,
	chosen,
	onPress,
}: TileRowProps): ReactNode {
	const styles = useStyles();
	const tiles = (
		<Grid columns={row.columns}>
			{row.tiles.map(({ chord, caption }, place) =>
				chord ? (
					<ChordTile
						key={place}
						chord={chord}
						songKey={songKey}
						caption={caption}
						columns={row.columns * (row.aside ? ASIDE_SQUEEZE : 1)}
						selected={place === chosen}
						onPress={onPress}
						style={styles.tile}
					/>
				) : (
					<View key={place} style={styles.rest}>
						<Text variant="titleMedium">Rest</Text>
						<Text variant="bodySmall" color="onSurfaceVariant" style={styles.caption}>
							{caption}
						</Text>
					</View>
				),
			)}
		</Grid>
	);
	if (!row.aside) {
		return (
			<View style={styles.row}>
				{row.title && <SectionTitle style={styles.title}>{row.title}</SectionTitle>}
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
});

const useStyles = themedStyles(({ colors }) => ({
	row: { paddingHorizontal: GUTTER, paddingVertical: 3 },
	title: { paddingTop: 5, paddingBottom: 6 },
	beside: { flexDirection: 'row', alignItems: 'center' },
	aside: { flex: 1 },
	tiles: { flex: 4 },
	tile: { flexGrow: 1, paddingHorizontal: 3 },
	rest: {
		flexGrow: 1,
		minHeight: 52,
		borderRadius: RADIUS.medium,
		alignItems: 'center',
		justifyContent: 'center',
		backgroundColor: colors.surfaceContainerHighest,
	},
	caption: { textAlign: 'center' },
}));
