import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShortScreen } from '@/components/ui/app-size';
import { Icon } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';

interface StartCardProps {
	readonly icon: LucideIcon;
	readonly title: string;
	readonly detail: string;
	readonly picture: ReactNode;
	readonly onPress: () => void;
}

/** One way to start a song. */
export function StartCard({ icon, title, detail, picture, onPress }: StartCardProps): ReactNode {
	const styles = useStyles();
	return (
		<Touchable
			aria-label={title}
			accessibilityHint={detail}
			onPress={onPress}
			style={styles.card}
		>
			<View style={styles.heading}>
				<IconBadge icon={icon} kind="accent" />
				<Text variant="titleLarge" style={styles.title}>
					{title}
				</Text>
				<Icon icon={ChevronRight} size={20} color="onSurfaceVariant" />
			</View>
			{picture}
			<Text
				variant={useIsShortScreen() ? 'bodyMedium' : 'bodyLarge'}
				color="onSurfaceVariant"
			>
				{detail}
			</Text>
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	card: {
		padding: 16,
		gap: 14,
		borderRadius: RADIUS.extraLarge,
		backgroundColor: colors.surfaceContainer,
	},
	heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
	title: { flex: 1, fontSize: 17, lineHeight: 24 },
}));
