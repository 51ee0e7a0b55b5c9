import { keyName } from '../theory/key';
import { chordSymbol } from '../theory/naming/spelling';
import { counted } from '../wording';
import { keyOf, spanOfBars, type BarRange, type ChordEvent, type Song } from './song';
import { chordsIn } from './spans';

const CHORDS_AT_EACH_END = 3;

/** "C major · 4/4 · 8 bars" */
export function describeSong(song: Song): string {
	const unbrokenLength = counted(song.bars, 'bar').replace(' ', '\u00a0');
	return [keyName(keyOf(song)), song.timeSig, unbrokenLength].join(' · ');
}

/** The chords of some bars, or the first and last few: "C · G · Am … F · G · C". */
export function outlineChords(song: Song, bars: BarRange): string {
	const chords = chordsIn(song, spanOfBars(song, bars));
	const list = (some: readonly ChordEvent[]): string =>
		some.map((chord) => chordSymbol(chord, keyOf(song))).join(' · ');
	if (chords.length <= 2 * CHORDS_AT_EACH_END) return list(chords) || 'No chords';
	return `${list(chords.slice(0, CHORDS_AT_EACH_END))} … ${list(chords.slice(-CHORDS_AT_EACH_END))}`;
}
