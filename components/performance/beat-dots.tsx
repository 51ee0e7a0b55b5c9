import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCountIn, usePerformedBeat, type Performance } from '@/hooks/use-recorder';
import { RADIUS } from '@/lib/theme/shapes';
import { range } from '@domain/numbers';
import { pulseAt, pulsesInBar } from '@domain/theory/meter';

interface BeatDotsProps {
	readonly performance: Performance;
	readonly color: string;
}

/** A dot for each pulse of the bar, lit as the band or the count-in reaches it. */
export function BeatDots({ performance, color }: BeatDotsProps): ReactNode {
	const { timeSig } = performance.song;
	const count = useCountIn(performance);
	const pulse = usePerformedBeat(performance, (beat) => pulseAt(timeSig, beat));
	const lit = performance.activity === 'idle' ? 0 : (count ?? pulse + 1);
	return (
		<View style={styles.dots}>
			{range(0, pulsesInBar(timeSig)).map((dot) => (
				<View
					key={dot}
					style={[styles.dot, dot >= lit && styles.unlit, { backgroundColor: color }]}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	dots: { flexDirection: 'row', gap: 8 },
	dot: { width: 10, height: 10, borderRadius: RADIUS.full },
	unlit: { opacity: 0.22 },
});
