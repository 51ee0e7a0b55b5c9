import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { tuneKey } from '@domain/harmony/tune/song-tune';
import { keyOf, type Song } from '@domain/song/song';
import { keyName } from '@domain/theory/key';

interface KeyOfferProps extends Pick<ViewProps, 'style'> {
	readonly song: Song;
}

/** Offers the key that the tune lies in. It stays once it is taken, so that the cards do not move. */
export function KeyOffer({ song, style }: KeyOfferProps): ReactNode {
	const styles = useStyles();
	const { earharmony } = useServices();
	const better = tuneKey(song);
	const [offered] = useState(better);
	const key = better ?? offered;
	if (!key) return null;
	const name = keyName(key);
	const isTaken = name === keyName(keyOf(song));
	return (
		<View style={[styles.offer, style]}>
			<View style={styles.words}>
				<Text
					variant="titleSmall"
					maxFontSizeMultiplier={1.15}
				>{`Your melody sounds like ${name}`}</Text>
				<Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
					{isTaken ? 'The song is in it now' : `The song is in ${keyName(keyOf(song))}`}
				</Text>
			</View>
			<Button
				label="Use it"
				aria-label={`Use ${name}`}
				kind="text"
				disabled={isTaken}
				onPress={() => earharmony.takeKey(key)}
			/>
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	offer: {
		paddingLeft: 12,
		paddingVertical: 6,
		flexDirection: 'row',
		alignItems: 'center',
		borderRadius: RADIUS.large,
		backgroundColor: colors.surfaceContainer,
	},
	words: { flex: 1 },
}));
