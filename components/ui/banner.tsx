import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

interface BannerProps extends Pick<ViewProps, 'style'> {
	readonly message: string;
	readonly icon?: LucideIcon;
	readonly action?: { readonly label: string; readonly onPress: () => void };
}

/** A problem that stays in view until it is over. */
export function Banner({ message, icon = TriangleAlert, action, style }: BannerProps): ReactNode {
	const styles = useStyles();
	useAnnouncement(message);
	return (
		<View role="alert" style={[styles.banner, style]}>
			<Icon icon={icon} size={20} color="onErrorContainer" />
			<Text color="onErrorContainer" style={styles.message}>
				{message}
			</Text>
			{action && (
				<Touchable onPress={action.onPress} style={styles.action}>
					<Text variant="labelLarge" color="onErrorContainer">
						{action.label}
					</Text>
				</Touchable>
			)}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	banner: {
		paddingLeft: 12,
		flexDirection: 'row',
		alignItems: 'center',
		borderRadius: RADIUS.medium,
		backgroundColor: colors.errorContainer,
	},
	message: { flex: 1, padding: 10 },
	action: {
		minHeight: TOUCH_TARGET,
		paddingHorizontal: 14,
		justifyContent: 'center',
		borderRadius: RADIUS.medium,
	},
}));
