import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { textEms } from '@/components/ui/text-width';
import { usePlayheadBar } from '@/hooks/use-playback';
import { themedStyles } from '@/lib/theme/theme';
import { TYPE_SCALE } from '@/lib/theme/typography';
import type { SongProps } from './destinations';
import { overviewParts } from './overview-parts';

export const OVERVIEW_HEIGHT = 28;
const GAP = 2;

interface PartProps {
	readonly name: string | undefined;
	readonly left: number;
	readonly width: number;
	readonly current: boolean;
}

function Part({ name, left, width, current }: PartProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={[styles.part, current && styles.current, { left, width }]}>
			{name !== undefined && (
				<Text
					variant="labelSmall"
					color={current ? 'onPrimaryContainer' : 'onSurfaceVariant'}
					allowFontScaling={false}
					numberOfLines={1}
				>
					{name}
				</Text>
			)}
		</View>
	);
}

/** The whole song as a strip of its sections, with the playhead's tinted. */
export function SongOverview({
	song,
	barWidth,
}: SongProps & { readonly barWidth: number }): ReactNode {
	const styles = useStyles();
	const bar = usePlayheadBar(song);
	return (
		<View aria-hidden testID="overview" style={styles.overview}>
			{overviewParts(song).map(({ fromBar, toBar, names }) => {
				const whole = (toBar - fromBar) * barWidth;
				const width = Math.max(whole - GAP, whole / 2);
				return (
					<Part
						key={fromBar}
						name={names.find(
							(name) => textEms(name) * TYPE_SCALE.labelSmall.fontSize + GAP <= width,
						)}
						left={fromBar * barWidth + (whole - width) / 2}
						width={width}
						current={bar >= fromBar && bar < toBar}
					/>
				);
			})}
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
