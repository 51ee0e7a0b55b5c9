import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { ValueSlider } from '@/components/ui/value-slider';
import { MAX_TEMPO, MIN_TEMPO } from '@domain/song/song';
import { describeTempo } from '@domain/song/tempo';
import { METERS, type TimeSig } from '@domain/theory/meter';
import type { Bpm } from '@domain/units';

interface TempoControlProps {
	readonly tempo: Bpm;
	readonly timeSig: TimeSig;
	readonly onChange: (tempo: Bpm) => void;
}

export function TempoControl({ tempo, timeSig, ...props }: TempoControlProps): ReactNode {
	return (
		<View>
			<ValueSlider
				label="Tempo"
				reading={describeTempo(tempo, timeSig)}
				value={tempo}
				min={MIN_TEMPO}
				max={MAX_TEMPO}
				{...props}
			/>
			{METERS[timeSig].pulseBeats !== 1 && (
				<Text variant="bodySmall" color="onSurfaceVariant" style={styles.pulses}>
					Pulses are where you tap your foot: two in each bar.
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({ pulses: { marginTop: 6 } });
