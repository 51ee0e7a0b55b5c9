import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles, useTheme } from '@/lib/theme/theme';
import { range } from '@domain/numbers';
import type { Beats } from '@domain/units';
import { beatX, NOTE_THICKNESS, noteLine, type DrawnNote, type Lane } from './lane-geometry';

interface MelodyLaneProps {
	readonly lane: Lane;
	readonly barBeats: Beats;
	readonly notes: readonly DrawnNote[];
	/** Drawn over the others in red: the notes of a take under way. */
	readonly marked?: readonly DrawnNote[];
	/** Draws the notes in grey, for a melody that will not be heard. */
	readonly silent: boolean;
}

function notesPath(lane: Lane, notes: readonly DrawnNote[]): string {
	return notes
		.map((note) => noteLine(lane, note))
		.map(({ left, right, y }) => `M${left.toFixed(1)} ${y.toFixed(1)}H${right.toFixed(2)}`)
		.join('');
}

/** A piano roll. All its notes are one path, so a crowded bar costs no more than an empty one. */
export function MelodyLane({
	lane,
	barBeats,
	notes,
	marked = [],
	silent,
}: MelodyLaneProps): ReactNode {
	const { colors } = useTheme();
	const { span, width, height } = lane;
	const barLines = range(1, span.lengthBeats / barBeats)
		.map((bar) => `M${beatX(lane, span.startBeat + bar * barBeats).toFixed(1)} 0V${height}`)
		.join('');
	return (
		<View style={[useStyles().lane, { width, height }]}>
			<Svg width={width} height={height}>
				{barLines !== '' && <Path d={barLines} stroke={colors.surfaceContainerHighest} />}
				{notes.length > 0 && (
					<Path
						d={notesPath(lane, notes)}
						stroke={silent ? colors.outlineVariant : colors.primary}
						strokeWidth={NOTE_THICKNESS}
						strokeLinecap="round"
					/>
				)}
				{marked.length > 0 && (
					<Path
						d={notesPath(lane, marked)}
						stroke={colors.error}
						strokeWidth={NOTE_THICKNESS + 3}
						strokeLinecap="round"
					/>
				)}
			</Svg>
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	lane: {
		borderRadius: RADIUS.small,
		pointerEvents: 'none',
		backgroundColor: colors.surfaceContainer,
	},
}));
