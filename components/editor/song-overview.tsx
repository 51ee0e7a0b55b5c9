import { memo, type ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';
import { useTheme } from '@/lib/theme/theme';
import type { Song } from '@domain/song/song';
import type { Key } from '@domain/theory/key';
import { chordRole, ROLES } from '@domain/theory/role';
import type { Beats } from '@domain/units';

interface SongOverviewProps extends Pick<Song, 'chords'> {
	readonly songKey: Key;
	readonly beats: Beats;
	readonly width: number;
}

const OVERVIEW_HEIGHT = 14;
const ROOM_FOR_A_GAP = 8;

/** The whole song as a strip of its chords' colours: one path a colour, however many chords. */
export const SongOverview = memo(function SongOverview({
	chords,
	songKey,
	beats,
	width,
}: SongOverviewProps): ReactNode {
	const { roles } = useTheme();
	const pointBeats = beats / width;
	const paths = { home: '', away: '', pull: '', outside: '' };
	for (const chord of chords) {
		const gap = chord.lengthBeats > ROOM_FOR_A_GAP * pointBeats ? pointBeats : 0;
		paths[chordRole(chord, songKey)] +=
			`M${chord.startBeat + gap} 0.5h${chord.lengthBeats - 2 * gap}`;
	}
	return (
		<Svg
			width={width}
			height={OVERVIEW_HEIGHT}
			viewBox={`0 0 ${beats} 1`}
			preserveAspectRatio="none"
		>
			{ROLES.map(
				(role) =>
					paths[role] !== '' && (
						<Path key={role} d={paths[role]} stroke={roles[role].solid} />
					),
			)}
		</Svg>
	);
});
