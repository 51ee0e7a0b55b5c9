import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarRangeChip } from '@/components/song-controls/bar-range-chip';
import type { BarRangeControlProps } from '@/components/song-controls/bar-range-control';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/lib/theme/shapes';
import { bandTitle } from '@domain/accompaniment/patterns/pattern-library';
import { bandRuns } from '@domain/song/band-runs';
import { loopChoice, namedRange, rangeChoices } from '@domain/song/range-choices';

interface SelectorHeaderProps extends BarRangeControlProps {
	readonly onClose: () => void;
}

export function SelectorHeader({ onClose, ...range }: SelectorHeaderProps): ReactNode {
	const { song } = range;
	const bands = bandRuns(song).map((bars) => namedRange(bandTitle([bars.band]), bars));
	return (
		<View style={styles.header}>
			<Text role="heading" aria-level={2} variant="titleLarge" style={styles.title}>
				Pattern
			</Text>
			<BarRangeChip
				subtitle="Give a verse or a chorus a band of its own."
				choices={rangeChoices(song, [loopChoice(song), ...bands])}
				{...range}
			/>
			<IconButton icon={X} label="Close" onPress={onClose} />
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		paddingLeft: GUTTER,
		paddingRight: 8,
		paddingBottom: 8,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 4,
	},
	title: { flexGrow: 1 },
});
