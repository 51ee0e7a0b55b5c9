import { METERS } from '../theory/meter';
import { spokenPitch } from '../theory/naming/pitch-name';
import { FIT_WORDS, noteFits } from '../theory/note-fit';
import type { Beats } from '../units';
import { counted } from '../wording';
import { chordAt } from './blocks';
import { pitchNameIn } from './note-rows';
import { barAt, barBeats, keyOf, type MelodyNote, type Song } from './song';

/** 6/8 is counted in eighths, as its chord lengths are. */
function countOf(song: Song, beats: Beats): [count: number, unit: string] {
	const inEighths = METERS[song.timeSig].pulseBeats !== 1;
	return inEighths ? [beats * 2, 'eighth'] : [beats, 'beat'];
}

const rounded = (count: number): number => Number(count.toFixed(2));

/** "bar 6, beat 2.5". */
export function notePlace(song: Song, { startBeat }: MelodyNote): string {
	const [count, unit] = countOf(song, startBeat % barBeats(song));
	return `bar ${barAt(song, startBeat) + 1}, ${unit} ${rounded(count + 1)}`;
}

/** For a screen reader: "G sharp 4, bar 2, beat 1, lasts 2 beats, in the chord". */
export function spokenMelodyNote(song: Song, note: MelodyNote): string {
	const [length, unit] = countOf(song, note.lengthBeats);
	const { fit } = noteFits(chordAt(song, note.startBeat), keyOf(song))[note.pitch % 12];
	return [
		spokenPitch(pitchNameIn(song, note, note.pitch)),
		notePlace(song, note),
		`lasts ${counted(rounded(length), unit)}`,
		FIT_WORDS[fit],
	].join(', ');
}
