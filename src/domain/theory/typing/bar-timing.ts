import { range } from '../../numbers';
import { success } from '../../result';
import type { Beats } from '../../units';
import { counted } from '../../wording';
import type { ChartEntry, Chord } from '../chord';
import { METERS, type TimeSig } from '../meter';
import type { WrittenBar } from './chart-repeats';
import { HOLD, isRestWord, SAME_BAR } from './chart-words';
import { fault, type Attempt } from './reading';

const EIGHTH: Beats = 0.5;

export interface BarEntry extends ChartEntry {
	/** It rings on from the bar before. */
	readonly isHeld?: boolean;
}

export type ChartBar = readonly BarEntry[];

/** Gives each word its share of its bar. The first bar may have only `firstBarBeats` left. */
export function timeBars(
	written: readonly WrittenBar[],
	chordOf: (word: string, line: number) => Chord | null,
	timeSig: TimeSig,
	firstBarBeats: Beats = METERS[timeSig].barBeats,
): Attempt<ChartBar[]> {
	const { barBeats, pulseBeats } = METERS[timeSig];
	const bars: BarEntry[][] = [];
	let source: WrittenBar | undefined;
	for (const bar of written) {
		const refuse = (text: string, complaint: string): Attempt<never> => ({
			...fault(text, complaint),
			line: bar.line,
		});
		if (bar.words.join('') !== SAME_BAR) source = bar;
		if (!source || source.words.includes(SAME_BAR)) {
			return refuse(SAME_BAR, 'needs a bar of its own, after the bar to repeat.');
		}
		const { words, line } = source;
		const beats = bars.length === 0 ? firstBarBeats : barBeats;
		if (words.length > beats / EIGHTH) {
			const room = counted(beats / EIGHTH, 'chord');
			return refuse(words.join(' '), `is too much for one bar. There is room for ${room}.`);
		}

		const entries: BarEntry[] = [];
		for (const [place, share] of shareBeats(beats, words.length, pulseBeats).entries()) {
			const word = words[place];
			const held = word === HOLD ? entries.pop() : undefined;
			const ringing = bars.at(-1)?.at(-1);
			if (held) entries.push({ ...held, beats: held.beats + share });
			else if (word !== HOLD)
				entries.push({
					chord: isRestWord(word) ? null : chordOf(word, line),
					beats: share,
				});
			else if (ringing) entries.push({ chord: ringing.chord, beats: share, isHeld: true });
			else
				return refuse(HOLD, 'holds the chord before it, as in C / / G, and there is none.');
		}
		bars.push(entries);
	}
	return success(bars);
}

/** Bars as one run of chords, in which a chord held over a bar line is one entry. */
export function joinBars(bars: readonly ChartBar[]): ChartEntry[] {
	const chart: ChartEntry[] = [];
	for (const { chord, beats, isHeld } of bars.flat()) {
		const before = isHeld ? chart.pop() : undefined;
		chart.push({ chord, beats: beats + (before?.beats ?? 0) });
	}
	return chart;
}

/** Whole pulses where there are enough, else eighths. The earlier chords take what is left over. */
function shareBeats(beats: Beats, count: number, pulseBeats: Beats): Beats[] {
	const unit = beats % pulseBeats === 0 && count <= beats / pulseBeats ? pulseBeats : EIGHTH;
	const units = beats / unit;
	return range(0, count).map(
		(place) => (Math.floor(units / count) + (place < units % count ? 1 : 0)) * unit,
	);
}
