import type { ReactNode } from 'react';
import { View } from 'react-native';
import { chordFace } from '@/components/chord/chord-face';
import { ChordLabel } from '@/components/chord/chord-label';
import { useIsShortScreen } from '@/components/ui/app-size';
import { SelectionRing } from '@/components/ui/selection-ring';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles, useTheme } from '@/lib/theme/theme';
import type { Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { roleWords } from '@domain/theory/naming/speech';

interface StageCardProps {
	readonly songKey: Key;
	readonly chord: Chord;
	readonly name: string;
	readonly caption: string;
	readonly width: number;
	readonly isMain?: boolean;
	readonly lit: boolean;
	readonly onPress: () => void;
}

const SIDE_HEIGHT = 54;

export function StageCard({
	songKey,
	chord,
	name,
	caption,
	width,
	isMain,
	lit,
	onPress,
}: StageCardProps): ReactNode {
	const styles = useStyles();
	const { role, spoken } = chordFace(chord, songKey);
	const backgroundColor = useTheme().roles[role].container;
	const mainHeight = useIsShortScreen() ? 66 : 84;
	return (
		<Touchable
			aria-label={`${name}: ${spoken}, ${roleWords(role)}`}
			selected={lit}
			onPress={onPress}
			style={[styles.card, { width, backgroundColor }, isMain && { minHeight: mainHeight }]}
		>
			<ChordLabel
				chord={chord}
				songKey={songKey}
				width={width}
				size={isMain ? 28 : 17}
				caption={caption}
			/>
			{lit && <SelectionRing radius={RADIUS.large} />}
		</Touchable>
	);
}

/** Stands where the first chord has none before it, or the last none after. */
export function StageEdge({
	word,
	width,
}: {
	readonly word: string;
	readonly width: number;
}): ReactNode {
	const styles = useStyles();
	return (
		<View style={[styles.card, styles.edge, { width }]}>
			<Text variant="bodySmall" color="onSurfaceVariant">
				{word}
			</Text>
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	card: {
		minHeight: SIDE_HEIGHT,
		borderRadius: RADIUS.large,
		alignItems: 'center',
		justifyContent: 'center',
	},
	edge: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outlineVariant },
}));
