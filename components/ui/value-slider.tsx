import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '@/lib/theme/shapes';
import { useTheme } from '@/lib/theme/theme';
import { clamp } from '@domain/numbers';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useChangeAnnouncement } from './use-announcement';

interface ValueSliderProps {
	readonly label: string;
	/** The value in words, such as "96 BPM". */
	readonly reading: string;
	/** Leaves out the line with the label and the reading, where a row above already shows them. */
	readonly bare?: boolean;
	readonly value: number;
	readonly min: number;
	readonly max: number;
	readonly step?: number;
	readonly onChange: (value: number) => void;
	readonly onDragStart?: () => void;
	readonly onDragEnd?: () => void;
}

/** A slider between − and + buttons, so that any value can be set exactly and without dragging. */
export function ValueSlider({
	label,
	reading,
	bare,
	value,
	min,
	max,
	step = 1,
	onChange,
	onDragStart,
	onDragEnd,
}: ValueSliderProps): ReactNode {
	const { colors } = useTheme();
	useChangeAnnouncement(reading);
	const change = (next: number): void => onChange(clamp(next, min, max));
	return (
		<View>
			{!bare && (
				<View style={styles.heading}>
					<Text variant="titleSmall" color="onSurfaceVariant">
						{label}
					</Text>
					<Text variant="titleMedium" aria-live="polite">
						{reading}
					</Text>
				</View>
			)}
			<View style={styles.controls}>
				<IconButton
					icon={Minus}
					label={`Decrease ${label.toLowerCase()}`}
					repeats
					kind="neutral"
					disabled={value <= min}
					onPress={() => change(value - step)}
				/>
				<View style={styles.track}>
					<Slider
						aria-label={label}
						aria-valuemin={Math.floor(min)}
						aria-valuemax={Math.ceil(max)}
						aria-valuenow={Math.round(value)}
						aria-valuetext={reading}
						accessibilityLabel={label}
						value={value}
						minimumValue={min}
						maximumValue={Math.max(max, min + step)}
						disabled={min === max}
						step={step}
						tapToSeek
						onValueChange={change}
						onSlidingStart={onDragStart}
						onSlidingComplete={onDragEnd}
						minimumTrackTintColor={colors.primary}
						maximumTrackTintColor={colors.outlineVariant}
						thumbTintColor={colors.primary}
						style={styles.slider}
					/>
				</View>
				<IconButton
					icon={Plus}
					label={`Increase ${label.toLowerCase()}`}
					repeats
					kind="neutral"
					disabled={value >= max}
					onPress={() => change(value + step)}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	heading: {
		flexDirection: 'row',
		alignItems: 'baseline',
		justifyContent: 'space-between',
		paddingBottom: 6,
	},
	controls: { flexDirection: 'row', alignItems: 'center', gap: 10 },
	track: { flex: 1 },
	slider: { height: TOUCH_TARGET },
});
