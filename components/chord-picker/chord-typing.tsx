import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { StopButton } from '@/components/ui/stop-button';
import { useIsMusicPlaying } from '@/hooks/use-transport';
import { GUTTER } from '@/lib/theme/shapes';
import { TypedResult, type TypedResultProps } from './typed-result';
import { TypingHelp } from './typing-help';

interface ChordTypingProps extends TypedResultProps {
	readonly refusal: string | null;
	readonly onBack: () => void;
}

const ONE_LINE = /^.{0,20}$/;

export function ChordTyping({
	text,
	onChangeText,
	refusal,
	onBack,
	...result
}: ChordTypingProps): ReactNode {
	const isPlaying = useIsMusicPlaying();
	const readText = useDeferredValue(text);
	return (
		<>
			<View style={styles.search}>
				<IconButton
					icon={ChevronLeft}
					label="Back to the chords"
					kind="text"
					onPress={onBack}
					style={styles.beside}
				/>
				{/* A one-line field would turn a pasted chart's line breaks into spaces, and merge its bars. */}
				<SearchField
					autoFocus
					multiline
					numberOfLines={ONE_LINE.test(text) ? 1 : 3}
					spellCheck={false}
					enterKeyHint="enter"
					label="Search, type or paste"
					value={text}
					onChangeText={onChangeText}
					style={styles.field}
				/>
				{isPlaying && (
					<View style={styles.beside}>
						<StopButton />
					</View>
				)}
			</View>
			{refusal ? <Banner message={refusal} style={styles.refusal} /> : null}
			{readText.trim() === '' ? (
				<TypingHelp onTry={onChangeText} />
			) : (
				<TypedResult text={readText} onChangeText={onChangeText} {...result} />
			)}
		</>
	);
}

const styles = StyleSheet.create({
	search: { flexDirection: 'row', paddingLeft: 4, paddingRight: GUTTER, paddingBottom: 4 },
	beside: { marginTop: 4 },
	refusal: { marginHorizontal: GUTTER },
	field: { flex: 1 },
});
