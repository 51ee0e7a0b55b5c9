import X from 'lucide-react-native/icons/x';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-services';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { dismissKeyHint, keyHint, renameKey } from '@domain/song/real-key';
import { keyName } from '@domain/theory/key';
import type { SongProps } from './destinations';

/** Offers the key that the song really is in. It comes and goes, so no control may lie below it. */
export function KeyHint({ song }: SongProps): ReactNode {
	const styles = useStyles();
	const { editor } = useServices();
	// An edit shows first, since weighing a long song takes a few milliseconds.
	const key = keyHint(useDeferredValue(song));
	if (!key) return null;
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
		marginHorizontal: GUTTER + 2,
		marginBottom: 12,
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
