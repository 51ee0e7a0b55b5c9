import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
	QUANTIZE_CHOICES,
	QUANTIZE_EXPLANATION,
} from '@/components/song-controls/quantize-choices';
import { useIsCrowded } from '@/components/ui/app-size';
import { Chip } from '@/components/ui/chip';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { usePerformedBeat, useRecorderState, type Performance } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { swingAt } from '@domain/accompaniment/swing';
import { gridSwings } from '@domain/song/recording/quantize';

/** Names the grid that notes snap to, and opens a sheet to choose another. */
export function QuantizeChip({ performance }: { readonly performance: Performance }): ReactNode {
	const { recorder } = useServices();
	const [open, setOpen] = useState(false);
	const isCrowded = useIsCrowded();
	const quantize = useRecorderState((state) => state.quantize);
	const swings = usePerformedBeat(performance, (beat) =>
		gridSwings(quantize, swingAt(performance.song, beat)),
	);
	const grid = swings ? `${quantize}, swung` : quantize;
	return (
		<>
			<Chip
				label={swings && isCrowded ? grid : `Quantize ${grid}`}
				aria-label={`Quantize ${grid}`}
				trailingIcon={swings ? undefined : ChevronDown}
				repeats={false}
				disabled={performance.activity === 'recording'}
				onPress={() => setOpen(true)}
				style={styles.chip}
			/>
			<ChoiceSheet
				open={open}
				onClose={() => setOpen(false)}
				title="Quantize"
				subtitle={QUANTIZE_EXPLANATION + (swings ? ' Here they swing with the drums.' : '')}
				choices={QUANTIZE_CHOICES}
				value={quantize}
				onChange={recorder.setQuantize}
			/>
		</>
	);
}

const styles = StyleSheet.create({ chip: { flexShrink: 1, marginRight: 'auto' } });
