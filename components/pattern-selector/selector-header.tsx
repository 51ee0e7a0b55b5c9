import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/lib/theme/shapes';
import { describeBars } from '@domain/song/bar-range';
import { capitalised } from '@domain/wording';
import { BarsSheet, WHOLE_SONG, type BarsProps } from './bars-sheet';

interface SelectorHeaderProps extends BarsProps {
	readonly onClose: () => void;
}

export function SelectorHeader({ onClose, ...range }: SelectorHeaderProps): ReactNode {
	const [choosingBars, setChoosingBars] = useState(false);
	const { song, bars } = range;
	const target =
		bars.toBar - bars.fromBar === song.bars ? WHOLE_SONG : capitalised(describeBars(bars));

	return (
		<View style={styles.header}>
			<Text role="heading" aria-level={2} variant="titleLarge" style={styles.title}>
				Pattern
			</Text>
			<Chip
				label={target}
				aria-label={`${target}, choose bars`}
				trailingIcon={ChevronDown}
				onPress={() => setChoosingBars(true)}
				style={styles.target}
			/>
			<IconButton icon={X} label="Close" onPress={onClose} />
			<BarsSheet open={choosingBars} onClose={() => setChoosingBars(false)} {...range} />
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
	target: { flexShrink: 1 },
});
