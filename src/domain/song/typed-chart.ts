import type { ChartEntry } from '../theory/chord';
import { readChart } from '../theory/typing/chart-reader';
import type { Reading } from '../theory/typing/reading';
import type { Beats } from '../units';
import { barAt, barBeats, keyOf, MAX_BARS, type Song } from './song';

interface PlacedEntry extends ChartEntry {
	/** Counted from 0. */
	readonly bar: number;
}

/** Reads a chart to be written from a beat on, keeping its bar lines on the song's. */
export function readChartAt(song: Song, startBeat: Beats, text: string): Reading<ChartEntry[]> {
	const bar = barAt(song, startBeat);
	const restOfBar = (bar + 1) * barBeats(song) - startBeat;
	return readChart(text, keyOf(song), song.timeSig, MAX_BARS - bar, restOfBar);
}

/** Says which bar each entry of a chart would land in. */
export function placeChart(
	song: Song,
	startBeat: Beats,
	chart: readonly ChartEntry[],
): PlacedEntry[] {
	let beat = startBeat;
	return chart.map((entry) => {
		const bar = barAt(song, beat);
		beat += entry.beats;
		return { ...entry, bar };
	});
}
