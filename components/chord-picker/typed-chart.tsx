import { useMemo, type ReactNode } from 'react';
import { useServices } from '@/hooks/use-services';
import { describeBars } from '@domain/song/bar-range';
import { describeLength } from '@domain/song/chord-lengths';
import { chartOf, type Sheet } from '@domain/song/sheet/read-sheet';
import { barAt, barBeats, type Song } from '@domain/song/song';
import type { ChartEntry } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import type { Beats } from '@domain/units';
import { ChordList } from './chord-list';
import { WriteButton } from './write-button';

interface TypedChartProps {
	readonly sheet: Sheet;
	readonly song: Song;
	readonly startBeat: Beats;
	readonly songKey: Key;
	/** Some typed chords are outside the catalogue, and the chart holds the nearest to them. */
	readonly isNearest: boolean;
	readonly onWritten: () => void;
}

function placeChart(song: Song, startBeat: Beats, sheet: Sheet): (ChartEntry & { bar: number })[] {
	let beat = startBeat;
	return chartOf(sheet).map((entry) => {
		const bar = barAt(song, beat);
		beat += entry.beats;
		return { ...entry, bar };
	});
}

/** Shows where each chord of a typed line will land, before any is written. */
export function TypedChart({
	sheet,
	song,
	startBeat,
	songKey,
	isNearest,
	onWritten,
}: TypedChartProps): ReactNode {
	const { chordPicker } = useServices();
	const placed = useMemo(() => placeChart(song, startBeat, sheet), [song, startBeat, sheet]);
	const sections = useMemo(() => {
		const sharesBars = placed.some(({ beats }) => beats < barBeats(song));
		const tiles = placed.map(({ chord, bar, beats }) => ({
			chord,
			caption: `bar ${bar + 1}${sharesBars ? `\n${describeLength(beats, song.timeSig)}` : ''}`,
		}));
		return [
			{
				title: isNearest ? 'Preview, with the nearest chords' : 'Preview',
				columns: 4,
				tiles,
			},
		];
	}, [placed, song, isNearest]);

	const bars = { fromBar: placed[0].bar, toBar: placed[placed.length - 1].bar + 1 };
	return (
		<>
			<ChordList
				sections={sections}
				songKey={songKey}
				chosen={[]}
				onPress={chordPicker.hear}
			/>
			<WriteButton
				label={`Confirm ${describeBars(bars)}`}
				write={() => chordPicker.fill(sheet)}
				onWritten={onWritten}
			/>
		</>
	);
}
