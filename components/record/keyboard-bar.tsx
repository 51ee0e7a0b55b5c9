import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { LiveText } from '@/components/ui/live-text';
import { Segmented } from '@/components/ui/segmented';
import { useRecorderState } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { QUANTIZE_GRIDS } from '@domain/settings';
import { HIGHEST_MELODY_PITCH, LOWEST_MELODY_PITCH } from '@domain/song/edits/melody-edits';
import { octaveOf } from '@domain/theory/octave';
import type { Pitch } from '@domain/units';
import { OCTAVES } from './keyboard-layout';

interface KeyboardBarProps {
	readonly lowest: Pitch;
	readonly onShift: (lowest: Pitch) => void;
}

const GRID_OPTIONS = QUANTIZE_GRIDS.map((value) => ({
	value,
	label: value === 'off' ? 'Off' : value,
}));

/** The grid that notes snap to, and the octave shift. */
export const KeyboardBar = memo(function KeyboardBar({
	lowest,
	onShift,
}: KeyboardBarProps): ReactNode {
	const { recorder } = useServices();
	const quantize = useRecorderState((state) => state.quantize);
	const highest = lowest + 12 * OCTAVES - 1;
	return (
		<View style={styles.row}>
			<View style={styles.grids}>
				<Segmented
					label="Quantize: snap notes to the beat"
					options={GRID_OPTIONS}
					value={quantize}
					onChange={recorder.setQuantize}
				/>
			</View>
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
});

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
	grids: { flex: 1, marginRight: 6 },
	range: { minWidth: 52, paddingHorizontal: 2, textAlign: 'center' },
});
