import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { themedStyles } from '@/lib/theme/theme';
import { bandTitle } from '@domain/accompaniment/patterns/pattern-library';
import { clamp, range } from '@domain/numbers';
import { bandsIn, sameBand } from '@domain/song/band';
import { loopBars, loopsWholeSong, type Loop } from '@domain/song/loop';
import { barBeats, type Song } from '@domain/song/song';
import { RULER_HEIGHT, stretchesOf, type Row } from './song-layout';
import { xOfBeat } from './stretches';

interface BarNumberProps {
	readonly bar: number;
	readonly left: number;
	readonly right: number;
	/** The name of a band that comes in here. */
	readonly band: string | null;
	readonly onSeek: (bar: number) => void;
}

function BarNumber({ bar, left, right, band, onSeek }: BarNumberProps): ReactNode {
	return (
		<Touchable
			testID="bar-number"
			aria-label={`Go to bar ${bar + 1}${band ? `, ${band}` : ''}`}
			onPress={() => onSeek(bar)}
			style={[useStyles().bar, { left, width: right - left }]}
		>
			<Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={band ? 1 : undefined}>
				{bar + 1}
				{band && (
					<Text testID="band-mark" variant="labelSmall" color="primary">
						{`\u2002${band}`}
					</Text>
				)}
			</Text>
		</Touchable>
	);
}

interface BarRulerProps extends Pick<BarNumberProps, 'onSeek'> {
	readonly song: Loop & Pick<Song, 'assignments'>;
	readonly row: Row;
}

/** A row's bar numbers, tinted where a loop over part of the song runs. */
export function BarRuler({ song, row, onSeek }: BarRulerProps): ReactNode {
	const styles = useStyles();
	const xOf = (barLine: number): number =>
		clamp(xOfBeat(stretchesOf(row), barLine * barBeats(song)), 0, row.width);
	const loop = loopBars(song);
	const loopWidth =
		song.loopOn && !loopsWholeSong(song) ? xOf(loop.toBar) - xOf(loop.fromBar) : 0;
	const [before, ...bands] = bandsIn(song, { fromBar: row.fromBar - 1, toBar: row.toBar });
	// A heading names the band of its first bar.
	const known = [row.heading ? bands[0] : before, ...bands];

	return (
		<>
			{loopWidth > 0 && (
				<View style={[styles.loop, { left: xOf(loop.fromBar), width: loopWidth }]} />
			)}
			{range(row.fromBar, row.toBar).map((bar, column) => (
				<BarNumber
					key={column}
					bar={bar}
					left={xOf(bar)}
					right={xOf(bar + 1)}
					band={
						sameBand(bands[column], known[column]) ? null : bandTitle([bands[column]])
					}
					onSeek={onSeek}
				/>
			))}
		</>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	loop: {
		position: 'absolute',
		top: 5,
		height: RULER_HEIGHT - 7,
		borderRadius: 6,
		backgroundColor: colors.primaryContainer,
	},
	bar: {
		position: 'absolute',
		height: RULER_HEIGHT,
		paddingLeft: 8,
		paddingBottom: 2,
		justifyContent: 'flex-end',
	},
}));
