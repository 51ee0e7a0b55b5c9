import type { ReactNode } from 'react';
import { MAX_TEMPO, MIN_TEMPO } from '@domain/song/song';
import { describeTempo } from '@domain/song/tempo';
import type { TimeSig } from '@domain/theory/meter';
import type { Bpm } from '@domain/units';
import { ValueSlider, type DragProps } from './value-slider';

interface TempoControlProps extends DragProps {
	readonly tempo: Bpm;
	readonly timeSig: TimeSig;
	readonly onChange: (tempo: Bpm) => void;
}

export function TempoControl({ tempo, timeSig, ...props }: TempoControlProps): ReactNode {
	return (
		<ValueSlider
			label="Tempo"
			reading={describeTempo(tempo, timeSig)}
			value={tempo}
			min={MIN_TEMPO}
			max={MAX_TEMPO}
			{...props}
		/>
	);
}
