import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { beatX, pitchRangeOf } from '@/components/chord/lane-geometry';
import { MelodyLane } from '@/components/chord/melody-lane';
import { useContentWidth, useIsShortScreen } from '@/components/ui/app-size';
import { IconButton } from '@/components/ui/icon-button';
import { InstantTouchable } from '@/components/ui/instant-touchable';
import { Text } from '@/components/ui/text';
import { usePerformedBeat, useRecorderState, type Performance } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { usePlayFrames } from '@/hooks/use-transport';
import { TOUCH_TARGET } from '@/lib/theme/shapes';
import { useTheme } from '@/lib/theme/theme';
import { clamp, range } from '@domain/numbers';
import { barAt, barBeats, endOf, spanOfBars, type Span } from '@domain/song/song';
import { notesIn } from '@domain/song/spans';
import { PHRASE_BARS } from '@domain/song/take';
import type { Beats } from '@domain/units';

interface PhraseProps extends Span {
	readonly performance: Performance;
	readonly width: number;
}

const GAP = 4;

function Notes({ performance: { song }, width, ...span }: PhraseProps): ReactNode {
	const height = useIsShortScreen() ? 48 : 72;
	const notes = notesIn(song, span);
	const landed = useRecorderState((state) => state.take).filter(
		(note) => note.startBeat < endOf(span) && endOf(note) > span.startBeat,
	);
	const lane = { span, width, height, ...pitchRangeOf([...notes, ...landed]) };
	return <MelodyLane lane={lane} barBeats={barBeats(song)} notes={notes} marked={landed} />;
}

function Playhead({ performance, width, startBeat, lengthBeats }: PhraseProps): ReactNode {
	const { colors } = useTheme();
	const x = useSharedValue(0);
	const restingBeat = performance.startBeat;
	const follow = useCallback(
		(beat: Beats | null) =>
			x.set(
				clamp(
					beatX({ span: { startBeat, lengthBeats }, width }, beat ?? restingBeat),
					0,
					width,
				),
			),
		[x, startBeat, lengthBeats, width, restingBeat],
	);
	usePlayFrames(performance.source, follow);
	const position = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
	const backgroundColor = performance.activity === 'recording' ? colors.error : colors.primary;
	return <Animated.View style={[styles.playhead, { backgroundColor }, position]} />;
}

/** The melody of the four bars around the playhead. A tap on a bar moves the playhead there. */
export function TakeLane({ performance }: { readonly performance: Performance }): ReactNode {
	const { recorder } = useServices();
	const muted = useRecorderState((state) => state.melodyMuted);
	const width = useContentWidth() - TOUCH_TARGET - GAP;
	const { song, activity } = performance;
	const fromBar =
		PHRASE_BARS *
		usePerformedBeat(performance, (beat) => Math.floor(barAt(song, beat) / PHRASE_BARS));
	const toBar = fromBar + PHRASE_BARS;
	const phrase = { performance, width, ...spanOfBars(song, { fromBar, toBar }) };

	return (
		<View style={styles.row}>
			<View role="group" aria-label="Melody">
				<Notes {...phrase} />
				<View style={[StyleSheet.absoluteFill, styles.bars]}>
					{range(fromBar, Math.min(toBar, song.bars)).map((bar) => (
						<InstantTouchable
							key={bar - fromBar}
							aria-label={`Start from bar ${bar + 1}`}
							disabled={activity === 'recording'}
							onPress={() => recorder.moveToBar(bar)}
							style={[styles.bar, { width: width / PHRASE_BARS }]}
						>
							<Text variant="labelSmall" color="onSurfaceVariant">
								{bar + 1}
							</Text>
						</InstantTouchable>
					))}
				</View>
				<Playhead {...phrase} />
			</View>
			<IconButton
				icon={muted ? VolumeX : Volume2}
				label="Mute melody"
				kind={muted ? 'accent' : 'plain'}
				selected={muted}
				onPress={() => recorder.setMelodyMuted(!muted)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
	bars: { flexDirection: 'row' },
	bar: { paddingLeft: 6, paddingTop: 2 },
	playhead: {
		position: 'absolute',
		top: 0,
		bottom: 0,
		width: 2,
		borderRadius: 1,
		pointerEvents: 'none',
	},
});
