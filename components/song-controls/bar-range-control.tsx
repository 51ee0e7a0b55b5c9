import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { ValueSlider } from '@/components/ui/value-slider';
import { GUTTER } from '@/lib/theme/shapes';
import { placeEdge, sameBars } from '@domain/song/bar-range';
import { loopChoice, rangeChoices, type RangeChoice } from '@domain/song/range-choices';
import type { BarRange, Song } from '@domain/song/song';

export interface BarRangeControlProps {
	readonly song: Song;
	readonly bars: BarRange;
	/** The ranges that take one tap: unless given, the sections, the whole song and the loop. */
	readonly choices?: readonly RangeChoice[];
	readonly onChange: (bars: BarRange) => void;
}

/** The one way to ask for some bars. It lies between a sheet's gutters. */
export function BarRangeControl({
	song,
	bars,
	choices,
	onChange,
}: BarRangeControlProps): ReactNode {
	const offered = choices ?? rangeChoices(song, [loopChoice(song)]);
	const shared = { min: 1, max: song.bars };
	return (
		<View style={styles.control}>
			<View style={styles.edgeToEdge}>
				<ChoiceChips
					labels={offered.map(({ label }) => label)}
					chosen={offered.findIndex((choice) => sameBars(choice, bars))}
					onChoose={(place) => {
						const { fromBar, toBar } = offered[place];
						onChange({ fromBar, toBar });
					}}
				/>
			</View>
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

const styles = StyleSheet.create({
	control: { gap: 12 },
	edgeToEdge: { marginHorizontal: -GUTTER },
});
