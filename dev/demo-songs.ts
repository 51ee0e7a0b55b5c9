import { millisecondsInMinute } from 'date-fns/constants';
import { Note } from 'tonal';
import { genreBand } from '@domain/accompaniment/patterns/pattern-library';
import { createSong, type SongDraft } from '@domain/song/create-song';
import { barBeats, keyOf, type Song } from '@domain/song/song';
import type { Beats, Timestamp } from '@domain/units';
import { askedChart } from './probe-format';
import { seededRandom } from './seeded-random';
import { withTake, type PlainNote } from './with-take';

const DAY_MINUTES = 24 * 60;
const VELOCITY = 96;

/** A bar's words share it equally. In a melody "-" holds the note before it, and "." rests. */
interface Demo extends Omit<SongDraft, 'band' | 'chart'> {
	readonly genre: string;
	readonly minutesAgo: number;
	readonly chords: string;
	readonly melody: string;
}

const DEMOS: readonly Demo[] = [
	{
		title: 'Night Bus',
		keyRoot: 0,
		scaleType: 'major',
		tempo: 96,
		timeSig: '4/4',
		genre: 'pop',
		minutesAgo: 2,
		chords: 'C | G | Am | F | Dm7 | G7 | F Fm | Cadd9',
		melody: `E4 - G4 - G4 - - . | B4 - - A4 G4 - - - | A4 - C5 - E5 - - D5 | C5 - A4 - - - . . |
			D4 - - - F4 - A4 - | B4 - - - D5 - B4 G4 | A4 - C5 - Ab4 - F4 - | G4 - E4 - - - - .`,
	},
	{
		title: 'Sunday Kitchen',
		keyRoot: 5,
		scaleType: 'major',
		tempo: 132,
		timeSig: '4/4',
		genre: 'bossa-nova',
		minutesAgo: 180,
		chords: 'Gm9 | C13 | Fmaj7 | D7b9 | Gm7 | Bbm6 | Am7 Gb7 | Fmaj9',
		melody: `A4 - - F4 - D4 F4 A4 | - - - G4 - E4 . . | E5 - - C5 - A4 C5 E5 | Eb5 - - D5 - C5 . . |
			Bb4 - - D5 - F5 - D5 | Db5 - - Bb4 - G4 . . | C5 - - A4 Bb4 - Gb4 - | G4 - - - - - . .`,
	},
	{
		title: 'Paper Lanterns',
		keyRoot: 9,
		scaleType: 'dorian',
		tempo: 84,
		timeSig: '6/8',
		genre: 'folk',
		minutesAgo: DAY_MINUTES + 60,
		chords: 'Fmaj7 | G | Am | D | C | G | Em7 | Am',
		melody: `A4 - C5 E5 - - | D5 - B4 G4 - - | A4 B4 C5 E5 - C5 | D5 - - F#4 - . |
			G4 - C5 E5 - G5 | D5 - - B4 - D5 | E5 - D5 B4 - G4 | A4 - - - - .`,
	},
	{
		title: 'Last Orders',
		keyRoot: 4,
		scaleType: 'mixolydian',
		tempo: 148,
		timeSig: '4/4',
		genre: 'rock',
		minutesAgo: 5 * DAY_MINUTES,
		chords: 'D | A | E | E | Bm | D | Asus4 A | E',
		melody: `F#4 F#4 A4 - A4 - B4 A4 | C#5 - B4 A4 - - E4 F#4 | G#4 - B4 - - - . . | . . E5 - D5 - B4 A4 |
			B4 - - D5 - - B4 A4 | F#4 - A4 - D5 - - - | D5 - - - C#5 - A4 - | B4 - - - - - . .`,
	},
	{
		title: 'Harbour Waltz',
		keyRoot: 2,
		scaleType: 'minor',
		tempo: 108,
		timeSig: '3/4',
		genre: 'ballad',
		minutesAgo: 12 * DAY_MINUTES,
		chords: 'Dm | Gm7 | C7 | Fmaj7 | Bbmaj7 | Em7b5 | A7 | Dm',
		melody: `D4 F4 A4 | Bb4 - D5 | C5 - - Bb4 G4 - | A4 - . | D5 F5 D5 | Bb4 - G4 |
			E4 - - G4 C#5 - | D5 - -`,
	},
	{
		title: 'Slow Elevator',
		keyRoot: 3,
		scaleType: 'major',
		tempo: 76,
		timeSig: '4/4',
		genre: 'rnb',
		minutesAgo: 26 * DAY_MINUTES,
		chords: 'Abmaj9 | G7b13 | Cm9 | Bbm7 Eb9',
		melody: `. C5 Eb5 G5 - - F5 Eb5 | F5 - Eb5 B4 - - . . | . G4 Bb4 D5 - - C5 Bb4 |
			Db5 - C5 Ab4 G4 - - .`,
	},
];

interface Word {
	readonly word: string;
	readonly startBeat: Beats;
	readonly beats: Beats;
}

function wordsOf(line: string, beatsInBar: Beats): Word[] {
	return line.split('|').flatMap((text, bar) => {
		const words = text.trim().split(/\s+/);
		const beats = beatsInBar / words.length;
		return words.map((word, index) => ({
			word,
			startBeat: bar * beatsInBar + index * beats,
			beats,
		}));
	});
}

function melodyOf(words: readonly Word[]): PlainNote[] {
	return words.flatMap(({ word, startBeat, beats }, index) => {
		const pitch = Note.midi(word);
		if (pitch === null) return [];
		let lengthBeats = beats;
		for (let held = index + 1; words[held]?.word === '-'; held++)
			lengthBeats += words[held].beats;
		return { startBeat, lengthBeats, pitch, velocity: VELOCITY };
	});
}

/** Six short songs with melodies, last edited between two minutes and a month before `now`. */
export function demoSongs(now: Timestamp = Date.now()): Song[] {
	const { newId } = seededRandom(-2);
	return DEMOS.map(({ genre, minutesAgo, chords, melody, ...draft }) => {
		const band = genreBand(genre, draft.timeSig);
		const chart = askedChart(chords, keyOf(draft), draft.timeSig);
		const editedAt = now - minutesAgo * millisecondsInMinute;
		const song = createSong({ ...draft, band, chart, loopOn: true }, newId, editedAt);
		return withTake(song, melodyOf(wordsOf(melody, barBeats(draft))), newId);
	});
}
