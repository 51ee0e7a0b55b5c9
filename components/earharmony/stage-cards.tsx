import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { ChordLabel } from '@/components/chord/chord-label';
import { useContentWidth, useIsShortScreen } from '@/components/ui/app-size';
import { SelectionRing } from '@/components/ui/selection-ring';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-services';
import { useFadeIn } from '@/lib/theme/motion';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles, useTheme } from '@/lib/theme/theme';
import type { AuditionPart } from '@domain/accompaniment/auditions/context-audition';
import type { Neighbours } from '@domain/song/blocks';
import type { ChordEvent } from '@domain/song/song';
import type { Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { roleWords, spokenChord } from '@domain/theory/naming/speech';
import { chordRole } from '@domain/theory/role';

interface StageCardsProps extends Neighbours {
	readonly songKey: Key;
	readonly chord: Chord;
	readonly caption: string;
	readonly lit: AuditionPart | null;
	readonly onPress: () => void;
}

interface CardProps {
	readonly songKey: Key;
	readonly chord: Chord;
	readonly name: string;
	readonly caption: string;
	readonly isMain?: boolean;
	readonly lit: boolean;
	readonly onPress: () => void;
}

const GAP = 8;
const MAIN_SHARE = 0.44;

function Card({ songKey, chord, name, caption, isMain, lit, onPress }: CardProps): ReactNode {
	const styles = useStyles();
	const role = chordRole(chord, songKey);
	const { container, solid } = useTheme().roles[role];
	const fadeIn = useFadeIn();
	const width = (useContentWidth() - 2 * GAP) * (isMain ? MAIN_SHARE : (1 - MAIN_SHARE) / 2);
	const minHeight = (isMain ? 88 : 68) - (useIsShortScreen() ? 14 : 0);
	return (
		<Touchable
			aria-label={`${name}: ${spokenChord(chord, songKey)}, ${roleWords(role)}`}
			selected={lit}
			onPress={onPress}
			style={[styles.card, { width, minHeight, backgroundColor: container }]}
		>
			{lit && (
				<Animated.View style={[styles.glow, { boxShadow: `0 0 16px ${solid}` }, fadeIn]} />
			)}
			<ChordLabel
				chord={chord}
				songKey={songKey}
				width={width - GAP / 2}
				size={isMain ? 30 : 19}
				caption={caption}
			/>
			{lit && <SelectionRing radius={RADIUS.large} />}
		</Touchable>
	);
}

/** A chord between its neighbours. Each lights up while it sounds. */
export function StageCards({ previous, next, lit, ...main }: StageCardsProps): ReactNode {
	const styles = useStyles();
	const { earharmony } = useServices();
	const side = (
		part: AuditionPart,
		chord: ChordEvent | null,
		name: string,
		edge: string,
	): ReactNode =>
		chord ? (
			<Card
				songKey={main.songKey}
				chord={chord}
				name={name}
				caption={name.toLowerCase()}
				lit={lit === part}
				onPress={() => earharmony.hear(chord)}
			/>
		) : (
			<View style={[styles.card, styles.edge]}>
				<Text variant="bodySmall" color="onSurfaceVariant">
					{edge}
				</Text>
			</View>
		);

	return (
		<View style={styles.row}>
			{side('previous', previous, 'Before', 'start')}
			<Card isMain name="This chord" lit={lit === 'chord'} {...main} />
			{side('next', next, 'After', 'end')}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	row: {
		paddingHorizontal: GUTTER,
		paddingTop: 4,
		flexDirection: 'row',
		alignItems: 'center',
		gap: GAP,
	},
	card: { borderRadius: RADIUS.large, alignItems: 'center', justifyContent: 'center' },
	glow: { position: 'absolute', inset: 0, borderRadius: RADIUS.large, pointerEvents: 'none' },
	edge: {
		flex: 1,
		minHeight: 54,
		borderWidth: 1,
		borderStyle: 'dashed',
		borderColor: colors.outlineVariant,
	},
}));
