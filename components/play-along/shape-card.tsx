import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChordDiagram } from '@/components/chord/chord-diagram';
import { chordFace } from '@/components/chord/chord-face';
import { scaledSymbolSize } from '@/components/chord/chord-symbol';
import { blockFace, ChordCard } from '@/components/performance/chord-card';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/lib/theme/theme';
import { chordFingering } from '@domain/fingering/chord-fingering';
import type { FrettedInstrument } from '@domain/fingering/fingering';
import { spokenFingering } from '@domain/fingering/spoken-fingering';
import type { Block } from '@domain/song/blocks';
import { keyOf, type Song } from '@domain/song/song';
import { transposeChord, type Chord } from '@domain/theory/chord';
import { transposeKey } from '@domain/theory/key';

interface ShapeCardProps {
	readonly title: 'Now' | 'Next';
	readonly song: Song;
	readonly block: Block | null;
	readonly instrument: FrettedInstrument;
	readonly width: number;
	readonly height: number;
	readonly children?: ReactNode;
}

/** The symbol's share of the card's height, and the diagram's of the room that is left. */
const SIZES = {
	Now: { symbol: 0.19, diagram: 1, caption: 'titleSmall' },
	Next: { symbol: 0.125, diagram: 0.72, caption: 'labelMedium' },
} as const;
const CAPTION_HEIGHT = 20;
/** The card's padding, the caption and the beat dots. */
const FIXED_HEIGHT = 56;

function captionOf(
	title: ShapeCardProps['title'],
	song: Song,
	chord?: Chord | null,
	simpler?: Chord | null,
): string | null {
	const standIn = simpler && chordFace(simpler, keyOf(song)).symbol;
	if (title === 'Next') return standIn ? `next, as ${standIn}` : 'next';
	if (standIn) return `Simpler shape: ${standIn}`;
	if (!chord || song.capo === 0) return null;
	const soundingKey = transposeKey(keyOf(song), song.capo);
	return `Sounds as ${chordFace(transposeChord(chord, song.capo), soundingKey).symbol}`;
}

/** The caption keeps its room, so that nothing jumps from one chord to the next. */
export function ShapeCard({
	title,
	song,
	block,
	instrument,
	width,
	height,
	children,
}: ShapeCardProps): ReactNode {
	const key = keyOf(song);
	const face = blockFace(block, key, useTheme());
	const fingering = block?.chord && chordFingering(block.chord, instrument);
	const spoken = fingering ? `${face.spoken}, ${spokenFingering(fingering, key)}` : face.spoken;
	const sizes = SIZES[title];
	const symbolSize = Math.round(sizes.symbol * height);
	const spare = height - FIXED_HEIGHT - 1.25 * scaledSymbolSize(symbolSize);
	const room = Math.min(width, sizes.diagram * spare);

	return (
		<ChordCard
			title={title}
			face={{ ...face, spoken }}
			width={width}
			symbolSize={symbolSize}
			above={
				<Text
					variant={sizes.caption}
					allowFontScaling={false}
					numberOfLines={1}
					style={[styles.caption, { color: face.ink }]}
				>
					{captionOf(title, song, block?.chord, fingering?.simpler)}
				</Text>
			}
		>
			{fingering && (
				<ChordDiagram
					fingering={fingering}
					size={room}
					ink={face.ink}
					ground={face.ground}
					hasCapo={song.capo > 0}
				/>
			)}
			{children}
		</ChordCard>
	);
}

const styles = StyleSheet.create({ caption: { height: CAPTION_HEIGHT, marginBottom: -6 } });
