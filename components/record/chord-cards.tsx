import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChordSymbol } from '@/components/chord/chord-symbol';
import { useContentWidth, useIsShortScreen } from '@/components/ui/app-size';
import { Text } from '@/components/ui/text';
import { useCountIn, usePerformedBeat, type Performance } from '@/hooks/use-recorder';
import { RADIUS } from '@/lib/theme/shapes';
import { useTheme, type Theme } from '@/lib/theme/theme';
import { range } from '@domain/numbers';
import { blockAt, type Block } from '@domain/song/blocks';
import { comingBlock } from '@domain/song/playhead';
import { keyOf } from '@domain/song/song';
import type { Key } from '@domain/theory/key';
import { pulseAt, pulsesInBar } from '@domain/theory/meter';
import { spokenChord } from '@domain/theory/naming/speech';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { chordRole } from '@domain/theory/role';

interface Face {
	readonly symbol: string;
	readonly spoken: string;
	readonly ground: string;
	readonly ink: string;
}

interface CardProps {
	readonly title: string;
	readonly face: Face;
	readonly width: number;
	readonly size: number;
	readonly children: ReactNode;
}

const GAP = 8;
const SIDE_ROOM = 28;
const CURRENT_SHARE = 0.62;
const NEXT_SCALE = 0.62;

function faceOf(block: Block | null, key: Key, { colors, roles }: Theme): Face {
	if (!block?.chord) {
		const word = block ? 'Rest' : 'End';
		return {
			symbol: word,
			spoken: word,
			ground: colors.surfaceContainer,
			ink: colors.onSurfaceVariant,
		};
	}
	const { container, text } = roles[chordRole(block.chord, key)];
	return {
		symbol: chordSymbol(block.chord, key),
		spoken: spokenChord(block.chord, key),
		ground: container,
		ink: text,
	};
}

function countFace(count: number, { colors }: Theme): Face {
	return {
		symbol: String(count),
		spoken: `count-in, ${count}`,
		ground: colors.inverseSurface,
		ink: colors.inverseOnSurface,
	};
}

function Card({ title, face, width, size, children }: CardProps): ReactNode {
	return (
		<View
			accessible
			role="img"
			aria-label={`${title}: ${face.spoken}`}
			style={[styles.card, { width, backgroundColor: face.ground }]}
		>
			<ChordSymbol
				symbol={face.symbol}
				color={face.ink}
				width={width - SIDE_ROOM}
				size={size}
			/>
			{children}
		</View>
	);
}

/** The sounding chord and the next. In a count-in, the count and the chord to come in on. */
export function ChordCards({ performance }: { readonly performance: Performance }): ReactNode {
	const theme = useTheme();
	const width = useContentWidth() - GAP;
	const size = useIsShortScreen() ? 42 : 68;
	const { song } = performance;

	const count = useCountIn(performance);
	const pulse = usePerformedBeat(performance, (beat) => pulseAt(song.timeSig, beat));
	const block = blockAt(
		song,
		usePerformedBeat(performance, (beat) => blockAt(song, beat).startBeat),
	);
	const litDots = performance.activity === 'idle' ? 0 : (count ?? pulse + 1);
	const current = count ? countFace(count, theme) : faceOf(block, keyOf(song), theme);
	const next = faceOf(count ? block : comingBlock(song, block), keyOf(song), theme);

	return (
		<View style={styles.cards}>
			<Card title="Now" face={current} width={width * CURRENT_SHARE} size={size}>
				<View style={styles.dots}>
					{range(0, pulsesInBar(song.timeSig)).map((dot) => (
						<View
							key={dot}
							style={[
								styles.dot,
								dot >= litDots && styles.unlit,
								{ backgroundColor: current.ink },
							]}
						/>
					))}
				</View>
			</Card>
			<Card
				title="Next"
				face={next}
				width={width * (1 - CURRENT_SHARE)}
				size={size * NEXT_SCALE}
			>
				<Text variant="labelMedium" style={{ color: next.ink }}>
					next
				</Text>
			</Card>
		</View>
	);
}

const styles = StyleSheet.create({
	cards: { flexDirection: 'row', gap: GAP },
	card: {
		paddingTop: 6,
		paddingBottom: 14,
		borderRadius: RADIUS.extraLarge,
		alignItems: 'center',
		justifyContent: 'center',
	},
	dots: { flexDirection: 'row', gap: 8 },
	dot: { width: 10, height: 10, borderRadius: RADIUS.full },
	unlit: { opacity: 0.22 },
});
