import { keyName, type Key } from '../theory/key';
import { chordSymbol } from '../theory/naming/spelling';
import type { Beats, Bpm } from '../units';
import { sectionAt, sectionLabel } from './sections/sections';
import { barAt, keyOf, spanOfBars, type BarRange, type ChordEvent, type Song } from './song';
import { chordsIn } from './spans';
import { songSeconds } from './tempo';

const CHORDS_AT_EACH_END = 3;

function clockTime(seconds: number): string {
	return `${Math.floor(seconds / 60)}:${`${seconds % 60}`.padStart(2, '0')}`;
}

/** How long the song plays, as "1:40". */
export function describeDuration(song: Pick<Song, 'bars' | 'timeSig' | 'tempo'>): string {
	return clockTime(Math.round(songSeconds(song)));
}

/** "Chorus · 0:35 of 1:40" */
export function describeMoment(song: Song, beat: Beats): string {
	const time = `${clockTime(Math.floor((beat * 60) / song.tempo))} of ${describeDuration(song)}`;
	const section = sectionAt(song, barAt(song, beat));
	return section ? `${sectionLabel(song, section)} · ${time}` : time;
}

/** "C major · 4/4 · 1:40" */
export function describeSong(song: Song): string {
	return [keyName(keyOf(song)), song.timeSig, describeDuration(song)].join(' · ');
}

/** "C major · 100 BPM" */
export function describeKeyAndTempo(key: Key, tempo: Bpm): string {
	return `${keyName(key)} · ${tempo}\u00a0BPM`;
}

/** "Chorus 2 · bar 16", or "Bar 3" in a song with no sections. */
export function describePosition(song: Song, bar: number): string {
	const section = sectionAt(song, bar);
	return section ? `${sectionLabel(song, section)} · bar ${bar + 1}` : `Bar ${bar + 1}`;
}

/** The chords of some bars, or the first and last few: "C · G · Am … F · G · C". */
export function outlineChords(song: Song, bars: BarRange): string {
	const chords = chordsIn(song, spanOfBars(song, bars));
	const list = (some: readonly ChordEvent[]): string =>
		some.map((chord) => chordSymbol(chord, keyOf(song))).join(' · ');
	if (chords.length <= 2 * CHORDS_AT_EACH_END) return list(chords) || 'No chords';
	return `${list(chords.slice(0, CHORDS_AT_EACH_END))} … ${list(chords.slice(-CHORDS_AT_EACH_END))}`;
}
