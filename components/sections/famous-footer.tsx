import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useOpenSong } from '@/hooks/use-editor';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import type { SectionChoice } from '@domain/form/section-choices';
import { nameInSentence } from '@domain/song/sections/section-text';
import { ChoiceCard } from './choice-card';

interface FamousFooterProps {
	readonly choice: SectionChoice;
	readonly onAdd: () => void;
}

/** The famous progression that is being tried, as the song would play it. */
export function FamousFooter({ choice, onAdd }: FamousFooterProps): ReactNode {
	const styles = useStyles();
	const song = useOpenSong();
	if (!song) return null;
	return (
		<View style={styles.footer}>
			<ChoiceCard song={song} choice={choice} selected />
			<Button label={`Add ${nameInSentence(choice.name)}`} onPress={onAdd} />
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	footer: {
		marginHorizontal: 6,
		marginBottom: 6,
		padding: GUTTER - 6,
		gap: 10,
		borderRadius: RADIUS.extraLarge,
		backgroundColor: colors.surfaceContainer,
	},
}));
