import {
	progressionChart,
	progressionKey,
	type Progression,
} from '../song/progressions/progression';
import { keyOf, MIN_CHORD_BEATS, type Song } from '../song/song';
import type { ChartEntry } from '../theory/chord';
import { isMinorKey, keyName } from '../theory/key';
import { METERS, type TimeSig } from '../theory/meter';
import { TONE } from '../theory/quality';
import type { Beats, PitchClass } from '../units';
import type { SectionChoice } from './section-choices';

/** A minor progression joins a major song in its relative minor, which has the same notes. */
function rootIn(song: Song, progression: Progression): PitchClass {
	const isMinor = isMinorKey(progressionKey(progression));
	if (isMinor === isMinorKey(keyOf(song))) return song.keyRoot;
	return (song.keyRoot + (isMinor ? TONE.sixth : TONE.minorThird)) % 12;
}

/** Bar for bar. Chords change on the pulses if there are enough of them, or else on eighths. */
function inMetre(chart: readonly ChartEntry[], from: TimeSig, to: TimeSig): readonly ChartEntry[] {
	if (from === to) return chart;
	const scale = METERS[to].barBeats / METERS[from].barBeats;
	const snappedTo = (unit: Beats): ChartEntry[] => {
		const snap = (beat: Beats): Beats => Math.round((beat * scale) / unit) * unit;
		let endBeat = 0;
		return chart.map(({ chord, beats }) => {
			endBeat += beats;
			return { chord, beats: snap(endBeat) - snap(endBeat - beats) };
		});
	};
	const onPulses = snappedTo(METERS[to].pulseBeats);
	return onPulses.every(({ beats }) => beats > 0) ? onPulses : snappedTo(MIN_CHORD_BEATS);
}

/** A famous progression in the song's key and metre. */
export function famousChoice(song: Song, name: string, progression: Progression): SectionChoice {
	const root = rootIn(song, progression);
	return {
		name,
		chart: inMetre(progressionChart(progression, root), progression.timeSig, song.timeSig),
		famous: progression,
		title: progression.name,
		detail: `In ${keyName(progressionKey(progression, root))}`,
	};
}
