import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChordDiagram } from '@/components/chord/chord-diagram';
import { chordFace } from '@/components/chord/chord-face';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/lib/theme/theme';
import { describeCapo, heldShape } from '@domain/fingering/capo';
import type { FrettedInstrument } from '@domain/fingering/fingering';
import { spokenFingering } from '@domain/fingering/spoken-fingering';
import { keyOf, type Song } from '@domain/song/song';
import type { Chord } from '@domain/theory/chord';
import { chordNotes } from '@domain/theory/chord-notes';

interface ChordOnNeckProps {
	readonly chord: Chord;
	readonly song: Song;
	readonly instrument: FrettedInstrument;
	readonly width: number;
}

/** As tall as the small keyboard with its names. */
const SIZE = 51;

/** The chord's shape, beside its notes or else how the shape differs from it. */
export function ChordOnNeck({ chord, song, instrument, width }: ChordOnNeckProps): ReactNode {
	const { chordPicker } = useServices();
	const { colors } = useTheme();
	const { held, key, fingering } = heldShape(song, chord, instrument);
	const capo = song.capo > 0 ? [describeCapo(song.capo)] : [];
	const differences = [...capo, ...(fingering.simpler ? ['Simpler:'] : [])];
	const notes = chordNotes(chord, keyOf(song)).map(({ name }) => name);
	return (
		<Touchable
			repeats
			aria-label={[
				'Hear the chord',
				instrument,
				...capo,
				spokenFingering(fingering, key),
			].join(', ')}
			onPress={() => chordPicker.hear(chord)}
			style={[styles.picture, { width }]}
		>
			<Text
				variant="labelSmall"
				color="onSurfaceVariant"
				allowFontScaling={false}
				numberOfLines={3}
				style={styles.words}
			>
				{differences.length > 0
					? [...differences, chordFace(fingering.simpler ?? held, key).symbol].join('\n')
					: notes.join(' ')}
			</Text>
			<ChordDiagram
				fingering={fingering}
				size={SIZE}
				ink={colors.onSurface}
				ground={colors.surfaceContainer}
				hasCapo={song.capo > 0}
			/>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	picture: { height: SIZE, flexDirection: 'row', alignItems: 'center', gap: 3 },
	words: { flex: 1, textAlign: 'right' },
});
