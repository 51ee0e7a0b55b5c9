import Users from 'lucide-react-native/icons/users';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PART_LOOKS } from '@/components/song-controls/part-looks';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { PatternCard, PatternVisit } from '@/hooks/use-pattern-selector';
import { useServices } from '@/hooks/use-services';
import { GUTTER, RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { describeTrack } from '@domain/accompaniment/describe-track';
import { PARTS } from '@domain/song/song';

const CARDS: readonly PatternCard[] = ['band', ...PARTS, 'melody'];
const LOOKS = { ...PART_LOOKS, band: { title: 'Whole band', icon: Users } };
/** Five titles must share a small phone's width. */
const MAX_TITLE_SCALE = 1.1;

/** The whole band and each track. The chosen one joins the page below the row. */
export function PartCards({ visit }: { readonly visit: PatternVisit }): ReactNode {
	const styles = useStyles();
	const { patternSelector } = useServices();
	const { song, bars } = visit;
	return (
		<View role="tablist" aria-label="Part" style={styles.row}>
			{CARDS.map((card) => {
				const { title, icon } = LOOKS[card];
				const playing = card === 'band' ? null : describeTrack(song, bars, card);
				const isShown = card === visit.card;
				const isOff = card !== 'band' && song.levels[card] === 'off';
				const ink = isShown ? 'primary' : 'onSurfaceVariant';
				return (
					<Touchable
						key={card}
						role="tab"
						aria-selected={isShown}
						aria-label={[title, playing?.name, playing?.genre, playing?.level]
							.filter(Boolean)
							.join(', ')}
						onPress={() => patternSelector.showCard(card)}
						style={[styles.card, isShown && styles.shown]}
					>
						<Icon icon={isOff ? VolumeOff : icon} size={20} color={ink} />
						<Text
							variant="labelMedium"
							color={ink}
							numberOfLines={1}
							maxFontSizeMultiplier={MAX_TITLE_SCALE}
						>
							{title}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	row: { flexDirection: 'row', marginHorizontal: GUTTER },
	card: {
		flexGrow: 1,
		minWidth: TOUCH_TARGET,
		minHeight: 56,
		paddingTop: 4,
		paddingHorizontal: 4,
		borderTopLeftRadius: RADIUS.large,
		borderTopRightRadius: RADIUS.large,
		alignItems: 'center',
		justifyContent: 'center',
		gap: 3,
	},
	shown: { backgroundColor: colors.surfaceRaised },
}));
