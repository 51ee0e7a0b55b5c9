import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PART_LOOKS } from '@/components/chord/part-looks';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { genreOf, patternById } from '@domain/accompaniment/patterns/pattern-library';
import { PARTS, type Band, type Part } from '@domain/song/song';

interface PartCardsProps {
	/** A part is left out where it changes within the bars. */
	readonly band: Partial<Band>;
	readonly shownPart: Part;
	readonly onShow: (part: Part) => void;
}

/** Lets "Keys/guitar" wrap at its slash under large text. */
const LINE_BREAK_CHANCE = '\u200B';

function playing(patternId: string | null | undefined): { name: string; genre?: string } {
	if (patternId === undefined) return { name: 'Varies' };
	if (patternId === null) return { name: 'Off' };
	const pattern = patternById(patternId);
	return { name: pattern.name, genre: genreOf(pattern).name };
}

/** What each part plays. The chosen card's patterns are listed below. */
export function PartCards({ band, shownPart, onShow }: PartCardsProps): ReactNode {
	const styles = useStyles();
	return (
		<View role="tablist" aria-label="Part" style={styles.cards}>
			{PARTS.map((part) => {
				const { title, icon } = PART_LOOKS[part];
				const { name, genre } = playing(band[part]);
				return (
					<Touchable
						key={part}
						role="tab"
						aria-selected={part === shownPart}
						aria-label={[title, name, genre].filter(Boolean).join(', ')}
						onPress={() => onShow(part)}
						style={[styles.card, part === shownPart && styles.shown]}
					>
						<View style={styles.top}>
							<Icon icon={icon} size={18} />
							<Text variant="labelSmall" color="primary" style={styles.genre}>
								{genre}
							</Text>
						</View>
						<Text variant="titleSmall">
							{title.replace('/', `/${LINE_BREAK_CHANCE}`)}
						</Text>
						<Text variant="bodySmall" color="onSurfaceVariant">
							{name}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	cards: { flexDirection: 'row', gap: 6 },
	card: {
		flex: 1,
		paddingHorizontal: 7,
		paddingTop: 2,
		paddingBottom: 8,
		borderRadius: RADIUS.large,
		borderWidth: 2,
		borderColor: colors.surfaceRaised,
		backgroundColor: colors.surfaceRaised,
	},
	shown: { borderColor: colors.primary },
	top: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 28 },
	genre: { flex: 1, textAlign: 'right' },
}));
