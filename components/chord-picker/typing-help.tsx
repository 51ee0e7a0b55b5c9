import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ListRow } from '@/components/ui/list-row';

const EXAMPLES = [
	['Dm7', 'One chord, right here'],
	['sus', 'Or a word: minor, maj7, dreamy'],
	['C G Am F', 'A bar each, from here on'],
	['Dm7 G7 | C', 'Chords between bar lines share a bar'],
	['1-5-6-4', 'Numbers or numerals follow the key'],
	['C | % | N.C.', '% repeats a bar, and N.C. is no chord'],
];

export function TypingHelp({ onTry }: { readonly onTry: (text: string) => void }): ReactNode {
	return (
		<ScrollView keyboardShouldPersistTaps="handled" style={styles.help}>
			{EXAMPLES.map(([text, meaning]) => (
				<ListRow key={text} title={text} subtitle={meaning} onPress={() => onTry(text)} />
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({ help: { flex: 1 } });
