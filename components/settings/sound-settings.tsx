import Volume from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MetronomeRow } from '@/components/song-controls/metronome-row';
import { Group, GroupRow } from '@/components/ui/group';
import { ValueSlider } from '@/components/ui/value-slider';
import { useServices } from '@/hooks/use-services';
import { useSettingState } from '@/hooks/use-settings';

/** Sounds a note at each new level, so that it can be set by ear. */
function VolumeSetting(): ReactNode {
	const { liveKeys } = useServices();
	const [volume, setVolume] = useSettingState('volume');
	const dragging = useRef(false);
	const percent = Math.round(volume * 100);
	const reading = percent === 0 ? 'Silent' : `${percent}%`;
	return (
		<>
			<GroupRow
				icon={percent === 0 ? VolumeOff : Volume}
				title="Master volume"
				subtitle={reading}
			/>
			<View style={styles.slider}>
				<ValueSlider
					bare
					label="Master volume"
					reading={reading}
					value={percent}
					min={0}
					max={100}
					step={5}
					onChange={(next) => {
						setVolume(next / 100);
						if (!dragging.current) liveKeys.soundCheck();
					}}
					onDragStart={() => (dragging.current = true)}
					onDragEnd={() => {
						dragging.current = false;
						liveKeys.soundCheck();
					}}
				/>
			</View>
		</>
	);
}

export function SoundSettings(): ReactNode {
	return (
		<Group title="Sound">
			<MetronomeRow />
			<VolumeSetting />
		</Group>
	);
}

const styles = StyleSheet.create({ slider: { paddingHorizontal: 14, paddingBottom: 10 } });
