import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/lib/theme/theme';
import { clamp } from '@domain/numbers';
import type { Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { rootName } from '@domain/theory/naming/spelling';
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
}

const SMALLEST_SYMBOL = 9;

/** A symbol over its numeral. Short of room it shows "D…", which no one takes for the chord D. */
export function ChordLabel({
	chord,
	songKey,
	width,
	size = 18,
	caption,
}: ChordLabelProps): ReactNode {
	const { symbol, numeral, role } = chordFace(chord, songKey);
	const ink = useTheme().roles[role];
	const room = width - clamp(width / 7, 2, 12);
	const fits = fittingSize(symbol, room, SMALLEST_SYMBOL) === SMALLEST_SYMBOL;
	return (
		<>
			<ChordSymbol
				symbol={fits ? symbol : `${rootName(chord, songKey)}…`}
				color={ink.text}
				width={room}
				size={size}
			/>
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

const styles = StyleSheet.create({ caption: { textAlign: 'center' } });
