import { modulo } from '../../numbers';
import type { ScaleType } from '../../theory/key';
import type { Pitch, PitchClass } from '../../units';
import { withNotes } from '../notes';
import type { Song } from '../song';

function foldIntoMidi(pitch: Pitch): Pitch {
	if (pitch < 0) return pitch + 12;
	return pitch > 127 ? pitch - 12 : pitch;
}

/** Moves chords and melody together, the shorter way, so that the tune stays in its register. */
export function transposeSong(song: Song, keyRoot: PitchClass): Song {
	const distance = keyRoot - song.keyRoot;
	if (distance === 0) return song;
	const shift = Math.abs(distance) > 6 ? distance - 12 * Math.sign(distance) : distance;
	const chords = song.chords.map((chord) => ({
		...chord,
		root: modulo(chord.root + shift, 12),
		bass: chord.bass === null ? null : modulo(chord.bass + shift, 12),
	}));
	const notes = song.notes.map((note) => ({ ...note, pitch: foldIntoMidi(note.pitch + shift) }));
	return withNotes({ ...song, keyRoot, chords }, notes);
}

/** Leaves chords and melody as they are. */
export function setScale(song: Song, scaleType: ScaleType): Song {
	return song.scaleType === scaleType ? song : { ...song, scaleType };
}
