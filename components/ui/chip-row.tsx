import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { GUTTER } from '@/lib/theme/shapes';

interface ChipRowProps extends Pick<ScrollViewProps, 'children' | 'scrollEnabled'> {
	readonly ref?: Ref<ScrollView>;
}

/** One line of chips that scrolls from edge to edge, so it brings its own gutters. */
export function ChipRow(props: ChipRowProps): ReactNode {
	return (
		<ScrollView
			horizontal
			keyboardShouldPersistTaps="handled"
			style={styles.row}
			contentContainerStyle={styles.content}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	row: { flexGrow: 0, flexShrink: 0 },
	content: { paddingHorizontal: GUTTER, gap: 8, alignItems: 'center' },
});
