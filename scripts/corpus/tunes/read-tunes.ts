// Cuts melodies with chords into passages of eight bars, counted from the first phrase.
import { askedChord, askedKey } from '@/dev/probe-format';
import { firstPhraseBar, slotBeats, type Tune } from '@domain/harmony/tune/tune-clues';
import { memoise } from '@domain/memoise';
import { range } from '@domain/numbers';
import type { Chord } from '@domain/theory/chord';
import { METERS, type TimeSig } from '@domain/theory/meter';
import { readJsonLines } from '../json-lines';

/** A line of the tunes file. Notes and chords are `[start, length, pitch or symbol]`. */
export interface LeadSheet {
	readonly song: string;
	readonly key: string;
	readonly timeSig: TimeSig;
	readonly melody: readonly [number, number, number][];
	readonly chords: readonly [number, number, string][];
}

export interface TuneLesson extends Tune {
	/** The chord that sounds at the start of each slot. */
	readonly answers: readonly Chord[];
	/** How many of its bars no note starts in. */
	readonly silentBars: number;
}

const BARS = 8;

export const chordNamed = memoise((symbol: string) => askedChord(symbol, askedKey('C')));

function lessonsOf({ song, key: keyName, timeSig, melody, chords }: LeadSheet): TuneLesson[] {
	const [key, { barBeats }] = [askedKey(keyName), METERS[timeSig]];
	const isFolk = !song.startsWith('pop909');
	const [first, beats] = [firstPhraseBar(melody[0][0], timeSig) * barBeats, BARS * barBeats];
	const count = Math.ceil((melody[melody.length - 1][0] - first) / beats);

	return range(0, count).flatMap((index) => {
		const from = first + index * beats;
		const notes = melody
			.filter(([start]) => start >= from && start < from + beats)
			.map(([start, lengthBeats, pitch]) => ({
				startBeat: start - from,
				lengthBeats,
				pitch,
			}));
		const slots = range(0, beats / slotBeats(timeSig)).map(
			(at) => from + at * slotBeats(timeSig),
		);
		const answers = slots.flatMap((beat) => {
			const chord = chords.find(([start, length]) => start <= beat && beat < start + length);
			return chord ? chordNamed(chord[2]) : [];
		});
		const barsSung = new Set(notes.map(({ startBeat }) => Math.floor(startBeat / barBeats)));
		const silentBars = BARS - barsSung.size;
		const isWhole = answers.length === slots.length && silentBars < BARS / 2;
		const firstBar = firstPhraseBar(notes[0]?.startBeat ?? 0, timeSig);
		return isWhole
			? { isFolk, key, timeSig, bars: BARS, firstBar, notes, answers, silentBars }
			: [];
	});
}

/** The passages of each song. */
export function readTuneLessons(file: string): TuneLesson[][] {
	return readJsonLines<LeadSheet>(file).map(lessonsOf);
}
