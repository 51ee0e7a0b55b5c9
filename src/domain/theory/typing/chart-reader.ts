import { memoise } from '../../memoise';
import { range } from '../../numbers';
import { failure, success, type Failure } from '../../result';
import type { Beats } from '../../units';
import { counted } from '../../wording';
import type { ChartEntry, Chord } from '../chord';
import type { Key } from '../key';
import { METERS, type TimeSig } from '../meter';
import { HOLD, splitChart } from './chart-bars';
import { chartLines } from './chart-lines';
import { isLetterWord, isNumberWord, isNumeralWord, isRestWord } from './chart-words';
import { readChord } from './chord-reader';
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
	const tooLong = failure(`That text is too long. ${room}`);
	if (text.length > MAX_CHART_LENGTH) return tooLong;
	const lines = chartLines(text);
	if (lines.join('').length > MAX_CHART_LENGTH) return tooLong;

	const split = splitChart(lines);
	if (!split.ok) return split;
	const { bars, loosePair } = split.value;
	if (bars.length === 0) return failure('Type some chords, such as C G Am F.');
	if (bars.length > maxBars) return failure(`That is ${bars.length} bars. ${room}`);

	const words = bars.flat().filter((word) => word !== HOLD && !isRestWord(word));
	const amongNumbers = words.some(isNumberWord);
	const amongNumerals = words.some(isNumeralWord) && !words.some(isLetterWord);
	const read = memoise((word: string) =>
		readChord(word, key, amongNumbers || (amongNumerals && word.startsWith('b'))),
	);
	const misses = words.map(read).filter((reading) => !reading.ok);
	const refusal = misses.find((miss) => !isNearMiss<Chord>(miss)) ?? findAmbiguity(words);
	if (refusal) return failure(refusal.message);
	if (loosePair) {
		return failure(
			`${quoted(loosePair)} could be one bar or two. Put | between bars, or only spaces for a bar each.`,
		);
	}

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
	if (/^[234]\/4$/.test(words[0]) && words.length > 1) {
		return failure(`${quoted(words[0])} looks like a time signature. Type only the chords.`);
	}
	const number = words.find(isNumberWord);
	if (number && words.some(isLetterWord)) {
		return failure(
			`${quoted(number)} is a number among chord names. Join it to its chord, as in C7, or use only numbers.`,
		);
	}
	const capitalM = findDoubtfulM(words);
	if (capitalM) {
		return failure(`${quoted(capitalM)} could be major or minor. Write maj or a small m.`);
	}
	return undefined;
}

/** A capital M is major, unless the rest of the chart suggests that Caps Lock was on. */
function findDoubtfulM(words: readonly string[]): string | undefined {
	const find = (shape: RegExp): string | undefined => words.find((word) => shape.test(word));
	if (find(/MAJ|MIN|DIM|AUG|SUS|ADD|.B\d|^[A-G]B/)) return find(/^[A-G][B#]?M(\d|ADD|\/|$)/);
	// Nobody who writes C for one major chord writes FM for another.
	return find(/^[A-G]#?$/) && !find(/[a-z]/) ? find(/^[A-G]#?M(\/|$)/) : undefined;
}

/** Whole pulses where there are enough, else eighths. The earlier chords take what is left over. */
function shareBeats(beats: Beats, count: number, pulseBeats: Beats): Beats[] {
	const unit = beats % pulseBeats === 0 && count <= beats / pulseBeats ? pulseBeats : EIGHTH;
	const units = beats / unit;
	return range(0, count).map(
		(place) => (Math.floor(units / count) + (place < units % count ? 1 : 0)) * unit,
	);
}
