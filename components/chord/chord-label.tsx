import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/lib/theme/theme';
import { clamp } from '@domain/numbers';
import type { Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { chordFace } from './chord-face';
import { ChordNumeral } from './chord-numeral';
import { ChordSymbol } from './chord-symbol';
import { fittingSize } from './symbol-width';

interface ChordLabelProps {
	readonly chord: Chord;
	readonly songKey: Key;
	readonly width: number;
	readonly size?: number;
	/** Small print in place of the numeral. */
	readonly caption?: string;
	/** Its tile is only an outline, so it stands on the screen's own ground. */
	readonly unfilled?: boolean;
}

const SMALLEST_SYMBOL = 9;
const NARROW_TILE = 36;
/** The room along the side of the lowest tile. */
const SIDEWAYS_ROOM = 42;

/** A symbol over its numeral. On a tile too narrow for it, the symbol stands alone on its side. */
export function ChordLabel({
	chord,
	songKey,
	width,
	size = 18,
	caption,
	unfilled,
}: ChordLabelProps): ReactNode {
	const { symbol, numeral, role } = chordFace(chord, songKey);
	const { colors, roles } = useTheme();
	const ink = unfilled
		? { text: colors.onSurface, subtext: colors.onSurfaceVariant }
		: roles[role];
	const room = width - clamp(width / 7, 2, 12);
	if (width < NARROW_TILE && fittingSize(symbol, room, SMALLEST_SYMBOL) < SMALLEST_SYMBOL) {
		return (
			<View style={styles.sideways}>
				<ChordSymbol symbol={symbol} color={ink.text} width={SIDEWAYS_ROOM} size={13} />
			</View>
		);
	}
	return (
		<>
			<ChordSymbol symbol={symbol} color={ink.text} width={room} size={size} />
			{caption ? (
				<Text variant="bodySmall" style={[styles.caption, { color: ink.subtext }]}>
					{caption}
				</Text>
			) : (
				<ChordNumeral {...numeral} color={ink.subtext} width={room} />
			)}
		</>
	);
}

const styles = StyleSheet.create({
	caption: { textAlign: 'center' },
	sideways: { width: SIDEWAYS_ROOM, alignItems: 'center', transform: [{ rotate: '-90deg' }] },
});
