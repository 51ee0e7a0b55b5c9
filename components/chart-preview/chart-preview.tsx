import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { GUTTER } from '@/lib/theme/shapes';
import { mendingOf } from '@domain/song/sheet/mend-sheet';
import type { SheetReading } from '@domain/song/sheet/read-sheet';
import { withChordsPerBar, type SheetChoices } from '@domain/song/sheet/sheet-choices';
import type { Chord } from '@domain/theory/chord';
import { ChartNotices } from './chart-notices';
import { ChartProblem } from './chart-problem';
import { ChartSummary } from './chart-summary';
import { PreviewBars } from './preview-bars';
import { PreviewHeading } from './preview-heading';
import { PreviewLine } from './preview-line';
import { sectionRows, type PreviewRow } from './preview-rows';

interface ChartPreviewProps {
	/** A control beside the summary. */
	readonly action?: ReactNode;
	readonly text: string;
	readonly reading: SheetReading;
	readonly choices: SheetChoices;
	readonly onChoose: (choices: SheetChoices) => void;
	readonly onChangeText: (text: string) => void;
	readonly onHear: (chord: Chord) => void;
}

/** The bars that typed or pasted chords will make, or what stands in their way. */
export function ChartPreview({
	action,
	text,
	reading,
	choices,
	onChoose,
	onChangeText,
	onHear,
}: ChartPreviewProps): ReactNode {
	const [wantsLines, setWantsLines] = useState(false);
	const { lines, isLoose, sheet } = reading;
	const isLong = lines.length > 1;
	const sections = sheet.ok ? sheet.value.sections : [];
	const rows = wantsLines && isLong ? lines.map((line) => ({ line })) : sectionRows(sections);
	const isHalved = choices.chordsPerBar === 2;

	const header = (
		<View style={styles.header}>
			{sheet.ok ? (
				<ChartSummary sheet={sheet.value} lines={lines}>
					{action}
				</ChartSummary>
			) : (
				<ChartProblem
					key={sheet.message}
					message={sheet.message}
					mending={mendingOf(text, reading)}
					hasField={isLong}
					onMended={onChangeText}
				/>
			)}
			<View style={styles.row}>
				{isLoose && (
					<Chip
						label="Two chords a bar"
						selected={isHalved}
						onPress={() => onChoose(withChordsPerBar(choices, isHalved ? 1 : 2))}
					/>
				)}
				{isLong && (
					<Chip
						label="Line by line"
						selected={wantsLines}
						onPress={() => setWantsLines(!wantsLines)}
					/>
				)}
			</View>
			{sheet.ok && <ChartNotices sheet={sheet.value} choices={choices} onChoose={onChoose} />}
		</View>
	);

	return (
		<FlatList<PreviewRow>
			testID="chart-preview"
			data={rows}
			renderItem={({ item }) => {
				if ('line' in item) return <PreviewLine line={item.line} />;
				if ('bars' in item)
					return sheet.ok ? (
						<PreviewBars {...item} sheet={sheet.value} onHear={onHear} />
					) : null;
				return (
					<PreviewHeading
						section={item.heading}
						choices={item.hasChoice ? choices : null}
						onChoose={onChoose}
					/>
				);
			}}
			ListHeaderComponent={header}
			initialNumToRender={7}
			maxToRenderPerBatch={4}
			windowSize={3}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			style={styles.list}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1 },
	content: { paddingHorizontal: GUTTER, paddingBottom: 8 },
	header: { paddingTop: 8, paddingBottom: 6, gap: 4 },
	row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
