import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '@/lib/theme/shapes';

/** One line of chips that scrolls from edge to edge, so it brings its own gutters. */
export function ChipRow({ children }: { readonly children: ReactNode }): ReactNode {
	return (
		<ScrollView
			horizontal
			keyboardShouldPersistTaps="handled"
			style={styles.row}
			contentContainerStyle={styles.content}
		>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	row: { flexGrow: 0, flexShrink: 0 },
	content: { paddingHorizontal: GUTTER, gap: 8, alignItems: 'center' },
});
