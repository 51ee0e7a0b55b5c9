import bundled from '../../../../assets/data/tune-weights.json';
import { memoise } from '../../memoise';
import { modulo } from '../../numbers';
import { barCount } from '../../song/bar-range';
import { defaultBars } from '../../song/range-choices';
import { betterKey } from '../../song/real-key';
import { keyOf, PHRASE_BARS, spanOfBars, type BarRange, type Song } from '../../song/song';
import { notesIn } from '../../song/spans';
import { inScale, type Key } from '../../theory/key';
import type { TimeSig } from '../../theory/meter';
import { genresAt } from '../style';
import { triadChances } from './triad-chances';
import { firstPhraseBar, type Tune } from './tune-clues';

/** These genres take their chords from folk tunes and old standards, and the others from pop. */
const FOLK_GENRES = ['folk', 'country', 'gospel', 'blues', 'swing', 'bossa-nova', 'latin'];

/** Weights are stored as text, in whole steps of this size. `npm run build:tunes` writes them. */
export const WEIGHT_STEP = 0.01;

const unpacked = memoise((text: string) =>
	new Float64Array(JSON.parse(text)).map((steps) => steps * WEIGHT_STEP),
);

/** The key that the melody alone lies in, if that is clearly not the song's. */
export function tuneKey(song: Song): Key | null {
	const leavesKey = song.notes.some(({ pitch }) => !inScale(pitch, keyOf(song)));
	const isInDoubt = !song.keyHintDismissed && (leavesKey || song.chords.length === 0);
	return isInDoubt ? betterKey({ ...song, chords: [] }) : null;
}

/** The pop songs learnt from are all in 4/4 and sing mostly between the beats, so they teach no other tune. */
export function movesLikeFolk(notes: Tune['notes'], timeSig: TimeSig): boolean {
	const onBeats = notes.filter(
		({ startBeat }) => Math.abs(startBeat - Math.round(startBeat)) < 0.13,
	);
	return timeSig !== '4/4' || onBeats.length > (2 / 3) * notes.length;
}

/** Phrases count from where the section's melody starts, also in bars that lie further on. */
function firstBarIn(song: Song, { fromBar }: BarRange): number {
	const section = spanOfBars(song, defaultBars(song, fromBar));
	const opening = Math.max(section.startBeat, notesIn(song, section)[0]?.startBeat ?? 0);
	const bar = firstPhraseBar(opening, song.timeSig) - fromBar;
	return bar < 0 ? modulo(bar, PHRASE_BARS) : bar;
}

export function tuneIn(song: Song, bars: BarRange): Tune {
	const span = spanOfBars(song, bars);
	const genres = genresAt(song, span.startBeat);
	const notes = notesIn(song, span).map(({ startBeat, lengthBeats, pitch }) => ({
		startBeat: startBeat - span.startBeat,
		lengthBeats,
		pitch,
	}));
	const hasFolkBand =
		genres.filter((genre) => FOLK_GENRES.includes(genre)).length > genres.length / 2;
	const isFolk = hasFolkBand || movesLikeFolk(notes, song.timeSig);
	return {
		key: keyOf(song),
		isFolk,
		timeSig: song.timeSig,
		bars: barCount(bars),
		firstBar: firstBarIn(song, bars),
		notes,
	};
}

export function bundledChances(tune: Tune): Float64Array[] {
	return triadChances(tune, unpacked(bundled.weights));
}
