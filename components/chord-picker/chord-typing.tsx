import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Info from 'lucide-react-native/icons/info';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import type { PickerVisit } from '@/hooks/use-chord-picker';
import { GUTTER } from '@/lib/theme/shapes';
import { readSheetAt } from '@domain/song/sheet/paste-sheet';
import { chartOf } from '@domain/song/sheet/read-sheet';
import type { Key } from '@domain/theory/key';
import { TypedChart } from './typed-chart';
import { TypedChord } from './typed-chord';
import { TypingHelp } from './typing-help';

interface ChordTypingProps {
	readonly visit: PickerVisit;
	readonly songKey: Key;
	readonly text: string;
	readonly onChangeText: (text: string) => void;
	readonly onBack: () => void;
	readonly onWritten: () => void;
}

const ONE_LINE = /^.{0,20}$/;

export function ChordTyping({
	visit,
	songKey,
	text,
	onChangeText,
	onBack,
	onWritten,
}: ChordTypingProps): ReactNode {
	const { song, block } = visit;
	const reading = useMemo(
		() => (text.trim() === '' ? null : readSheetAt(song, block.startBeat, text).sheet),
		[song, block, text],
	);
	const sheet = reading?.ok ? reading.value : null;
	const message = reading?.ok === false ? reading.message : sheet?.nearMiss;
	const chart = sheet && chartOf(sheet);
	const onlyChord = chart?.length === 1 ? chart[0].chord : null;
	const result = { songKey, isNearest: Boolean(message), onWritten };

	return (
		<>
			<View style={styles.search}>
				<IconButton
					icon={ChevronLeft}
					label="Back to the chords"
					kind="text"
					onPress={onBack}
					style={styles.back}
				/>
				{/* A one-line field would turn a pasted chart's line breaks into spaces, and merge its bars. */}
				<SearchField
					autoFocus
					multiline
					numberOfLines={ONE_LINE.test(text) ? 1 : 3}
					spellCheck={false}
					enterKeyHint="enter"
					label="Type or paste chords"
					value={text}
					onChangeText={onChangeText}
					style={styles.fill}
				/>
			</View>
			{reading === null && <TypingHelp onTry={onChangeText} />}
			{message && (
				<View role="alert" aria-live="polite" style={styles.problem}>
					<Icon icon={Info} size={20} color="error" />
					<Text style={styles.fill}>{message}</Text>
				</View>
			)}
			{onlyChord && <TypedChord chord={onlyChord} {...result} />}
			{sheet && !onlyChord && (
				<TypedChart sheet={sheet} song={song} startBeat={block.startBeat} {...result} />
			)}
		</>
	);
}

const styles = StyleSheet.create({
	search: {
		flexDirection: 'row',
		paddingLeft: 4,
		paddingRight: GUTTER,
		paddingBottom: 4,
	},
	back: { marginTop: 4 },
	fill: { flex: 1 },
	problem: { flexDirection: 'row', gap: 10, paddingHorizontal: GUTTER, paddingTop: 8 },
});
