import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSizeForScreen } from '@/components/ui/app-size';
import { Text } from '@/components/ui/text';
import { useCountIn, usePerformedBlock, type Performance } from '@/hooks/use-recorder';
import { useTheme } from '@/lib/theme/theme';
import { comingBlock } from '@domain/song/playhead';
import { keyOf } from '@domain/song/song';
import { BeatDots } from './beat-dots';
import { blockFace, CARD_ROW, ChordCard, countFace, useCardWidths } from './chord-card';

const NEXT_SCALE = 0.62;

/** The sounding chord and the next. In a count-in, the count and the chord to come in on. */
export function ChordCards({ performance }: { readonly performance: Performance }): ReactNode {
	const theme = useTheme();
	const widths = useCardWidths();
	const size = useSizeForScreen(42, 68, 128);
	const { song } = performance;

	const count = useCountIn(performance);
	const block = usePerformedBlock(performance);
	const current = count ? countFace(count, theme) : blockFace(block, keyOf(song), theme);
	const next = blockFace(count ? block : comingBlock(song, block), keyOf(song), theme);

	return (
		<View style={CARD_ROW}>
			<ChordCard title="Now" face={current} width={widths.current} symbolSize={size}>
				<BeatDots performance={performance} color={current.ink} />
			</ChordCard>
			<ChordCard title="Next" face={next} width={widths.next} symbolSize={size * NEXT_SCALE}>
				<Text variant="labelMedium" style={{ color: next.ink }}>
					next
				</Text>
			</ChordCard>
		</View>
	);
}
