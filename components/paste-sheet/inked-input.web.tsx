import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type TextStyle } from 'react-native';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { InkedLines, sheetStyles, type InkedInputProps } from './inked-lines';

/** A browser's field has one ink, so it lies unseen, but for its caret, over an inked copy. */
export function InkedInput({ value, reading, ...props }: InkedInputProps): ReactNode {
	return (
		<ScrollView contentContainerStyle={styles.page}>
			<Text aria-hidden style={sheetStyles.text}>
				{/* The last space keeps an empty last line from collapsing. */}
				<InkedLines value={`${value.replace(/\r\n?/g, '\n')} `} reading={reading} />
			</Text>
			<TextInput
				multiline
				value={value}
				style={[sheetStyles.text, StyleSheet.absoluteFill, value !== '' && styles.unseen]}
				{...props}
			/>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	page: { flexGrow: 1 },
	unseen: { WebkitTextFillColor: 'transparent', overflow: 'hidden' } as TextStyle,
});
