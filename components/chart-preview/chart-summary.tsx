import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveText } from '@/components/ui/live-text';
import { Text } from '@/components/ui/text';
import {
	describeLengthAndKey,
	describeNewSong,
	describeOtherLines,
} from '@domain/song/sheet/describe-sheet';
import type { SheetLine } from '@domain/song/sheet/lines/sheet-line';
import type { ChordSheet } from '@domain/song/sheet/read-sheet';

interface ChartSummaryProps extends PropsWithChildren {
	readonly sheet: ChordSheet;
	readonly lines: readonly SheetLine[];
}

function SmallPrint({ text }: { readonly text: string }): ReactNode {
	return text === '' ? null : (
		<Text variant="bodySmall" color="onSurfaceVariant">
			{text}
		</Text>
	);
}

/** What the sheet comes to, with room for one control beside it. */
export function ChartSummary({ sheet, lines, children }: ChartSummaryProps): ReactNode {
	return (
		<View>
			<SmallPrint text={describeNewSong(sheet)} />
			<View style={styles.row}>
				<View style={styles.summary}>
					<LiveText role="heading" aria-level={2} variant="titleMedium">
						{describeLengthAndKey(sheet)}
					</LiveText>
					<SmallPrint text={describeOtherLines(lines)} />
				</View>
				{children}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
	summary: { flexGrow: 1, flexShrink: 1 },
});
