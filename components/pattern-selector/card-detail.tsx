import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PART_LOOKS } from '@/components/song-controls/part-looks';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { PatternVisit } from '@/hooks/use-pattern-selector';
import { useServices } from '@/hooks/use-services';
import { RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { bandTitle } from '@domain/accompaniment/patterns/pattern-library';
import { bandsIn } from '@domain/song/band';
import { sameBars } from '@domain/song/bar-range';
import { allBars, LEVELS, type Level, type Track } from '@domain/song/song';
import { capitalised } from '@domain/wording';

interface LevelChoiceProps {
	readonly track: Track;
	readonly chosen: Level;
}

/** It has no outline, so that it does not compete with the genre tabs. */
function LevelChoice({ track, chosen }: LevelChoiceProps): ReactNode {
	const styles = useStyles();
	const { patternSelector } = useServices();
	const label = `${PART_LOOKS[track].title} level, in the whole song`;
	return (
		<View role="radiogroup" aria-label={label} style={styles.levels}>
			<View style={styles.icon}>
				<Icon icon={Volume2} size={20} color="onSurfaceVariant" />
			</View>
			{LEVELS.map((level) => (
				<Touchable
					key={level}
					role="radio"
					aria-label={capitalised(level)}
					aria-checked={level === chosen}
					onPress={() => patternSelector.choose({ track, level })}
					style={[styles.level, level === chosen && styles.chosen]}
				>
					<Text
						variant="titleSmall"
						color={level === chosen ? 'onPrimaryContainer' : 'onSurfaceVariant'}
						numberOfLines={1}
					>
						{capitalised(level)}
					</Text>
				</Touchable>
			))}
		</View>
	);
}

/** What the whole band is, or how loud one track is. */
export function CardDetail({ visit }: { readonly visit: PatternVisit }): ReactNode {
	const styles = useStyles();
	const { song, bars, card, genre } = visit;
	if (card !== 'band') {
		return (
			<>
				{!sameBars(bars, allBars(song)) && (
					<Text variant="bodySmall" color="onSurfaceVariant" style={styles.reach}>
						Level in the whole song
					</Text>
				)}
				<LevelChoice track={card} chosen={song.levels[card]} />
			</>
		);
	}
	return (
		<>
			<Text variant="titleMedium">{bandTitle(bandsIn(song, bars))}</Text>
			<Text variant="bodySmall" color="onSurfaceVariant">
				{genre ? `Best near ${genre.tempo} BPM` : 'Tap a genre to hear its band'}
			</Text>
		</>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	reach: { marginTop: 8 },
	levels: { flexDirection: 'row', alignItems: 'center', marginVertical: 6 },
	icon: { marginRight: 10 },
	level: {
		flexGrow: 1,
		minWidth: TOUCH_TARGET,
		minHeight: TOUCH_TARGET,
		borderRadius: RADIUS.medium,
		alignItems: 'center',
		justifyContent: 'center',
	},
	chosen: { backgroundColor: colors.primaryContainer },
}));
