import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChartPreview } from '@/components/chart-preview/chart-preview';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { describeBars } from '@domain/song/bar-range';
import { sheetBars } from '@domain/song/sheet/describe-sheet';
import { onlyChord, readSheetAt } from '@domain/song/sheet/paste-sheet';
import type { SheetChoices } from '@domain/song/sheet/sheet-choices';
import { barAt, type Song } from '@domain/song/song';
import type { Key } from '@domain/theory/key';
import type { Beats } from '@domain/units';
import { FoundChords, groupsByWord, groupsLike } from './found-chords';

export interface TypedResultProps {
	readonly song: Song;
	readonly startBeat: Beats;
	readonly songKey: Key;
	readonly text: string;
	readonly onChangeText: (text: string) => void;
	readonly onWritten: () => void;
}

const LONGEST_SEARCH = 40;

/** What typed text comes to: one chord, the chords that a word finds, or bars to fill. */
export function TypedResult({
	song,
	startBeat,
	songKey,
	text,
	onChangeText,
	onWritten,
}: TypedResultProps): ReactNode {
	const { chordPicker } = useServices();
	const [choices, setChoices] = useState<SheetChoices>({});
	const reading = readSheetAt(song, startBeat, text, choices);
	const sheet = reading.sheet.ok ? reading.sheet.value : null;
	const typed = sheet && onlyChord(sheet);
	const nearMiss = sheet?.nearMiss;
	const isSearch = !sheet && text.length <= LONGEST_SEARCH;
	const groups = typed
		? groupsLike(typed, songKey, Boolean(nearMiss))
		: groupsByWord(isSearch ? text : '', songKey);

	if (groups.length > 0) {
		return (
			<>
				{nearMiss ? <Banner message={nearMiss} style={styles.nearMiss} /> : null}
				<FoundChords
					groups={groups}
					typed={typed}
					songKey={songKey}
					onWritten={onWritten}
				/>
			</>
		);
	}
	const fromBar = barAt(song, startBeat);
	const bars = sheet ? sheetBars(sheet) : 0;
	return (
		<>
			<ChartPreview
				text={text}
				reading={reading}
				choices={choices}
				onChoose={setChoices}
				onChangeText={onChangeText}
				onHear={chordPicker.hear}
			/>
			{sheet && (
				<Footer>
					<Button
						grow
						label={`Confirm ${describeBars({ fromBar, toBar: fromBar + bars })}`}
						onPress={() => chordPicker.fill(sheet) && onWritten()}
					/>
				</Footer>
			)}
		</>
	);
}

const styles = StyleSheet.create({ nearMiss: { marginHorizontal: GUTTER, marginTop: 4 } });
