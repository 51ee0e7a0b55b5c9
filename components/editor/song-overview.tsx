import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useIsPastFirstPaint } from '@/hooks/timing/use-is-past-first-paint';
import { usePlayheadBar } from '@/hooks/use-playback';
import { themedStyles } from '@/lib/theme/theme';
import type { SongProps } from './destinations';
import type { OverviewPart } from './overview-parts';

export const OVERVIEW_HEIGHT = 28;
const GAP = 2;

interface PartProps {
	readonly part: OverviewPart;
	readonly current: boolean;
}

function Part({ part: { name, left, width }, current }: PartProps): ReactNode {
	const styles = useStyles();
	const gap = Math.min(GAP, width / 2);
	return (
		<View
			style={[
				styles.part,
				current && styles.current,
				{ left: left + gap / 2, width: width - gap },
			]}
		>
			<Text
				variant="labelSmall"
				color={current ? 'onPrimaryContainer' : 'onSurfaceVariant'}
				allowFontScaling={false}
			>
				{name}
			</Text>
		</View>
	);
}

interface SongOverviewProps extends SongProps {
	readonly parts: readonly OverviewPart[];
}

/** The whole song as a strip of its sections, with the playhead's tinted. */
export function SongOverview({ song, parts }: SongOverviewProps): ReactNode {
	const styles = useStyles();
	const drawn = useIsPastFirstPaint();
	const bar = usePlayheadBar(song);
	return (
		<View aria-hidden testID="overview" style={styles.overview}>
			{drawn &&
				parts.map((part) => (
					<Part
						key={part.fromBar}
						part={part}
						current={bar >= part.fromBar && bar < part.toBar}
					/>
				))}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	overview: { height: OVERVIEW_HEIGHT, pointerEvents: 'none' },
	part: {
		position: 'absolute',
		height: OVERVIEW_HEIGHT,
		borderRadius: 6,
		alignItems: 'center',
		justifyContent: 'center',
		backgroundColor: colors.surfaceContainerHighest,
	},
	current: { backgroundColor: colors.primaryContainer },
}));
