import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET } from '@/lib/theme/shapes';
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
const GRIP_WIDTH = 7;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** One end of the loop. Its grip and its target lie outside the loop, so the two ends never overlap. */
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
			<View
				style={[
					styles.grip,
					styles[edge],
					{ left: isStart ? line - GRIP_WIDTH : line },
					loopOn && styles.on,
					held && styles.held,
				]}
			/>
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
	grip: { width: GRIP_WIDTH, height: GRIP_HEIGHT, backgroundColor: colors.outline },
	fromBar: { borderTopLeftRadius: GRIP_WIDTH, borderBottomLeftRadius: GRIP_WIDTH },
	toBar: { borderTopRightRadius: GRIP_WIDTH, borderBottomRightRadius: GRIP_WIDTH },
	on: { backgroundColor: colors.primary },
	held: { height: TOUCH_TARGET },
}));
