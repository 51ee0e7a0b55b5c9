import { chordAt } from '../../song/blocks';
import {
	barBeats,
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

/** Equal chords are one where the song held one, or where a change has made them equal inside a bar. */
function carriesOn(song: Song, last: ChordEvent, { chord, startBeat }: Piece): boolean {
	if (endOf(last) !== startBeat || !sameChord(last, chord)) return false;
	const old = chordAt(song, startBeat);
	if (old && old.startBeat < startBeat) return true;
	const isNew = !old || !sameChord(old, chord) || isChanged(song, last);
	return isNew && startBeat % barBeats(song) > 0;
}

export function chordsOf(song: Song, pieces: readonly Piece[]): ChordEvent[] {
	const chords: ChordEvent[] = [];
	for (const piece of pieces) {
		const old = chordAt(song, piece.startBeat);
		const last = chords.at(-1);
		const joins = last !== undefined && carriesOn(song, last, piece);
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
export function firstChangedPhrase(
	song: Song,
	bars: BarRange,
	variant: Pick<Variant, 'chords'>,
): Beats {
	const phrases = phrasesIn(song, bars).map((phrase) => spanOfBars(song, phrase));
	const changed = phrases.find((span) =>
		chordsIn(variant, span).some((chord) => isChanged(song, chord)),
	);
	return (changed ?? phrases[0]).startBeat;
}
