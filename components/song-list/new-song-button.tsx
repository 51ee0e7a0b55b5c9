import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';

const FLOATING_HEIGHT = 56;

/** What a list leaves free at its end, so that the floating button never covers its last row. */
export const NEW_SONG_BUTTON_ROOM = FLOATING_HEIGHT + 2 * GUTTER;

interface NewSongButtonProps {
	readonly floating?: boolean;
	readonly onPress: () => void;
}

export function NewSongButton({ floating, onPress }: NewSongButtonProps): ReactNode {
	const styles = useStyles();
	return (
		<Button
			label="New Song"
			icon={Plus}
			kind={floating ? 'accent' : 'filled'}
			onPress={onPress}
			style={floating && styles.floating}
		/>
	);
}

const useStyles = themedStyles(({ shadow }) => ({
	floating: {
		position: 'absolute',
		right: GUTTER,
		bottom: GUTTER,
		minHeight: FLOATING_HEIGHT,
		paddingHorizontal: 22,
		borderRadius: RADIUS.large,
		boxShadow: shadow,
	},
}));
