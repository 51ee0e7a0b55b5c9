import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { inkOfLine } from '@/components/chart-preview/preview-line';
import type { TextInputProps } from '@/components/ui/text-input';
import type { ColorName } from '@/lib/theme/colors';
import { themedStyles } from '@/lib/theme/theme';
import { MONOSPACE } from '@/lib/theme/typography';
import type { SheetReading } from '@domain/song/sheet/read-sheet';

export interface InkedInputProps extends TextInputProps {
	readonly value: string;
	/** It may lag behind the text by a keystroke. */
	readonly reading: SheetReading;
}

/** Each line with its own line end, so that the pieces add up to exactly the text. */
const LINE = /[^\n\r\v\f\u0085\u2028\u2029]*(?:\r\n|[^]|$)/g;

/** The text, with each run of lines in the ink of how it was taken. */
export function InkedLines({
	value,
	reading: { lines, sheet },
}: Pick<InkedInputProps, 'value' | 'reading'>): ReactNode {
	const inks: Partial<Record<ColorName, TextStyle>> = useInks();
	const taken = new Map(lines.map((line) => [line.number, inkOfLine(line)]));
	if (!sheet.ok && sheet.line) taken.set(sheet.line, 'error');

	const runs: { ink: ColorName; text: string }[] = [];
	for (const [index, text] of (value.match(LINE) ?? []).entries()) {
		const last = runs.at(-1);
		const ink = taken.get(index + 1) ?? last?.ink ?? 'onSurface';
		if (last?.ink === ink) last.text += text;
		else runs.push({ ink, text });
	}
	return runs.map(({ ink, text }, index) => (
		<Text key={index} style={inks[ink]}>
			{text}
		</Text>
	));
}

/** Equal letter widths keep each chord above its word. */
export const sheetStyles = StyleSheet.create({
	text: {
		padding: 12,
		fontFamily: MONOSPACE,
		fontSize: 13,
		lineHeight: 19,
		verticalAlign: 'top',
	},
});

const useInks = themedStyles(({ colors }) => ({
	primary: { color: colors.primary, fontWeight: 'bold' },
	onSurface: { color: colors.onSurface },
	onSurfaceVariant: { color: colors.onSurfaceVariant, textDecorationLine: 'line-through' },
	error: { color: colors.onErrorContainer, backgroundColor: colors.errorContainer },
}));
