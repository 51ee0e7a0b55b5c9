import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/lib/theme/theme';
import { clamp } from '@domain/numbers';
import type { Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { chordNumeral } from '@domain/theory/naming/numeral';
import { chordSymbol, rootName } from '@domain/theory/naming/spelling';
import { chordRole } from '@domain/theory/role';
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

const SMALLEST_SYMBOL = 9;
/** Smaller than a whole symbol, or the root of Am7 would pass for the chord A. */
const ROOT_SIZE = 13;

const roomIn = (width: number): number => width - clamp(width / 7, 2, 12);

export function symbolFits(symbol: string, width: number): boolean {
	return fittingSize(symbol, roomIn(width), SMALLEST_SYMBOL) === SMALLEST_SYMBOL;
}

/** A symbol over its numeral. Short of room it shows the root alone, and then nothing. */
export function ChordLabel({
	chord,
	songKey,
	width,
	size = 18,
	caption,
}: ChordLabelProps): ReactNode {
	const ink = useTheme().roles[chordRole(chord, songKey)];
	const room = roomIn(width);
	const symbol = chordSymbol(chord, songKey);
	if (!symbolFits(symbol, width)) {
		const root = rootName(chord, songKey);
		return (
			symbolFits(root, width) && (
				<>
					<ChordSymbol symbol={root} color={ink.text} width={room} size={ROOT_SIZE} />
					<ChordNumeral degree="…" suffix="" color={ink.subtext} width={room} />
				</>
			)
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
				<ChordNumeral {...chordNumeral(chord, songKey)} color={ink.subtext} width={room} />
			)}
		</>
	);
}

const styles = StyleSheet.create({ caption: { textAlign: 'center' } });
