import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';

interface SymbolTagProps {
	readonly symbol: string;
	/** How far along its row the block starts. The tag reaches towards the side with room. */
	readonly x: number;
}

const ROOM = 160;

/** The whole symbol, over a selected block that is too narrow for it. */
export function SymbolTag({ symbol, x }: SymbolTagProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={[styles.place, x < ROOM ? styles.left : styles.right]}>
			<Text variant="titleSmall" color="onPrimary" numberOfLines={1} style={styles.tag}>
				{symbol}
			</Text>
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	place: { position: 'absolute', bottom: '100%', width: ROOM, pointerEvents: 'none' },
	left: { left: 0, alignItems: 'flex-start' },
	right: { right: 0, alignItems: 'flex-end' },
	tag: {
		paddingHorizontal: 8,
		paddingVertical: 2,
		borderRadius: RADIUS.small,
		overflow: 'hidden',
		backgroundColor: colors.primary,
	},
}));
