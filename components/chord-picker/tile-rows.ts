import { range } from '@domain/numbers';
import { sameChord, type Chord } from '@domain/theory/chord';

export interface Tile {
	readonly chord: Chord;
	readonly caption?: string;
}

export interface RowOfTiles {
	/** On the first row of a group. */
	readonly title?: string;
	/** A few words under a short title, which then stands beside the tiles and not above them. */
	readonly aside?: string;
	readonly columns: number;
	readonly tiles: readonly Tile[];
}

/** Wraps into as many rows as its tiles need, and with none it is left out. */
export interface TileGroup extends RowOfTiles {
	readonly title: string;
}

export function rowsOf({ title, aside, columns, tiles }: TileGroup): RowOfTiles[] {
	return range(0, Math.ceil(tiles.length / columns)).map((index) => ({
		title: index === 0 ? title : undefined,
		aside,
		columns,
		tiles: tiles.slice(index * columns, (index + 1) * columns),
	}));
}

/** For each row, the place of the first of the chosen chords that any row holds, or -1. */
export function ringedPlaces(
	rows: readonly RowOfTiles[],
	chosen: readonly (Chord | null)[],
): number[] {
	const placesOf = (wanted: Chord | null): number[] =>
		rows.map(({ tiles }) => tiles.findIndex(({ chord }) => wanted && sameChord(chord, wanted)));
	return (
		chosen.map(placesOf).find((places) => places.some((place) => place >= 0)) ?? placesOf(null)
	);
}
