import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/lib/theme/colors';
import { describeLine } from '@domain/song/sheet/describe-sheet';
import { tidyWords, type SheetLine } from '@domain/song/sheet/lines/sheet-line';

/** What is played takes the accent, what is kept as text is plain, and what is skipped fades. */
export function inkOfLine({ heading, chords, words, facts }: SheetLine): ColorName {
	if (heading ?? chords) return 'primary';
	return (words ?? facts) ? 'onSurface' : 'onSurfaceVariant';
}

/** One line of the sheet, and how it was taken. */
export function PreviewLine({ line }: { readonly line: SheetLine }): ReactNode {
	return (
		<View accessible style={styles.line}>
			<Text variant="bodySmall" color="onSurfaceVariant" style={styles.number}>
				{line.number}
			</Text>
			<Text color={inkOfLine(line)} numberOfLines={1} style={styles.text}>
				{tidyWords(line.text)}
			</Text>
			<Text variant="labelMedium" color="onSurfaceVariant">
				{describeLine(line)}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 5 },
	number: { minWidth: 20 },
	text: { flex: 1 },
});
