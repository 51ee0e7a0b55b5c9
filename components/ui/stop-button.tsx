import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '@/hooks/use-services';
import { useIsMusicPlaying } from '@/hooks/use-transport';
import { RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { Icon } from './icon';
import { Touchable } from './touchable';

export interface OwnStopProps {
	/** A control that is always in view here stops all that can sound, so the frame adds no Stop. */
	readonly hasOwnStop?: boolean;
}

/** Stops whatever plays. In silence its place stays empty, so that nothing moves when it comes. */
export function StopButton(): ReactNode {
	const styles = useStyles();
	const { playback } = useServices();
	if (!useIsMusicPlaying()) return <View style={styles.place} />;
	return (
		<Touchable aria-label="Stop playing" style={styles.place} onPress={playback.silence}>
			<View style={styles.face}>
				<Icon icon={Square} size={14} />
			</View>
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	place: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 4, borderRadius: RADIUS.full },
	face: {
		flex: 1,
		borderRadius: RADIUS.full,
		alignItems: 'center',
		justifyContent: 'center',
		backgroundColor: colors.surfaceContainerHighest,
	},
}));
