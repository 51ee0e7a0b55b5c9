import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OCTAVES } from '@/components/performance/keyboard-layout';
import { IconButton } from '@/components/ui/icon-button';
import { LiveText } from '@/components/ui/live-text';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { usePerformedBeat, useRecorderState, type Performance } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { swingAt } from '@domain/accompaniment/swing';
import { QUANTIZE_GRIDS, type Quantize } from '@domain/settings';
import { HIGHEST_MELODY_PITCH, LOWEST_MELODY_PITCH } from '@domain/song/edits/melody-edits';
import { gridSwings } from '@domain/song/recording/quantize';
import { octaveOf } from '@domain/theory/octave';
import type { Pitch } from '@domain/units';

interface KeyboardBarProps {
	readonly performance: Performance;
	readonly lowest: Pitch;
	readonly onShift: (lowest: Pitch) => void;
}

const GRID_OPTIONS = QUANTIZE_GRIDS.map((value) => ({
	value,
	label: value === 'off' ? 'Off' : value,
}));

function describeGrid(quantize: Quantize, swings: boolean): string {
	if (quantize === 'off') return 'Quantize: notes stay as you play them';
	return swings ? 'Quantize: notes swing with the drums' : 'Quantize: notes snap into time';
}

/** The grid that notes snap to, and the octave shift. */
export function KeyboardBar({ performance, lowest, onShift }: KeyboardBarProps): ReactNode {
	const { recorder } = useServices();
	const quantize = useRecorderState((state) => state.quantize);
	const swings = usePerformedBeat(performance, (beat) =>
		gridSwings(quantize, swingAt(performance.song, beat)),
	);
	const highest = lowest + 12 * OCTAVES - 1;
	return (
		<View style={styles.bar}>
			<Text
				variant="bodySmall"
				color="onSurfaceVariant"
				numberOfLines={1}
				maxFontSizeMultiplier={1.15}
				style={styles.label}
			>
				{describeGrid(quantize, swings)}
			</Text>
			<View style={styles.row}>
				<View style={styles.grids}>
					<Segmented
						label="Quantize"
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
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { gap: 2 },
	label: { paddingLeft: 4 },
	row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
	grids: { flex: 1, marginRight: 6 },
	range: { minWidth: 52, paddingHorizontal: 2, textAlign: 'center' },
});
