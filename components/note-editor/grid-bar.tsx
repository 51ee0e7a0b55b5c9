import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '@/lib/theme/theme';
import { range } from '@domain/numbers';
import { quantizeBeat, type Swing } from '@domain/song/recording/quantize';
import { keyOf, spanOfBar, type Song } from '@domain/song/song';
import { chordsIn, overlapOf } from '@domain/song/spans';
import { chordPitchClasses } from '@domain/theory/chord';
import { METERS } from '@domain/theory/meter';
import { chordRole } from '@domain/theory/role';
import type { Pitch } from '@domain/units';
import { BEAT_WIDTH, ROW_HEIGHT } from './grid-size';

/** Only these parts of the song, so that a new note redraws no bar. */
interface GridBarProps extends Pick<Song, 'chords' | 'timeSig' | 'keyRoot' | 'scaleType'> {
	readonly bar: number;
	readonly swing: Swing;
	readonly rows: readonly Pitch[];
}

/** What lies behind one bar's notes: its chords' rows, tinted, and a line for each eighth. */
export function GridBar(props: GridBarProps): ReactNode {
	const { chords, timeSig, keyRoot, scaleType, bar, swing, rows } = props;
	const styles = useStyles();
	const { roles } = useTheme();
	const span = spanOfBar({ timeSig }, bar);

	const tints = chordsIn({ chords }, span).flatMap((chord) => {
		const inBar = overlapOf(chord, span);
		const place = {
			left: (inBar.startBeat - span.startBeat) * BEAT_WIDTH,
			width: inBar.lengthBeats * BEAT_WIDTH,
			backgroundColor: roles[chordRole(chord, keyOf({ keyRoot, scaleType }))].wash,
		};
		const own = chordPitchClasses(chord);
		return rows.flatMap((pitch, row) =>
			own.includes(pitch % 12) ? { ...place, top: row * ROW_HEIGHT } : [],
		);
	});
	const lines = range(0, 2 * span.lengthBeats).map((eighth) => [
		styles.line,
		(eighth / 2) % METERS[timeSig].pulseBeats === 0 && styles.pulseLine,
		eighth === 0 && styles.barLine,
		{ left: quantizeBeat(eighth / 2, '1/8', swing) * BEAT_WIDTH },
	]);

	return (
		<View style={[styles.bar, { left: span.startBeat * BEAT_WIDTH }]}>
			{tints.map((tint, index) => (
				<View key={index} style={[styles.tint, tint]} />
			))}
			{lines.map((style, index) => (
				<View key={index} style={style} />
			))}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	bar: { position: 'absolute', top: 0, bottom: 0 },
	tint: { position: 'absolute', height: ROW_HEIGHT },
	line: {
		position: 'absolute',
		top: 0,
		bottom: 0,
		width: 1,
		backgroundColor: colors.background,
	},
	pulseLine: { width: 2, marginLeft: -1 },
	barLine: { width: 4, marginLeft: -2 },
}));
