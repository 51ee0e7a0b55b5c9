import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text } from 'react-native';
import { FONTS } from '@/lib/theme/typography';
import { fittingSize } from './symbol-width';

interface ChordSymbolProps {
	readonly symbol: string;
	readonly color: string;
	/** The room that it has; a long symbol shrinks to fit. */
	readonly width: number;
	readonly size: number;
}

const MAX_SYMBOL_SCALE = 1.3;
const MAX_GROWTH = 4;

/** Symbols follow the system's text size only as far as their tiles have room. */
export function scaledSymbolSize(size: number): number {
	const scale = Math.min(Dimensions.get('window').fontScale, MAX_SYMBOL_SCALE);
	return Math.min(size * scale, size + MAX_GROWTH);
}

export function ChordSymbol({ symbol, color, width, size }: ChordSymbolProps): ReactNode {
	const fontSize = fittingSize(symbol, width, scaledSymbolSize(size));
	return (
		<Text
			allowFontScaling={false}
			style={[
				styles.symbol,
				{ color, fontSize, lineHeight: Math.round(scaledSymbolSize(size) * 1.25) },
			]}
		>
			{symbol}
		</Text>
	);
}

const styles = StyleSheet.create({ symbol: { fontFamily: FONTS.bold } });
