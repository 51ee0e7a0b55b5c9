import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { ChordFace } from '@/components/chord/chord-face';
import { ChordNumeral } from '@/components/chord/chord-numeral';
import { ChordSymbol } from '@/components/chord/chord-symbol';
import { Icon } from '@/components/ui/icon';
import { SelectionRing } from '@/components/ui/selection-ring';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { themedStyles, useTheme } from '@/lib/theme/theme';
import { roleWords } from '@domain/theory/naming/speech';
import type { Beats } from '@domain/units';
import { BLOCK_GAP, BLOCK_PADDING } from './row-spacing';
import { CHORD_LANE_HEIGHT, RULER_HEIGHT } from './song-layout';

export interface ChordBlockProps {
	/** Null for a rest. */
	readonly face: ChordFace | null;
	readonly startBeat: Beats;
	/** Counted from 1. */
	readonly barNumber: number;
	readonly left: number;
	readonly right: number;
	readonly selected: boolean;
	/** A rest then offers no chord. */
	readonly readOnly?: boolean;
	readonly onPress: (beat: Beats) => void;
}

/** Narrow blocks share a smaller size, so that a crowded bar reads evenly. */
const symbolSize = (width: number): number => (width < TOUCH_TARGET ? 15 : 19);

export function ChordBlock({
	face,
	startBeat,
	barNumber,
	left,
	right,
	selected,
	readOnly,
	onPress,
}: ChordBlockProps): ReactNode {
	const styles = useStyles();
	const { roles } = useTheme();
	const ink = face && roles[face.role];
	const width = right - left - BLOCK_GAP;
	const room = Math.round(width) - 2 * BLOCK_PADDING;
	return (
		<Touchable
			testID="block"
			aria-label={
				face
					? `${face.spoken}, bar ${barNumber}, ${roleWords(face.role)}`
					: `No chord, bar ${barNumber}${readOnly ? '' : ', add one'}`
			}
			selected={selected}
			onPress={() => onPress(startBeat)}
			style={[
				styles.block,
				{ left: left + BLOCK_GAP / 2, width },
				ink ? { backgroundColor: ink.container } : styles.rest,
			]}
		>
			{face && ink ? (
				<>
					<ChordSymbol
						symbol={face.symbol}
						color={ink.text}
						width={room}
						size={symbolSize(width)}
					/>
					<ChordNumeral {...face.numeral} color={ink.subtext} width={room} />
				</>
			) : (
				!readOnly && <Icon icon={Plus} size={18} color="onSurfaceVariant" />
			)}
			{selected && <SelectionRing radius={RADIUS.medium} />}
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	block: {
		position: 'absolute',
		top: RULER_HEIGHT,
		height: CHORD_LANE_HEIGHT,
		borderRadius: RADIUS.medium,
		alignItems: 'center',
		justifyContent: 'center',
	},
	rest: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.outline },
}));
