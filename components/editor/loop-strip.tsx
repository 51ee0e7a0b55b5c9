import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useContentWidth } from '@/components/ui/app-size';
import { useServices } from '@/hooks/use-services';
import { useSteady } from '@/hooks/use-steady';
import { GUTTER, RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import type { RangeEdge } from '@domain/song/bar-range';
import { loopBars, moveLoopEdge } from '@domain/song/loop';
import { keyOf, songBeats } from '@domain/song/song';
import type { SongProps } from './destinations';
import { SongOverview } from './song-overview';
import { STRIP_MARGIN, useLoopDrag } from './use-loop-drag';

interface HandleProps extends SongProps {
	readonly edge: RangeEdge;
	readonly barWidth: number;
	readonly held: RangeEdge | null;
}

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

function Handle({ song, edge, barWidth, held }: HandleProps): ReactNode {
	const styles = useStyles();
	const { editor } = useServices();
	const barLine = loopBars(song)[edge];
	const barNumber = edge === 'fromBar' ? barLine + 1 : barLine;
	return (
		<View
			accessible
			role="slider"
			aria-label={edge === 'fromBar' ? 'Loop start' : 'Loop end'}
			aria-valuemin={1}
			aria-valuemax={song.bars}
			aria-valuenow={barNumber}
			aria-valuetext={`Bar ${barNumber}`}
			accessibilityActions={ADJUSTMENTS}
			onAccessibilityAction={({ nativeEvent }) => {
				const step = nativeEvent.actionName === 'increment' ? 1 : -1;
				editor.apply((current) => moveLoopEdge(current, edge, barLine + step));
			}}
			style={[styles.handle, { left: STRIP_MARGIN + barLine * barWidth - TOUCH_TARGET / 2 }]}
		>
			<View
				style={[
					styles.grip,
					song.loopOn && styles.gripOn,
					held === edge && styles.gripHeld,
				]}
			/>
		</View>
	);
}

/** The song in miniature, with the loop's two handles. */
export function LoopStrip({ song }: SongProps): ReactNode {
	const styles = useStyles();
	const width = useContentWidth() - 2 * (STRIP_MARGIN - GUTTER);
	const [held, setHeld] = useState<RangeEdge | null>(null);
	const barWidth = width / song.bars;
	const { fromBar, toBar } = loopBars(song);
	return (
		<GestureDetector gesture={useLoopDrag(song, barWidth, setHeld)}>
			<View collapsable={false} style={styles.strip}>
				<View style={styles.track}>
					<SongOverview
						chords={song.chords}
						songKey={useSteady(keyOf(song))}
						beats={songBeats(song)}
						width={width}
					/>
					{song.loopOn && (
						<>
							<View style={[styles.veil, { left: 0, width: fromBar * barWidth }]} />
							<View style={[styles.veil, { left: toBar * barWidth, right: 0 }]} />
						</>
					)}
				</View>
				<Handle song={song} edge="fromBar" held={held} barWidth={barWidth} />
				<Handle song={song} edge="toBar" held={held} barWidth={barWidth} />
			</View>
		</GestureDetector>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	strip: {
		height: TOUCH_TARGET,
		marginVertical: 2,
		paddingHorizontal: STRIP_MARGIN,
		justifyContent: 'center',
	},
	track: {
		borderRadius: 5,
		overflow: 'hidden',
		pointerEvents: 'none',
		backgroundColor: colors.surfaceContainerHighest,
	},
	veil: {
		position: 'absolute',
		top: 0,
		bottom: 0,
		opacity: 0.62,
		backgroundColor: colors.surfaceContainer,
	},
	handle: {
		position: 'absolute',
		width: TOUCH_TARGET,
		height: TOUCH_TARGET,
		alignItems: 'center',
		justifyContent: 'center',
		cursor: 'pointer',
	},
	grip: {
		width: 10,
		height: 30,
		borderRadius: RADIUS.full,
		borderWidth: 1,
		borderColor: colors.surfaceContainer,
		backgroundColor: colors.outline,
	},
	gripHeld: { width: 14, height: 38 },
	gripOn: { backgroundColor: colors.primary },
}));
