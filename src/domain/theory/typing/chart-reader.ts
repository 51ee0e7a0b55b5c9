import { memoise } from '../../memoise';
import { failure, success, type Failure, type Result } from '../../result';
import type { Beats } from '../../units';
import { counted } from '../../wording';
import type { ChartEntry, Chord } from '../chord';
import { keyId, type Key } from '../key';
import type { TimeSig } from '../meter';
import { joinBars, timeBars, type ChartBar } from './bar-timing';
import { findDoubtfulWord } from './chart-doubts';
import { splitChart } from './chart-lines';
import { countBars, unfold, type WrittenBar } from './chart-repeats';
import { isChordWord, isLetterWord, isNumberWord, isNumeralWord } from './chart-words';
import { readChord } from './chord-reader';
import { dialectOf, type HabitChoices, type OpenHabit } from './habits';
import { closestValue, isNearMiss, type Attempt, type Reading } from './reading';
import { quoted, splitLines } from './typed-text';

const MAX_NAMED_MISSES = 2;

interface ChartSetting {
	/** The key that numbers and numerals on a line count from. */
	readonly keyOn: (line: number) => Key;
	readonly timeSig: TimeSig;
	readonly firstBarBeats?: Beats;
	readonly habits?: HabitChoices;
	readonly isPortuguese?: boolean;
}

interface ReadBars {
	readonly bars: readonly ChartBar[];
	readonly openHabits: readonly OpenHabit[];
	/** Names the chords outside the catalogue, for which `bars` holds the nearest. */
	readonly nearMiss: string | null;
}

export function tooManyBars(bars: number, maxBars: number): Failure {
	return failure(`That is ${bars} bars. There is room for ${counted(maxBars, 'bar')}.`);
}

/** Turns the words of written bars into chords with lengths. */
export function readBars(written: readonly WrittenBar[], setting: ChartSetting): Attempt<ReadBars> {
	const placed = written.flatMap(({ words, line }) =>
		words.filter(isChordWord).map((word) => ({ word, line })),
	);
	const words = placed.map(({ word }) => word);
	const dialect = dialectOf(words, setting.habits, setting.isPortuguese);
	const amongNumbers = words.some(isNumberWord);
	const amongNumerals = words.some(isNumeralWord) && !words.some(isLetterWord);
	const readerIn = memoise(
		(key: Key) =>
			memoise((word: string): Reading<Chord> => {
				const symbol = dialect.translate(word);
				const chord = readChord(
					symbol,
					key,
					amongNumbers || (amongNumerals && word.startsWith('b')),
				);
				return chord.ok
					? chord
					: {
							...chord,
							message: quoted(word) + chord.message.slice(quoted(symbol).length),
						};
			}),
		keyId,
	);
	const read = (word: string, line: number): Reading<Chord> =>
		readerIn(setting.keyOn(line))(word);

	const misses = new Set<string>();
	for (const { word, line } of placed) {
		const chord = read(word, line);
		if (isNearMiss(chord)) misses.add(chord.message);
		else if (!chord.ok) return { ...chord, written: word, line };
	}
	const doubt = findDoubtfulWord(words, dialect);
	if (doubt) return { ...doubt, line: placed.find(({ word }) => word === doubt.written)?.line };

	const chordOf = (word: string, line: number): Chord | null => closestValue(read(word, line));
	const bars = timeBars(written, chordOf, setting.timeSig, setting.firstBarBeats);
	if (!bars.ok) return bars;
	const messages = [...misses];
	const unnamed = messages.splice(MAX_NAMED_MISSES).length;
	if (unnamed > 0) messages.push(`The same goes for ${counted(unnamed, 'other chord')}.`);
	return success({
		bars: bars.value,
		openHabits: dialect.openHabits,
		nearMiss: messages.join(' ') || null,
	});
}

/** Reads text that holds nothing but chords: "C G Am F" is a bar each, and "Dm7 G7 | C" shares the first. */
export function readChart(
	text: string,
	key: Key,
	timeSig: TimeSig,
	maxBars: number,
): Result<ChartEntry[]> {
	const lines = splitLines(text).map((chords, index) => ({ number: index + 1, chords }));
	const written = splitChart(lines, { timeSig, chordsPerBar: 1 });
	if (!written.ok) return written;
	if (countBars(written.value) > maxBars) return tooManyBars(countBars(written.value), maxBars);
	const read = readBars(unfold(written.value), { keyOn: () => key, timeSig });
	if (!read.ok) return read;
	return read.value.nearMiss ? failure(read.value.nearMiss) : success(joinBars(read.value.bars));
}
