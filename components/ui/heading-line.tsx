import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { FONTS } from '@/lib/theme/typography';
import { Text } from './text';

interface HeadingLineProps extends Pick<ViewProps, 'style' | 'children'> {
	readonly name: string;
	readonly detail?: string;
}

/** The name of some bars, small print beside it, and the children at the line's end. */
export function HeadingLine({ name, detail, style, children }: HeadingLineProps): ReactNode {
	return (
		<View style={[styles.line, style]}>
			<Text
				role="heading"
				aria-level={2}
				variant="titleMedium"
				numberOfLines={1}
				style={[styles.name, Boolean(detail) && styles.besideDetail]}
			>
				{name}
			</Text>
			<Text
				variant="bodySmall"
				color="onSurfaceVariant"
				numberOfLines={1}
				style={styles.detail}
			>
				{detail}
			</Text>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
	name: { flexShrink: 1, fontFamily: FONTS.bold },
	besideDetail: { maxWidth: '60%' },
	detail: { flex: 1, paddingTop: 2 },
});
