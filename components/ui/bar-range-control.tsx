import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { placeEdge } from '@domain/song/bar-range';
import type { BarRange } from '@domain/song/song';
import { ValueSlider, type DragProps } from './value-slider';

interface BarRangeControlProps extends DragProps {
	readonly bars: BarRange;
	readonly songBars: number;
	readonly onChange: (bars: BarRange) => void;
}

export function BarRangeControl({
	bars,
	songBars,
	onChange,
	...drag
}: BarRangeControlProps): ReactNode {
	const shared = { min: 1, max: songBars, ...drag };
	return (
		<View style={styles.control}>
			<ValueSlider
				label="First bar"
				reading={`${bars.fromBar + 1}`}
				value={bars.fromBar + 1}
				onChange={(bar) => onChange(placeEdge(bars, 'fromBar', bar - 1))}
				{...shared}
			/>
			<ValueSlider
				label="Last bar"
				reading={`${bars.toBar}`}
				value={bars.toBar}
				onChange={(bar) => onChange(placeEdge(bars, 'toBar', bar))}
				{...shared}
			/>
		</View>
	);
}

const styles = StyleSheet.create({ control: { gap: 12 } });
