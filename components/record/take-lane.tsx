import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { beatX, pitchRangeOf } from '@/components/lead-sheet/lane-geometry';
import { MelodyLane } from '@/components/lead-sheet/melody-lane';
import { useContentWidth, useSizeForScreen } from '@/components/ui/app-size';
import { Text } from '@/components/ui/text';
import { TileButton } from '@/components/ui/tile-button';
import { Touchable } from '@/components/ui/touchable';
import { usePerformedBeat, useRecorderState, type Performance } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { usePlayFrames } from '@/hooks/use-transport';
import { useTheme } from '@/lib/theme/theme';
import { clamp, range } from '@domain/numbers';
import { playedBars } from '@domain/song/playhead';
import { capturedIn } from '@domain/song/recording/take';
import { barAt, barBeats, PHRASE_BARS, spanOfBars, type Span } from '@domain/song/song';
import { notesIn } from '@domain/song/spans';
import type { Beats } from '@domain/units';

interface TakeLaneProps {
	readonly performance: Performance;
	readonly onTapNotes: () => void;
}

interface PhraseProps extends Span {
	readonly performance: Performance;
	readonly width: number;
}

interface BarButtonProps {
	readonly performance: Performance;
	readonly bar: number;
}

const GAP = 8;
const TILE_WIDTH = 92;
/** A held note is drawn longer by this much at a time. */
const GROWTH_STEP: Beats = 0.25;
/** A share of the melody's range, left free above it. */
const ROOM_FOR_NUMBERS = 0.35;

function Notes({ performance, width, ...span }: PhraseProps): ReactNode {
	const { song } = performance;
	const height = useSizeForScreen(56, 76, 150);
	const take = useRecorderState((state) => state.take);
	const silent = useRecorderState((state) => state.melodyMuted) || song.levels.melody === 'off';
	const isHolding = take.some((note) => note.held);
	const heldUntil = usePerformedBeat(performance, (beat) =>
		isHolding ? beat - (beat % GROWTH_STEP) : 0,
	);
	const landed = capturedIn(take, span, heldUntil);
	const notes = notesIn(song, span);
	const { lowest, highest } = pitchRangeOf([...notes, ...landed]);
	const lane = {
		span,
		width,
		height,
		lowest,
		highest: highest + ROOM_FOR_NUMBERS * (highest - lowest),
	};
	return (
		<MelodyLane
			lane={lane}
			barBeats={barBeats(song)}
			notes={notes}
			marked={landed}
			silent={silent}
		/>
	);
}

function BarButton({ performance: { song, activity }, bar }: BarButtonProps): ReactNode {
	const { recorder } = useServices();
	const { fromBar, toBar } = playedBars(song);
	const inReach = bar >= fromBar && bar < toBar;
	const place = [styles.bar, { left: `${((bar % PHRASE_BARS) * 100) / PHRASE_BARS}%` as const }];
	const number = (
		<Text variant="labelSmall" color="onSurfaceVariant">
			{bar + 1}
		</Text>
	);
	if (activity === 'recording') return inReach && <View style={place}>{number}</View>;
	return (
		<Touchable
			aria-label={`Start from bar ${bar + 1}`}
			disabled={!inReach}
			onPress={() => recorder.moveToBar(bar)}
			style={place}
		>
			{number}
		</Touchable>
	);
}

function Playhead({ performance, width, startBeat, lengthBeats }: PhraseProps): ReactNode {
	const { colors } = useTheme();
	const x = useSharedValue(0);
	const restingBeat = performance.startBeat;
	const lane = { span: { startBeat, lengthBeats }, width };
	usePlayFrames(performance.source, (beat) =>
		x.set(clamp(beatX(lane, beat ?? restingBeat), 0, width)),
	);
	const position = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
	const backgroundColor = performance.activity === 'recording' ? colors.error : colors.primary;
	return <Animated.View style={[styles.playhead, { backgroundColor }, position]} />;
}

/** The melody of the four bars around the playhead. A tap on a bar moves the playhead there. */
export function TakeLane({ performance, onTapNotes }: TakeLaneProps): ReactNode {
	const width = useContentWidth() - TILE_WIDTH - GAP;
	const { song } = performance;
	const fromBar =
		PHRASE_BARS *
		usePerformedBeat(performance, (beat) => Math.floor(barAt(song, beat) / PHRASE_BARS));
	const toBar = fromBar + PHRASE_BARS;
	const phrase = { performance, width, ...spanOfBars(song, { fromBar, toBar }) };

	return (
		<View style={styles.row}>
			<View role="group" aria-label="Melody">
				<Notes {...phrase} />
				{range(fromBar, Math.min(toBar, song.bars)).map((bar) => (
					<BarButton key={bar - fromBar} performance={performance} bar={bar} />
				))}
				<Playhead {...phrase} />
			</View>
			<TileButton kind="text" icon={Pointer} label="Tap notes in" onPress={onTapNotes} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
	bar: {
		position: 'absolute',
		width: `${100 / PHRASE_BARS}%`,
		height: '100%',
		paddingLeft: 6,
		paddingTop: 2,
	},
	playhead: {
		position: 'absolute',
		top: 6,
		bottom: 6,
		width: 2,
		borderRadius: 1,
		pointerEvents: 'none',
	},
});
