import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '@/lib/theme/theme';
import { FONTS } from '@/lib/theme/typography';
import type { Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { numeralText } from '@domain/theory/numeral';
import { chordRole } from '@domain/theory/role';
import { chordSymbol, rootName } from '@domain/theory/spelling';
import { ChordSymbol, scaled } from './chord-symbol';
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
const SMALLEST_CAPTION = 9;
const CAPTION_SIZE = 12;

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

	const smallPrint = caption ?? numeralText(chord, songKey);
	const fontSize = caption ? CAPTION_SIZE : fittingSize(smallPrint, room, scaled(CAPTION_SIZE));
	return (
		<>
			<ChordSymbol symbol={symbol} color={ink.text} width={room} size={size} />
			{symbol === whole && fontSize >= SMALLEST_CAPTION && (
				<Text
					allowFontScaling={Boolean(caption)}
					maxFontSizeMultiplier={scaled(1)}
					style={[styles.caption, { color: ink.subtext, fontSize }]}
				>
					{smallPrint}
				</Text>
			)}
		</>
	);
}

const styles = StyleSheet.create({ caption: { fontFamily: FONTS.regular, textAlign: 'center' } });
