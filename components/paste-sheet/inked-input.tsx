import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from '@/components/ui/text-input';
import { InkedLines, sheetStyles, type InkedInputProps } from './inked-lines';

/** A phone's field takes styled text as its content. */
export function InkedInput({ value, reading, ...props }: InkedInputProps): ReactNode {
	return (
		<TextInput multiline style={[sheetStyles.text, styles.fill]} {...props}>
			<InkedLines value={value} reading={reading} />
		</TextInput>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
