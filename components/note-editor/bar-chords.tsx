import type { ReactNode } from 'react';
import { View } from 'react-native';
import { chordFace } from '@/components/chord/chord-face';
import { ChordLabel } from '@/components/chord/chord-label';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-services';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles, useTheme } from '@/lib/theme/theme';
import { blocksIn } from '@domain/song/blocks';
import { keyOf, spanOfBar, type Song } from '@domain/song/song';
import { overlapOf } from '@domain/song/spans';
import { BAR_NUMBERS_HEIGHT, BEAT_WIDTH } from './grid-size';

interface BarChordsProps extends Pick<Song, 'chords' | 'timeSig' | 'keyRoot' | 'scaleType'> {
	readonly bar: number;
}

const GAP = 4;

/** A bar's number and chords. A touch sounds the chord and brings the playhead to the bar. */
export function BarChords({ chords, timeSig, keyRoot, scaleType, bar }: BarChordsProps): ReactNode {
	const styles = useStyles();
	const { roles } = useTheme();
	const { noteEditor } = useServices();
	const span = spanOfBar({ timeSig }, bar);
	const songKey = keyOf({ keyRoot, scaleType });
	const place = { left: span.startBeat * BEAT_WIDTH, width: span.lengthBeats * BEAT_WIDTH };
	return (
		<View style={[styles.bar, place]}>
			<Text aria-hidden variant="labelSmall" color="onSurfaceVariant" style={styles.number}>
				{bar + 1}
			</Text>
			{blocksIn({ chords, timeSig }, span).map((block, index) => {
				const { chord } = block;
				const face = chord && chordFace(chord, songKey);
				const inBar = overlapOf(block, span);
				const width = inBar.lengthBeats * BEAT_WIDTH - GAP;
				const ground = face && { backgroundColor: roles[face.role].container };
				return (
					<Touchable
						key={index}
						aria-label={`${face?.spoken ?? 'No chord'}, go to bar ${bar + 1}`}
						style={[styles.chord, ground, { width }]}
						onPress={() => noteEditor.goTo(inBar.startBeat)}
					>
						{chord && <ChordLabel chord={chord} songKey={songKey} width={width} />}
					</Touchable>
				);
			})}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	bar: {
		position: 'absolute',
		top: 0,
		bottom: GAP,
		paddingTop: BAR_NUMBERS_HEIGHT,
		paddingLeft: GAP / 2,
		flexDirection: 'row',
		gap: GAP,
	},
	number: { position: 'absolute', top: 0, left: 8 },
	chord: {
		borderRadius: RADIUS.medium,
		alignItems: 'center',
		justifyContent: 'center',
		backgroundColor: colors.surfaceContainer,
	},
}));
