import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/lib/theme/shapes';

/** Says in plain words what a group's name means. */
export function GroupLine({ children }: { readonly children: string }): ReactNode {
	return (
		<Text variant="bodySmall" color="onSurfaceVariant" style={styles.line}>
			{children}
		</Text>
	);
}

const styles = StyleSheet.create({ line: { paddingHorizontal: GUTTER, paddingTop: 2 } });
