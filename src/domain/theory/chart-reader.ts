import { memoise } from '../memoise';
import { range } from '../numbers';
import { counted } from '../plural';
import { failure, success, type Failure } from '../result';
import type { Beats } from '../units';
import { HOLD, splitChart } from './chart-bars';
import { isNumberWord, isRestWord } from './chart-words';
import type { ChartEntry, Chord } from './chord';
import { readChord } from './chord-reader';
import type { Key } from './key';
import { METERS, type TimeSig } from './meter';
import { closestValue, isNearMiss, type Reading } from './reading';
import { quoted } from './typed-text';

const EIGHTH: Beats = 0.5;
const MAX_NAMED_MISSES = 2;
/** More than the longest song needs with a long symbol on every eighth note. */
export const MAX_CHART_LENGTH = 32_000;

/**
 * Reads typed chords into bars: "C G Am F" is a bar each, and "Dm7 G7 | C" shares the first.
 * Where the chart starts inside a bar, its first bar takes the `firstBarBeats` that are left.
 */
export function readChart(
	text: string,
	key: Key,
	timeSig: TimeSig,
	maxBars: number,
	firstBarBeats: Beats = METERS[timeSig].barBeats,
): Reading<ChartEntry[]> {
	const room = `There is room for ${counted(maxBars, 'bar')}.`;
	if (text.length > MAX_CHART_LENGTH) return failure(`That text is too long. ${room}`);

	const split = splitChart(text);
	if (!split.ok) return split;
	const bars = split.value;
	if (bars.length === 0) return failure('Type some chords, such as C G Am F.');
	if (bars.length > maxBars) return failure(`That is ${bars.length} bars. ${room}`);

	const words = bars.flat().filter((word) => word !== HOLD && !isRestWord(word));
	const amongNumbers = words.some(isNumberWord);
	const read = memoise((word: string) => readChord(word, key, amongNumbers));
	const misses = words.map(read).filter((reading) => !reading.ok);
	const refusal = misses.find((miss) => !isNearMiss<Chord>(miss)) ?? findAmbiguity(words);
	if (refusal) return failure(refusal.message);

	const { barBeats, pulseBeats } = METERS[timeSig];
	const chart: ChartEntry[] = [];
	for (const [index, bar] of bars.entries()) {
		const beats = index === 0 ? firstBarBeats : barBeats;
		if (bar.length > beats / EIGHTH) {
			return failure(
				`${quoted(bar.join(' '))} is too much for one bar. There is room for ${counted(beats / EIGHTH, 'chord')}.`,
			);
		}
		shareBeats(beats, bar.length, pulseBeats).forEach((share, place) => {
			const word = bar[place];
			const held = word === HOLD ? chart.pop() : undefined;
			if (held) chart.push({ ...held, beats: held.beats + share });
			else
				chart.push({
					chord: isRestWord(word) ? null : closestValue(read(word)),
					beats: share,
				});
		});
	}

	if (misses.length === 0) return success(chart);
	const messages = [...new Set(misses.map((miss) => miss.message))];
	const unnamed = messages.splice(MAX_NAMED_MISSES).length;
	if (unnamed > 0) messages.push(`The same goes for ${counted(unnamed, 'other chord')}.`);
	return { ...failure(messages.join(' ')), nearest: chart };
}

/** Words that each read as a chord, but probably not as the one that was meant. */
function findAmbiguity(words: readonly string[]): Failure | undefined {
	const number = words.find(isNumberWord);
	if (number && words.some((word) => /^(?!b[\div])[a-g]/i.test(word))) {
		return failure(
			`${quoted(number)} is a number among chord names. Join it to its chord, as in C7, or use only numbers.`,
		);
	}
	const capitalM = words.find((word) => /^[A-G][B#]?M(\d|ADD)/.test(word));
	const isCapsLock = words.some((word) => /MAJ|MIN|DIM|AUG|SUS|ADD|.B\d/.test(word));
	if (capitalM && isCapsLock) {
		return failure(`${quoted(capitalM)} could be major or minor. Write maj or a small m.`);
	}
	return undefined;
}

/** Whole pulses where there are enough, else eighths. The earlier chords take what is left over. */
function shareBeats(beats: Beats, count: number, pulseBeats: Beats): Beats[] {
	const unit = beats % pulseBeats === 0 && count <= beats / pulseBeats ? pulseBeats : EIGHTH;
	const units = beats / unit;
	return range(0, count).map(
		(place) => (Math.floor(units / count) + (place < units % count ? 1 : 0)) * unit,
	);
}
