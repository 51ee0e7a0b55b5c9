import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import type { RangeEdge } from '@domain/song/bar-range';
import { OVERVIEW_HEIGHT } from './song-overview';
import { STRIP_MARGIN } from './use-loop-drag';

interface LoopHandleProps {
	readonly edge: RangeEdge;
	readonly barLine: number;
	readonly songBars: number;
	/** Where its bar line lies along the overview. */
	readonly x: number;
	readonly loopWidth: number;
	readonly loopOn: boolean;
	readonly held: boolean;
	readonly onMove: (edge: RangeEdge, barLine: number) => void;
}

export const GRIP_HEIGHT = OVERVIEW_HEIGHT + 4;
/** No wider than the gap between two sections, so that it hides none of their names. */
const STEM_WIDTH = 2;
const KNOB_SIZE = 10;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** One end of the loop. As in a text selection, the start has its knob on top and the end below. */
export function LoopHandle({
	edge,
	barLine,
	songBars,
	x,
	loopWidth,
	loopOn,
	held,
	onMove,
}: LoopHandleProps): ReactNode {
	const styles = useStyles();
	const isStart = edge === 'fromBar';
	const barNumber = isStart ? barLine + 1 : barLine;
	const inside = Math.min(TOUCH_TARGET - STRIP_MARGIN, loopWidth / 2);
	const line = isStart ? TOUCH_TARGET - inside : inside;
	const ink = loopOn ? styles.on : styles.off;
	return (
		<View
			accessible
			// VoiceOver cannot adjust a view that has a `role`.
			accessibilityRole="adjustable"
			aria-label={isStart ? 'Loop start' : 'Loop end'}
			aria-valuemin={1}
			aria-valuemax={songBars}
			aria-valuenow={barNumber}
			aria-valuetext={`Bar ${barNumber}`}
			accessibilityActions={ADJUSTMENTS}
			onAccessibilityAction={({ nativeEvent }) =>
				onMove(edge, barLine + (nativeEvent.actionName === 'increment' ? 1 : -1))
			}
			style={[styles.target, { left: STRIP_MARGIN + x - line }]}
		>
			<View style={[styles.stem, ink, { left: line - STEM_WIDTH / 2 }]}>
				<View style={[styles.knob, ink, styles[edge], held && styles.held]} />
			</View>
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	target: {
		position: 'absolute',
		width: TOUCH_TARGET,
		height: TOUCH_TARGET,
		justifyContent: 'center',
		cursor: 'pointer',
	},
	stem: { width: STEM_WIDTH, height: GRIP_HEIGHT, alignItems: 'center' },
	knob: { position: 'absolute', width: KNOB_SIZE, height: KNOB_SIZE, borderRadius: RADIUS.full },
	fromBar: { top: -KNOB_SIZE / 2 },
	toBar: { bottom: -KNOB_SIZE / 2 },
	on: { backgroundColor: colors.primary },
	off: { backgroundColor: colors.outline },
	held: { transform: [{ scale: 1.5 }] },
}));
