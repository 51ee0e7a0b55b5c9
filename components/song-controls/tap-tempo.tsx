import Pointer from 'lucide-react-native/icons/pointer';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/use-services';
import { RADIUS } from '@/lib/theme/shapes';
import { tappedTempo, withTap } from '@domain/song/tap-tempo';
import type { TimeSig } from '@domain/theory/meter';
import type { Bpm, Timestamp } from '@domain/units';

interface TapTempoProps {
	readonly timeSig: TimeSig;
	readonly onChange: (tempo: Bpm) => void;
}

export function TapTempo({ timeSig, onChange }: TapTempoProps): ReactNode {
	const { device } = useServices();
	const taps = useRef<Timestamp[]>([]);

	function tap(): void {
		taps.current = withTap(taps.current, device.now());
		device.vibrate('key');
		const tempo = tappedTempo(taps.current, timeSig);
		if (tempo !== null) onChange(tempo);
	}

	return (
		<Button
			repeats
			kind="neutral"
			icon={Pointer}
			label="Tap the tempo"
			style={styles.pad}
			onPress={tap}
		/>
	);
}

const styles = StyleSheet.create({ pad: { minHeight: 72, borderRadius: RADIUS.large } });
