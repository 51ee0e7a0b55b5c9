import Drum from 'lucide-react-native/icons/drum';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { themedStyles } from '@/lib/theme/theme';
import { describeBand } from '@domain/accompaniment/patterns/pattern-library';
import { range } from '@domain/numbers';
import type { BandSection } from '@domain/song/band-sections';
import type { BarRange } from '@domain/song/song';
import { BAR_NUMBER_HEIGHT, RULER_HEIGHT } from './row-layout';

interface BarRulerProps {
	readonly row: BarRange;
	readonly barWidth: number;
	/** Null while the loop is off. */
	readonly loop: BarRange | null;
	readonly sections: readonly BandSection[];
	readonly onSeek: (bar: number) => void;
}

/** A row's bar numbers, tinted where the loop runs, under the name of each band that comes in. */
export const BarRuler = memo(function BarRuler({
	row,
	barWidth,
	loop,
	sections,
	onSeek,
}: BarRulerProps): ReactNode {
	const styles = useStyles();
	const place = ({ fromBar, toBar }: BarRange): { left: number; width: number } => {
		const first = Math.max(fromBar, row.fromBar);
		return {
			left: (first - row.fromBar) * barWidth,
			width: Math.max(0, Math.min(toBar, row.toBar) - first) * barWidth,
		};
	};
	const entering =
		sections.length > 1
			? sections.filter(({ fromBar }) => fromBar >= row.fromBar && fromBar < row.toBar)
			: [];

	return (
		<View style={styles.ruler}>
			{loop && <View style={[styles.loop, place(loop)]} />}
			{entering.map((section) => (
				<View
					key={section.fromBar}
					testID="band-mark"
					style={[styles.band, place(section)]}
				>
					<Icon icon={Drum} size={12} color="primary" />
					<Text
						variant="labelSmall"
						color="primary"
						numberOfLines={1}
						style={styles.bandName}
					>
						{describeBand(section.band).title}
					</Text>
				</View>
			))}
			{range(row.fromBar, row.toBar).map((bar, column) => (
				<Touchable
					key={column}
					aria-label={`Go to bar ${bar + 1}`}
					onPress={() => onSeek(bar)}
					style={[styles.bar, { width: barWidth }]}
				>
					<Text variant="bodySmall" color="onSurfaceVariant">
						{bar + 1}
					</Text>
				</Touchable>
			))}
		</View>
	);
});

const useStyles = themedStyles(({ colors }) => ({
	ruler: { height: RULER_HEIGHT, flexDirection: 'row' },
	loop: {
		position: 'absolute',
		bottom: 0,
		height: BAR_NUMBER_HEIGHT,
		borderRadius: 6,
		backgroundColor: colors.primaryContainer,
	},
	band: {
		position: 'absolute',
		bottom: BAR_NUMBER_HEIGHT + 1,
		paddingLeft: 4,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 4,
	},
	bandName: { flexShrink: 1 },
	bar: { justifyContent: 'flex-end', paddingLeft: 8, paddingBottom: 3 },
}));
