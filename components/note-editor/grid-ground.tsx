import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/lib/theme/theme';
import { swingAt } from '@domain/accompaniment/swing';
import { range } from '@domain/numbers';
import { barBeats, type BarRange, type Song } from '@domain/song/song';
import type { Pitch } from '@domain/units';
import { GridBar } from './grid-bar';
import { ROW_HEIGHT } from './grid-size';

export interface GridProps {
	readonly song: Song;
	readonly rows: readonly Pitch[];
	/** The bars in and near the view. */
	readonly drawn: BarRange;
}

export function GridGround({ song, rows, drawn }: GridProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.ground}>
			{range(drawn.fromBar, drawn.toBar).map((bar) => (
				<GridBar
					// A bar that scrolls in takes over the views of the one that left.
					key={bar % (drawn.toBar - drawn.fromBar)}
					bar={bar}
					rows={rows}
					swing={swingAt(song, bar * barBeats(song))}
					{...song}
				/>
			))}
			{rows.map((_pitch, row) => (
				<View key={row} style={[styles.rowLine, { top: row * ROW_HEIGHT - 1 }]} />
			))}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	ground: { position: 'absolute', inset: 0, pointerEvents: 'none' },
	rowLine: {
		position: 'absolute',
		left: 0,
		right: 0,
		height: 2,
		backgroundColor: colors.background,
	},
}));
