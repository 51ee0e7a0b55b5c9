import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { sameBars } from '@domain/song/bar-range';
import { describeRange } from '@domain/song/range-choices';
import { allBars } from '@domain/song/song';
import { BarRangeControl, type BarRangeControlProps } from './bar-range-control';

interface BarRangeChipProps extends BarRangeControlProps {
	/** Says in the sheet what the bars are chosen for. */
	readonly subtitle: string;
	/** For a screen's header, where it must leave the title its room. */
	readonly brief?: boolean;
}

/** Names the bars that something applies to, and opens a sheet to choose others. */
export function BarRangeChip({ subtitle, brief, ...range }: BarRangeChipProps): ReactNode {
	const [open, setOpen] = useState(false);
	const close = (): void => setOpen(false);
	const label = describeRange(range.song, range.bars);
	return (
		<>
			<Chip
				label={brief && sameBars(range.bars, allBars(range.song)) ? 'All' : label}
				aria-label={`${label}, choose bars`}
				trailingIcon={ChevronDown}
				onPress={() => setOpen(true)}
				style={[styles.chip, brief && styles.brief]}
			/>
			<Sheet open={open} onClose={close} title="Apply to" subtitle={subtitle}>
				<BarRangeControl {...range} />
				<Button label="Done" onPress={close} />
			</Sheet>
		</>
	);
}

const styles = StyleSheet.create({
	chip: { flexShrink: 1 },
	brief: { maxWidth: 108, marginRight: 8 },
});
