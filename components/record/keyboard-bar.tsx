import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OCTAVES } from '@/components/performance/keyboard-layout';
import { IconButton } from '@/components/ui/icon-button';
import { LiveText } from '@/components/ui/live-text';
import type { Performance } from '@/hooks/use-recorder';
import { HIGHEST_MELODY_PITCH, LOWEST_MELODY_PITCH } from '@domain/song/edits/melody-edits';
import { octaveOf } from '@domain/theory/octave';
import type { Pitch } from '@domain/units';
import { QuantizeChip } from './quantize-chip';

interface KeyboardBarProps {
	readonly performance: Performance;
	readonly lowest: Pitch;
	readonly onShift: (lowest: Pitch) => void;
}

/** The grid that notes snap to, and the octave shift. */
export function KeyboardBar({ performance, lowest, onShift }: KeyboardBarProps): ReactNode {
	const highest = lowest + 12 * OCTAVES - 1;
	return (
		<View style={styles.row}>
			<QuantizeChip performance={performance} />
			<IconButton
				icon={Minus}
				label="Octave down"
				repeats
				kind="neutral"
				disabled={lowest <= LOWEST_MELODY_PITCH}
				onPress={() => onShift(lowest - 12)}
			/>
			<LiveText variant="titleSmall" style={styles.range}>
				{`C${octaveOf(lowest)}–B${octaveOf(highest)}`}
			</LiveText>
			<IconButton
				icon={Plus}
				label="Octave up"
				repeats
				kind="neutral"
				disabled={highest >= HIGHEST_MELODY_PITCH}
				onPress={() => onShift(lowest + 12)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
	range: { minWidth: 52, paddingHorizontal: 2, textAlign: 'center' },
});
