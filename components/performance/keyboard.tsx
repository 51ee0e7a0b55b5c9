import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { usePerformedBeat, type Performance } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { range } from '@domain/numbers';
import { chordAt } from '@domain/song/blocks';
import { keyOf } from '@domain/song/song';
import { noteFits } from '@domain/theory/note-fit';
import type { Pitch } from '@domain/units';
import { createFingerTracker } from './finger-tracker';
import { OCTAVE_KEYS, OCTAVES } from './keyboard-layout';
import { PianoKey } from './piano-key';

interface KeyboardProps {
	readonly performance: Performance;
	/** The C at the bottom left. */
	readonly lowest: Pitch;
}

/** One gesture follows every finger, so that they can slide from key to key. */
export function Keyboard({ performance, lowest }: KeyboardProps): ReactNode {
	const { liveKeys } = useServices();
	const [fingers] = useState(() => createFingerTracker(liveKeys));
	useEffect(() => fingers.shiftTo(lowest), [fingers, lowest]);
	useEffect(() => liveKeys.standBy(), [liveKeys]);

	const gesture = Gesture.Manual()
		.runOnJS(true)
		.onTouchesDown(({ changedTouches, pointerType }) => {
			// Enter and Space arrive as touches too, but the focused key answers those itself.
			if (pointerType !== PointerType.KEY) changedTouches.forEach(fingers.place);
		})
		.onTouchesMove(({ changedTouches }) => changedTouches.forEach(fingers.place))
		.onTouchesUp(({ changedTouches, numberOfTouches }) =>
			numberOfTouches === 0 ? fingers.liftAll() : changedTouches.forEach(fingers.lift),
		)
		.onTouchesCancelled(fingers.liftAll)
		.onFinalize(fingers.liftAll);

	const { song } = performance;
	const chord = usePerformedBeat(performance, (beat) => chordAt(song, beat));
	const notes = noteFits(chord, keyOf(song));

	return (
		<GestureDetector gesture={gesture}>
			<View
				role="group"
				aria-label="Keyboard"
				collapsable={false}
				style={styles.keyboard}
				onLayout={({ nativeEvent }) => fingers.resize(nativeEvent.layout)}
			>
				{range(0, OCTAVES).map((octave) => (
					<View key={octave} style={styles.octave}>
						{OCTAVE_KEYS.map((shape) => (
							<PianoKey
								key={shape.step}
								shape={shape}
								pitch={lowest + 12 * octave + shape.step}
								{...notes[shape.step]}
							/>
						))}
					</View>
				))}
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	keyboard: { flex: 1, minHeight: 170, flexDirection: 'column-reverse', gap: 6 },
	octave: { flex: 1 },
});
