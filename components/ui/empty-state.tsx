import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppMark } from './app-mark';
import { useIsShortScreen } from './app-size';
import { IconBadge } from './icon-badge';
import { Text } from './text';

interface EmptyStateProps {
	/** Without one, the app's own mark shows. */
	readonly icon?: LucideIcon;
	readonly title: string;
	/** Says what to do next. */
	readonly message: string;
	/** The button that does it. */
	readonly children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
	const size = useIsShortScreen() ? 72 : 96;
	return (
		<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
			{icon ? <IconBadge icon={icon} size={size} /> : <AppMark size={size} />}
			<View style={styles.texts}>
				<Text role="heading" aria-level={2} variant="titleLarge" style={styles.text}>
					{title}
				</Text>
				<Text color="onSurfaceVariant" style={styles.text}>
					{message}
				</Text>
			</View>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	centre: {
		flexGrow: 1,
		paddingHorizontal: 24,
		paddingTop: 16,
		paddingBottom: 48,
		gap: 16,
		alignItems: 'center',
		justifyContent: 'center',
	},
	texts: { width: '100%', maxWidth: 320, gap: 8 },
	text: { textAlign: 'center' },
});
