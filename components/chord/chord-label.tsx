import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/lib/theme/theme';
import type { Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { chordNumeral } from '@domain/theory/numeral';
import { chordRole } from '@domain/theory/role';
import { chordSymbol, rootName } from '@domain/theory/spelling';
import { ChordNumeral } from './chord-numeral';
import { ChordSymbol } from './chord-symbol';
import { fittingSize } from './fit-text';

interface ChordLabelProps {
	readonly chord: Chord;
	readonly songKey: Key;
	readonly width: number;
	readonly size?: number;
	/** Small print in place of the numeral. */
	readonly caption?: string;
}

const SIDE_ROOM = 6;
const SMALLEST_SYMBOL = 9;

/** A symbol over its numeral. Short of room it shows the root alone, and then nothing. */
export function ChordLabel({
	chord,
	songKey,
	width,
	size = 18,
	caption,
}: ChordLabelProps): ReactNode {
	const ink = useTheme().roles[chordRole(chord, songKey)];
	const room = width - SIDE_ROOM;
	const whole = chordSymbol(chord, songKey);
	const symbol = [whole, rootName(chord, songKey)].find(
		(text) => fittingSize(text, room, size) >= SMALLEST_SYMBOL,
	);
	if (!symbol) return null;

	return (
		<>
			<ChordSymbol symbol={symbol} color={ink.text} width={room} size={size} />
			{caption ? (
				<Text variant="bodySmall" style={[styles.caption, { color: ink.subtext }]}>
					{caption}
				</Text>
			) : (
				symbol === whole && (
					<ChordNumeral
						{...chordNumeral(chord, songKey)}
						color={ink.subtext}
						width={room}
					/>
				)
			)}
		</>
	);
}

const styles = StyleSheet.create({ caption: { textAlign: 'center' } });
