import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { chordFace } from '@/components/chord/chord-face';
import { ChordSymbol } from '@/components/chord/chord-symbol';
import { useContentWidth } from '@/components/ui/app-size';
import { RADIUS } from '@/lib/theme/shapes';
import type { Theme } from '@/lib/theme/theme';
import type { Block } from '@domain/song/blocks';
import type { Key } from '@domain/theory/key';

interface CardFace {
	readonly symbol: string;
	readonly spoken: string;
	readonly ground: string;
	readonly ink: string;
}

interface ChordCardProps extends Pick<ViewProps, 'style' | 'children'> {
	readonly title: 'Now' | 'Next';
	readonly face: CardFace;
	readonly width: number;
	readonly symbolSize: number;
	/** Sits over the symbol, and the children under it. */
	readonly above?: ReactNode;
}

export const CARD_ROW = { flexDirection: 'row', gap: 8 } as const;
const SIDE_ROOM = 28;
const CURRENT_SHARE = 0.62;

/** Null is the end of the song. */
export function blockFace(block: Block | null, key: Key, { colors, roles }: Theme): CardFace {
	if (!block?.chord) {
		const word = block ? 'No chord' : 'End';
		return {
			symbol: word,
			spoken: word,
			ground: colors.surfaceContainer,
			ink: colors.onSurfaceVariant,
		};
	}
	const { symbol, spoken, role } = chordFace(block.chord, key);
	return { symbol, spoken, ground: roles[role].container, ink: roles[role].text };
}

export function countFace(count: number, { colors }: Theme): CardFace {
	return {
		symbol: String(count),
		spoken: `count-in, ${count}`,
		ground: colors.inverseSurface,
		ink: colors.inverseOnSurface,
	};
}

export function useCardWidths(): { current: number; next: number } {
	const width = useContentWidth() - CARD_ROW.gap;
	return { current: width * CURRENT_SHARE, next: width * (1 - CURRENT_SHARE) };
}

export function ChordCard({
	title,
	face,
	width,
	symbolSize,
	above,
	style,
	children,
}: ChordCardProps): ReactNode {
	return (
		<View
			accessible
			role="img"
			aria-label={`${title}: ${face.spoken}`}
			style={[styles.card, { width, backgroundColor: face.ground }, style]}
		>
			{above}
			<ChordSymbol
				symbol={face.symbol}
				color={face.ink}
				width={width - SIDE_ROOM}
				size={symbolSize}
			/>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	card: {
		paddingTop: 6,
		paddingBottom: 14,
		borderRadius: RADIUS.extraLarge,
		alignItems: 'center',
		justifyContent: 'center',
	},
});
