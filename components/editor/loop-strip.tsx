import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { xOfBeat } from '@/components/lead-sheet/stretches';
import { useContentWidth } from '@/components/ui/app-size';
import { useServices } from '@/hooks/use-services';
import { GUTTER, TOUCH_TARGET } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { TYPE_SCALE } from '@/lib/theme/typography';
import type { RangeEdge } from '@domain/song/bar-range';
import { loopBars, loopsWholeSong, moveLoopEdge, setLoopOn } from '@domain/song/loop';
import { barBeats, type Song } from '@domain/song/song';
import type { SongProps } from './destinations';
import { GRIP_HEIGHT, LoopHandle } from './loop-handle';
import { overviewParts, type OverviewPart } from './overview-parts';
import { SongOverview } from './song-overview';
import { STRIP_MARGIN, useLoopDrag } from './use-loop-drag';

const EDGES = ['fromBar', 'toBar'] as const;

function useOverviewParts({ sections, bars, timeSig }: Song): readonly OverviewPart[] {
	const width = useContentWidth() - 2 * (STRIP_MARGIN - GUTTER);
	return overviewParts({ sections, bars, timeSig }, width, TYPE_SCALE.labelSmall.fontSize);
}

/** The song in miniature, with the loop's two handles. Moving one turns the loop on. */
export function LoopStrip({ song }: SongProps): ReactNode {
	const styles = useStyles();
	const { editor } = useServices();
	const [held, setHeld] = useState<RangeEdge | null>(null);
	const parts = useOverviewParts(song);
	const xOf = (barLine: number): number => xOfBeat(parts, barLine * barBeats(song));
	const loop = loopBars(song);
	const loopWidth = xOf(loop.toBar) - xOf(loop.fromBar);

	function move(edge: RangeEdge, barLine: number): void {
		editor.apply((current) => setLoopOn(moveLoopEdge(current, edge, barLine), true));
	}

	return (
		<GestureDetector gesture={useLoopDrag({ song, parts, onHold: setHeld, onMove: move })}>
			<View collapsable={false} style={styles.strip}>
				<SongOverview song={song} parts={parts} />
				{song.loopOn && !loopsWholeSong(song) && (
					<View
						style={[
							styles.frame,
							{ left: STRIP_MARGIN + xOf(loop.fromBar), width: loopWidth },
						]}
					/>
				)}
				{EDGES.map((edge) => (
					<LoopHandle
						key={edge}
						edge={edge}
						barLine={loop[edge]}
						songBars={song.bars}
						x={xOf(loop[edge])}
						loopWidth={loopWidth}
						loopOn={song.loopOn}
						held={held === edge}
						onMove={move}
					/>
				))}
			</View>
		</GestureDetector>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	strip: {
		height: TOUCH_TARGET,
		marginTop: 4,
		marginBottom: 6,
		paddingHorizontal: STRIP_MARGIN,
		justifyContent: 'center',
	},
	frame: {
		position: 'absolute',
		height: GRIP_HEIGHT,
		borderTopWidth: 2,
		borderBottomWidth: 2,
		borderColor: colors.primary,
		pointerEvents: 'none',
	},
}));
