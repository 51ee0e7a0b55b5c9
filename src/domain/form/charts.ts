import { range } from '../numbers';
import { blocksIn } from '../song/blocks';
import { temporaryId } from '../song/create-song';
import { spanOfBars, type BarRange, type Song } from '../song/song';
import { within } from '../song/spans';
import { chartBeats, type ChartEntry, type Chord } from '../theory/chord';
import type { Beats } from '../units';

export function chartIn(song: Song, bars: BarRange): ChartEntry[] {
	const span = spanOfBars(song, bars);
	return within(blocksIn(song, span), span, temporaryId).map(({ chord, lengthBeats }) => ({
		chord,
		beats: lengthBeats,
	}));
}

/** The chords that sound in each bar of a chart. */
export function chordsByBar(chart: readonly ChartEntry[], beatsInBar: Beats): Chord[][] {
	const bars = range(0, chartBeats(chart) / beatsInBar).map((): Chord[] => []);
	let beat = 0;
	for (const { chord, beats } of chart) {
		const touched = bars.slice(
			Math.floor(beat / beatsInBar),
			Math.ceil((beat + beats) / beatsInBar),
		);
		if (chord) for (const bar of touched) bar.push(chord);
		beat += beats;
	}
	return bars;
}
