import Headphones from 'lucide-react-native/icons/headphones';
import Magnet from 'lucide-react-native/icons/magnet';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
	QUANTIZE_CHOICES,
	QUANTIZE_EXPLANATION,
} from '@/components/song-controls/quantize-choices';
import { Chip } from '@/components/ui/chip';
import { Group, GroupRow } from '@/components/ui/group';
import { Sheet } from '@/components/ui/sheet';
import { ValueSlider } from '@/components/ui/value-slider';
import { useSettingState } from '@/hooks/use-settings';
import { MAX_RECORDING_DELAY_MS } from '@domain/settings';
import { ChoiceRow } from './choice-row';

const USUAL_DELAYS = [
	{ label: 'Speaker or cable', delayMs: 0 },
	{ label: 'Wireless', delayMs: 200 },
];

function DelaySetting(): ReactNode {
	const [delay, setDelay] = useSettingState('recordingDelayMs');
	const [open, setOpen] = useState(false);
	const reading = `${delay} ms`;
	return (
		<>
			<GroupRow
				icon={Headphones}
				title="Recording delay"
				subtitle={`${reading} · for wireless headphones`}
				onPress={() => setOpen(true)}
			/>
			<Sheet
				open={open}
				onClose={() => setOpen(false)}
				title="Recording delay"
				subtitle="Wireless headphones play the band a little late, so your notes land late too. Raise this until new recordings sit on the beat."
			>
				<ValueSlider
					label="Delay"
					reading={reading}
					value={delay}
					min={0}
					max={MAX_RECORDING_DELAY_MS}
					step={10}
					onChange={setDelay}
				/>
				<View style={styles.chips}>
					{USUAL_DELAYS.map(({ label, delayMs }) => (
						<Chip
							key={label}
							label={label}
							selected={delay === delayMs}
							onPress={() => setDelay(delayMs)}
						/>
					))}
				</View>
			</Sheet>
		</>
	);
}

export function RecordingSettings(): ReactNode {
	return (
		<Group title="Recording">
			<ChoiceRow
				setting="quantize"
				icon={Magnet}
				title="Default quantize"
				explanation={QUANTIZE_EXPLANATION}
				choices={QUANTIZE_CHOICES}
			/>
			<DelaySetting />
		</Group>
	);
}

const styles = StyleSheet.create({
	chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
