import { blocksIn } from '@domain/song/blocks';
import { heardNotes } from '@domain/song/heard-notes';
import { barBeats, keyOf, songSpan } from '@domain/song/song';
import { chordSymbol } from '@domain/theory/naming/spelling';

/** The chord lane as text: "-" is a rest, and ":2" gives the beats of whatever is not one bar. */
export function laneOf(song) {
	return blocksIn(song, songSpan(song))
		.map(({ chord, lengthBeats }) => {
			const name = chord ? chordSymbol(chord, keyOf(song)) : '-';
			return lengthBeats === barBeats(song) ? name : `${name}:${lengthBeats}`;
		})
		.join(' ');
}

/** Each heard note as `[start, length, pitch]`. */
export const tuneOf = (song) =>
	heardNotes(song).map((note) => [note.startBeat, note.lengthBeats, note.pitch]);

export const symbolsOf = (song, chords) => chords.map((chord) => chordSymbol(chord, keyOf(song)));
