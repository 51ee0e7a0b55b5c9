import { chordAt } from '../../song/blocks';
import {
	barAt,
	DEFAULT_VOICING_OCTAVE,
	endOf,
	spanOfBars,
	type BarRange,
	type ChordEvent,
	type NewId,
	type Song,
} from '../../song/song';
import { chordsIn } from '../../song/spans';
import { sameChord } from '../../theory/chord';
import type { Beats } from '../../units';
import type { Piece } from './piece';
import { phrasesIn } from './repeats';

/** One way that a version can go. */
export interface Variant {
	/** What it does, in a few plain words. */
	readonly words: string;
	/** All the song's chords. Those that it leaves alone are the song's own values. */
	readonly chords: readonly ChordEvent[];
}

/** Whether the song has another chord there, or none. */
export function isChanged(song: Song, chord: ChordEvent): boolean {
	const old = chordAt(song, chord.startBeat);
	return !old || !sameChord(old, chord) || endOf(chord) > endOf(old);
}

/** Equal pieces are joined inside a bar, and across bar lines where the song held one chord. */
export function chordsOf(song: Song, pieces: readonly Piece[]): ChordEvent[] {
	const chords: ChordEvent[] = [];
	for (const piece of pieces) {
		const old = chordAt(song, piece.startBeat);
		const last = chords.at(-1);
		const isHeld = (beat: number): boolean =>
			(!!old && old.startBeat < beat) || barAt(song, beat) === barAt(song, beat - 0.25);
		const joins =
			last &&
			endOf(last) === piece.startBeat &&
			sameChord(last, piece.chord) &&
			isHeld(piece.startBeat);
		const startBeat = joins ? last.startBeat : piece.startBeat;
		const chord = {
			id: `new ${startBeat}`,
			songId: song.id,
			startBeat,
			lengthBeats: endOf(piece) - startBeat,
			root: piece.chord.root,
			quality: piece.chord.quality,
			bass: piece.chord.bass,
			voicingOctave: (joins ? last : old)?.voicingOctave ?? DEFAULT_VOICING_OCTAVE,
		};
		const isOld =
			old?.startBeat === startBeat && endOf(old) === endOf(chord) && sameChord(old, chord);
		chords[chords.length - (joins ? 1 : 0)] = isOld ? old : chord;
	}
	return chords;
}

export function withVariant(song: Song, { chords }: Variant, newId: NewId): Song {
	const own = new Set(song.chords);
	return {
		...song,
		chords: chords.map((chord) => (own.has(chord) ? chord : { ...chord, id: newId() })),
	};
}

export function countChanges(song: Song, { chords }: Variant): number {
	return chords.filter((chord) => isChanged(song, chord)).length;
}

/** Where to start listening: the beat on which the first phrase with a change begins. */
export function firstChangedPhrase(song: Song, bars: BarRange, variant: Variant): Beats {
	const phrases = phrasesIn(song, bars).map((phrase) => spanOfBars(song, phrase));
	const changed = phrases.find((span) =>
		chordsIn(variant, span).some((chord) => isChanged(song, chord)),
	);
	return (changed ?? phrases[0]).startBeat;
}
