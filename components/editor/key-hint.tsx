import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAfterPause } from '@/hooks/timing/use-after-pause';
import { useServices } from '@/hooks/use-services';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { dismissKeyHint, keyHint, renameKey } from '@domain/song/real-key';
import { keyOf } from '@domain/song/song';
import { keyId, keyName } from '@domain/theory/key';
import type { SongProps } from './destinations';

/** The line takes room from the song, so it neither comes nor goes while chords are being tapped in. */
const PAUSE_MS = 1000;

/** Offers the key that the song really is in. */
export function KeyHint({ song }: SongProps): ReactNode {
	const styles = useStyles();
	const { editor } = useServices();
	const weighed = useAfterPause(song, PAUSE_MS);
	const key = weighed && keyHint(weighed);
	if (!key || song.keyHintDismissed || keyId(keyOf(song)) !== keyId(keyOf(weighed))) return null;
	const name = keyName(key);
	const done = { message: `Now in ${name}. Every note stays where it was.` };
	return (
		<View style={styles.line}>
			<Touchable
				style={styles.offer}
				onPress={() => editor.apply((current) => renameKey(current, key), done)}
			>
				<Text color="onSurfaceVariant">
					{`Sounds like ${name}. `}
					<Text variant="labelLarge" color="primary">
						Use it?
					</Text>
				</Text>
			</Touchable>
			<IconButton icon={X} label="Dismiss" onPress={() => editor.apply(dismissKeyHint)} />
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	line: {
		flexDirection: 'row',
		alignItems: 'center',
		marginHorizontal: GUTTER,
		marginVertical: 8,
		borderRadius: RADIUS.medium,
		backgroundColor: colors.surfaceContainer,
	},
	offer: {
		flex: 1,
		alignSelf: 'stretch',
		paddingLeft: 14,
		paddingVertical: 4,
		justifyContent: 'center',
		borderRadius: RADIUS.medium,
	},
}));
