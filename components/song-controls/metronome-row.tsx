import Metronome from 'lucide-react-native/icons/metronome';
import type { ReactNode } from 'react';
import { ToggleRow } from '@/components/ui/group';
import { useSettingState } from '@/hooks/use-settings';

export function MetronomeRow(): ReactNode {
	const [metronome, setMetronome] = useSettingState('metronome');
	return (
		<ToggleRow
			role="switch"
			icon={Metronome}
			title="Metronome"
			subtitle="Clicks along with the band"
			checked={metronome}
			onChange={setMetronome}
		/>
	);
}
