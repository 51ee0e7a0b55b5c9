import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/lib/theme/shapes';
import { IconButton } from './icon-button';
import { StopButton, type OwnStopProps } from './stop-button';
import { Text } from './text';

export interface SheetHeaderProps extends OwnStopProps {
	readonly title: string;
	readonly subtitle?: string;
	/** A button beside Close. */
	readonly action?: ReactNode;
	readonly onClose: () => void;
}

export function SheetHeader({
	title,
	subtitle,
	action,
	hasOwnStop,
	onClose,
}: SheetHeaderProps): ReactNode {
	return (
		<View style={styles.header}>
			<View style={styles.titleLine}>
				<Text role="heading" aria-level={2} variant="titleLarge" style={styles.title}>
					{title}
				</Text>
				{!hasOwnStop && <StopButton />}
				{action}
				<IconButton icon={X} label="Close" onPress={onClose} />
			</View>
			{subtitle ? (
				<Text color="onSurfaceVariant" style={styles.subtitle}>
					{subtitle}
				</Text>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	header: { paddingHorizontal: GUTTER, paddingBottom: 8 },
	titleLine: { flexDirection: 'row', marginRight: -8 },
	title: { flex: 1, paddingVertical: 8 },
	subtitle: { marginTop: -4 },
});
