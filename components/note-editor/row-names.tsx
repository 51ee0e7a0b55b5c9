import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
	useAnimatedStyle,
	useScrollOffset,
	type AnimatedRef,
} from 'react-native-reanimated';
import { Text } from '@/components/ui/text';
import { OFTEN_MOVED } from '@/lib/theme/browser-styles';
import { pitchNameIn } from '@domain/song/note-rows';
import { spanOfBars, type BarRange, type Song } from '@domain/song/song';
import type { Pitch } from '@domain/units';
import { ROW_HEIGHT, ROW_NAMES_WIDTH } from './grid-size';

interface RowNamesProps {
	readonly song: Song;
	readonly rows: readonly Pitch[];
	readonly inView: BarRange;
	readonly scroller: AnimatedRef<Animated.ScrollView>;
}

function RowName({
	name,
	isTonic,
}: {
	readonly name: string;
	readonly isTonic: boolean;
}): ReactNode {
	return (
		<View style={styles.row}>
			<Text
				variant={isTonic ? 'titleSmall' : 'bodySmall'}
				color={isTonic ? 'onSurface' : 'onSurfaceVariant'}
				maxFontSizeMultiplier={1.15}
			>
				{name}
			</Text>
		</View>
	);
}

/** Stays at the left and scrolls with the rows, spelled as the chords in view spell them. */
export function RowNames({ song, rows, inView, scroller }: RowNamesProps): ReactNode {
	const offset = useScrollOffset(scroller);
	const scrolled = useAnimatedStyle(() => ({ transform: [{ translateY: -offset.get() }] }));
	return (
		<View aria-hidden testID="row-names" style={styles.names}>
			<Animated.View style={[styles.list, scrolled]}>
				{rows.map((pitch) => (
					<RowName
						key={pitch}
						name={pitchNameIn(song, spanOfBars(song, inView), pitch)}
						isTonic={pitch % 12 === song.keyRoot}
					/>
				))}
			</Animated.View>
		</View>
	);
}

const styles = StyleSheet.create({
	names: { width: ROW_NAMES_WIDTH, flex: 1, overflow: 'hidden' },
	list: { ...OFTEN_MOVED, position: 'absolute', left: 0, right: 0 },
	row: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
