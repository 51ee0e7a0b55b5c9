import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONTS } from '@/lib/theme/typography';
import type { Numeral } from '@domain/theory/naming/numeral';
import { scaledSymbolSize } from './chord-symbol';
import { fittingSize } from './symbol-width';

interface ChordNumeralProps extends Numeral {
	readonly color: string;
	readonly width: number;
}

const SIZE = 13;
const SMALLEST_SIZE = 10;
const SUFFIX_SCALE = 0.8;
/** Holds the line's place, so that the symbol above stays level with its neighbours. */
const BLANK = '\u00a0';

/** The suffix is raised, or "Iadd9" would read as a word. Short of room it shows nothing. */
export function ChordNumeral({ degree, suffix, color, width }: ChordNumeralProps): ReactNode {
	const size = fittingSize(degree + suffix, width, scaledSymbolSize(SIZE));
	const print = (text: string, fontSize: number): ReactNode => (
		<Text allowFontScaling={false} style={[styles.text, { color, fontSize }]}>
			{text}
		</Text>
	);
	if (size < SMALLEST_SIZE) return print(BLANK, SIZE);
	if (suffix === '') return print(degree, size);
	return (
		<View style={styles.numeral}>
			{print(degree, size)}
			{print(suffix, size * SUFFIX_SCALE)}
		</View>
	);
}

const styles = StyleSheet.create({
	numeral: { flexDirection: 'row', alignItems: 'flex-start', gap: 1 },
	text: { fontFamily: FONTS.regular },
});
