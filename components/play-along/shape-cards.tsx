import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BeatDots } from '@/components/performance/beat-dots';
import {
	blockFace,
	CARD_ROW,
	ChordCard,
	countFace,
	useCardWidths,
} from '@/components/performance/chord-card';
import { useCountIn, usePerformedBlock, type Performance } from '@/hooks/use-recorder';
import { useTheme } from '@/lib/theme/theme';
import type { FrettedInstrument } from '@domain/fingering/fingering';
import { clamp } from '@domain/numbers';
import { comingBlock } from '@domain/song/playhead';
import { keyOf } from '@domain/song/song';
import { ShapeCard } from './shape-card';

interface ShapeCardsProps {
	/** Of the chart under the capo. */
	readonly performance: Performance;
	readonly instrument: FrettedInstrument;
}

/** About half of what the header, the instruments and the buttons leave. */
const cardHeight = (windowHeight: number): number => clamp(0.48 * windowHeight - 80, 190, 460);

/** The sounding chord and the next, with their shapes. A count-in leaves the first shape large. */
export function ShapeCards({ performance, instrument }: ShapeCardsProps): ReactNode {
	const theme = useTheme();
	const widths = useCardWidths();
	const height = Math.round(cardHeight(useWindowDimensions().height));
	const { song } = performance;
	const count = useCountIn(performance);
	const block = usePerformedBlock(performance);
	const shared = { song, instrument, height };

	return (
		<View style={[CARD_ROW, { height }]}>
			<ShapeCard title="Now" block={block} width={widths.current} {...shared}>
				<View style={styles.dots}>
					<BeatDots
						performance={performance}
						color={blockFace(block, keyOf(song), theme).ink}
					/>
				</View>
			</ShapeCard>
			{count ? (
				<ChordCard
					title="Next"
					face={countFace(count, theme)}
					width={widths.next}
					symbolSize={0.3 * height}
				/>
			) : (
				<ShapeCard
					title="Next"
					block={comingBlock(song, block)}
					width={widths.next}
					{...shared}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({ dots: { marginTop: 8 } });
