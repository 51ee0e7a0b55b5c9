import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/lib/theme/theme';
import type { Pattern } from '@domain/accompaniment/patterns/pattern';
import {
	RHYTHM_LANES,
	rhythmMarks,
	type RhythmMark,
} from '@domain/accompaniment/patterns/rhythm-marks';

export const PICTURE_WIDTH = 128;
const LANE_HEIGHT = 9;
const HEIGHT = RHYTHM_LANES * LANE_HEIGHT;
const STROKE = 2.75;
/** From a cell's edge to the middle of its stroke's round end. */
const INSET = 2.25;
const FAINT_OPACITY = 0.4;
const TAIL_OPACITY = 0.3;

function strikeOf({ start, lane }: RhythmMark): string {
	const top = lane === null ? 0 : HEIGHT - (lane + 1) * LANE_HEIGHT;
	const height = lane === null ? HEIGHT : LANE_HEIGHT;
	return `M${start * PICTURE_WIDTH + INSET} ${top + INSET}v${height - 2 * INSET}`;
}

function tailOf({ start, length, lane }: RhythmMark): string {
	const middle = lane === null ? HEIGHT / 2 : HEIGHT - (lane + 0.5) * LANE_HEIGHT;
	const width = length * PICTURE_WIDTH - 2 * INSET;
	return width > 0 ? `M${start * PICTURE_WIDTH + INSET} ${middle}h${width}` : '';
}

/** Time runs across, low sounds lie low, held notes have a tail and ghost notes are faint. */
export function RhythmPicture({ pattern }: { readonly pattern: Pattern }): ReactNode {
	const pen = {
		stroke: useTheme().colors.primary,
		strokeWidth: STROKE,
		strokeLinecap: 'round',
	} as const;
	const marks = rhythmMarks(pattern);
	const faint = marks.filter((mark) => mark.isFaint);
	const firm = marks.filter((mark) => !mark.isFaint);
	return (
		<Svg aria-hidden width={PICTURE_WIDTH} height={HEIGHT}>
			<Path d={marks.map(tailOf).join('')} strokeOpacity={TAIL_OPACITY} {...pen} />
			<Path d={faint.map(strikeOf).join('')} strokeOpacity={FAINT_OPACITY} {...pen} />
			<Path d={firm.map(strikeOf).join('')} {...pen} />
		</Svg>
	);
}
